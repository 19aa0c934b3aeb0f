import * as Location from 'expo-location';

import type { Locator } from '@/types/ports';
import { SECOND_MS } from '@/utils/time';

const TIMEOUT_MS = 20 * SECOND_MS;

async function readLocation(mayPrompt: boolean): Promise<Location.LocationObject | null> {
  const recent = await Location.getLastKnownPositionAsync({
    maxAge: 30 * SECOND_MS,
    requiredAccuracy: 50,
  });
  // The library has no timeout of its own, and waits for ever without a signal.
  return (
    recent ??
    Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // By default, Android asks to turn on network location, also when `ask` is false.
        mayShowUserSettingsDialog: mayPrompt,
      }),
      new Promise<null>((resolve) => setTimeout(resolve, TIMEOUT_MS, null)),
    ])
  );
}

export const locator: Locator = {
  async locate({ ask }) {
    const { granted } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (!granted) return { failure: 'denied' };
    // It rejects when location services are switched off.
    const location = await readLocation(ask).catch(() => null);
    return location
      ? { position: { lat: location.coords.latitude, lon: location.coords.longitude } }
      : { failure: 'unavailable' };
  },
};
