import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const NOBODY = 65534;

/** PostgreSQL and PgBouncer refuse to run as root. */
export const ORDINARY_USER: { uid?: number; gid?: number } =
  os.userInfo().uid === 0 ? { uid: NOBODY, gid: NOBODY } : {};

export async function createDaemonFolder(cleanUp: AsyncDisposableStack): Promise<string> {
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-daemon-'));
  cleanUp.defer(() => fs.rm(folder, { recursive: true }));
  if (ORDINARY_USER.uid !== undefined) await fs.chown(folder, NOBODY, NOBODY);
  return folder;
}

/** Starts a program, and waits for the words in its log that say it is ready. */
export async function startDaemon(
  cleanUp: AsyncDisposableStack,
  [program = '', ...args]: string[],
  readyWords: string,
): Promise<void> {
  const daemon = spawn(program, args, { ...ORDINARY_USER, cwd: os.tmpdir() });
  const exit = once(daemon, 'exit');
  await new Promise<void>((resolve, reject) => {
    let log = '';
    daemon.stderr.on('data', (output: Buffer) => {
      log += output.toString();
      if (log.includes(readyWords)) resolve();
    });
    exit.then(() => reject(new Error(`${program} did not start: ${log}`)), reject);
  });
  cleanUp.defer(async () => {
    // Both take this signal as the one to stop without waiting for clients.
    daemon.kill('SIGQUIT');
    await exit;
  });
}
