import os from 'node:os';
import type { Dumper } from '../features/backups/backup-parts.ts';
import { rehearseLoad } from './load-dump.ts';
import { withPostgresEnvironment } from './postgres-environment.ts';
import { runProgram } from './run-program.ts';

const DUMP_OPTIONS = [
  '--format=custom',
  '--no-password',
  '--lock-wait-timeout=10min',
  // A restored database then starts a new series of backups, and never expires the old series.
  '--exclude-table-data=backup_state',
];

const PROGRAMS_ADVICE =
  "Install pg_dump, pg_restore and psql of one version, no older than PostgreSQL's, first on PATH.";

export function createPgDumper(databaseUrl: string, signal?: AbortSignal): Dumper {
  return {
    dump: (file) =>
      withPostgresEnvironment(databaseUrl, (env) =>
        runProgram('pg_dump', [...DUMP_OPTIONS, `--file=${file}`], { env, signal }),
      ).catch(adviseOnPrograms),

    async verify(file) {
      // `pg_restore --list` would pass a dump that is cut short.
      await runProgram('pg_restore', [`--file=${os.devNull}`, file], { signal }).catch(
        adviseOnPrograms,
      );
      await rehearseLoad(databaseUrl, file, signal).catch(adviseOnPrograms);
    },
  };
}

function adviseOnPrograms(error: Error): never {
  const isWrongProgram =
    /version mismatch|unsupported version|not installed|invalid command|unrecognized conf/;
  throw isWrongProgram.test(error.message)
    ? new Error(`${error.message}\n${PROGRAMS_ADVICE}`)
    : error;
}
