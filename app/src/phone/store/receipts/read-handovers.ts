import type { CapturedScan } from '@tracking/domain/captured-scan';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewReceipt, NewReceiptLine, ReceiptAction } from '@tracking/domain/schemas/receipt';
import type { Instant } from '@tracking/domain/time';
import { sql } from '../../device/sql.ts';
import { selectAssetsWithStatus } from '../cache/read-assets.ts';
import { findLocation } from '../cache/read-locations.ts';
import { readSurvivors } from '../cache/removed-records.ts';
import { listReceiptsSince } from '../outbox/receipts.ts';
import { findSwapOfScan } from '../outbox/swaps.ts';
import type { Session } from '../session.ts';
import { listTasksAt } from '../tasks/read-tasks.ts';
import { listCrossings } from './list-crossings.ts';

/** Work at a site that is no further apart than this goes on one receipt. */
export const SAME_STOP_MS = 60 * 60_000;

export interface Handovers {
  /** What the member has moved to or from the site, and nobody has signed for. Oldest first. */
  unsigned: NewReceiptLine[];
  /** Oldest first. */
  receipts: NewReceipt[];
}

/** From when a receipt looks back. A visit's also has what was installed just before it. */
export function startOfStop(workStartedAt: Instant): Instant {
  return new Date(Date.parse(workStartedAt) - SAME_STOP_MS).toISOString();
}

/**
 * What has changed hands at a site since a time. It is worked out from the moves and receipts in
 * the outbox, so a restart loses nothing. A machine that was picked up and put back is left out.
 */
export async function readHandovers(
  session: Session,
  siteId: string,
  since: Instant,
): Promise<Handovers> {
  const receipts = await listReceiptsAt(session, siteId, since);
  const signedLines = receipts.flatMap(({ lines }) => lines);
  const lastSigned = new Map(signedLines.map(({ assetId, action }) => [assetId, action]));
  const taskWork = (await listTasksAt(session, siteId)).flatMap(({ work }) => work);
  const askedForMoveIds = new Set(taskWork.map(({ id }) => id));

  const unsigned: NewReceiptLine[] = [];
  for (const crossing of await listCrossings(session, siteId, since)) {
    const { asset, wasThere, isThere, lastMove } = crossing;
    const wasAskedFor = askedForMoveIds.has(lastMove.id);
    const signed = lastSigned.get(asset.id);
    // A machine that a task had taken away was there, even if its record had to be corrected first.
    const wasThereAtFirst = wasThere || (wasAskedFor && !isThere);
    const isThereOnPaper = signed === undefined ? wasThereAtFirst : signed !== 'pickedUp';
    if (isThere === isThereOnPaper) continue;

    if (isThere) {
      // Any other move may only correct a record. "On site" is true either way.
      const isDelivery = wasAskedFor || (await wasCarriedIn(session, lastMove));
      unsigned.push(lineOf(asset, isDelivery ? 'delivered' : 'held'));
    } else {
      unsigned.push(lineOf(asset, 'pickedUp'));
    }
  }
  return { unsigned, receipts };
}

/** Whether the move took its machine out of a van, or put it in as a swap's replacement. */
async function wasCarriedIn(session: Session, move: CapturedScan): Promise<boolean> {
  const { shownLocationId, movedToLocationId } = move;
  if (shownLocationId === movedToLocationId) return false;
  const origin = shownLocationId ? await findLocation(session, shownLocationId) : null;
  if (origin?.isVehicle) return true;
  return (await findSwapOfScan(session.device.outboxDb, move.id)) !== null;
}

/** A line for each machine that is assigned to the site and not reported missing, by name. */
export async function listHeldLines(session: Session, siteId: string): Promise<NewReceiptLine[]> {
  const assets = await selectAssetsWithStatus(
    session,
    sql`where assets.location_id = ${siteId} order by assets.name_order`,
  );
  return assets
    .filter(({ notFoundAt }) => notFoundAt === null)
    .map((asset) => lineOf(asset, 'held'));
}

function lineOf({ id, code, name, serial }: Asset, action: ReceiptAction): NewReceiptLine {
  return { assetId: id, code, name, serial, action };
}

async function listReceiptsAt(
  { device, owner }: Session,
  siteId: string,
  since: Instant,
): Promise<NewReceipt[]> {
  const receipts = await listReceiptsSince(device.outboxDb, owner, since);
  const survivors = await readSurvivors(device.cacheDb);
  return receipts.filter(({ locationId }) => (survivors.get(locationId) ?? locationId) === siteId);
}
