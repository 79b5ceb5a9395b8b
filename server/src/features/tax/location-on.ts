import type { CalendarDate } from '@tracking/domain/time';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { endOfDate } from '../../db/date-range.ts';

/** Where a row of `assets` was assigned when that day ended. Only a later move needs the history. */
export function locationOn(
  date: CalendarDate | Expression<unknown>,
  timeZone: string,
): RawBuilder<string> {
  const end = endOfDate(date, timeZone);
  return sql`case
    when assets.assigned_at is null or assets.assigned_at < ${end} then assets.location_id
    else (
      select location_id from placements
      where (company_id, asset_id) = (assets.company_id, assets.id)
        and (placed_at is null or placed_at < ${end})
      order by placed_at desc nulls last, scan_id desc nulls last, placements.id desc
      limit 1
    )
  end`;
}
