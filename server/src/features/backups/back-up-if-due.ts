import { existsSync } from 'node:fs';
import path from 'node:path';
import { logFailure, raiseAlert } from './alerts.ts';
import { makeDump, storeDump, type Dump } from './back-up.ts';
import { BackupError } from './backup-error.ts';
import { withBackupLockIfFree } from './backup-lock.ts';
import type { BackupParts } from './backup-parts.ts';
import { findOrCreateState, findState, recordFailure, type BackupState } from './backup-state.ts';
import { countChanges, type ChangeCounts } from './count-changes.ts';
import { dumpLossesMeanwhile } from './dump-losses-meanwhile.ts';
import { dumpName } from './dump-names.ts';
import { hasChanged, isBackupDue, isSameBackupDay, nextDumpKind } from './timetable.ts';

interface CheckOptions {
  /**
   * At server start, a failed backup is retried at once, since a restart often follows a repair.
   */
  isStart: boolean;
  stopping?: AbortSignal;
}

/** Makes the backup that is due, or what is left of it. It throws only when the database does. */
export function backUpIfDue(
  parts: BackupParts,
  { isStart, stopping }: CheckOptions,
): Promise<void> {
  const { db, clock } = parts;

  return withBackupLockIfFree(db, async () => {
    const state = await findOrCreateState(db, clock.now());
    const counts = await countChanges(db);
    try {
      if (isBackupDue(state, counts, clock.now()) || (isStart && state.isFailing)) {
        const dump = await findOrMakeDump(parts, state, counts);
        await dumpLossesMeanwhile(parts, () => storeDump(parts, state.series, dump));
      }
    } catch (error) {
      // A run that a shutdown cuts short has not failed. It is still due at the next start.
      if (stopping?.aborted) return;
      if (!(error instanceof BackupError)) throw error;
      logFailure(parts, error);
      await recordFailure(db, state, error, clock.now());
    }
    await dumpLossesMeanwhile(parts, () => alertOnceADay(parts));
  });
}

async function findOrMakeDump(
  parts: BackupParts,
  state: BackupState,
  counts: ChangeCounts,
): Promise<Dump> {
  const { series, localAt } = state;
  if (localAt === null || nextDumpKind(state, parts.clock.now()) === 'daily') {
    return makeDump(parts, series, 'daily');
  }

  // Where only the copy failed, its retry needs no new dump.
  const latest = [dumpName(series, localAt, 'daily'), dumpName(series, localAt, 'hourly')].find(
    (name) => existsSync(path.join(parts.config.backup.folder, name)),
  );
  if (latest && !hasChanged(state, counts)) return { name: latest, begunAt: localAt };
  return makeDump(parts, series, 'hourly');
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
