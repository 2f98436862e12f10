import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Stops the screen from sleeping, where the device allows it. Returns the way back. */
export function keepAwake(): () => void {
  const tag = `code-${++holds}`;
  const held = activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
}
