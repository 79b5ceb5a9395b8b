import { ExpoRoot } from 'expo-router';
import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { DeviceContext } from './device/device-context.ts';
import type { Device } from './device/device.ts';
import { AuthContext } from './hooks/use-auth.ts';
import type { Auth } from './store/auth.ts';

interface PhoneAppProps {
  device: Device;
  auth: Auth;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

// Left out, the router makes a new one at each render, and then mounts every screen afresh.
const DEFAULT_LINKING = {};

export function PhoneApp({ device, auth, routes }: PhoneAppProps): ReactNode {
  const correctedDevice = useMemo(() => ({ ...device, clock: auth.clock }), [device, auth]);
  return (
    <DeviceContext value={correctedDevice}>
      <AuthContext value={auth}>
        <ExpoRoot context={routes} linking={DEFAULT_LINKING} />
      </AuthContext>
    </DeviceContext>
  );
}
