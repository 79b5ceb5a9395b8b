import type { Instant } from '@tracking/domain/time';
import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import type { BackupError } from './backup-error.ts';

export type BackupState = Selectable<DB['backupState']>;

const isOfThisDatabase = sql<boolean>`database_name = current_database()`;

/** Undefined until the first backup is tried. */
export function findState(db: Database): Promise<BackupState | undefined> {
  return db.selectFrom('backupState').selectAll().where(isOfThisDatabase).executeTakeFirst();
}

/** Call it with the backup lock held. */
export async function findOrCreateState(db: Database, now: Instant): Promise<BackupState> {
  const state = await findState(db);
  if (state !== undefined) return state;
  return db
    .insertInto('backupState')
    .values({ createdAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateState(
  db: Database,
  changes: Updateable<DB['backupState']>,
): Promise<void> {
  await db.updateTable('backupState').set(changes).where(isOfThisDatabase).execute();
}

/** A different kind of failure gets a new alert. */
export function recordFailure(
  db: Database,
  before: BackupState,
  error: BackupError,
  failedAt: Instant,
): Promise<void> {
  return updateState(db, {
    isFailing: true,
    failure: error.failure,
    failureDetails: error.message,
    failedAt,
    alertedAt: before.failure === error.failure ? before.alertedAt : null,
  });
}
