import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';
import { takeTurns } from '../../utils/turns';

// One change at a time, so that a quick return never takes full brightness for the person's own level.
const inTurn = takeTurns();
const change = (job: () => Promise<void>) => void inTurn(job).catch(() => undefined);

/** Turns the screen up. Returns the way back. */
export function brighten(): () => void {
  let usual: number | undefined;
  change(async () => {
    usual = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  });
  return () =>
    change(async () => {
      if (Platform.OS === 'android') await Brightness.restoreSystemBrightnessAsync();
      else if (usual !== undefined) await Brightness.setBrightnessAsync(usual);
    });
}
