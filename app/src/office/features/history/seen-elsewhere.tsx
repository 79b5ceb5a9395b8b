import { Anchor, Group } from '@mantine/core';
import type { Point } from '@tracking/domain/distance';
import type { Whereabouts } from '@tracking/domain/schemas/scan';
import { mapUrlOf } from '@tracking/domain/whereabouts';
import type { ReactNode } from 'react';
import { SiteLink } from './history-links.tsx';

interface SeenElsewhereProps {
  seenAt: Whereabouts['seenAt'];
  spot: Point | null;
  /** The words before the location's name. */
  label?: string;
}

/** The other location at which a scan was made, and a map of the spot. Either may be unknown. */
export function SeenElsewhere({ seenAt, spot, label = 'Seen at' }: SeenElsewhereProps): ReactNode {
  if (seenAt === null && spot === null) return null;
  return (
    <Group gap="0 8px">
      {seenAt && (
        <span>
          {label}{' '}
          <SiteLink
            id={seenAt.locationId}
            name={seenAt.locationName}
            accountName={seenAt.accountName}
          />
        </span>
      )}
      {spot && (
        <Anchor href={mapUrlOf(spot)} target="_blank" rel="noreferrer" inherit>
          Open in Google Maps
        </Anchor>
      )}
    </Group>
  );
}
