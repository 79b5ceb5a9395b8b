import { formatDistance } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import { lastScanOf, offSiteSpotOf } from '@tracking/domain/whereabouts';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useDevice } from '../../device/device-context.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { readWhereabouts } from '../../store/cache/read-whereabouts.ts';
import { Button } from '../../ui/button.tsx';
import { placeName } from '../../ui/place-name.ts';
import { Text } from '../../ui/text.tsx';

/** Where an asset was last seen and the way there, if that is not where it is assigned. */
export function LastSeenElsewhere({ asset }: { asset: Asset }): ReactNode {
  const { openDirections } = useDevice();
  const scan = lastScanOf(asset);
  const { data: whereabouts } = useLocalQuery(['whereabouts', scan], (session) =>
    readWhereabouts(session, scan),
  );
  if (whereabouts === undefined) return null;

  const { seenAt, offSiteM } = whereabouts;
  const spot = offSiteSpotOf({ ...scan, ...whereabouts });
  return (
    <>
      {seenAt && (
        <Text variant="strong">At {placeName(seenAt.accountName, seenAt.locationName)}</Text>
      )}
      {offSiteM !== null && (
        <Text variant="small" muted>
          {formatDistance(offSiteM)} from where it is assigned
        </Text>
      )}
      {spot && (
        <Button
          label="Directions"
          icon={Navigation}
          variant="secondary"
          onPress={() => openDirections({ ...spot, name: asset.name, address: null })}
        />
      )}
    </>
  );
}
