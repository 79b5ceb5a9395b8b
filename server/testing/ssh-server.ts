import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from './start-process.ts';

export interface SshServer {
  /** Where the copies arrive. The first one creates it. */
  folder: string;
  /** What makes a backup go there. */
  settings: { BACKUP_TARGET: string; RSYNC_RSH: string };
  knownHostsFile: string;
  /** Ends the server, and leaves its files. */
  goDown(): Promise<void>;
  /** Ends the server, and removes its files. */
  stop(): Promise<void>;
}

/** A real sshd on loopback, for the current user, with keys and settings of its own. */
export async function startSshServer(): Promise<SshServer> {
  const home = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-sshd-'));
  const port = await freePort();
  const hostKey = await createKey(path.join(home, 'host-key'));
  const userKey = await createKey(path.join(home, 'user-key'));

  const knownHostsFile = path.join(home, 'known-hosts');
  const publicHostKey = await fs.readFile(`${hostKey}.pub`, 'utf8');
  await fs.writeFile(knownHostsFile, `[127.0.0.1]:${port} ${publicHostKey}`);

  const configFile = path.join(home, 'sshd-config');
  const config = [
    `ListenAddress 127.0.0.1:${port}`,
    `HostKey ${hostKey}`,
    `AuthorizedKeysFile ${userKey}.pub`,
    'AuthenticationMethods publickey',
    'PermitUserRC no',
    'PidFile none',
    // Or sshd refuses a key under the temporary folder, to which everyone can write.
    'StrictModes no',
  ];
  await fs.writeFile(configFile, config.join('\n'));
  const goDown = await runSshd(configFile);

  const folder = path.join(home, 'copies');
  const ssh = [
    `ssh -F none -p ${port} -i ${userKey}`,
    `-o IdentityAgent=none -o UserKnownHostsFile=${knownHostsFile}`,
  ];
  return {
    folder,
    settings: {
      BACKUP_TARGET: `${os.userInfo().username}@127.0.0.1:${folder}`,
      RSYNC_RSH: ssh.join(' '),
    },
    knownHostsFile,
    goDown,
    async stop() {
      await goDown();
      await fs.rm(home, { recursive: true });
    },
  };
}

async function createKey(file: string): Promise<string> {
  await promisify(execFile)('ssh-keygen', ['-q', '-t', 'ed25519', '-N', '', '-f', file]);
  return file;
}

/** Gives the function that ends it. */
async function runSshd(configFile: string): Promise<() => Promise<void>> {
  // As root, sshd needs this empty folder, which Debian makes only when its own service starts.
  if (os.userInfo().uid === 0) await fs.mkdir('/run/sshd', { recursive: true, mode: 0o755 });

  const sshd = spawn('/usr/sbin/sshd', ['-D', '-e', '-f', configFile]);
  const exit = once(sshd, 'exit');
  await new Promise<void>((resolve, reject) => {
    let log = '';
    sshd.stderr.on('data', (output: Buffer) => {
      log += output.toString();
      if (log.includes('Server listening')) resolve();
    });
    exit.then(() => reject(new Error(`sshd did not start: ${log}`)), reject);
  });

  return async () => {
    sshd.kill();
    await exit;
  };
}
