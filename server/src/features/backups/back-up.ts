import fs from 'node:fs/promises';
import path from 'node:path';
import type { Instant } from '@tracking/domain/time';
import { BackupError, failingAs } from './backup-error.ts';
import {
  prepareBackupFolder,
  removeExpired,
  removeUnfinished,
  writeVerifiedDump,
} from './backup-folder.ts';
import type { BackupParts } from './backup-parts.ts';
import { updateState } from './backup-state.ts';
import { dumpName, dumpsAmong } from './dump-names.ts';
import { expiredDumps } from './retention.ts';

/** The first half of a backup: a verified dump in the backup folder. Gives the time in its name. */
export async function makeDump(parts: BackupParts, series: string): Promise<Instant> {
  const { db, clock, config, dumper, log } = parts;
  const { folder } = config.backup;
  const begunAt = clock.now();
  const file = path.join(folder, dumpName(series, begunAt));

  await failingAs('dump_failed', prepareBackupFolder(folder));
  await failingAs('dump_failed', removeUnfinished(folder, series));
  await failingAs('dump_failed', writeVerifiedDump(dumper, file));
  await updateState(db, { localAt: begunAt });
  log.info(`Made and verified ${file}`);
  return begunAt;
}

/** The second half: copies a good dump off-site, and removes the expired ones at both sites. */
export async function storeDump(
  parts: BackupParts,
  series: string,
  begunAt: Instant,
): Promise<void> {
  const { folder } = parts.config.backup;
  try {
    await copyOffSite(parts, series, begunAt);
  } finally {
    // Even if the copy failed, or old dumps would fill this disk while the second site is down.
    await failingAs('cleanup_failed', removeExpired(folder, series, dumpName(series, begunAt)));
  }
  await updateState(parts.db, { isFailing: false });
}

async function copyOffSite(parts: BackupParts, series: string, begunAt: Instant): Promise<void> {
  const { db, config, secondSite, log } = parts;
  if (secondSite === null) {
    throw new BackupError('no_target', 'Set BACKUP_TARGET to USER@HOST:FOLDER.');
  }
  const lastGood = dumpName(series, begunAt);

  // Every dump is offered, which makes up for the copies that failed before.
  const here = await failingAs('copy_failed', fs.readdir(config.backup.folder));
  const dumps = dumpsAmong(here, series).map(({ name }) => name);
  await failingAs('copy_failed', secondSite.copy(dumps));

  const there = await failingAs('copy_failed', secondSite.list());
  if (!there.includes(lastGood)) {
    throw new BackupError('copy_failed', `The second site does not list ${lastGood}.`);
  }
  await updateState(db, { offSiteAt: begunAt });
  log.info(`Copied it to ${config.backup.target}`);

  const expired = expiredDumps(there, series, lastGood);
  if (expired.length > 0) await failingAs('cleanup_failed', secondSite.remove(expired));
}
