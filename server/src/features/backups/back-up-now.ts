import { logFailure, raiseAlert } from './alerts.ts';
import { makeDump, storeDump } from './back-up.ts';
import { BackupError } from './backup-error.ts';
import { withBackupLock } from './backup-lock.ts';
import type { BackupParts } from './backup-parts.ts';
import { findOrCreateState, recordFailure } from './backup-state.ts';
import { dumpLossesMeanwhile } from './dump-losses-meanwhile.ts';

/**
 * Makes a backup, whether or not one is due. A failure is mailed and returned. Only a database
 * error is thrown.
 */
export function backUpNow(parts: BackupParts): Promise<BackupError | null> {
  const { db, clock } = parts;

  return withBackupLock(db, async () => {
    const state = await findOrCreateState(db, clock.now());
    try {
      const dump = await makeDump(parts, state.series, 'daily');
      await dumpLossesMeanwhile(parts, () => storeDump(parts, state.series, dump));
      return null;
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
      logFailure(parts, error);
      await recordFailure(db, state, error, clock.now());
      await dumpLossesMeanwhile(parts, () => raiseAlert(parts, error));
      return error;
    }
  });
}
