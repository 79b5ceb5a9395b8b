import { formatDistance } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import { lastScanOf, offSiteSpotOf } from '@tracking/domain/whereabouts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useDistanceUnit } from '../../hooks/use-session.ts';
import { readSeenAt } from '../../store/cache/read-locations.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { placeName } from '../locations/site-words.ts';

/** Where an asset was last seen and the way there, if that is not where it is assigned. */
export function LastSeenElsewhere({ asset }: { asset: Asset }): ReactNode {
  const distanceUnit = useDistanceUnit();
  const { openDirections } = useDevice();
  const scan = lastScanOf(asset);
  const { data: sighting } = useLocalQuery(['sighting', scan], (session) =>
    readSeenAt(session, scan),
  );
  if (sighting === undefined) return null;

  const { seenAt, offSiteM } = sighting;
  const offSitePoint = offSiteSpotOf({ ...scan, ...sighting });
  return (
    <>
      {seenAt && (
        <Text variant="strong">At {placeName(seenAt.accountName, seenAt.locationName)}</Text>
      )}
      {offSiteM !== null && (
        <Text variant="small" muted>
          {formatDistance(offSiteM, distanceUnit)} from where it is assigned
        </Text>
      )}
      {offSitePoint && (
        <Button
          label="Directions"
          icon={Navigation}
          variant="secondary"
          onPress={() => openDirections({ ...offSitePoint, name: asset.name, address: null })}
        />
      )}
    </>
  );
}
