import pg from 'pg';
import { createBackupStore, createFolderStore } from '../adapters/folder-store.ts';
import { createPgDumper } from '../adapters/pg-dumper.ts';
import { createRsyncSite } from '../adapters/rsync-site.ts';
import { createSmtpMailer } from '../adapters/smtp-mailer.ts';
import { systemClock } from '../adapters/system-clock.ts';
import { openDatabase } from '../db/database.ts';
import { alertOperator, logFailure } from '../features/backups/alerts.ts';
import { backUpNow } from '../features/backups/back-up-now.ts';
import { BackupError } from '../features/backups/backup-error.ts';
import { parseConfig, readEnvironment } from '../startup/config.ts';
import { runCommand, SetupError } from '../startup/setup-error.ts';

const UNDEFINED_TABLE = '42P01';
const NOT_SET_UP = 'The database is not set up: correct DATABASE_URL, or start the server once.';

// It does not migrate, so a backup made before an upgrade holds the database as it was.
await runCommand(async () => {
  if (process.argv.length > 2) throw new SetupError('Usage: npm run backup');
  const config = parseConfig(readEnvironment());
  const parts = {
    config,
    clock: systemClock,
    dumper: createPgDumper(config.databaseUrl),
    files: createFolderStore(config.filesFolder),
    backedUpFiles: createBackupStore(config.backup.folder),
    secondSite: createRsyncSite(config.backup),
    mailer: config.smtpUrl === null ? null : createSmtpMailer(config.smtpUrl, config.mailFrom),
    log: console,
  };

  try {
    await using db = await openDatabase(config.databaseUrl);
    const error = await backUpNow({ ...parts, db });
    // Having no off-site target sends an alert, but does not fail the command.
    if (error !== null && error.failure !== 'no_target') process.exitCode = 1;
  } catch (reason) {
    const lacksTables = reason instanceof pg.DatabaseError && reason.code === UNDEFINED_TABLE;
    const error = new BackupError('dump_failed', lacksTables ? NOT_SET_UP : reason);
    logFailure(parts, error);
    await alertOperator(parts, error);
    process.exitCode = 1;
  }
});
