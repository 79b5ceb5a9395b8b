import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import type { Position } from '../../hooks/use-position.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { WriteFailedNotice } from '../../ui/write-failed-notice.tsx';

const WITHOUT_POSITION = 'Scans are saved with no position, so their light is yellow.';

export function LocationNotice({ position }: { position: Position }): ReactNode {
  const { openSettings } = useDevice();
  const settings = <Button label="Location settings" variant="plain" onPress={openSettings} />;

  if (position.mockedFix !== null) {
    return (
      <Notice
        tone="yellow"
        title="Turn off the mock location app"
        message="A made-up position counts as none, so a scan's light is yellow."
      />
    );
  }

  switch (position.access) {
    case null:
    case 'precise':
      return null;
    case 'denied':
      return (
        <Notice tone="yellow" title="Location is not allowed" message={WITHOUT_POSITION}>
          {settings}
        </Notice>
      );
    case 'approximate':
      return (
        <Notice
          tone="yellow"
          title="Precise location is off"
          message="Scans are saved, but cannot show that an asset is in place."
        >
          {settings}
        </Notice>
      );
    // This switch is not on the app's own page of Settings, which is all that an app can open.
    case 'switchedOff':
      return (
        <Notice tone="yellow" title="Turn on the phone's location" message={WITHOUT_POSITION} />
      );
  }
}

export function NotSavedNotice(): ReactNode {
  return <WriteFailedNotice title="That scan was not saved" />;
}
