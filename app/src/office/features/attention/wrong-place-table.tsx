import type { MisplacedAsset } from '@tracking/domain/schemas/attention';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import type { Api } from '../../store/api.ts';
import { ASSET_COLUMNS, SightingCell, VALUE_COLUMN } from './cells.tsx';
import { CorrectedPinNotice, CorrectPin } from './correct-pin.tsx';
import { OneClickFix } from './fix-buttons.tsx';
import { GroupTable } from './group-table.tsx';
import { otherCandidates, ReassignFixes } from './reassign-fixes.tsx';

export function WrongPlaceTable({ total }: { total: number }): ReactNode {
  const [corrected, setCorrected] = useState<NamedLocation | null>(null);

  return (
    <>
      {corrected && <CorrectedPinNotice corrected={corrected} />}
      <GroupTable
        label="Misplaced assets"
        route="/attention/wrong-place"
        total={total}
        columns={[
          ...ASSET_COLUMNS,
          {
            header: 'Last seen',
            width: '23%',
            cell: (asset) => <SightingCell sighting={asset.sighting} />,
          },
          VALUE_COLUMN,
        ]}
        fixes={(asset) => <Fixes asset={asset} onPinCorrected={setCorrected} />}
        fixesWidth="32%"
        whenEmpty="No asset was last seen in the wrong place."
      />
    </>
  );
}

interface FixesProps {
  asset: MisplacedAsset;
  onPinCorrected: (location: NamedLocation) => void;
}

function Fixes({ asset, onPinCorrected }: FixesProps): ReactNode {
  const places = otherCandidates(asset);
  // At another known location, it is likelier that the asset has moved than that the pin is wrong.
  const reassignComesFirst = places.length > 0;
  const correctPin = asset.pinCorrection && (
    <CorrectPin asset={asset} correction={asset.pinCorrection} onCorrected={onPinCorrected} />
  );
  const isListedOnlyForVisit = asset.reason !== 'wrongPlace';

  return (
    <>
      {!reassignComesFirst && correctPin}
      <ReassignFixes asset={asset} places={places} />
      {reassignComesFirst && correctPin}
      {isListedOnlyForVisit && (
        <OneClickFix variant="default" fix={(api) => dismissVisit(api, asset)}>
          The record is right
        </OneClickFix>
      )}
    </>
  );
}

async function dismissVisit(api: Api, asset: MisplacedAsset): Promise<string> {
  const { id, version, lastScanId } = asset;
  await api.post('/attention/wrong-place/:id/dismiss-visit', {
    id,
    data: { version, scanId: lastScanId },
  });
  return `Kept ${asset.name} ${asset.code} where it is assigned`;
}
