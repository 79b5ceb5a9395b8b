import type { Instant } from '@tracking/domain/time';
import type { Sql } from '../../device/sql.ts';
import type { Correction } from './clock-correction.ts';

/** Null until the phone has heard a server's time. */
export async function readCorrection(db: Sql): Promise<Correction | null> {
  const [correction] = await db.read<Correction>(
    'select offset_ms as offsetMs, now_ms as nowMs, server_ms as serverMs from clock',
  );
  return correction ?? null;
}

export async function saveCorrection(db: Sql, correction: Correction): Promise<void> {
  const { offsetMs, nowMs, serverMs } = correction;
  const sql = 'replace into clock (id, offset_ms, now_ms, server_ms) values (1, ?, ?, ?)';
  await db.write([[sql, [offsetMs, nowMs, serverMs]]]);
}

/**
 * For when the app's time turns out to have run ahead. A visit that starts in the future would
 * count no new scan. What is sent of a scan stays as it is.
 */
export async function pullBackFutureTimes(db: Sql, now: Instant): Promise<void> {
  await db.write([
    ['update visits set started_at = ?1 where started_at > ?1', [now]],
    ['update scans set scanned_at = ?1 where scanned_at > ?1 and sent_at is not null', [now]],
    ['update scans set sent_at = ?1 where sent_at > ?1', [now]],
  ]);
}
