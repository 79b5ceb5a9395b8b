import type { LightLimits } from '@tracking/domain/light';
import type { Status } from '@tracking/domain/schemas/tracking';
import { sql, type RawBuilder } from 'kysely';

/** The light's colour, for filtering and counting. A property test holds it to `lightOf`. */
export function statusSql(limits: LightLimits): RawBuilder<Status> {
  return sql`case
    when not_found_at is not null
      or (distance_is_reliable and distance_m > ${limits.radiusMeters})
      or last_scanned_at < ${limits.longOverdueBefore}
    then 'red'
    when last_scanned_at >= ${limits.overdueBefore}
      and last_lat is not null
      and distance_m <= ${limits.radiusMeters}
    then 'green'
    else 'yellow'
  end`;
}
