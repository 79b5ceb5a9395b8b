import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { PROJECT_ROOT } from '../src/startup/config.ts';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** What it has printed so far. */
  log(): string;
  signal(signal: NodeJS.Signals): void;
  /** Settles once it has ended, with null if a signal ended it. */
  exitCode: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a command that starts a server, with no shell, on a free port. */
export async function startProcess(
  command: string,
  settings: NodeJS.ProcessEnv,
  folder: string = PROJECT_ROOT,
): Promise<ServerProcess> {
  const port = await freePort();
  const [program = '', ...args] = command.replace(/^exec /, '').split(' ');
  const child = spawn(program === 'node' ? process.execPath : program, args, {
    cwd: folder,
    env: {
      ...process.env,
      BACKUP_SCHEDULE: 'off',
      ...settings,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'exit').then(() => child.exitCode);

  let log = '';
  await new Promise<void>((resolve, reject) => {
    child.stdout.setEncoding('utf8').on('data', (output: string) => {
      log += output;
      if (output.includes('listening')) resolve();
    });
    exitCode.then(() => reject(new Error(`${command} did not start.`)), reject);
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    log: () => log,
    signal: (signal) => void child.kill(signal),
    exitCode,
    async stop(signal) {
      child.kill(signal);
      await exitCode;
    },
  };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
