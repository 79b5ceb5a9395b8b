import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '../device/device.ts';

const TOKEN_KEY = 'session-token';
const SIGN_OUTS_KEY = 'unsent-sign-outs';

// A backup restored to another phone must not carry the sign-in with it.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  saveToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  readSignOuts: () => SecureStore.getItemAsync(SIGN_OUTS_KEY, OPTIONS),
  saveSignOuts: (json) => SecureStore.setItemAsync(SIGN_OUTS_KEY, json, OPTIONS),
};
