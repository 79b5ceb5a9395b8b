import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAuthState } from '../../hooks/use-auth.ts';
import { SessionContext } from '../../hooks/use-session.ts';

// SQLite answers with no signal, and is itself the cache: nothing need be paused, retried or kept.
const LOCAL = { networkMode: 'always', retry: false, gcTime: 0 } as const;

/** It unmounts at sign-out, so nothing that one member has read is left for the next. */
export function SignedInLayout(): ReactNode {
  const auth = useAuthState();
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: LOCAL, mutations: LOCAL } }),
  );
  if (auth.status !== 'signedIn') return null;

  return (
    <SessionContext value={auth.session}>
      <QueryClientProvider client={queryClient}>
        <Stack screenOptions={{ headerBackButtonDisplayMode: 'minimal' }}>
          {/* Its title shows only as the back button's name on iOS. */}
          <Stack.Screen name="(tabs)" options={{ title: 'Back', headerShown: false }} />
          <Stack.Screen name="scan" options={{ title: 'Scan' }} />
          <Stack.Screen name="quick-scan" options={{ title: 'Quick scan' }} />
        </Stack>
      </QueryClientProvider>
    </SessionContext>
  );
}
