import fs from 'node:fs/promises';
import path from 'node:path';
import { countOf } from '@tracking/domain/text';
import type { Instant } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { copyFiles } from '../attachments/copy-files.ts';
import { BackupError, failingAs } from './backup-error.ts';
import {
  prepareBackupFolder,
  removeExpired,
  removeUnfinished,
  writeVerifiedDump,
} from './backup-folder.ts';
import type { BackupParts } from './backup-parts.ts';
import { updateState } from './backup-state.ts';
import { canCountChanges, countChanges } from './count-changes.ts';
import { dumpName, dumpsAmong, type DumpKind } from './dump-names.ts';
import { expiredDumps } from './retention.ts';

export interface Dump {
  name: string;
  begunAt: Instant;
}

/** The first half of a backup: a verified dump in the backup folder. */
export async function makeDump(parts: BackupParts, series: string, kind: DumpKind): Promise<Dump> {
  const { db, clock, config, dumper, log } = parts;
  const { folder } = config.backup;
  const begunAt = clock.now();
  const name = dumpName(series, begunAt, kind);
  const file = path.join(folder, name);
  const counts = (await canCountChanges(db)) ? await countChanges(db) : null;
  const isRestorable = await hasCompany(db);

  await failingAs('dump_failed', prepareBackupFolder(folder));
  await failingAs('dump_failed', removeUnfinished(folder, series));
  await failingAs('dump_failed', writeVerifiedDump(dumper, file));
  await updateState(db, {
    localAt: begunAt,
    dumpedWrites: counts?.writes,
    dumpedAccessLosses: counts?.accessLosses,
  });
  log.info(
    isRestorable
      ? `Made and verified ${file}`
      : `Made ${file}, which a restore will refuse, since there is no company yet`,
  );
  return { name, begunAt };
}

async function hasCompany(db: Database): Promise<boolean> {
  return (await db.selectFrom('companies').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The second half: copies a good dump and its files off-site, and removes the expired dumps. */
export async function storeDump(parts: BackupParts, series: string, dump: Dump): Promise<void> {
  try {
    // First, since the second site spares what is still here, and may be down while this disk fills.
    await failingAs('cleanup_failed', removeExpired(parts.config.backup.folder, series, dump.name));
  } finally {
    // The dump goes off-site even if this disk has no room for the files.
    await backUpFiles(parts).finally(() => copyOffSite(parts, series, dump));
  }
  await updateState(parts.db, { isFailing: false });
}

/** A file is stored before its row, so after the dump, every file that it names is there to copy. */
async function backUpFiles({ db, files, backedUpFiles, config, log }: BackupParts): Promise<void> {
  const { copied, missing } = await failingAs('copy_failed', copyFiles(db, files, backedUpFiles));
  if (copied > 0) log.info(`Added ${countOf(copied, 'new file')} to the backup folder`);
  if (missing.length > 0) {
    log.error(
      `${config.filesFolder} is missing ${countOf(missing.length, 'file')}, such as ${missing[0]?.key}`,
    );
  }
}

async function copyOffSite(parts: BackupParts, series: string, dump: Dump): Promise<void> {
  const { db, config, secondSite, log } = parts;
  if (secondSite === null) {
    throw new BackupError('no_target', 'Set BACKUP_TARGET to USER@HOST:FOLDER.');
  }
  const { name: lastGood, begunAt } = dump;

  // Every dump is offered, which makes up for the copies that failed before.
  const here = await failingAs('copy_failed', fs.readdir(config.backup.folder));
  const dumps = dumpsAmong(here, series).map(({ name }) => name);
  await failingAs('copy_failed', secondSite.copy(dumps));
  await failingAs('copy_failed', secondSite.copyFiles());

  const there = await failingAs('copy_failed', secondSite.list());
  if (!there.includes(lastGood)) {
    throw new BackupError('copy_failed', `The second site does not list ${lastGood}.`);
  }
  await updateState(db, { offSiteAt: begunAt });
  log.info(`Copied it to ${config.backup.target}`);

  const expired = expiredDumps(there, series, lastGood);
  if (expired.length > 0) await failingAs('cleanup_failed', secondSite.remove(expired));
}
