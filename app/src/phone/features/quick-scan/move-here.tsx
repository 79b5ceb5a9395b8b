import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { getLocation } from '../../store/cache/read-locations.ts';
import { recordFollowUp } from '../../store/follow-up.ts';
import type { QueuedScan } from '../../store/queue/queued-scan.ts';
import { Button } from '../../ui/button.tsx';
import { askAboutMove } from '../scan/ask-about-move.ts';
import { useRowSave } from '../scanner/use-row-save.tsx';

/** Moves an asset to the location on whose visit it was scanned. */
export function MoveHere({ asset, queued }: { asset: Asset; queued: QueuedScan }): ReactNode {
  const session = useSession();
  const { save, isBusy, failure } = useRowSave();
  const { scan, stage } = queued;

  async function moveHere(): Promise<void> {
    if (scan.locationId === null) return;
    const visited = await getLocation(session, scan.locationId);
    const move = await askAboutMove(session, { position: scan, isOnVisit: true }, visited);
    if (move) save(() => recordFollowUp(session, { asset, scanId: scan.clientId }, move));
  }

  return (
    <>
      {failure}
      <Button
        label="Move here"
        variant="secondary"
        busy={isBusy || stage === 'locating'}
        onPress={() => void moveHere()}
      />
    </>
  );
}
