import { sql } from 'kysely';
import { openDatabase } from '../../db/database.ts';
import { listMigrationNames } from '../../db/migrate.ts';
import { SetupError } from '../../startup/setup-error.ts';
import { AFTER_RESTORE_SQL } from './after-restore-sql.ts';

export interface DumpContents {
  /** Their names, in order. */
  migrations: string[];
  hasCompany: boolean;
}

interface RestoreParts {
  databaseUrl: string;
  /** Throws unless the dump can be read whole. */
  inspectDump: (file: string) => Promise<DumpContents>;
  /** Loads the dump and runs the SQL, or does neither. */
  loadDump: (databaseUrl: string, file: string, finalSql: string) => Promise<void>;
}

export async function restoreDump(
  { databaseUrl, inspectDump, loadDump }: RestoreParts,
  file: string,
): Promise<void> {
  if (!(await isEmpty(databaseUrl))) {
    throw new SetupError(
      'The database at DATABASE_URL is not empty, so nothing was changed: create a new database, ' +
        'set DATABASE_URL to it, and restore before you start the server.',
    );
  }

  const { migrations, hasCompany } = await inspectDump(file);
  const ours = await listMigrationNames();
  if (migrations[0] !== ours[0]) {
    throw new SetupError(
      `${file} is not a backup of Equipment Asset Tracking: choose a .dump file from BACKUP_DIR or from the off-site copy.`,
    );
  }
  if (migrations.some((migration) => !ours.includes(migration))) {
    throw new SetupError(
      `${file} is from a newer version of Equipment Asset Tracking: upgrade this one, then restore again.`,
    );
  }
  // A server that is started before the restore backs up its empty database, as the newest dump.
  if (!hasCompany) {
    throw new SetupError(
      `${file} holds no company: choose the newest backup from before the database was lost.`,
    );
  }

  await loadDump(databaseUrl, file, AFTER_RESTORE_SQL);
}

/** What an extension brings does not count, since some hosts add those to every new database. */
async function isEmpty(databaseUrl: string): Promise<boolean> {
  const db = await openDatabase(databaseUrl);
  try {
    const { rows } = await sql`
      select from pg_class join pg_namespace on pg_namespace.oid = relnamespace
      where nspname <> 'information_schema' and nspname !~ '^pg_'
        and relkind in ('r', 'p', 'v', 'm', 'f') -- Tables and views of every kind.
        and pg_class.oid not in (select objid from pg_depend where deptype = 'e')
    `.execute(db);
    return rows.length === 0;
  } finally {
    await db.destroy();
  }
}
