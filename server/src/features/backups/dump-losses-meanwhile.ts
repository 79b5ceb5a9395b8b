import { setTimeout } from 'node:timers/promises';
import { logFailure } from './alerts.ts';
import { makeDump } from './back-up.ts';
import { BackupError } from './backup-error.ts';
import type { BackupParts } from './backup-parts.ts';
import { findState } from './backup-state.ts';
import { canCountChanges, countChanges } from './count-changes.ts';
import { hasLostAccess, nextDumpKind } from './timetable.ts';

// With the minute until the next check after `work`, this stays within two.
const LOOK_EVERY_MS = 30_000;

/**
 * The second site or the mail server can hang for minutes while the backup lock is held, and no
 * other backup begins. So its holder goes on dumping losses of access. The next backup copies them.
 */
export async function dumpLossesMeanwhile<Result>(
  parts: BackupParts,
  work: () => Promise<Result>,
): Promise<Result> {
  const done = new AbortController();
  const looking = lookUntil(parts, done.signal);
  try {
    return await work();
  } finally {
    done.abort();
    await looking;
  }
}

async function lookUntil(parts: BackupParts, done: AbortSignal): Promise<void> {
  for (;;) {
    await setTimeout(parts.lookEveryMs ?? LOOK_EVERY_MS, null, { signal: done }).catch(() => {});
    if (done.aborted) return;
    try {
      await dumpIfAccessLost(parts);
    } catch (reason) {
      // It stays due, so the next check tries again and raises the alert.
      logFailure(parts, new BackupError('dump_failed', reason));
    }
  }
}

async function dumpIfAccessLost(parts: BackupParts): Promise<void> {
  const { db, clock } = parts;
  const state = await findState(db);
  if (!state || !(await canCountChanges(db))) return;

  if (hasLostAccess(state, await countChanges(db))) {
    await makeDump(parts, state.series, nextDumpKind(state, clock.now()));
  }
}
