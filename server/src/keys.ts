import { hkdfSync } from 'node:crypto';

/** Each use of the one secret gets a key of its own. */
export function deriveKey(secret: string, purpose: 'sessions' | 'queued mail'): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', purpose, 32));
}
