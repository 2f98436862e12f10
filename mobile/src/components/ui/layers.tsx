/** Joins screens and sheets to the focus and to the screen reader. */
import { createContext, type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import { announce } from '../../services/adapters/screenReader';
import { type Layer, noteTitle, showScreen, showSheet } from '../../services/focus';

const LayerContext = createContext<Layer | undefined>(undefined);
const Covered = createContext(false);

/** Whether another screen is in front of this one. */
export const useCovered = () => use(Covered);

export function ScreenLayer({ covered, children }: { covered: boolean; children: ReactNode }) {
  const [layer] = useState<Layer>({});
  useEffect(() => (covered ? undefined : showScreen(layer)), [covered, layer]);
  return (
    <LayerContext value={layer}>
      <Covered value={covered}>{children}</Covered>
    </LayerContext>
  );
}

export function SheetLayer({ children }: { children: ReactNode }) {
  const [layer] = useState<Layer>({});
  useEffect(() => showSheet(layer), [layer]);
  return <LayerContext value={layer}>{children}</LayerContext>;
}

/** The ref of the view that takes the focus when its screen or sheet opens. */
export function useFirstFocus() {
  const layer = use(LayerContext);
  const target = useRef<View>(null);
  useEffect(() => layer && noteTitle(layer, target), [layer]);
  return target;
}

/** Speaks the message on a phone when it changes, and with `atOnce` as it appears. A covered screen stays silent. */
export function useAnnouncement(message: string | undefined, atOnce = false) {
  const covered = useCovered();
  const last = useRef(atOnce ? undefined : message);
  const speak = useEffectEvent(() => {
    if (message && message !== last.current && !covered) announce(message);
    last.current = message;
  });
  useEffect(() => speak(), [message]);
}
