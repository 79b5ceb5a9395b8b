import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../common/api-failure.ts';

/** Server data is cached for as long as this stays mounted, and no longer. */
export function QueryCache({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function createQueryClient(): QueryClient {
  // By default, a call made offline waits in silence. Here it fails, and the page says so.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: retryOnceIfUnreachable },
      mutations: { networkMode: 'always' },
    },
  });
}

function retryOnceIfUnreachable(retries: number, error: Error): boolean {
  return retries === 0 && failureOf(error).code === 'unreachable';
}
