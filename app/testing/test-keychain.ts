import type { Keychain } from '../src/phone/device/device.ts';

export class TestKeychain implements Keychain {
  token: string | null = null;
  signOuts: string | null = null;
  isLocked = false;

  readToken(): Promise<string | null> {
    return this.unlessLocked(this.token);
  }

  saveToken(token: string): Promise<void> {
    this.token = token;
    return Promise.resolve();
  }

  deleteToken(): Promise<void> {
    this.token = null;
    return Promise.resolve();
  }

  readSignOuts(): Promise<string | null> {
    return this.unlessLocked(this.signOuts);
  }

  saveSignOuts(json: string): Promise<void> {
    this.signOuts = json;
    return Promise.resolve();
  }

  private unlessLocked(value: string | null): Promise<string | null> {
    if (this.isLocked) return Promise.reject(new Error('User interaction is not allowed.'));
    return Promise.resolve(value);
  }
}
