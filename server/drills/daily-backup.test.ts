import { once } from 'node:events';
import fs from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { findState } from '../src/features/backups/backup-state.ts';
import { createBackupSite, type BackupSite } from '../testing/backup-site.ts';

const ONE_DUMP = [expect.stringMatching(/\.dump$/)];

async function waitForOffSiteCopy({ server }: BackupSite) {
  await expect.poll(() => findState(server.db)).toMatchObject({ offSiteAt: expect.any(String) });
}

/** Starts a server whose real pg_dump waits for a table, until `release` is called. */
async function startInMidDump(site: BackupSite, settings?: NodeJS.ProcessEnv) {
  const { db } = site.server;
  const holder = await db.startTransaction().execute();
  async function release() {
    if (!holder.isRolledBack) await holder.rollback().execute();
  }
  onTestFinished(release);
  await sql`lock table changes`.execute(holder);

  const started = await site.start(settings);
  const waitingDumps = sql`
    select from pg_stat_activity
    where datname = current_database() and application_name = 'pg_dump' and wait_event_type = 'Lock'`;
  await expect.poll(async () => (await waitingDumps.execute(db)).rows).toHaveLength(1);
  return { started, release };
}

test('a server that has missed a backup makes it at start', async () => {
  const site = await createBackupSite();

  await site.start();

  await waitForOffSiteCopy(site);
  expect(await fs.readdir(site.ssh.folder)).toEqual(ONE_DUMP);
});

test('two processes make one backup', async () => {
  const site = await createBackupSite();
  const counting = await site.wrapProgram(
    'pg_dump',
    'echo run >> "$BACKUP_DIR.runs"; exec pg_dump "$@"',
  );
  const { started: first, release } = await startInMidDump(site, counting);

  const second = await site.start(counting);
  await release();
  await waitForOffSiteCopy(site);
  await Promise.all([first.stop(), second.stop()]);

  expect(await fs.readFile(`${site.folder}.runs`, 'utf8')).toBe('run\n');
});

test('after a kill in mid-dump, the next start makes the backup and clears the remains', async () => {
  const site = await createBackupSite();
  const { started, release } = await startInMidDump(site);
  await started.stop('SIGKILL');
  await release();
  expect(await fs.readdir(site.folder)).toEqual([expect.stringMatching(/\.unfinished$/)]);

  await site.start();

  await waitForOffSiteCopy(site);
  expect(await fs.readdir(site.folder)).toEqual(ONE_DUMP);
});

test('SIGTERM in mid-dump ends the server, with no remains and no alert', async () => {
  const site = await createBackupSite();
  const { started } = await startInMidDump(site);

  await started.stop('SIGTERM');

  expect(await started.exitCode).toBe(0);
  expect(await fs.readdir(site.folder)).toEqual([]);
  expect(site.alerts()).toEqual([]);
});

test('SIGTERM does not wait for a second site that never answers', async () => {
  const site = await createBackupSite();
  const silentSite = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  onTestFinished(() => void silentSite.close());
  await once(silentSite, 'listening');
  const { port } = silentSite.address() as AddressInfo;
  const [started] = await Promise.all([
    site.start({ RSYNC_RSH: site.ssh.settings.RSYNC_RSH.replace(/-p \d+/, `-p ${port}`) }),
    once(silentSite, 'connection'),
  ]);

  await started.stop('SIGTERM');

  expect(await started.exitCode).toBe(0);
  expect(site.alerts()).toEqual([]);
});
