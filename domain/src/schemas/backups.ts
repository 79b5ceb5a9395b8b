import { z } from 'zod';

const backupProblemSchema = z.enum([
  'dump_failed',
  'dump_unreadable',
  'no_target',
  'copy_failed',
  'cleanup_failed',
  'overdue',
]);
export type BackupProblem = z.infer<typeof backupProblemSchema>;

/** For administrators. Companies can share a server, so none of these names a path or a host. */
export const BACKUP_PROBLEMS: Record<BackupProblem, string> = {
  dump_failed: 'The backup could not be made.',
  dump_unreadable: 'The new backup could not be read back, so it was discarded.',
  no_target: 'No second site is set up, so the backups would be lost with the server.',
  copy_failed: 'The backup could not be copied to the second site.',
  cleanup_failed: 'Old backups could not be removed, so a disk may fill up.',
  overdue: 'No backup has been made for over a day.',
};

export const backupStatusSchema = z.object({
  /** When the newest good dump on the server was begun. */
  localAt: z.iso.datetime().nullable(),
  /** When the newest dump at the second site was begun. */
  offSiteAt: z.iso.datetime().nullable(),
  lastFailure: z.object({ at: z.iso.datetime(), problem: backupProblemSchema }).nullable(),
  /** What is wrong now. */
  problem: backupProblemSchema.nullable(),
});
export type BackupStatus = z.infer<typeof backupStatusSchema>;
