import type { ReactNode } from 'react';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { RootLayout } from '../src/phone/features/shell/root-layout.tsx';
import { usePhoneSize } from './phone-size.ts';

const routes = require.context('../src/phone/routes');

/** In a browser the router sets all insets to zero, so the frame's own go just inside it. */
function RootLayoutWithInsets(): ReactNode {
  const { top, bottom } = usePhoneSize();
  return (
    <SafeAreaInsetsContext value={{ top, bottom, left: 0, right: 0 }}>
      <RootLayout />
    </SafeAreaInsetsContext>
  );
}

function loadRoute(file: string): unknown {
  return file === './_layout.tsx' ? { default: RootLayoutWithInsets } : routes(file);
}

export const routesWithInsets = Object.assign(loadRoute, routes);
