import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSession } from './session';

const PREFIX = 'account:';

function scoped(key: string): string | null {
  const { memberId } = useSession.getState();
  return memberId && `${PREFIX}${memberId}:${key}`;
}

/** Storage that belongs to the signed-in member. With nobody signed in it is empty and keeps nothing. */
export const accountStorage = {
  async getItem(key: string): Promise<string | null> {
    const name = scoped(key);
    return name ? AsyncStorage.getItem(name) : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    const name = scoped(key);
    if (name) await AsyncStorage.setItem(name, value);
  },
  async removeItem(key: string): Promise<void> {
    const name = scoped(key);
    if (name) await AsyncStorage.removeItem(name);
  },
  async removeAll(keyStart: string): Promise<void> {
    const start = scoped(keyStart);
    if (start) await removeStartingWith(start);
  },
};

async function removeStartingWith(start: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(start));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Removes all that any account left on this device. */
export function wipeAccountStorage(): Promise<void> {
  return removeStartingWith(PREFIX);
}
