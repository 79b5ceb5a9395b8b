import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { PROJECT_ROOT } from '../src/startup/config.ts';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a `node ...` command that starts a server, on a free port. */
export async function startProcess(
  command: string,
  settings: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const port = await freePort();
  const child = spawn(process.execPath, command.split(' ').slice(1), {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      BACKUP_SCHEDULE: 'off',
      ...settings,
      HOST: '127.0.0.1',
      PORT: String(port),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');

  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes('listening')) resolve();
    });
    void exit.then(() => reject(new Error(`${command} did not start.`)));
  });

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }
  return { url: `http://127.0.0.1:${port}`, pid: child.pid, stop };
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
