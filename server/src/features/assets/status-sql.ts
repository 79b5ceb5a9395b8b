import { STATUS_OF, type LightLimits } from '@tracking/domain/light';
import type { LightReason, Status } from '@tracking/domain/schemas/tracking';
import { sql, type RawBuilder } from 'kysely';

type Rule = [reason: LightReason, fits: RawBuilder<boolean>];

/** For an asset that has been scanned. */
export const reassignedSinceLastScan = sql<boolean>`((assigned_at > last_scanned_at) is true)`;

/** The first that fits decides, and what none fits is yellow. Property tests hold it to `lightOf`. */
function rulesOf(limits: LightLimits): Rule[] {
  return [
    ['notFound', sql`not_found_at is not null`],
    ['neverScanned', sql`last_scanned_at is null`],
    ['wrongPlace', sql`distance_is_reliable and distance_m > ${limits.radiusMeters}`],
    ['longOverdue', sql`last_scanned_at < ${limits.longOverdueBefore}`],
    ['overdue', sql`last_scanned_at < ${limits.overdueBefore}`],
    ['noPosition', sql`last_lat is null`],
    ['inPlace', sql`distance_m <= ${limits.radiusMeters}`],
  ];
}

/** The light's colour, for filtering and counting. It reads only the start of each row. */
export function statusSql(limits: LightLimits): RawBuilder<Status> {
  const cases = rulesOf(limits).map(
    ([reason, fits]) => sql`when ${fits} then ${sql.lit(STATUS_OF[reason])}`,
  );
  return sql`case ${sql.join(cases, sql` `)} else 'yellow' end`;
}

export function reasonSql(limits: LightLimits): RawBuilder<LightReason> {
  const cases = rulesOf(limits).map(([reason, fits]) => sql`when ${fits} then ${sql.lit(reason)}`);
  return sql`case ${sql.join(cases, sql` `)}
    when distance_m is null or ${reassignedSinceLastScan} then 'notConfirmed'
    else 'lowAccuracy'
  end`;
}
