import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

// One change at a time, so that a quick return never takes full brightness for the person's own level.
let changes: Promise<unknown> = Promise.resolve();
const inTurn = (change: () => Promise<unknown>) =>
  void (changes = changes.then(change).catch(() => undefined));

/** Turns the screen up. Returns the way back. */
export function brighten(): () => void {
  let usual: number | undefined;
  inTurn(async () => {
    usual = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    inTurn(async () => {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (usual !== undefined) await Brightness.setBrightnessAsync(usual);
    });
}
