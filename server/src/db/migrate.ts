import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { FileMigrationProvider, Migrator } from 'kysely/migration';
import pg from 'pg';
import { SetupError } from '../startup/setup-error.ts';
import type { Database } from './database.ts';

const INSUFFICIENT_PRIVILEGE = '42501';
const MISSING_EXTENSION = /extension ".*" is not|could not open extension control file/;
const UNKNOWN_MIGRATION = /previously executed migration .* is missing/;

const migrationFolder = path.join(import.meta.dirname, 'migrations');
const provider = new FileMigrationProvider({
  fs,
  path,
  migrationFolder,
  // On Windows, `import` takes a path's drive letter for a protocol.
  import: (file) => import(pathToFileURL(file).href),
});

export async function listMigrationNames(): Promise<string[]> {
  return Object.keys(await provider.getMigrations()).toSorted();
}

export function createMigrator(db: Database): Migrator {
  return new Migrator({ db, provider });
}

/** All or nothing, and under a lock, so several processes may call it at once. */
export async function migrate(db: Database): Promise<void> {
  const { error } = await createMigrator(db).migrateToLatest();
  if (error !== undefined) throw explainFailure(error);
}

function explainFailure(error: unknown): Error {
  if (error instanceof Error && UNKNOWN_MIGRATION.test(error.message)) {
    return new SetupError(
      'This database was upgraded by a newer version of the server: run that version, or restore a backup from before it.',
    );
  }
  if (error instanceof pg.DatabaseError && MISSING_EXTENSION.test(error.message)) {
    return new SetupError(
      `PostgreSQL lacks an extension (${error.message}): install its contrib package, or allow pg_trgm and cube at your provider.`,
    );
  }
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    return new SetupError(
      `PostgreSQL refused to set up the database (${error.message}): make the user in DATABASE_URL its owner.`,
    );
  }
  return new Error('The database could not be migrated.', { cause: error });
}
