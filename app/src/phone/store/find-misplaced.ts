import {
  GOOD_FIX_M,
  isGoodFix,
  metersBetween,
  pointOf,
  type Point,
} from '@tracking/domain/distance';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { listLocationsAt } from './cache/read-locations.ts';
import { isMatched, type MatchedOutcome, type ScanOutcome } from './scan-outcomes.ts';
import type { Session } from './session.ts';

interface Misplaced {
  /** The locations where the newest scan was made, nearest first. */
  inRange: NamedLocation[];
  /** What was scanned there, and is assigned to a van, to storage or to a site far away. */
  scanned: MatchedOutcome[];
}

/** A quick scan names no location and may span several stops, so "here" goes by its positions. */
export async function findMisplaced(
  session: Session,
  newestFirst: ScanOutcome[],
): Promise<Misplaced> {
  const here = newestFirst.map(goodPointOf).find((point) => point !== null);
  const inRange = here ? await listLocationsAt(session, here) : [];
  if (!here || inRange.length === 0) return { inRange, scanned: [] };

  const scanned = newestFirst.filter(isMatched).filter((outcome) => {
    const { asset, scan, verdict } = outcome;
    const point = goodPointOf(outcome);
    if (point === null || metersBetween(point, here) > GOOD_FIX_M) return false;
    if (inRange.some(({ id }) => id === asset.locationId)) return false;
    const wasMovedSince = (asset.assignedAt ?? '') > scan.scannedAt;
    return !wasMovedSince && (verdict === 'wrongPlace' || asset.accountId === null);
  });
  return { inRange, scanned };
}

function goodPointOf({ scan }: ScanOutcome): Point | null {
  return isGoodFix(scan.accuracyM) ? pointOf(scan) : null;
}
