import type { DayScansQuery } from '@tracking/domain/schemas/day';
import type { Page } from '@tracking/domain/schemas/page';
import type { Scan } from '@tracking/domain/schemas/scan';
import { listScans } from '../scans/list-scans.ts';
import { IS_COUNTED_AS, isOfDay, type DayContext } from './day-sql.ts';

/** The scans behind one of a day's counts, or else all of that day. Newest first. */
export async function listDayScans(
  context: DayContext,
  { date, only, cursor, limit }: DayScansQuery,
): Promise<Page<Scan>> {
  let scans = context.db.selectFrom('scans').select('id').where(isOfDay(context, date));
  if (only) scans = scans.where(IS_COUNTED_AS[only]);

  const ids = (await scans.execute()).map(({ id }) => id);
  return listScans(context.db, context.company, { from: date, to: date, cursor, limit }, ids);
}
