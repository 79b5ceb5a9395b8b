import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { useCan } from '../../hooks/use-session.ts';
import { readMyVan } from '../../store/my-van.ts';
import type { Decision, FaultReport } from '../../store/record-scan.ts';
import type { ServiceDraft } from '../../store/record-service.ts';
import { ServiceSheet } from '../service/service-sheet.tsx';
import { useIsDue } from '../service/use-is-due.ts';
import type { MoveOrigin } from './ask-about-move.ts';
import { CardAction, CardActionRow } from './card-action.tsx';
import { MoveSheet } from './move-sheet.tsx';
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
  const canService = useCan('serviceAssets');
  const needsService = useIsDue(asset) || !asset.working;
  const { data: van } = useLocalQuery(['pickUpVan'], readMyVan);
  const [sheet, setSheet] = useState<'move' | 'nonWorking' | 'service' | null>(null);

  return (
    <>
      {failure}
      <CardActionRow>
        {canMove && (
          <CardAction
            label="Move"
            icon={MapPin}
            busy={origin === null}
            onPress={() => setSheet('move')}
          />
        )}
        {swapButton}
        {asset.working && (
          <CardAction
            label="Mark non-working"
            icon={CircleAlert}
            onPress={() => setSheet('nonWorking')}
          />
        )}
        {canService && (
          <CardAction
            label="Log service"
            icon={Wrench}
            isNeeded={needsService}
            onPress={() => setSheet('service')}
          />
        )}
      </CardActionRow>
      {sheet === 'move' && origin && (
        <MoveSheet
          asset={asset}
          origin={origin}
          van={van}
          onMove={onMove}
          onClose={() => setSheet(null)}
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
