import * as SecureStore from 'expo-secure-store';

const KEY = 'refreshToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where the refresh token rests between runs of the app. */
export interface RefreshTokenStore {
  /** Form fields that every call to the token endpoint carries. */
  fields: Record<string, string>;
  /** Form fields that present the kept token, or null when none is kept. */
  read(): Promise<Record<string, string> | null>;
  save(token: string | undefined): Promise<void>;
  clear(): Promise<void>;
}

export const refreshTokenStore: RefreshTokenStore = {
  fields: {},
  async read() {
    // Android's keystore can lose its key. She must then be able to sign out, or in again.
    const token = await SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null);
    return token ? { refresh_token: token } : null;
  },
  async save(token) {
    if (token) await SecureStore.setItemAsync(KEY, token, OPTIONS);
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
