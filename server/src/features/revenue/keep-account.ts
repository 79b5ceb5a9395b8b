import type { Keep } from '@tracking/domain/schemas/revenue';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { logEdit } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getAccountRow } from './account-row.ts';

/** Leaves the equipment where it is, and the account out of the owner's review until a date. */
export async function keepAccount(write: Write, id: string, { until, note }: Keep): Promise<void> {
  if (until <= dateIn(write.company.timeZone, write.now)) {
    throw errors.invalid({ until: 'Choose a day after today.' });
  }
  await storeKeep(write, id, { keptUntil: until, keptNote: note ?? null });
}

export async function stopKeeping(write: Write, id: string): Promise<void> {
  await storeKeep(write, id, { keptUntil: null, keptNote: null });
}

/** Phones and forms hold neither field, so the account's stamp and version stay. */
async function storeKeep(
  write: Write,
  id: string,
  keep: { keptUntil: CalendarDate | null; keptNote: string | null },
): Promise<void> {
  const before = await getAccountRow(write, id);
  await write.db
    .updateTable('accounts')
    .set(keep)
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'account', before, keep);
}
