import type { Asset } from '@tracking/domain/schemas/asset';
import { OutdatedReadingError, planFollowUp, type ScannedEarlier } from './follow-up.ts';
import { storeScans, type Decision, type PlannedScan } from './record-scan.ts';
import type { Session } from './session.ts';

/**
 * Moves assets that were scanned earlier, in one transaction. Gives those that it left alone,
 * because they were changed or seen elsewhere after their scan.
 */
export async function moveScanned(
  session: Session,
  scanned: ScannedEarlier[],
  move: Pick<Decision, 'movedToLocationId' | 'visitedLocationId'>,
): Promise<Asset[]> {
  const moves: PlannedScan[] = [];
  const outdated: Asset[] = [];
  for (const one of scanned) {
    try {
      moves.push(await planFollowUp(session, one, { ...move, kind: 'move' }));
    } catch (error) {
      if (!(error instanceof OutdatedReadingError)) throw error;
      outdated.push(one.asset);
    }
  }
  if (moves.length > 0) await storeScans(session, moves);
  return outdated;
}
