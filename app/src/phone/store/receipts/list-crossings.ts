import type { CapturedScan } from '@tracking/domain/captured-scan';
import { metersIfFar } from '@tracking/domain/distance';
import { assetMatcher } from '@tracking/domain/scan-attribution';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Instant } from '@tracking/domain/time';
import { sql } from '../../device/sql.ts';
import { listScannedAssets } from '../cache/read-assets.ts';
import { findLocation } from '../cache/read-locations.ts';
import { ownedBy } from '../outbox/owner.ts';
import { selectScans } from '../outbox/scans.ts';
import { findSwapOfScan } from '../outbox/swaps.ts';
import type { Session } from '../session.ts';

export interface Crossing {
  asset: Asset;
  wasThere: boolean;
  isThere: boolean;
  lastMove: CapturedScan;
}

/** Each asset that was moved to or from the site, with where it was first and where it is last. */
export async function listCrossings(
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
    if (earlier || isThere || (await wasTakenFrom(session, move, siteId))) {
      const wasThere = earlier?.wasThere ?? !isThere;
      crossings.set(asset.id, { asset, wasThere, isThere, lastMove: move });
    }
  }
  return [...crossings.values()];
}

async function wasTakenFrom(
  session: Session,
  move: CapturedScan,
  siteId: string,
): Promise<boolean> {
  if (move.visitedLocationId !== null) return move.visitedLocationId === siteId;
  const swap = await findSwapOfScan(session.device.outboxDb, move.id);
  if (swap !== null) return swap.takenOut.id === move.id && swap.putIn.movedToLocationId === siteId;
  if (move.shownLocationId !== siteId || move.movedToLocationId === null) return false;

  // A machine that turned up far away, or at another customer's, only had its record corrected.
  const site = await findLocation(session, siteId);
  const target = await findLocation(session, move.movedToLocationId);
  const { radiusMeters } = session.state.getState().company;
  const wasAtSite = site !== null && metersIfFar(move, site, radiusMeters) === null;
  return wasAtSite && target?.accountId === null;
}
