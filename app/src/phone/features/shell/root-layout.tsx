import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useAuthState } from '../../hooks/use-auth.ts';
import { useNavigationTheme } from '../../ui/theme.ts';
import { LaunchScreen } from './launch-screen.tsx';

export function RootLayout(): ReactNode {
  const { status } = useAuthState();
  const theme = useNavigationTheme();
  if (status === 'launching' || status === 'storageFailed') {
    return <LaunchScreen hasFailed={status === 'storageFailed'} />;
  }

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={status === 'signedIn'} redirectTo="sign-in">
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>
        <Stack.Protected guard={status === 'signedOut'} redirectTo="(signed-in)">
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
