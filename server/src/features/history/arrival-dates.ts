import type { Company } from '@tracking/domain/schemas/company';
import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { staysSql } from './stays-sql.ts';

/** By the asset's id, the day on which it came to where it is, for those where that is known. */
export async function readArrivalDates(
  db: Database,
  company: Company,
  assetIds: string[],
): Promise<Map<string, CalendarDate>> {
  const { rows } = await sql<{ id: string; arrivedOn: CalendarDate | null }>`
    select id, case when assigned_at is null then installed_on else (
      select (moved_in_at at time zone ${company.timeZone})::date
      from ${staysSql(company, sql`wanted.id`)} as stays
      where moved_out_at is null
    ) end as arrived_on
    from assets as wanted
    where company_id = ${company.id} and id = ${anyOf(assetIds)}
      and (assigned_at is not null or installed_on is not null)
  `.execute(db);
  return new Map(rows.flatMap(({ id, arrivedOn }) => (arrivedOn ? [[id, arrivedOn]] : [])));
}
