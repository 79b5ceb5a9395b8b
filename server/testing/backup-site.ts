import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { PROJECT_ROOT } from '../src/startup/config.ts';
import { startSshServer, type SshServer } from './ssh-server.ts';
import { startProcess, type ServerProcess } from './start-process.ts';
import { startServer, type TestServer } from './start-server.ts';

const OPERATOR = 'operator@example.com';

export interface BackupSite {
  /** Makes no backups itself. */
  server: TestServer;
  ssh: SshServer;
  folder: string;
  /** The text of each mail to `BACKUP_ALERT_EMAIL`. */
  alerts(): string[];
  /** Runs `npm run backup` to its end. */
  backUp(changes?: NodeJS.ProcessEnv): Promise<{ failed: boolean; output: string }>;
  /** Runs `npm start`, with the schedule left at its default. */
  start(changes?: NodeJS.ProcessEnv): Promise<ServerProcess>;
  /** Gives the settings that run a shell script for a program. The script can call the real one. */
  wrapProgram(name: string, script: string): Promise<NodeJS.ProcessEnv>;
}

/** A database, a backup folder, a second site and a mail server, for the current test alone. */
export async function createBackupSite(): Promise<BackupSite> {
  const home = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-backups-'));
  onTestFinished(() => fs.rm(home, { recursive: true }));
  const server = await startServer();
  onTestFinished(() => server.stop());
  const ssh = await startSshServer();
  onTestFinished(() => ssh.stop());

  const folder = path.join(home, 'backups');
  const settings = {
    DATABASE_URL: server.config.databaseUrl,
    SESSION_SECRET: server.config.sessionSecret,
    SMTP_URL: server.inbox.smtpUrl,
    FILES_DIR: server.config.filesFolder,
    BACKUP_SCHEDULE: '',
    BACKUP_DIR: folder,
    BACKUP_ALERT_EMAIL: OPERATOR,
    ...ssh.settings,
  };

  return {
    server,
    ssh,
    folder,
    alerts: () => server.inbox.mailTo(OPERATOR).map(({ text }) => text),

    backUp(changes) {
      const options = { cwd: PROJECT_ROOT, env: { ...process.env, ...settings, ...changes } };
      return new Promise((resolve) => {
        execFile(
          process.execPath,
          ['server/src/commands/backup.ts'],
          options,
          (error, stdout, stderr) => {
            resolve({ failed: error !== null, output: stdout + stderr });
          },
        );
      });
    },

    async start(changes) {
      const started = await startProcess('node server/src/main.ts', { ...settings, ...changes });
      onTestFinished(() => started.stop());
      return started;
    },

    async wrapProgram(name, script) {
      const lines = ['#!/bin/sh', 'PATH="$REAL_PATH"', script];
      await fs.writeFile(path.join(home, name), lines.join('\n'), { mode: 0o700 });
      return { PATH: `${home}:${process.env.PATH}`, REAL_PATH: process.env.PATH };
    },
  };
}
