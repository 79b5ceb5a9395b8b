import type { ReactNode } from 'react';
import type { Auth } from '../../src/phone/store/auth.ts';
import type { World } from '../../testing/stand-ins/world.ts';
import { CameraControls } from './camera-controls.tsx';
import { PhoneControls } from './phone-controls.tsx';
import { PositionControls } from './position-controls.tsx';

export function Panel({ world, auth }: { world: World; auth: Auth }): ReactNode {
  return (
    <aside className="panel" aria-label="Preview controls">
      <div>
        <section>
          <h1>Phone preview</h1>
          <p>These are the real screens. This panel stands in for the camera, GPS and signal.</p>
          <ol>
            <li>Sign in as the scanner, with the details that the terminal printed.</li>
            <li>
              Once the list is there, tick <b>Offline</b> below.
            </li>
            <li>
              On the phone, tap <b>Quick scan</b>.
            </li>
            <li>
              Under Stickers, press <b>In place</b> for two assets and <b>1 km away</b> for a third.
            </li>
            <li>
              Untick <b>Offline</b>. The back office now shows two green and one red.
            </li>
          </ol>
        </section>
        <PhoneControls world={world} />
        <PositionControls world={world} />
      </div>
      <div>
        <CameraControls world={world} auth={auth} />
      </div>
    </aside>
  );
}
