import fs from 'node:fs/promises';
import path from 'node:path';
import { SetupError } from '../../startup/setup-error.ts';
import { failingAs } from './backup-error.ts';
import type { Dumper } from './backup-parts.ts';
import { expiredDumps } from './retention.ts';

const UNFINISHED = '.unfinished';

export async function prepareBackupFolder(folder: string): Promise<void> {
  try {
    await fs.mkdir(folder, { recursive: true, mode: 0o700 });
    await fs.access(folder, fs.constants.R_OK | fs.constants.W_OK);
  } catch {
    throw new SetupError(
      `Set BACKUP_DIR to a folder that this user can write to, which ${folder} is not.`,
    );
  }
}

/** The file gets its name only once it has been verified. */
export async function writeVerifiedDump(dumper: Dumper, file: string): Promise<void> {
  const unfinished = file + UNFINISHED;
  await fs.writeFile(unfinished, '', { mode: 0o600, flag: 'wx' });
  try {
    await dumper.dump(unfinished);
    await failingAs('dump_unreadable', dumper.verify(unfinished));
    await fs.rename(unfinished, file);
  } finally {
    await fs.rm(unfinished, { force: true });
  }
}

/** Removes what a process left when it was killed in mid-dump. */
export async function removeUnfinished(folder: string, series: string): Promise<void> {
  for (const name of await fs.readdir(folder)) {
    if (name.includes(series) && name.endsWith(UNFINISHED)) await fs.rm(path.join(folder, name));
  }
}

export async function removeExpired(
  folder: string,
  series: string,
  lastGood: string,
): Promise<void> {
  for (const name of expiredDumps(await fs.readdir(folder), series, lastGood)) {
    await fs.rm(path.join(folder, name));
  }
}
