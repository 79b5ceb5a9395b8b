import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { renewSignedLoans } from '../tracking/signed-loans.ts';

// Each may name many assets.
const RECEIPTS_PER_WRITE = 50;

/** They keep the names that were signed under. True when it has left none behind. */
export async function moveReceipts(
  write: Write,
  column: 'accountId' | 'locationId',
  id: string,
  survivorId: string,
): Promise<boolean> {
  const next = await write.db
    .selectFrom('receipts')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where(column, '=', id)
    .limit(RECEIPTS_PER_WRITE)
    .execute();
  if (next.length === 0) return true;

  const ids = next.map((receipt) => receipt.id);
  await write.db
    .updateTable('receipts')
    .set(column, survivorId)
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  if (column === 'locationId') await renewSignedLoans(write, ids);
  return ids.length < RECEIPTS_PER_WRITE;
}
