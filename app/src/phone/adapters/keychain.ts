import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../device/keychain.ts';

const KEY = 'session-token';

// A backup restored to another phone must not carry the sign-in with it.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  readToken: () => SecureStore.getItemAsync(KEY, OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
