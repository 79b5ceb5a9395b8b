import { Button } from '@mantine/core';
import { formatDistance } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NearbyPlace, SightedAsset } from '@tracking/domain/schemas/attention';
import { isReassignedSinceLastScan } from '@tracking/domain/tracking';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { placeName } from '../../ui/place-name.ts';
import { MoveAssetsDialog } from '../assets/move-assets-dialog.tsx';
import { DialogFix, SuggestedFix } from './fix-buttons.tsx';

const SHOWN_AT_FIRST = 3;

/** The locations, other than its own, at which the asset may have been seen. */
export function otherCandidates({ sighting, locationId }: SightedAsset): NearbyPlace[] {
  return sighting?.candidates.filter((place) => place.locationId !== locationId) ?? [];
}

/** The same, but none where the sighting fits the record or is older than a reassignment. */
export function candidatesIfSeenElsewhere(asset: SightedAsset): NearbyPlace[] {
  const { sighting, locationId, assignedAt } = asset;
  if (sighting === null) return [];
  const fitsRecord = sighting.place?.locationId === locationId;
  const isOutdated = isReassignedSinceLastScan({ assignedAt, lastScannedAt: sighting.scannedAt });
  return fitsRecord || isOutdated ? [] : otherCandidates(asset);
}

/** One click for each of `places`, and a dialog for any other location. */
export function ReassignFixes({
  asset,
  places,
}: {
  asset: AssetWithStatus;
  places: NearbyPlace[];
}): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? places : places.slice(0, SHOWN_AT_FIRST);

  return (
    <>
      {shown.map((place) => (
        <ReassignTo key={place.locationId} asset={asset} place={place} />
      ))}
      {places.length > SHOWN_AT_FIRST && (
        <Button
          variant="default"
          size="xs"
          aria-expanded={showsAll}
          onClick={() => setShowsAll(!showsAll)}
        >
          {showsAll ? 'Show fewer' : `${places.length - SHOWN_AT_FIRST} more nearby`}
        </Button>
      )}
      <DialogFix
        label={places.length > 0 ? 'Reassign elsewhere' : 'Reassign'}
        dialog={(close) => <MoveAssetsDialog assets={[asset]} onClose={close} />}
      />
    </>
  );
}

function ReassignTo({ asset, place }: { asset: AssetWithStatus; place: NearbyPlace }): ReactNode {
  const { distanceUnit } = useIdentity().company;

  async function reassign(api: Api): Promise<string> {
    await api.put('/assets/:id', {
      id: asset.id,
      data: { version: asset.version, locationId: place.locationId },
    });
    return `Reassigned ${asset.name} ${asset.code} to ${placeName(place)}`;
  }

  return (
    <SuggestedFix
      fix={reassign}
      rightSection={place.distanceM !== null && formatDistance(place.distanceM, distanceUnit)}
    >
      Reassign to {placeName(place)}
    </SuggestedFix>
  );
}
