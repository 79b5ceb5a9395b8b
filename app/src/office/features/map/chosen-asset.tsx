import { Anchor, Text } from '@mantine/core';
import { pointOf } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Pin } from '@tracking/domain/schemas/map';
import { lastScanOf, offSiteSpotOf } from '@tracking/domain/whereabouts';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../store/use-api-query.ts';
import { Light } from '../../ui/light.tsx';
import { Link } from '../../ui/link.tsx';
import { Muted } from '../../ui/muted.tsx';
import { assetPath } from '../../ui/paths.ts';
import { PlaceLinks } from '../../ui/record-links.tsx';
import { TimeAgo } from '../../ui/time-ago.tsx';
import { SeenElsewhere } from '../history/seen-elsewhere.tsx';
import { Lines } from './leaflet/lines.ts';
import { Popup } from './leaflet/popup.tsx';
import { FitBounds } from './leaflet/viewport.ts';
import { MapCard, NotLoaded } from './map-card.tsx';
import classes from './marks.module.css';

interface ChosenAssetProps {
  id: string;
  pins: Pin[];
  needsFrame: boolean;
  onClose: () => void;
}

/** Shown where it was last seen, or else at the pin of its location. */
export function ChosenAsset({ id, pins, needsFrame, onClose }: ChosenAssetProps): ReactNode {
  const { data: asset, error } = useApiQuery('/assets/:id', { id });
  if (!asset) return <NotLoaded thing="asset" error={error} onClose={onClose} />;

  const title = `${asset.name} ${asset.code}`;
  const pin = pins.find((candidate) => candidate.id === asset.locationId);
  const seenAt = pointOf({ lat: asset.lastLat, lng: asset.lastLng });
  const point = seenAt ?? pin;
  if (!point) {
    return (
      <MapCard title={`${title} is not on the map`} onClose={onClose}>
        <Text size="sm" c="dimmed">
          Its location has no pin, and it has no last position.
        </Text>
      </MapCard>
    );
  }

  return (
    <>
      {needsFrame && <FitBounds points={[point, pin ?? point]} />}
      {pin && seenAt && <Lines lines={[[pin, seenAt]]} className={classes.chosenLine} />}
      <Popup point={point} label={title} onClose={onClose}>
        <Anchor component={Link} href={assetPath(id)} fw={600}>
          {title}
        </Anchor>
        <div>{asset.deletedAt ? <Muted>Deleted</Muted> : <Light asset={asset} />}</div>
        <div>
          <Text size="xs" c="dimmed">
            Assigned to
          </Text>
          <div>
            <PlaceLinks place={asset} />
          </div>
        </div>
        {seenAt && asset.lastScannedAt && (
          <div>
            <Text size="xs" c="dimmed">
              Last seen here
            </Text>
            <TimeAgo instant={asset.lastScannedAt} />
            <OffSitePlace asset={asset} />
          </div>
        )}
      </Popup>
    </>
  );
}

function OffSitePlace({ asset }: { asset: AssetWithStatus }): ReactNode {
  const { data: whereabouts } = useApiQuery('/assets/:id/last-seen', { id: asset.id });
  if (!whereabouts) return null;

  const spot = offSiteSpotOf({ ...lastScanOf(asset), ...whereabouts });
  return <SeenElsewhere label="At" seenAt={whereabouts.seenAt} spot={spot} />;
}
