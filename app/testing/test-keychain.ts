import type { Keychain } from '../src/phone/device/keychain.ts';

export class TestKeychain implements Keychain {
  token: string | null = null;
  isLocked = false;

  readToken(): Promise<string | null> {
    if (this.isLocked) return Promise.reject(new Error('User interaction is not allowed.'));
    return Promise.resolve(this.token);
  }

  saveToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }
}
