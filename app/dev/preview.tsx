import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Device } from '../src/phone/device/device.ts';
import { PhoneApp } from '../src/phone/phone-app.tsx';
import type { Auth } from '../src/phone/store/auth.ts';
import { usePalette } from '../src/phone/ui/theme.ts';
import type { World } from '../testing/stand-ins/world.ts';
import { Panel } from './panel/panel.tsx';
import { usePhoneSize } from './phone-size.ts';
import './preview.css';
import { routesWithInsets } from './routes-with-insets.tsx';

interface PreviewProps {
  world: World;
  device: Device;
  auth: Auth;
}

export function Preview({ world, device, auth }: PreviewProps): ReactNode {
  const size = usePhoneSize();
  const palette = usePalette();
  const isOnline = useStore(world, (state) => state.isOnline);
  const Signal = isOnline ? Wifi : Plane;
  const variables = `:root {
    --phone-width: ${size.width}px;
    --phone-height: ${size.height}px;
    --page: ${palette.surfaceMuted};
    --surface: ${palette.surface};
    --border: ${palette.border};
    --border-strong: ${palette.borderStrong};
    --text: ${palette.text};
    --muted: ${palette.textMuted};
    --accent: ${palette.accent};
    --accent-soft: ${palette.accentSoft};
  }`;

  return (
    <>
      <style>{variables}</style>
      <main className="phone" aria-label="Phone">
        <PhoneApp device={device} auth={auth} routes={routesWithInsets} />
        <div className="status-bar" style={{ height: size.top }} aria-hidden>
          Preview
          <Signal size={14} color={palette.text} />
        </div>
        {size.bottom > 0 && <div className="home-bar" />}
      </main>
      <Panel world={world} auth={auth} />
    </>
  );
}
