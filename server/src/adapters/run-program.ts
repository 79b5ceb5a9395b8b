import { execFile, type ExecFileException } from 'node:child_process';

const TIME_LIMIT_HOURS = 6;

interface RunOptions {
  /** Added to this process's own environment. */
  env?: NodeJS.ProcessEnv;
  signal?: AbortSignal;
}

/** Runs a program, with no shell, and gives its output. A failure holds what it complained of. */
export function runProgram(
  program: string,
  args: string[],
  { env, signal }: RunOptions = {},
): Promise<string> {
  const options = {
    env: { ...process.env, ...env },
    signal,
    timeout: TIME_LIMIT_HOURS * 3_600_000,
  };
  return new Promise((resolve, reject) => {
    execFile(program, args, options, (error, stdout, stderr) => {
      if (error === null) resolve(stdout);
      else reject(new Error(`${program} ${describeEnd(error)}.\n${stderr}`.trim()));
    });
  });
}

function describeEnd({ code, killed, signal }: ExecFileException): string {
  if (code === 'ENOENT') return 'is not installed, or not on PATH';
  if (killed) return `did not finish in ${TIME_LIMIT_HOURS} hours`;
  return `failed (${code ?? signal})`;
}
