import type { Identity } from '@tracking/domain/schemas/auth';
import type { Device } from '../device/device.ts';
import { readValue, valueStatement } from './cache/saved-values.ts';
import { clearCache } from './cache/write-cache.ts';

export interface SavedSignIn {
  serverUrl: string;
  token: string;
  identity: Identity;
}

/** Rejects when the keychain cannot be read, as on a locked phone. That is not a sign-out. */
export async function readSignIn({ cacheDb, keychain }: Device): Promise<SavedSignIn | null> {
  const serverUrl = await readValue(cacheDb, 'serverUrl');
  const identity = await readValue(cacheDb, 'identity');
  // An iPhone's keychain outlives an uninstall, so a token alone signs nobody in.
  if (serverUrl === null || identity === null) return null;

  const token = await keychain.readToken();
  return token === null ? null : { serverUrl, token, identity };
}

export async function saveSignIn(
  { cacheDb, keychain }: Device,
  signIn: SavedSignIn,
): Promise<void> {
  // Cleared first, so that no failure below leaves this token beside another member's identity.
  await clearCache(cacheDb);
  await keychain.saveToken(signIn.token);
  await cacheDb.write([
    valueStatement('serverUrl', signIn.serverUrl),
    valueStatement('identity', signIn.identity),
  ]);
}

/** Clears the cached lists and pictures too. The outbox is left alone. */
export async function forgetSignIn({ cacheDb, keychain, pictures }: Device): Promise<void> {
  // Either of the first two signs the member out, so none waits for another to succeed.
  await Promise.all([clearCache(cacheDb), keychain.deleteToken(), pictures.clearCache()]);
}
