import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { addMinutes } from '@tracking/domain/time';
import { onTestFinished } from 'vitest';
import { createBackupStore } from '../src/adapters/folder-store.ts';
import type { BackupParts } from '../src/features/backups/backup-parts.ts';
import type { Mail } from '../src/services.ts';
import { server } from './server-of-this-file.ts';

type Step = 'dump' | 'copy' | 'mail';

export interface BackupStandIns {
  parts: BackupParts;
  /** The steps that fail, for as long as they are in here. */
  broken: Set<Step>;
  mail: Mail[];
  offSite: Set<string>;
  dumps(): Promise<string[]>;
  passHours(hours: number): void;
}

/** A database that was never backed up, at 03:00 today, with stand-ins for the outside programs. */
export async function backupStandIns(
  alertEmail: string | null = 'operator@example.com',
): Promise<BackupStandIns> {
  await server.db.deleteFrom('backupState').execute();
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-backups-'));
  onTestFinished(() => fs.rm(folder, { recursive: true }));

  let now = new Date(new Date().setHours(3, 0, 0, 0)).toISOString();
  const broken = new Set<Step>();
  const mail: Mail[] = [];
  const offSite = new Set<string>();

  function attempt(step: Step, work?: () => void): Promise<void> {
    if (broken.has(step)) return Promise.reject(new Error(`The ${step} broke on vault.example`));
    return Promise.resolve(work?.());
  }

  const parts: BackupParts = {
    db: server.db,
    clock: { now: () => now },
    config: { ...server.config, backup: { ...server.config.backup, folder, alertEmail } },
    dumper: { dump: () => attempt('dump'), verify: () => Promise.resolve() },
    files: server.files,
    backedUpFiles: createBackupStore(folder),
    secondSite: {
      copyFiles: () => attempt('copy'),
      copy: (names) => attempt('copy', () => names.forEach((name) => offSite.add(name))),
      remove: (names) => attempt('copy', () => names.forEach((name) => offSite.delete(name))),
      list: () => Promise.resolve([...offSite]),
    },
    mailer: { send: (message) => attempt('mail', () => mail.push(message)) },
    log: { info() {}, error() {} },
  };

  return {
    parts,
    broken,
    mail,
    offSite,
    dumps: () => fs.readdir(folder),
    passHours(hours) {
      now = addMinutes(now, hours * 60);
    },
  };
}
