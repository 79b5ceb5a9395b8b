import { pointOf } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { useState, type ReactNode } from 'react';
import { useCan, useSession } from '../../hooks/use-session.ts';
import type { Decision, FaultReport } from '../../store/record-scan.ts';
import type { ServiceDraft } from '../../store/record-service.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { LocationPicker } from '../locations/location-picker.tsx';
import { ServiceSheet } from '../service/service-sheet.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import { askAboutMove, type MoveOrigin } from './ask-about-move.ts';
import { NonWorkingSheet } from './non-working-sheet.tsx';

interface AssetActionsProps {
  asset: AssetWithStatus;
  /** Null while the position is being found. A move waits for it, to tell if its target is far. */
  origin: MoveOrigin | null;
  canMove: boolean;
  swapButton: ReactNode;
  /** Says why the last save failed, if it did. */
  failure: ReactNode;
  onMove: (move: Decision) => void;
  onMarkNonWorking: (report: FaultReport) => void;
  onLogService: (draft: ServiceDraft) => void;
}

/** A card's Move, Mark non-working and Log service, each with its sheet. */
export function AssetActions({
  asset,
  origin,
  canMove,
  swapButton,
  failure,
  onMove,
  onMarkNonWorking,
  onLogService,
}: AssetActionsProps): ReactNode {
  const session = useSession();
  const canService = useCan('serviceAssets');
  const needsService = useIsDue(asset) || !asset.working;
  const [sheet, setSheet] = useState<'move' | 'nonWorking' | 'service' | null>(null);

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
        {swapButton}
        {asset.working && (
          <Button
            label="Mark non-working"
            variant="secondary"
            grows
            onPress={() => setSheet('nonWorking')}
          />
        )}
        {canService && (
          <Button
            label="Log service"
            variant={needsService ? 'secondary' : 'plain'}
            grows
            onPress={() => setSheet('service')}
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
      {sheet === 'service' && (
        <ServiceSheet
          asset={asset}
          failure={failure}
          onSave={onLogService}
          onCancel={() => setSheet(null)}
        />
      )}
    </>
  );
}
