import type { Point } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import { useState, type ReactNode } from 'react';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { NonWorkingSheet } from './non-working-sheet.tsx';

interface AssetActionsProps {
  asset: Asset;
  /** Where the sticker was read, to list the nearest locations first. */
  near: Point | null;
  canMove: boolean;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onMove: (location: { id: string }) => void;
  onMarkNonWorking: (note: string | null) => void;
}

/** A card's Move and Mark non-working, each with its sheet. */
export function AssetActions({
  asset,
  near,
  canMove,
  failure,
  onMove,
  onMarkNonWorking,
}: AssetActionsProps): ReactNode {
  const [sheet, setSheet] = useState<'move' | 'nonWorking' | null>(null);

  function moveTo(location: { id: string }): void {
    setSheet(null);
    onMove(location);
  }

  return (
    <>
      {failure}
      <ButtonRow>
        {canMove && (
          <Button label="Move" variant="secondary" grows onPress={() => setSheet('move')} />
        )}
        {asset.working && (
          <Button
            label="Mark non-working"
            variant="secondary"
            grows
            onPress={() => setSheet('nonWorking')}
          />
        )}
      </ButtonRow>
      {sheet === 'move' && (
        <LocationPicker
          title="Move to"
          near={near}
          exceptId={asset.locationId}
          onPick={moveTo}
          onCancel={() => setSheet(null)}
        />
      )}
      {sheet === 'nonWorking' && (
        <NonWorkingSheet
          assetName={asset.name}
          failure={failure}
          onSave={onMarkNonWorking}
          onCancel={() => setSheet(null)}
        />
      )}
    </>
  );
}
