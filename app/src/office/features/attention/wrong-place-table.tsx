import { Text } from '@mantine/core';
import type { MisplacedAsset, PinCorrection } from '@tracking/domain/schemas/attention';
import type { AxiosInstance } from 'axios';
import type { ReactNode } from 'react';
import { Muted } from '../../ui/muted.tsx';
import { placeName } from '../../ui/place-name.ts';
import { ASSET_COLUMNS, SightingCell, VALUE_COLUMN } from './cells.tsx';
import { OneClickCure } from './cure-buttons.tsx';
import { GroupTable } from './group-table.tsx';
import { otherCandidates, ReassignCures } from './reassign-cures.tsx';

export function WrongPlaceTable({ total }: { total: number }): ReactNode {
  return (
    <GroupTable<MisplacedAsset>
      label="Misplaced assets"
      path="/attention/wrong-place"
      total={total}
      columns={[
        ...ASSET_COLUMNS,
        { header: 'Last seen', width: '23%', cell: lastSeenOf },
        VALUE_COLUMN,
      ]}
      cures={(asset) => (
        <>
          {asset.pinCorrection && <CorrectPin asset={asset} pin={asset.pinCorrection} />}
          <ReassignCures asset={asset} places={otherCandidates(asset)} />
        </>
      )}
      curesWidth="32%"
      whenEmpty="No asset was last seen in the wrong place."
    />
  );
}

function lastSeenOf({ sighting, locationId }: MisplacedAsset): ReactNode {
  const onVisitElsewhere = sighting?.place?.visited && sighting.place.locationId !== locationId;
  return (
    <>
      <SightingCell sighting={sighting} />
      {onVisitElsewhere && <Muted>, on a visit there</Muted>}
    </>
  );
}

function CorrectPin({ asset, pin }: { asset: MisplacedAsset; pin: PinCorrection }): ReactNode {
  const { assetCount, ...edit } = pin;

  async function correctPin(api: AxiosInstance): Promise<string> {
    await api.put(`/locations/${asset.locationId}`, edit);
    return `Moved the pin of ${placeName(asset)} to where ${assetCount} assets were seen`;
  }

  return (
    <>
      <Text inherit c="dimmed" w="100%">
        {assetCount} assets of this location were all seen at this spot.
      </Text>
      <OneClickCure cure={correctPin}>Correct the pin</OneClickCure>
    </>
  );
}
