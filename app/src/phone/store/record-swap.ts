import type { Instant } from '@tracking/domain/time';
import type { Fix } from '../device/device.ts';
import { addItemStatements } from './outbox/write-outbox.ts';
import {
  completeScan,
  showAndSend,
  timeAndPositionOf,
  type RecordedScan,
  type ScanDraft,
} from './record-scan.ts';
import type { Session } from './session.ts';

/** An asset's sticker, and where the phone was when it read it. */
export interface ReadSticker {
  assetId: string;
  rawCode: string;
  typed: boolean;
  fix: Fix | null;
  /** Where the phone showed the asset as assigned. */
  shownLocationId?: string;
}

export interface SwapDraft {
  broken: ReadSticker;
  replacement: ReadSticker;
  /** When the replacement's sticker was read. Both moves are dated then. */
  readAt: Instant;
  siteId: string;
  vanId: string;
  /** The member is on a visit to the site. */
  isOnVisit: boolean;
}

/** Commits both moves to the outbox as one item. Gives the replacement's scan. */
export async function recordSwap(session: Session, draft: SwapDraft): Promise<RecordedScan> {
  const { device, owner } = session;
  const { broken, replacement, readAt, siteId, vanId, isOnVisit } = draft;
  const { fix, mayImprove } = timeAndPositionOf(device, replacement.fix, readAt);

  function moveOf(sticker: ReadSticker, movedToLocationId: string): ScanDraft {
    const { assetId, rawCode, typed, shownLocationId } = sticker;
    const visitedLocationId = isOnVisit ? siteId : null;
    return {
      kind: 'move',
      assetId,
      rawCode,
      typed,
      movedToLocationId,
      visitedLocationId,
      shownLocationId,
    };
  }

  const takenOut = completeScan(device, moveOf(broken, vanId), broken.fix, readAt);
  const putIn = completeScan(device, moveOf(replacement, siteId), fix, readAt);
  await device.outboxDb.write(
    addItemStatements(owner, {
      id: putIn.id,
      kind: 'swap',
      payload: { takenOut, putIn },
      madeAt: readAt,
      sendStatus: mayImprove ? 'locating' : 'waiting',
    }),
  );
  return showAndSend(session, putIn, { fix, mayImprove });
}
