import type { Session } from '@tracking/domain/schemas/auth';
import { createContext, use, useState, type ReactNode } from 'react';
import { createApiClient } from '../../common/api-client.ts';
import { createApi, type Api } from './api.ts';
import { QueryCache } from './query-cache.tsx';
import { ServerUrlContext } from './server.ts';
import { forgetRefusedSession } from './session.ts';
import { IdentityContext } from './use-identity.ts';
import { useLatestIdentity } from './use-latest-identity.ts';

interface SignedIn {
  session: Session;
  api: Api;
}

const SignedInContext = createContext<SignedIn | null>(null);

interface SignedInProviderProps {
  session: Session;
  children: ReactNode;
}

/** One person's API client and cache. Key it by the token, so that the next person gets new ones. */
export function SignedInProvider({ session, children }: SignedInProviderProps): ReactNode {
  const serverUrl = use(ServerUrlContext);
  const [signedIn] = useState(() => {
    const { token } = session;
    const onSignedOut = (): void => forgetRefusedSession(token);
    return { session, api: createApi(createApiClient({ serverUrl, token, onSignedOut })) };
  });

  return (
    <SignedInContext value={signedIn}>
      <QueryCache>
        <LatestIdentity>{children}</LatestIdentity>
      </QueryCache>
    </SignedInContext>
  );
}

/** Until the server has answered, the identity is the one that the sign-in gave. */
function LatestIdentity({ children }: { children: ReactNode }): ReactNode {
  const { session, api } = useSignedIn();
  const identity = useLatestIdentity(api, session);
  return <IdentityContext value={identity}>{children}</IdentityContext>;
}

export function useSignedIn(): SignedIn {
  const signedIn = use(SignedInContext);
  if (signedIn === null) throw new Error('This page belongs under the signed-in layout.');
  return signedIn;
}
