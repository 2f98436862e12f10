import { AccessibilityInfo, type View } from 'react-native';

/** The system moves the reader's focus itself when a transition ends, so ours has to come after. */
const TRANSITION_MS = 450;

/** Two parts of a screen may report one event, and it is said once. */
const ECHO_MS = 500;

let last = { message: '', at: 0 };
let pending: ReturnType<typeof setTimeout> | undefined;

/** Moves focus to the first of the candidates that is still there. They are asked for at the last moment. */
export function moveFocus(candidates: () => (View | null | undefined)[]): void {
  clearTimeout(pending);
  pending = setTimeout(() => {
    const target = candidates().find(Boolean);
    if (target) AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
  }, TRANSITION_MS);
}

/** Waits its turn, so that it neither cuts into nor is cut off by a change of focus. */
export function announce(message: string): void {
  if (message === last.message && Date.now() - last.at < ECHO_MS) return;
  last = { message, at: Date.now() };
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
