import { loginSchema } from '@tracking/domain/schemas/auth';
import { z } from 'zod';

const HAS_SCHEME = /^[a-z]+:\/\//i;

/** Takes an address however it was typed, and gives its origin. */
const serverUrl = z
  .string()
  .trim()
  .transform((address) => (HAS_SCHEME.test(address) ? address : `https://${address}`))
  .pipe(z.url({ protocol: /^https?$/, error: 'Enter an address such as assets.example.com.' }))
  .transform((address) => new URL(address).origin);

export const signInSchema = loginSchema.extend({ serverUrl });

/** iOS lets any build use plain http on a local network, where a password could be read. */
export const httpsSignInSchema = loginSchema.extend({
  serverUrl: serverUrl.pipe(z.string().refine(isSecure, 'Use an address that starts with https.')),
});

function isSecure(address: string): boolean {
  const { protocol, hostname } = new URL(address);
  return protocol === 'https:' || hostname === 'localhost';
}
