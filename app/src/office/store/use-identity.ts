import type { Identity } from '@tracking/domain/schemas/auth';
import { createContext, use } from 'react';

export const IdentityContext = createContext<Identity | null>(null);

/** The member and company as they are now: permissions and settings change after sign-in. */
export function useIdentity(): Identity {
  const identity = use(IdentityContext);
  if (identity === null) throw new Error('This page belongs under the signed-in layout.');
  return identity;
}
