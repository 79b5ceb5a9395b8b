export interface Keychain {
  /** Rejects while the phone is locked. */
  readToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
  /** JSON that holds the tokens whose servers have yet to hear of a sign-out. */
  readSignOuts(): Promise<string | null>;
  saveSignOuts(json: string): Promise<void>;
}
