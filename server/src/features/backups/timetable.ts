import { addMinutes, type Instant } from '@tracking/domain/time';
import type { BackupState } from './backup-state.ts';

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

export function isBackupDue(
  { offSiteAt, isFailing, failedAt }: Pick<BackupState, 'offSiteAt' | 'isFailing' | 'failedAt'>,
  now: Instant,
): boolean {
  if (!isFailing || failedAt === null) return !isSameBackupDay(offSiteAt, now);
  return !isSameBackupDay(failedAt, now) || now >= addMinutes(failedAt, RETRY_MINUTES);
}

export function isOverdue({ localAt, createdAt }: BackupState, now: Instant): boolean {
  return now > addMinutes(localAt ?? createdAt, OVERDUE_MINUTES);
}
