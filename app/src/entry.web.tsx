import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ServerUrlContext } from './office/store/server.ts';
import { OfficeTheme } from './office/ui/office-theme.tsx';

// Left alone, zod compiles its checks with eval, which the content security policy forbids.
z.config({ jitless: true });

const routes = require.context('./office/routes');

// Set only in development, where the bundler serves the pages from a port of its own.
const serverUrl = process.env.EXPO_PUBLIC_OFFICE_API_URL ?? '';

function Office(): ReactNode {
  return (
    <ServerUrlContext value={serverUrl}>
      <OfficeTheme>
        <ExpoRoot context={routes} />
      </OfficeTheme>
    </ServerUrlContext>
  );
}

registerRootComponent(Office);
