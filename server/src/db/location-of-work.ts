import { sql, type RawBuilder } from 'kysely';

/** For a row of `service_records`: where its machine was assigned when the work was done. */
export function locationOfWorkSql(companyId: string): RawBuilder<string> {
  return sql`(
    select location_id from placements
    where placements.company_id = ${companyId} and placements.asset_id = service_records.asset_id
      and (placed_at is null or placed_at <= done_at)
    order by placed_at desc nulls last, scan_id desc nulls last, placements.id desc
    limit 1
  )`;
}
