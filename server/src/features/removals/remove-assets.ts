import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { removeFromTasks } from '../task-progress/follow-records.ts';
import { recordRemovals } from './record-removals.ts';

/**
 * Erases assets for good, with their stays. Their scans become unknown tags again. The caller
 * logs it, and leaves out any asset with a recorded use tax payment.
 */
export async function removeAssets(write: Write, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await recordRemovals(write, 'asset', ids);
  await detachScans(write, ids);
  await detachReceiptLines(write, ids);

  for (const table of ['deskMarks', 'finds', 'placements', 'serviceRecords'] as const) {
    await write.db
      .deleteFrom(table)
      .where('companyId', '=', write.companyId)
      .where('assetId', '=', anyOf(ids))
      .execute();
  }
  await removeFromTasks(write, ids);
  await write.db
    .deleteFrom('assets')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
}

/** A receipt keeps the line as it was signed. */
async function detachReceiptLines(write: Write, assetIds: string[]): Promise<void> {
  await write.db
    .updateTable('receiptLines')
    .set({ assetId: null })
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .execute();
}

/** A move becomes a plain sighting, or it would move the next asset to get the code. */
async function detachScans(write: Write, assetIds: string[]): Promise<void> {
  await sql`
    update scans set
      asset_id = null, location_id = null, account_id = null, distance_m = null,
      stray_location_id = null, stray_account_id = null, may_be_stray = false,
      kind = case when kind = 'move' then 'confirm' else kind end, moved_to_location_id = null
    where company_id = ${write.companyId} and asset_id = ${anyOf(assetIds)}
  `.execute(write.db);
}
