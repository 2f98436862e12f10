/**
 * Makes a browser's Back work as Android's does, with at least one history entry for each taker.
 * Spare entries stay, because rewinding them could cancel a reload or a link that was just followed.
 */
import type * as Native from './backButton';

let takers: { onBack(): void }[] = [];

const depth = (): number => history.state?.depth ?? 0;
let lastDepth = depth();

function addEntries() {
  while (depth() < takers.length) history.pushState({ depth: depth() + 1 }, '');
  lastDepth = depth();
}

addEventListener('popstate', () => {
  const wentBack = depth() < lastDepth;
  lastDepth = depth();
  if (!wentBack) return;
  const taker = takers.at(-1);
  if (!taker) return history.go(-depth() - 1);
  taker.onBack();
  // One that stays, to ask about unsaved text, needs its entry back.
  setTimeout(addEntries, 50);
});

export const takeBackButton: typeof Native.takeBackButton = (onBack) => {
  const taker = { onBack };
  takers.push(taker);
  addEntries();
  return () => void (takers = takers.filter((other) => other !== taker));
};

export const askBeforeUnload: typeof Native.askBeforeUnload = () => {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
};
