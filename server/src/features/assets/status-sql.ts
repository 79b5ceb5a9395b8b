import { worstUsableAccuracyM } from '@tracking/domain/distance';
import { STATUS_OF, type LightLimits } from '@tracking/domain/light';
import type { LightReason, Status } from '@tracking/domain/schemas/tracking';
import { sql, type RawBuilder } from 'kysely';

/** The two that are left are told apart only by `reasonSql`. */
type RuledReason = Exclude<LightReason, 'notConfirmed' | 'lowAccuracy'>;
type Rule = [reason: RuledReason, fits: RawBuilder<boolean>];

/** For an asset that has been scanned. */
export const reassignedSinceLastScan = sql<boolean>`((assigned_at > last_scanned_at) is true)`;

const scannedOnVisitElsewhere = sql<boolean>`(
  (last_visited_location_id <> assets.location_id) is true
  and last_scan_id is distinct from assigned_by_scan_id
)`;

/** Its last scan was on a visit to another location, and nobody has reassigned it since. */
export const seenOnVisitElsewhere = sql<boolean>`(
  ${scannedOnVisitElsewhere} and not ${reassignedSinceLastScan}
)`;

/** The first matching rule wins, and no match is yellow. Property tests compare it to `lightOf`. */
function rulesOf(limits: LightLimits): Rule[] {
  const isTooVague = sql`(last_accuracy_m > ${worstUsableAccuracyM(limits.radiusMeters)}) is true`;
  const isInsideRadius = sql`distance_m <= ${limits.radiusMeters}`;
  return [
    ['notFound', sql`not_found_at is not null`],
    ['neverScanned', sql`last_scanned_at is null`],
    ['wrongPlace', sql`distance_is_reliable and distance_m > ${limits.radiusMeters}`],
    ['longOverdue', sql`last_scanned_at < ${limits.longOverdueBefore}`],
    ['overdue', sql`last_scanned_at < ${limits.overdueBefore}`],
    ['seenElsewhere', seenOnVisitElsewhere],
    ['noPosition', sql`last_lat is null`],
    ['inPlace', sql`${isInsideRadius} and not (${isTooVague}) and not ${scannedOnVisitElsewhere}`],
  ];
}

/** The light's colour, for filtering and sorting. */
export function statusSql(limits: LightLimits): RawBuilder<Status> {
  const cases = rulesOf(limits).map(
    ([reason, fits]) => sql`when ${fits} then ${sql.lit(STATUS_OF[reason])}`,
  );
  return sql`case ${sql.join(cases, sql` `)} else 'yellow' end`;
}

/** Quicker than comparing `statusSql`. */
export function hasStatus(limits: LightLimits, status: 'green' | 'red'): RawBuilder<boolean> {
  const reasons = rulesOf(limits).map(([reason]) => reason);
  return hasReason(
    limits,
    reasons.filter((reason) => STATUS_OF[reason] === status),
  );
}

/** Quicker than comparing `reasonSql`, since it stops at the last rule that gives one of these. */
export function hasReason(limits: LightLimits, reasons: RuledReason[]): RawBuilder<boolean> {
  const rules = rulesOf(limits);
  const last = rules.findLastIndex(([reason]) => reasons.includes(reason));
  const cases = rules
    .slice(0, last + 1)
    .map(([reason, fits]) => sql`when ${fits} then ${sql.lit(reasons.includes(reason))}`);
  return sql`case ${sql.join(cases, sql` `)} else false end`;
}

export function reasonSql(limits: LightLimits): RawBuilder<LightReason> {
  const cases = rulesOf(limits).map(([reason, fits]) => sql`when ${fits} then ${sql.lit(reason)}`);
  return sql`case ${sql.join(cases, sql` `)}
    when distance_m is null or ${reassignedSinceLastScan} then 'notConfirmed'
    else 'lowAccuracy'
  end`;
}
