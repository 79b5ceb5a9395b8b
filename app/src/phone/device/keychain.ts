export interface Keychain {
  /** Rejects while the phone is locked. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
