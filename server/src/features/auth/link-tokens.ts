import { hash, randomBytes } from 'node:crypto';

export function newLinkToken(): string {
  return randomBytes(32).toString('base64url');
}

/** A token is too random to guess, so a fast hash is enough. */
export function hashLinkToken(token: string): string {
  return hash('sha256', token);
}
