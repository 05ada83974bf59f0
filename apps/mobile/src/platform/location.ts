import type { GeoPoint } from '@community/domain/core';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

export type LocationPermission = 'granted' | 'denied' | 'undetermined';

const FIX_TIMEOUT_MS = 15_000;
/** `maximumAge` is for browsers, where expo-location would accept a position of any age. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: 60_000 };

const statusOf = (answer: Promise<Location.LocationPermissionResponse>): Promise<LocationPermission> =>
  answer.then(
    ({ status }) => status,
    () => 'denied',
  );

/** The system's current answer, without asking the member. */
export const readLocationPermission = (): Promise<LocationPermission> =>
  statusOf(Location.getForegroundPermissionsAsync());

/** Shows the system's question, unless she has agreed. Android would ask again if she gave only an approximate location. */
export async function askLocationPermission(): Promise<LocationPermission> {
  const known = await readLocationPermission();
  return known === 'granted' ? known : statusOf(Location.requestForegroundPermissionsAsync());
}

/** The app's page in a phone's settings, where alone a final refusal can be undone. A browser has none. */
export const openSystemSettings = Platform.OS === 'web' ? undefined : (): void => void Linking.openSettings();

/** Where the device is, exactly. Null when it cannot tell in time, as happens indoors. */
export function readPosition(): Promise<GeoPoint | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    Location.getCurrentPositionAsync(FIX_OPTIONS)
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
      .catch(() => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}
