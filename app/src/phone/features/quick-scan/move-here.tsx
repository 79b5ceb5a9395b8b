import type { Asset } from '@tracking/domain/schemas/asset';
import type { ReactNode } from 'react';
import { useSession } from '../../hooks/use-session.ts';
import { findLocation } from '../../store/cache/read-locations.ts';
import { recordFollowUp } from '../../store/follow-up.ts';
import type { OutboxScan } from '../../store/outbox/scans.ts';
import { Button } from '../../ui/button.tsx';
import { askAboutMove } from '../scan/ask-about-move.ts';
import { useRowSave } from '../scanner/use-row-save.tsx';

/** Moves an asset to the location on whose visit it was scanned. */
export function MoveHere({ asset, stored }: { asset: Asset; stored: OutboxScan }): ReactNode {
  const session = useSession();
  const { save, isBusy, failure } = useRowSave();
  const { scan, sendStatus } = stored;

  async function moveHere(): Promise<void> {
    if (scan.visitedLocationId === null) return;
    const visited = await findLocation(session, scan.visitedLocationId);
    if (visited === null) return;
    const move = await askAboutMove(session, { position: scan, isOnVisit: true }, visited);
    if (move) save(() => recordFollowUp(session, { asset, scanId: scan.id }, move));
  }

  return (
    <>
      {failure}
      <Button
        label="Move here"
        variant="secondary"
        busy={isBusy || sendStatus === 'locating'}
        onPress={() => void moveHere()}
      />
    </>
  );
}
