import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { CameraAccess, LocationAccess } from '../../src/phone/device/device.ts';
import { leaveAndReturn, type World } from '../../testing/stand-ins/world.ts';
import { PHONE_SIZES, usePhoneSize } from '../phone-size.ts';

export function PhoneControls({ world }: { world: World }): ReactNode {
  const { isOnline, cameraAccess, locationAccess, hasOpenedSettings } = useStore(world);
  const size = usePhoneSize();

  function resize(width: number): void {
    usePhoneSize.setState(PHONE_SIZES.find((option) => option.width === width) ?? size);
  }

  return (
    <section>
      <h2>Signal and permissions</h2>
      <div className="row">
        <label>
          <input
            type="checkbox"
            checked={!isOnline}
            onChange={(event) => world.setState({ isOnline: !event.target.checked })}
          />
          Offline
        </label>
      </div>
      {hasOpenedSettings && <p role="status">The app opened Settings. Change a permission here.</p>}
      <div className="row">
        <label>
          Camera permission
          <select
            value={cameraAccess}
            onChange={(event) =>
              leaveAndReturn(world, { cameraAccess: event.target.value as CameraAccess })
            }
          >
            <option value="granted">Allowed</option>
            <option value="denied">Denied</option>
          </select>
        </label>
        <label>
          Location permission
          <select
            value={locationAccess}
            onChange={(event) =>
              leaveAndReturn(world, { locationAccess: event.target.value as LocationAccess })
            }
          >
            <option value="precise">Precise</option>
            <option value="approximate">Approximate</option>
            <option value="denied">Denied</option>
            <option value="switchedOff">Switched off</option>
          </select>
        </label>
      </div>
      <div className="row">
        <label>
          Phone width
          <select value={size.width} onChange={(event) => resize(Number(event.target.value))}>
            {PHONE_SIZES.map(({ width }) => (
              <option key={width} value={width}>
                {width} pt
              </option>
            ))}
          </select>
        </label>
        <button onClick={() => window.location.assign('/')}>Restart the app</button>
      </div>
    </section>
  );
}
