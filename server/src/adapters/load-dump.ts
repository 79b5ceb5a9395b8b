import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../startup/setup-error.ts';
import { postgresEnvironment } from './postgres-environment.ts';

// The old server's roles and tablespaces may not exist here, and only its owner may comment on an
// extension.
const FOR_ANY_OWNER = ['--no-owner', '--no-privileges', '--no-tablespaces', '--no-comments'];
const UNATTENDED = ['--no-psqlrc', '--no-password', '--quiet', '--set=ON_ERROR_STOP=1'];

/** Loads a dump and runs `finalSql` in one transaction, which pg_restore alone cannot do. */
export async function loadDump(databaseUrl: string, file: string, finalSql: string): Promise<void> {
  const env = { ...process.env, ...postgresEnvironment(databaseUrl) };
  const psql = spawn('psql', UNATTENDED, { env });
  psql.stdout.resume();

  // psql comes first, so that its error is reported and not the broken pipe that follows it.
  const outcomes = await Promise.allSettled([
    succeeded(psql),
    pipeline(scriptOf(file, finalSql), psql.stdin),
  ]);
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * The commit comes last, so a script that is cut off anywhere is rolled back. With psql's own
 * `--single-transaction`, the end of its input would commit whatever had come by then.
 */
async function* scriptOf(file: string, finalSql: string): AsyncGenerator<string | Buffer> {
  yield 'begin;\n';

  const pgRestore = spawn('pg_restore', [...FOR_ANY_OWNER, '--file=-', file]);
  const success = succeeded(pgRestore);
  // Avoids an unhandled rejection if psql stops reading before this is awaited.
  success.catch(() => {});
  yield* pgRestore.stdout;
  await success;

  yield finalSql;
  yield 'commit;\n';
}

async function succeeded(program: ChildProcessWithoutNullStreams): Promise<void> {
  const [errorOutput] = await Promise.all([text(program.stderr), once(program, 'close')]);
  if (program.exitCode === 0) return;

  const cause = errorOutput.trim() || `${program.spawnfile} was stopped.`;
  throw new SetupError(`Nothing was restored. Correct this, then restore again:\n${cause}`);
}
