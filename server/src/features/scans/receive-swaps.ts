import { canRecord } from '@tracking/domain/permissions';
import type { Member } from '@tracking/domain/schemas/member';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import { newSwapSchema, type NewSwap } from '@tracking/domain/schemas/swap';
import { earliest } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { writeCompany, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { mailFaults } from '../faults/mail-faults.ts';
import { recountTasksAt } from '../task-progress/recount-tasks.ts';
import { answerBatch, findStoredIds, parseBatch, validItemsOf } from './batches.ts';
import { checkSwaps, movesOf } from './check-swaps.ts';
import { recordScans } from './record-scans.ts';

/** Answers a batch swap by swap, in its order. Of each, both moves are stored or neither. */
export async function receiveSwaps(
  services: Services,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = parseBatch(batch, newSwapSchema, 'swap');
  const valid = validItemsOf(entries);

  return writeCompany(services, member, async (write) => {
    const swapIds = await findStoredIds(write, 'swaps', valid);
    const scanIds = await findStoredIds(write, 'scans', valid.flatMap(movesOf));
    const problems = await checkSwaps(write, valid);

    const { results, accepted } = answerBatch(entries, swapIds, (swap) => {
      if (!movesOf(swap).every((move) => canRecord(member, move))) return errors.forbidden().body;
      if (reusesScanId(swap, scanIds)) {
        return errors.conflict('clientId', 'Give each scan of a swap a new id.').body;
      }
      const problem = problems.get(swap);
      if (problem) return problem;

      // It is accepted, so no later swap of the batch may use the ids of its scans.
      scanIds.add(swap.takenOut.clientId).add(swap.putIn.clientId);
      return null;
    });

    if (accepted.length > 0) await recordSwaps(services, write, accepted);
    return results;
  });
}

function reusesScanId({ takenOut, putIn }: NewSwap, usedIds: Set<string>): boolean {
  if (takenOut.clientId === putIn.clientId) return true;
  return usedIds.has(takenOut.clientId) || usedIds.has(putIn.clientId);
}

async function recordSwaps(services: Services, write: Write, swaps: NewSwap[]): Promise<void> {
  const brokenIds = await recordScans(write, swaps.flatMap(movesOf));
  const rows = swaps.map(({ clientId, takenOut, putIn }) => ({
    companyId: write.companyId,
    id: clientId,
    takenOutScanId: takenOut.clientId,
    putInScanId: putIn.clientId,
  }));
  await write.db.insertInto('swaps').values(rows).execute();
  // Only now is each machine that was put in known as a replacement.
  const locationIds = sql<string[]>`array(
    select moved_to_location_id from scans
    where company_id = ${write.companyId} and id = ${anyOf(rows.map((row) => row.putInScanId))}
  )`;
  const since = earliest([write.now, ...swaps.map(({ putIn }) => putIn.scannedAt)]);
  await recountTasksAt(write, locationIds, since);
  await mailFaults(services, write, brokenIds);
}
