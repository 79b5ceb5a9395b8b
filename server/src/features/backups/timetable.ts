import { addMinutes, type Instant } from '@tracking/domain/time';
import type { BackupState } from './backup-state.ts';
import type { ChangeCounts } from './count-changes.ts';
import type { DumpKind } from './dump-names.ts';

const BACKUP_HOUR = 2;
const RETRY_MINUTES = 60;
// A day, with room for a change of the clocks and a slow dump.
const OVERDUE_MINUTES = 26 * 60;

/** The latest 02:00, in the server's time zone, that is not after `now`. */
function lastBackupTime(now: Instant): Instant {
  const time = new Date(now);
  if (time.getHours() < BACKUP_HOUR) time.setDate(time.getDate() - 1);
  time.setHours(BACKUP_HOUR, 0, 0, 0);
  return time.toISOString();
}

/** A backup's day runs from one 02:00 to the next. */
export function isSameBackupDay(one: Instant | null, other: Instant): boolean {
  return one !== null && lastBackupTime(one) === lastBackupTime(other);
}

function isSameHour(one: Instant | null, other: Instant): boolean {
  return one !== null && one.startsWith(other.slice(0, 'YYYY-MM-DDTHH'.length));
}

export function nextDumpKind({ localAt }: BackupState, now: Instant): DumpKind {
  return isSameBackupDay(localAt, now) ? 'hourly' : 'daily';
}

export function hasLostAccess(state: BackupState, counts: ChangeCounts): boolean {
  return counts.accessLosses !== state.dumpedAccessLosses;
}

/** Whether the database holds anything that the latest dump may lack. */
export function hasChanged(state: BackupState, counts: ChangeCounts): boolean {
  return counts.writes !== state.dumpedWrites || hasLostAccess(state, counts);
}

export function isBackupDue(state: BackupState, counts: ChangeCounts, now: Instant): boolean {
  const { localAt, offSiteAt, isFailing, failedAt } = state;
  // This waits for nothing, because until then a restore would let the person back in.
  if (hasLostAccess(state, counts)) return true;

  if (isFailing && failedAt !== null) {
    return !isSameBackupDay(failedAt, now) || now >= addMinutes(failedAt, RETRY_MINUTES);
  }
  const isCutShort = offSiteAt !== localAt;
  if (isCutShort || !isSameBackupDay(localAt, now)) return true;
  return hasChanged(state, counts) && !isSameHour(localAt, now);
}

export function isOverdue({ localAt, createdAt }: BackupState, now: Instant): boolean {
  return now > addMinutes(localAt ?? createdAt, OVERDUE_MINUTES);
}
