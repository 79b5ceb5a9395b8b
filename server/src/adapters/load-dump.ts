import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { SetupError } from '../startup/setup-error.ts';
import { fitAnyServer } from './fit-any-server.ts';
import { withPostgresEnvironment } from './postgres-environment.ts';

// The old server's roles and tablespaces may not exist here, and only its owner may comment on an
// extension.
const FOR_ANY_OWNER = ['--no-owner', '--no-privileges', '--no-tablespaces', '--no-comments'];
const UNATTENDED = ['--no-psqlrc', '--no-password', '--quiet', '--set=ON_ERROR_STOP=1'];
const NO_OBJECTS = '--schema=no such schema';

type Script = AsyncGenerator<string | Buffer>;

/** Loads a dump and runs `finalSql` in one transaction, which pg_restore alone cannot do. */
export async function loadDump(databaseUrl: string, file: string, finalSql: string): Promise<void> {
  // The commit comes last, so a script that is cut off anywhere is rolled back. With psql's own
  // `--single-transaction`, the end of its input would commit whatever had come by then.
  async function* script(): Script {
    yield 'begin;\n';
    yield* scriptOf(file);
    yield finalSql;
    yield 'commit;\n';
  }

  try {
    await runScript(databaseUrl, script());
  } catch (error) {
    const { message } = error as Error;
    throw new SetupError(`Nothing was restored. Correct this, then restore again:\n${message}`);
  }
}

/**
 * Runs a restore's script without its objects, and changes nothing. That is the part which depends
 * on the versions of pg_restore, psql and the server.
 */
export function rehearseLoad(
  databaseUrl: string,
  file: string,
  signal?: AbortSignal,
): Promise<void> {
  async function* script(): Script {
    yield 'begin read only;\n';
    yield* scriptOf(file, [NO_OBJECTS]);
    yield 'rollback;\n';
  }
  return runScript(databaseUrl, script(), signal);
}

function runScript(databaseUrl: string, script: Script, signal?: AbortSignal): Promise<void> {
  return withPostgresEnvironment(databaseUrl, async (env) => {
    const psql = spawn('psql', UNATTENDED, { env: { ...process.env, ...env }, signal });
    psql.stdout.resume();

    // psql comes first, so that its error is reported and not the broken pipe that follows it.
    const outcomes = await Promise.allSettled([succeeded(psql), pipeline(script, psql.stdin)]);
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    if (failure) throw failure.reason;
  });
}

async function* scriptOf(file: string, options: string[] = []): Script {
  const pgRestore = spawn('pg_restore', [...FOR_ANY_OWNER, ...options, '--file=-', file]);
  const success = succeeded(pgRestore);
  // Avoids an unhandled rejection if psql stops reading before this is awaited.
  success.catch(() => {});
  yield* fitAnyServer(pgRestore.stdout);
  await success;
}

async function succeeded(program: ChildProcessWithoutNullStreams): Promise<void> {
  const name = program.spawnfile;
  const closed = once(program, 'close').catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'ENOENT' ? new Error(`${name} is not installed, or not on PATH.`) : error;
  });
  const [errorOutput] = await Promise.all([text(program.stderr), closed]);
  if (program.exitCode !== 0) throw new Error(errorOutput.trim() || `${name} was stopped.`);
}
