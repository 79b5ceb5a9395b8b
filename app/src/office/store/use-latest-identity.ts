import { useQuery } from '@tanstack/react-query';
import type { Identity } from '@tracking/domain/schemas/auth';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { failureOf } from '../../common/api-failure.ts';
import type { Api } from './api.ts';
import { showConfirmation } from './confirmation.ts';

/**
 * An administrator can change a member's permissions while their tab is open. So the identity is
 * read again on each page, and when the server refuses something that the page offered.
 */
export function useLatestIdentity(api: Api, atSignIn: Identity): Identity {
  const pathname = usePathname();
  const { data: identity, refetch } = useQuery({
    queryKey: ['me'],
    queryFn: ({ signal }) => api.get('/me', { signal }),
    // An equal reply then keeps this object, so the whole page is not drawn again for it.
    initialData: { member: atSignIn.member, company: atSignIn.company },
  });
  const knownVersion = identity.member.version;

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [pathname, refetch]);

  useEffect(() => {
    async function catchUp(): Promise<void> {
      const { data } = await refetch();
      // The refused button is about to go, and its error may go with it.
      if (data && data.member.version !== knownVersion) {
        showConfirmation('Your permissions have changed.');
      }
    }

    const { response } = api.http.interceptors;
    const id = response.use(null, (error: unknown) => {
      if (failureOf(error).code === 'forbidden') void catchUp();
      throw error;
    });
    return () => response.eject(id);
  }, [api, knownVersion, refetch]);

  return identity;
}
