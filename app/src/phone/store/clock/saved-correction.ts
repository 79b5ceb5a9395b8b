import type { Instant } from '@tracking/domain/time';
import { sql, type Sql, type Statement } from '../../device/sql.ts';
import type { Correction } from './clock-correction.ts';

/** Null until the phone has heard a server's time. */
export async function readCorrection(db: Sql): Promise<Correction | null> {
  const [correction] = await db.read<Correction>(
    sql`select offset_ms as offsetMs, now_ms as nowMs, server_ms as serverMs from clock`,
  );
  return correction ?? null;
}

export async function saveCorrection(db: Sql, correction: Correction): Promise<void> {
  const { offsetMs, nowMs, serverMs } = correction;
  await db.write([
    sql`replace into clock (id, offset_ms, now_ms, server_ms)
        values (1, ${offsetMs}, ${nowMs}, ${serverMs})`,
  ]);
}

/**
 * Committed with each piece of work. If a dead battery resets the phone's clock, the app's time
 * then goes on from the last work that was stored.
 */
export function advanceSavedTime(workedAt: Instant): Statement {
  return sql`update clock set now_ms = max(now_ms, ${Date.parse(workedAt)})`;
}

/**
 * For when the app's time turns out to have run ahead. A visit that starts in the future would
 * count no new scan. The times inside a payload stay as they are.
 */
export async function clampFutureTimes(db: Sql, now: Instant): Promise<void> {
  await db.write([
    sql`update visits set started_at = ${now} where started_at > ${now}`,
    sql`update outbox set made_at = ${now} where made_at > ${now} and sent_at is not null`,
    sql`update outbox set sent_at = ${now} where sent_at > ${now}`,
  ]);
}
