import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { handOverAttachments } from '../attachments/hand-over.ts';
import { removeLocations } from '../removals/remove-locations.ts';
import { handOverTasks } from '../task-progress/follow-records.ts';
import { RECORDS_PER_WRITE } from '../tracking/defer-work.ts';
import { followLastVisits, followMerges } from '../tracking/follow-merges.ts';
import { markStrays } from '../tracking/mark-strays.ts';
import { moveReceipts } from './move-receipts.ts';
import { replacingId, nextScansNaming } from './scans-naming.ts';

// Each rewrites a whole asset up to three times, and logs it.
const PLACEMENTS_PER_WRITE = 200;

/** Hands the survivor one write's worth: assets, receipts, payments and scans, in turn. True when done. */
export async function takeLocationStep(
  write: Write,
  id: string,
  survivorId: string,
): Promise<boolean> {
  if (!(await moveAssets(write, id))) return false;
  if (!(await moveReceipts(write, 'locationId', id, survivorId))) return false;
  if (!(await movePayments(write, id, survivorId))) return false;
  if (!(await moveScans(write, id, survivorId))) return false;
  await handOverAttachments(write, 'locationId', id, survivorId);
  await handOverTasks(write, id, survivorId);
  await removeLocations(write, [id]);
  return true;
}

// Each of the next three is true when it has left none behind.

async function moveAssets(write: Write, id: string): Promise<boolean> {
  const placements = await write.db
    .selectFrom('placements')
    .select('assetId')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', id)
    .limit(PLACEMENTS_PER_WRITE)
    .execute();
  const assetIds = placements.map(({ assetId }) => assetId);
  await followMerges(write, assetIds);
  return placements.length < PLACEMENTS_PER_WRITE;
}

/** A payment keeps the rate and the amount that were paid. */
async function movePayments(write: Write, id: string, survivorId: string): Promise<boolean> {
  const next = write.db
    .selectFrom('useTaxPayments')
    .select('assetId')
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', id)
    .limit(RECORDS_PER_WRITE);
  const { numUpdatedRows } = await write.db
    .updateTable('useTaxPayments')
    .set({ locationId: survivorId })
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', sql<string>`any(array(${next}))`)
    .executeTakeFirstOrThrow();
  return numUpdatedRows < RECORDS_PER_WRITE;
}

/** A scan keeps its distance, as it does when a pin is moved. */
async function moveScans(write: Write, id: string, survivorId: string): Promise<boolean> {
  const columns = [
    'locationId',
    'visitedLocationId',
    'movedToLocationId',
    'strayLocationId',
  ] as const;
  const { scanIds, isLastBatch } = await nextScansNaming(write, id, columns);

  const scans = await write.db
    .updateTable('scans')
    .set({
      locationId: replacingId('locationId', id, survivorId),
      visitedLocationId: replacingId('visitedLocationId', id, survivorId),
      movedToLocationId: replacingId('movedToLocationId', id, survivorId),
      strayLocationId: replacingId('strayLocationId', id, survivorId),
    })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(scanIds))
    .returning(['id', 'assetId'])
    .execute();

  const ofAssets = scans.filter((scan) => scan.assetId !== null);
  await followLastVisits(
    write,
    scans.flatMap((scan) => scan.assetId ?? []),
  );
  await markStrays(
    write,
    ofAssets.map((scan) => scan.id),
  );
  return isLastBatch;
}
