import { logFailure, raiseAlert } from './alerts.ts';
import { makeDump, storeDump } from './back-up.ts';
import { BackupError } from './backup-error.ts';
import { withBackupLock } from './backup-lock.ts';
import type { BackupParts } from './backup-parts.ts';
import { findOrCreateState, recordFailure } from './backup-state.ts';

/**
 * Makes a backup, whether or not one is due. A failure is mailed and returned. Only a database
 * error is thrown.
 */
export function backUpNow(parts: BackupParts): Promise<BackupError | null> {
  const { db, clock } = parts;

  return withBackupLock(db, async () => {
    const state = await findOrCreateState(db, clock.now());
    try {
      await storeDump(parts, state.series, await makeDump(parts, state.series, 'daily'));
      return null;
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      logFailure(parts, error);
      await recordFailure(db, state, error, clock.now());
      await raiseAlert(parts, error);
      return error;
    }
  });
}
