import { createContext, use } from 'react';
import { createApiClient } from '../../common/api-client.ts';
import { createApi, type Api } from './api.ts';

/** The server's address, as the entry point hands it in. Empty for the page's own origin. */
export const ServerUrlContext = createContext('');

/** The address in full, as one types it into the phone app. */
export function useServerAddress(): string {
  return use(ServerUrlContext) || window.location.origin;
}

/** For the calls that need no sign-in. */
export function usePublicApi(): Api {
  return createApi(createApiClient({ serverUrl: use(ServerUrlContext) }));
}
