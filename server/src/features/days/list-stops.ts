import type { Stop, StopsQuery } from '@tracking/domain/schemas/day';
import type { Page } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { z } from 'zod';
import { nameOf } from '../../db/names.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { scansOfDay, WORK_COLUMNS, type DayContext } from './day-sql.ts';

/** A day's stops, in the order in which they were made. */
export async function listStops(
  context: DayContext,
  { date, cursor, limit }: StopsQuery,
): Promise<Page<Stop>> {
  const companyId = context.company.id;
  const lastNumber = cursor ? decodeCursor(cursor, z.int()) : 0;

  const { rows } = await sql<Stop>`
    select stops.*, locations.name as location_name, locations.account_id,
      ${nameOf('accounts', companyId, 'locations.accountId')} as account_name
    from (
      select number, stop_id as location_id,
        min(id::text) filter (where begins_stop) as id, ${WORK_COLUMNS}
      from (
        select *, count(*) filter (where begins_stop) over (order by scanned_at, id) as number
        from ${scansOfDay(context, date)} as scans
      ) as scans
      where number > ${lastNumber}
      group by number, stop_id
      order by number
      limit ${limit + 1}
    ) as stops
    left join locations on (locations.company_id, locations.id) = (${companyId}, stops.location_id)
    order by number
  `.execute(context.db);
  return toPage(rows, limit, (stop) => stop.number);
}
