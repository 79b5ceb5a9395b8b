import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { openDatabase, type Database } from '../../src/db/database.ts';
import { parseConfig, PROJECT_ROOT, type Config } from '../../src/startup/config.ts';
import { startInbox, type Inbox } from '../inbox.ts';
import { databaseOfOrdinaryRole } from '../ordinary-role.ts';
import { startSshServer } from '../ssh-server.ts';
import { startProcess, type ServerProcess } from '../start-process.ts';

// An operator keeps `.env`, so a token from the old host is well signed on the new one too.
const SESSION_SECRET = randomBytes(32).toString('hex');

/** One installation, which shares no database, role, folder or mail server with another. */
export interface Host {
  settings: NodeJS.ProcessEnv;
  config: Config;
  db: Database;
  inbox: Inbox;
  /** Where its operator types commands. */
  folder: string;
  /** Starts a production process, which every `Person` calls from then on. */
  start(): Promise<ServerProcess>;
  /** Runs `npm run backup`, and gives the copy that arrived at an SSH server. */
  backUp(): Promise<string>;
  /** Runs `npm run restore`, and gives what it printed. A refusal is thrown with that. */
  restore(...args: string[]): Promise<string>;
}

export async function createHost(cleanUp: AsyncDisposableStack): Promise<Host> {
  const databaseUrl = await databaseOfOrdinaryRole(cleanUp, { isOwner: true });
  const db = cleanUp.use(await openDatabase(databaseUrl));
  const inbox = await startInbox();
  cleanUp.defer(() => inbox.stop());
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-host-'));
  cleanUp.defer(() => fs.rm(folder, { recursive: true }));

  const settings = {
    DATABASE_URL: databaseUrl,
    SESSION_SECRET,
    SMTP_URL: inbox.smtpUrl,
    FILES_DIR: path.join(folder, 'files'),
    BACKUP_DIR: path.join(folder, 'backups'),
  };

  async function npmRun(args: string[], moreSettings: NodeJS.ProcessEnv = {}): Promise<string> {
    const { stdout } = await promisify(execFile)(
      'npm',
      ['--prefix', PROJECT_ROOT, 'run', ...args],
      {
        cwd: folder,
        env: { ...process.env, ...settings, ...moreSettings },
      },
    );
    return stdout;
  }

  return {
    settings,
    config: parseConfig(settings),
    db,
    inbox,
    folder,
    async start() {
      const server = await startProcess('node server/src/main.ts', settings);
      cleanUp.defer(() => server.stop('SIGKILL'));
      process.env.TEST_SERVER_URL = server.url;
      return server;
    },
    async backUp() {
      const secondSite = await startSshServer();
      cleanUp.defer(() => secondSite.stop());
      await npmRun(['backup'], secondSite.settings);
      const dumps = (await fs.readdir(secondSite.folder)).filter((name) => name.endsWith('.dump'));
      return path.join(secondSite.folder, String(dumps.toSorted().at(-1)));
    },
    restore: (...args) => npmRun(['restore', '--', ...args]),
  };
}
