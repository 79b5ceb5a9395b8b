import type { Identity } from '@tracking/domain/schemas/auth';
import { useSignedIn } from './signed-in.tsx';
import { useApiQuery } from './use-api-query.ts';

/** The member and company as they are now: permissions and settings change after sign-in. */
export function useIdentity(): Identity {
  const { session } = useSignedIn();
  const latest = useApiQuery('/me', { refetchOnMount: false });
  return latest.data ?? session;
}
