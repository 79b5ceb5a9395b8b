import { BACKUP_PROBLEMS } from '@tracking/domain/schemas/backups';
import type { Database } from '../../db/database.ts';
import type { BackupError } from './backup-error.ts';
import type { BackupParts } from './backup-parts.ts';
import { updateState } from './backup-state.ts';

type AlertParts = Pick<BackupParts, 'config' | 'mailer' | 'log'>;

const ADVICE_TO_ADMINISTRATORS =
  'Pass this on to whoever runs the server. Its log has the cause, and so does `npm run backup`.';

export function logFailure({ log }: AlertParts, error: BackupError): void {
  log.error(`${BACKUP_PROBLEMS[error.failure]} ${error.message}`);
}

/** Mails the operator, or else every company's administrators, and notes whether it got out. */
export async function raiseAlert(parts: BackupParts, error: BackupError): Promise<void> {
  const { db, clock, config } = parts;
  const isSent =
    config.backup.alertEmail === null
      ? await send(parts, await listAdministrators(db), error, ADVICE_TO_ADMINISTRATORS)
      : await alertOperator(parts, error);
  await updateState(db, { alertedAt: isSent ? clock.now() : null });
}

/** Needs no database. Says whether a mail got out. */
export async function alertOperator(parts: AlertParts, error: BackupError): Promise<boolean> {
  const { alertEmail } = parts.config.backup;
  return alertEmail !== null && send(parts, [alertEmail], error, error.message);
}

/** Not through the mail queue, which needs both the database and a running server. */
async function send(
  { config, mailer, log }: AlertParts,
  addresses: string[],
  { failure }: BackupError,
  details: string,
): Promise<boolean> {
  if (mailer === null) return false;
  const subject = `Equipment Asset Tracking: ${failure === 'no_target' ? 'no off-site backup' : 'the backup failed'}`;
  const link = `The last good backups: ${config.publicUrl}/settings?tab=backups`;
  const text = [BACKUP_PROBLEMS[failure], details, link].join('\n\n');

  let isSent = false;
  for (const to of addresses) {
    try {
      await mailer.send({ to, subject, text });
      isSent = true;
    } catch (error) {
      log.error(`The backup alert could not be mailed. ${String(error)}`);
    }
  }
  return isSent;
}

async function listAdministrators(db: Database): Promise<string[]> {
  const administrators = await db
    .selectFrom('members')
    .select('email')
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('authUserId', 'is not', null)
    .execute();
  return administrators.map(({ email }) => email);
}
