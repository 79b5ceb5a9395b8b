import { setTimeout } from 'node:timers/promises';
import type { Instant } from '@tracking/domain/time';
import { alertOperator, logFailure } from './alerts.ts';
import { backUpIfDue } from './back-up-if-due.ts';
import { BackupError } from './backup-error.ts';
import type { BackupParts } from './backup-parts.ts';
import { isSameBackupDay } from './timetable.ts';

// A loss of access must be in a dump that begins within two minutes.
const CHECK_EVERY_MS = 60_000;

/**
 * Makes backups as they fall due, from now until `stopping`. It is not a pg-boss job, because the queue
 * stops while the database is down, and so could not raise that alert.
 */
export async function runScheduledBackups(
  parts: BackupParts,
  stopping: AbortSignal,
): Promise<void> {
  if (!parts.config.backup.isScheduled) return;

  const check = createBackupCheck(parts, stopping);
  while (!stopping.aborted) {
    await check();
    // The wait rejects when it is cut short, which is what ends the loop.
    await setTimeout(CHECK_EVERY_MS, undefined, { signal: stopping }).catch(() => {});
  }
}

/** A database that is down raises an alert only if it holds up a day's backup, and then once. */
export function createBackupCheck(parts: BackupParts, stopping?: AbortSignal): () => Promise<void> {
  let settledAt: Instant | null = null;

  return async () => {
    const now = parts.clock.now();
    try {
      await backUpIfDue(parts, { isStart: settledAt === null, stopping });
      settledAt = now;
    } catch (reason) {
      if (isSameBackupDay(settledAt, now)) return;
      const error = new BackupError(
        'dump_failed',
        `The database did not answer. ${String(reason)}`,
      );
      logFailure(parts, error);
      if (await alertOperator(parts, error)) settledAt = now;
    }
  };
}
