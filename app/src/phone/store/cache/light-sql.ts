import { GOOD_FIX_M } from '@tracking/domain/distance';
import { lightLimits, type LightLimits } from '@tracking/domain/light';
import type { Status } from '@tracking/domain/schemas/tracking';
import { DAY_MS } from '@tracking/domain/time';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';

/** `due` is every asset that is not green: each needs a scan that confirms it. */
export type LightFilter = Status | 'due';

export function currentLimits({ state, device }: Session): LightLimits {
  return lightLimits(state.getState().company, device.clock.now());
}

/** The light's rule as conditions on `assets`. A property test checks them against `lightOf`. */
export function lightConditions(session: Session): Record<LightFilter, Statement> {
  const { radiusMeters, overdueBefore, longOverdueBefore } = currentLimits(session);
  const red = sql`(
    scanned_ms < ${Date.parse(longOverdueBefore)} or is_not_found
    or (distance_m > ${radiusMeters} and distance_is_reliable)
  )`;
  const green = sql`(
    scanned_ms >= ${Date.parse(overdueBefore)} and not is_not_found
    and distance_m <= ${radiusMeters} and has_position
    and accuracy_m <= ${Math.max(radiusMeters, GOOD_FIX_M)} and not is_from_visit_elsewhere
  )`;
  return {
    red,
    green,
    yellow: sql`(${green} or ${red}) is not true`,
    due: sql`${green} is not true`,
  };
}

/** A subquery for `StatusCounts` as JSON. `assets` is what follows its `from`. */
export function lightCountsOf(session: Session, assets: Statement): Statement {
  const { green, red } = lightConditions(session);
  return sql`(
    select json_object('green', green, 'red', red, 'yellow', total - green - red)
    from (
      select count(*) as total,
             count(*) filter (where ${green}) as green,
             count(*) filter (where ${red}) as red
      from ${assets}
    )
  )`;
}

/** Red first, then the longest overdue. A never-scanned asset is due from the day it was added. */
export function mostUrgentFirst(session: Session): Statement {
  const intervalMs = session.state.getState().company.scanIntervalDays * DAY_MS;
  const { red } = lightConditions(session);
  return sql`${red} is true desc, coalesce(scanned_ms + ${intervalMs}, created_ms), assets.rowid`;
}
