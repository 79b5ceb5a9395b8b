import path from 'node:path';
import { z } from 'zod';
import { SetupError } from './setup-error.ts';

export interface BackupConfig {
  isScheduled: boolean;
  folder: string;
  /** An rsync destination. */
  target: string | null;
  /** How rsync calls ssh. */
  sshCommand: string;
  alertEmail: string | null;
}

// Nothing that ssh could take for an option, or that means something to the far side's shell.
// Nor `rsync://`, which is not SSH.
const SSH_TARGET = /^(\w[\w.-]*@)?(\w[\w.-]*|\[[\da-f:]+\]):(?!\/\/)[\w.~/][\w./+-]*$/i;

export const backupSettingsSchema = z.object({
  // `daily` is the earlier name of `on`.
  BACKUP_SCHEDULE: z.enum(['on', 'daily', 'off'], 'on or off').default('on'),
  // No shell reads `.env`, so `~` would be a folder of that name in the project.
  BACKUP_DIR: z.string().regex(/^[^~]/, 'a path that does not start with ~').default('backups'),
  BACKUP_TARGET: z
    .string()
    .refine(
      (target) => SSH_TARGET.test(target) || path.isAbsolute(target),
      'USER@HOST:FOLDER with no password or spaces, or to the full path of a mounted folder',
    )
    .optional(),
  BACKUP_ALERT_EMAIL: z
    .email({ pattern: z.regexes.html5Email, error: 'one email address' })
    .optional(),
  RSYNC_RSH: z
    .string()
    .regex(/^[\w./][\w./-]*( |$)/, 'an ssh command such as ssh -p 2222 -i /etc/tracking/backup-key')
    .default('ssh'),
});

export function backupConfigOf(
  settings: z.infer<typeof backupSettingsSchema>,
  projectRoot: string,
): BackupConfig {
  const folder = path.resolve(projectRoot, settings.BACKUP_DIR);
  const target = settings.BACKUP_TARGET ?? null;
  if (target !== null && path.resolve(target) === folder) {
    throw new SetupError('Set BACKUP_TARGET to another place than BACKUP_DIR.');
  }
  return {
    isScheduled: settings.BACKUP_SCHEDULE !== 'off',
    folder,
    target,
    sshCommand: settings.RSYNC_RSH,
    alertEmail: settings.BACKUP_ALERT_EMAIL ?? null,
  };
}
