import { pointOf } from '@tracking/domain/distance';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import type { Decision, FaultReport } from '../../store/record-scan.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { askAboutMove, type MoveOrigin } from './ask-about-move.ts';
import { NonWorkingSheet } from './non-working-sheet.tsx';

interface AssetActionsProps {
  asset: Asset;
  /** Null while the position is being found. A move waits for it, to tell if its target is far. */
  origin: MoveOrigin | null;
  canMove: boolean;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onMove: (move: Decision) => void;
  onMarkNonWorking: (report: FaultReport) => void;
}

/** A card's Move and Mark non-working, each with its sheet. */
export function AssetActions({
  asset,
  origin,
  canMove,
  failure,
  onMove,
  onMarkNonWorking,
}: AssetActionsProps): ReactNode {
  const session = useSession();
  const [sheet, setSheet] = useState<'move' | 'nonWorking' | null>(null);

  async function moveTo(location: NamedLocation): Promise<void> {
    const move = origin && (await askAboutMove(session, origin, location));
    if (move === null) return;
    setSheet(null);
    onMove(move);
  }

  return (
    <>
      {failure}
      <ButtonRow>
        {canMove && (
          <Button
            label="Move"
            variant="secondary"
            grows
            busy={origin === null}
            onPress={() => setSheet('move')}
          />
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
          near={origin && pointOf(origin.position)}
          exceptId={asset.locationId}
          onPick={(location) => void moveTo(location)}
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
