import { createHmac } from 'node:crypto';

/** Each use of the one secret gets a key of its own. */
export function deriveKey(secret: string, purpose: 'sessions' | 'queued mail'): Uint8Array {
  return createHmac('sha256', secret).update(purpose).digest();
}
