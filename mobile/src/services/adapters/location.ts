import { MINUTE, type Point, SECOND } from '@music-social/core';
import * as Location from 'expo-location';

const FIX_TIMEOUT = 8 * SECOND;

/**
 * Where the phone is, or why we can't tell. With `ask: false` it uses a permission already given and
 * never prompts. `precise` is for finding a spot in a crowd, and skips the last known fix.
 */
export async function locate({ ask = true, precise = false } = {}): Promise<
  Point | 'denied' | 'unavailable'
> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return 'denied';
    const fix =
      (!precise && (await Location.getLastKnownPositionAsync({ maxAge: 5 * MINUTE }))) ||
      (await Promise.race([
        Location.getCurrentPositionAsync({
          accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
          // Android would otherwise offer to turn location on, whenever it is off.
          mayShowUserSettingsDialog: ask,
        }),
        // The library has no time-out of its own, and can hang indoors.
        new Promise<undefined>((resolve) => (timer = setTimeout(resolve, FIX_TIMEOUT))),
      ]));
    return fix ? { lat: fix.coords.latitude, lng: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
