import { Anchor, Stack, Text } from '@mantine/core';
import { formatDistance, metersBetween, pointOf, type Point } from '@tracking/domain/distance';
import { can } from '@tracking/domain/permissions';
import { describePinSource } from '@tracking/domain/pin-words';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { PinChange } from '@tracking/domain/schemas/pin';
import type { ReactNode } from 'react';
import { hrefOf } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { CompanyTime } from '../../ui/company-time.tsx';
import { Link } from '../../ui/link.tsx';
import { assetPath } from '../../ui/paths.ts';
import { UndoPinButton } from './undo-pin-button.tsx';

/** A location's pin, where it came from, and the way back to the one before. */
export function LocationPin({ location }: { location: NamedLocation }): ReactNode {
  const { member } = useIdentity();
  const pin = pointOf(location);

  return (
    <Stack gap="xs" align="flex-start">
      {pin ? (
        <PresentPin location={location} pin={pin} />
      ) : (
        <NoPin removal={location.lastPinChange} />
      )}
      {can(member, 'editLocations') && <UndoPinButton location={location} />}
    </Stack>
  );
}

function PresentPin({ location, pin }: { location: NamedLocation; pin: Point }): ReactNode {
  const { distanceUnit } = useIdentity().company;
  const change = location.lastPinChange;
  return (
    <div>
      <Anchor component={Link} href={hrefOf('/map', { locationId: location.id })} inherit>
        Show on the map
      </Anchor>
      <Text inherit c="dimmed">
        {describePinSource(change)}
        {change && (
          <>
            , <CompanyTime instant={change.changedAt} />
          </>
        )}
      </Text>
      {change?.earlierPin && (
        <Text inherit c="dimmed">
          Moved {formatDistance(metersBetween(change.earlierPin, pin), distanceUnit)} from the
          earlier pin
        </Text>
      )}
      {change?.scan && (
        <Anchor component={Link} href={assetPath(change.scan.assetId)} inherit display="block">
          Open {change.scan.assetCode}
        </Anchor>
      )}
    </div>
  );
}

function NoPin({ removal }: { removal: PinChange | null }): ReactNode {
  return (
    <Text inherit c="dimmed">
      {removal ? (
        <>
          None. Removed by {removal.memberName}, <CompanyTime instant={removal.changedAt} />. The
          next good scan here sets it.
        </>
      ) : (
        'None yet. The first good scan here sets it.'
      )}
    </Text>
  );
}
