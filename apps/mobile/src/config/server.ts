import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 3000;

function findServer(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  // In development the server runs on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEFAULT_PORT}`;
}

const SERVER = findServer();

/** The full address of a path on the server, for photos and shared links. A full address is left as it is. */
export function serverUrl(path = ''): string {
  return /^[a-z][a-z\d+.-]*:/i.test(path) ? path : SERVER + path;
}
