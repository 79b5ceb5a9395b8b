import type { CapturedScan } from '@tracking/domain/captured-scan';
import { assetMatcher } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewReceipt, NewReceiptLine, ReceiptAction } from '@tracking/domain/schemas/receipt';
import type { Instant } from '@tracking/domain/time';
import { sql } from '../../device/sql.ts';
import { listScannedAssets, selectAssetsWithStatus } from '../cache/read-assets.ts';
import { readSurvivors } from '../cache/removed-records.ts';
import { ownedBy } from '../outbox/owner.ts';
import { listReceiptsSince } from '../outbox/receipts.ts';
import { selectScans } from '../outbox/scans.ts';
import { findSwapOfScan } from '../outbox/swaps.ts';
import type { Session } from '../session.ts';

export interface Handovers {
  /** What the member has delivered or picked up, and nobody has signed for. Oldest first. */
  unsigned: NewReceiptLine[];
  /** Oldest first. */
  receipts: NewReceipt[];
}

interface Crossing {
  asset: Asset;
  wasThere: boolean;
  isThere: boolean;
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

  const unsigned: NewReceiptLine[] = [];
  for (const { asset, wasThere, isThere } of await listCrossings(session, siteId, since)) {
    const signed = lastSigned.get(asset.id);
    const isThereOnPaper = signed === undefined ? wasThere : signed !== 'pickedUp';
    if (isThere !== isThereOnPaper)
      unsigned.push(lineOf(asset, isThere ? 'delivered' : 'pickedUp'));
  }
  return { unsigned, receipts };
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

/** Each asset that was moved to or from the site, with where it was first and where it is last. */
async function listCrossings(
  session: Session,
  siteId: string,
  since: Instant,
): Promise<Crossing[]> {
  const stored = await selectScans(
    session.device.outboxDb,
    sql`${ownedBy(session.owner)} and made_at >= ${since}
        and send_status <> 'rejected' and payload ->> 'kind' = 'move'`,
  );
  const moves = stored.map(({ scan }) => scan);
  const assetOf = assetMatcher(await listScannedAssets(session, moves));
  const crossings = new Map<string, Crossing>();

  for (const move of moves) {
    const asset = assetOf(move);
    if (asset === null) continue;
    const earlier = crossings.get(asset.id);
    const isThere = move.movedToLocationId === siteId;
    if (earlier || isThere || (await originOf(session, move)) === siteId) {
      crossings.set(asset.id, { asset, wasThere: earlier?.wasThere ?? !isThere, isThere });
    }
  }
  return [...crossings.values()];
}

/** Where a move took its asset from, as far as the move itself or its swap can tell. */
async function originOf({ device }: Session, move: CapturedScan): Promise<string | null> {
  const named = move.visitedLocationId ?? move.shownLocationId;
  if (named) return named;
  const swap = await findSwapOfScan(device.outboxDb, move.id);
  return swap?.takenOut.id === move.id ? swap.putIn.movedToLocationId : null;
}
