import type { CheckedScan } from '@tracking/domain/scan-attribution';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { NewSwap } from '@tracking/domain/schemas/swap';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { checkMoveDates } from './check-move-dates.ts';
import { resolveScans } from './resolve-scans.ts';

const PARTS = [
  { part: 'takenOut', asset: 'The broken asset', place: 'The van or storage location' },
  { part: 'putIn', asset: 'The replacement', place: 'The customer’s location' },
] as const;

export function movesOf({ takenOut, putIn }: NewSwap): NewScan[] {
  return [takenOut, putIn];
}

/**
 * Finds the swaps of which a move could not be made. A scan by itself would still be kept, as a
 * sighting or an unknown tag, but that would leave half a swap.
 */
export async function checkSwaps(write: Write, swaps: NewSwap[]): Promise<Map<NewSwap, ErrorBody>> {
  const moves = swaps.flatMap(movesOf);
  const { scans } = await resolveScans(write, moves);
  const resolved = new Map(moves.map((move, index) => [move, scans[index]]));
  const dateProblems = await checkMoveDates(write, write.company.timeZone, moves);

  const problems = new Map<NewSwap, ErrorBody>();
  for (const swap of swaps) {
    const problem = problemOf(swap, resolved, dateProblems);
    if (problem) problems.set(swap, problem);
  }
  return problems;
}

function problemOf(
  swap: NewSwap,
  resolved: Map<NewScan, CheckedScan | undefined>,
  dateProblems: Map<string, string>,
): ErrorBody | null {
  for (const { part, asset, place } of PARTS) {
    const scan = resolved.get(swap[part]);
    if (!scan?.assetId) return refusal(`${part}.assetId`, `${asset} is deleted or unknown`);
    if (scan.movedToLocationId === null) {
      return refusal(`${part}.locationId`, `${place} is deleted or unknown`);
    }
    const dateProblem = dateProblems.get(scan.id);
    if (dateProblem) return errors.conflict(`${part}.scannedAt`, dateProblem).body;
  }

  const isSameAsset = resolved.get(swap.takenOut)?.assetId === resolved.get(swap.putIn)?.assetId;
  return isSameAsset ? refusal('putIn.assetId', 'An asset cannot replace itself') : null;
}

function refusal(field: string, reason: string): ErrorBody {
  return errors.conflict(field, `${reason}, so nothing was moved.`).body;
}
