import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Instant } from '@tracking/domain/time';
import { logFailure, raiseAlert } from './alerts.ts';
import { makeDump, storeDump } from './back-up.ts';
import { BackupError } from './backup-error.ts';
import { withBackupLockIfFree } from './backup-lock.ts';
import type { BackupParts } from './backup-parts.ts';
import { findOrCreateState, findState, recordFailure, type BackupState } from './backup-state.ts';
import { dumpName } from './dump-names.ts';
import { isBackupDue, isSameBackupDay } from './timetable.ts';

interface CheckOptions {
  /**
   * At server start, a failed backup is retried at once, since a restart often follows a repair.
   */
  isStart: boolean;
  stopping?: AbortSignal;
}

/** Does what is left of today's backup. It throws only when the database does. */
export function backUpIfDue(
  parts: BackupParts,
  { isStart, stopping }: CheckOptions,
): Promise<void> {
  const { db, clock } = parts;

  return withBackupLockIfFree(db, async () => {
    const state = await findOrCreateState(db, clock.now());
    try {
      if (isBackupDue(state, clock.now()) || (isStart && state.isFailing)) {
        const begunAt = findTodaysDump(parts, state) ?? (await makeDump(parts, state.series));
        await storeDump(parts, state.series, begunAt);
      }
    } catch (error) {
      // A run that a shutdown cuts short has not failed. It is still due at the next start.
      if (stopping?.aborted) return;
      if (!(error instanceof BackupError)) throw error;
      logFailure(parts, error);
      await recordFailure(db, state, error, clock.now());
    }
    await alertOnceADay(parts);
  });
}

/** Where only the copy failed, its retry needs no new dump. */
function findTodaysDump(
  { clock, config }: BackupParts,
  { series, localAt }: BackupState,
): Instant | null {
  if (localAt === null || !isSameBackupDay(localAt, clock.now())) return null;
  return existsSync(path.join(config.backup.folder, dumpName(series, localAt))) ? localAt : null;
}

/** Reads the stored failure, so an alert that the mail server refused is sent on a later run. */
async function alertOnceADay(parts: BackupParts): Promise<void> {
  const state = await findState(parts.db);
  if (!state?.failure || !state.failedAt) return;

  const { alertedAt, failedAt } = state;
  const isAlreadyAlerted =
    alertedAt !== null && (alertedAt >= failedAt || isSameBackupDay(alertedAt, failedAt));
  if (!isAlreadyAlerted)
    await raiseAlert(parts, new BackupError(state.failure, state.failureDetails));
}
