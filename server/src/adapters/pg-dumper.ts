import os from 'node:os';
import type { Dumper } from '../features/backups/backup-parts.ts';
import { postgresEnvironment } from './postgres-environment.ts';
import { runProgram } from './run-program.ts';

const DUMP_OPTIONS = [
  '--format=custom',
  '--no-password',
  '--lock-wait-timeout=10min',
  // A restored database then starts a new series of backups, and never expires the old series.
  '--exclude-table-data=backup_state',
];

export function createPgDumper(databaseUrl: string, signal?: AbortSignal): Dumper {
  return {
    async dump(file) {
      const env = postgresEnvironment(databaseUrl);
      await runProgram('pg_dump', [...DUMP_OPTIONS, `--file=${file}`], { env, signal });
    },

    // `pg_restore --list` would pass a dump that is cut short.
    async readWhole(file) {
      await runProgram('pg_restore', [`--file=${os.devNull}`, file], { signal });
    },
  };
}
