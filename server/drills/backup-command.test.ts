import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { addDays } from '@tracking/domain/time';
import { describe, expect, test } from 'vitest';
import { findState } from '../src/features/backups/backup-state.ts';
import { dumpName } from '../src/features/backups/dump-names.ts';
import { attach, PDF } from '../testing/attachments.ts';
import { createBackupSite, type BackupSite } from '../testing/backup-site.ts';
import { createAdmin } from '../testing/create-admin.ts';
import { urlWith } from '../testing/values.ts';

/** A site after one good backup, and the name of its dump. */
async function backedUpSite() {
  const site = await createBackupSite();
  expect(await site.backUp()).toMatchObject({ failed: false });
  const [dump = ''] = await fs.readdir(site.folder);
  return { site, dump };
}

async function modeOf(...parts: string[]) {
  const { mode } = await fs.stat(path.join(...parts));
  return (mode & 0o777).toString(8);
}

/** Puts a dump of the site's database for each of the first days of 2020 into a folder. */
async function addOldDumps({ server }: BackupSite, folder: string, days: number) {
  const state = await findState(server.db);
  const names = Array.from({ length: days }, (_, day) =>
    dumpName(state?.series ?? '', addDays('2020-01-01T02:00:00.000Z', day)),
  );
  for (const name of names) await fs.writeFile(path.join(folder, name), 'an old dump');
  return names;
}

describe('a good backup', () => {
  test('puts the same dump at both sites, and raises no alert', async () => {
    const { site, dump } = await backedUpSite();

    const copy = await fs.readFile(path.join(site.ssh.folder, dump), 'latin1');

    expect(copy).toMatch(/^PGDMP/);
    expect(copy).toBe(await fs.readFile(path.join(site.folder, dump), 'latin1'));
    expect(site.alerts()).toEqual([]);
  });

  test('is readable by its owner alone, at both sites', async () => {
    const { site, dump } = await backedUpSite();

    for (const folder of [site.folder, site.ssh.folder]) {
      expect([await modeOf(folder), await modeOf(folder, dump)]).toEqual(['700', '600']);
    }
  });

  test('has a private file, under another name, before its first byte is written', async () => {
    const site = await createBackupSite();

    const { output } = await site.backUp(
      await site.wrapProgram('pg_dump', 'ls -l "$BACKUP_DIR" >&2; exit 1'),
    );

    expect(output).toMatch(/^-rw-------.* 0 .*\.unfinished$/m);
  });

  test('sends the earlier dumps that the second site lacks', async () => {
    const { site } = await backedUpSite();
    const missed = await addOldDumps(site, site.folder, 2);

    await site.backUp();

    expect(await fs.readdir(site.ssh.folder)).toEqual(expect.arrayContaining(missed));
  });

  test('leaves the good copy of a dump that has since been damaged on the server', async () => {
    const { site, dump } = await backedUpSite();
    await fs.writeFile(path.join(site.folder, dump), 'damaged');

    await site.backUp();

    expect(await fs.readFile(path.join(site.ssh.folder, dump), 'latin1')).toMatch(/^PGDMP/);
  });

  test('removes only its own expired dumps from the second site', async () => {
    const { site } = await backedUpSite();
    const own = await addOldDumps(site, site.ssh.folder, 20);
    const others = ['notes.txt', dumpName('0ther000', '2020-01-02T02:00:00.000Z')];
    for (const name of others) await fs.writeFile(path.join(site.ssh.folder, name), 'not ours');

    await site.backUp();

    const left = await fs.readdir(site.ssh.folder);
    expect(left).toEqual(expect.arrayContaining([...others, own[0], ...own.slice(-12)]));
    expect(left).not.toContain(own[1]);
  });

  test("of a new server, with an empty folder and database, leaves the old server's copies", async () => {
    const { site: old } = await backedUpSite();
    await addOldDumps(old, old.ssh.folder, 20);
    const before = await fs.readdir(old.ssh.folder);
    const site = await createBackupSite();

    await site.backUp(old.ssh.settings);

    const added = await fs.readdir(site.folder);
    expect(await fs.readdir(old.ssh.folder)).toEqual([...before, ...added].sort());
  });
});

describe('the command fails, raises the alert and keeps the last good dump alone, when', () => {
  test.each([
    {
      situation: 'the dump is cut short',
      fault: (site: BackupSite) =>
        site.wrapProgram('pg_dump', 'pg_dump "$@" && truncate -s -100 "$BACKUP_DIR"/*.unfinished'),
      alert: /could not be read back.*pg_restore failed/s,
    },
    {
      situation: 'pg_dump fails',
      fault: (site: BackupSite) =>
        site.wrapProgram('pg_dump', 'PGDATABASE=no_such_database pg_dump "$@"'),
      alert: /could not be made.*pg_dump failed.*no_such_database/s,
    },
    {
      situation: 'psql could not restore the dump',
      fault: (site: BackupSite) => site.wrapProgram('psql', 'echo "invalid command" >&2; exit 3'),
      alert: /could not be read back.*invalid command.*psql of one version/s,
    },
    {
      situation: 'pg_dump is missing',
      fault: (site: BackupSite) => ({ PATH: site.folder }),
      alert: /pg_dump is not installed/,
    },
    {
      situation: 'the database is down',
      fault: (site: BackupSite) => ({
        DATABASE_URL: urlWith(site.server.config.databaseUrl, 'host', site.folder),
      }),
      alert: /Can't reach PostgreSQL/,
    },
  ])('$situation', async ({ fault, alert }) => {
    const { site, dump } = await backedUpSite();

    const run = await site.backUp(await fault(site));

    expect(run).toEqual({ failed: true, output: expect.stringMatching(alert) });
    expect(site.alerts()).toEqual([expect.stringMatching(alert)]);
    expect(await fs.readdir(site.folder)).toEqual([dump]);
    expect(await fs.readdir(site.ssh.folder)).toEqual([dump]);
  });
});

test('an unreachable second site raises the alert, and costs no dump', async () => {
  const { site, dump } = await backedUpSite();
  await site.ssh.goDown();

  expect(await site.backUp()).toMatchObject({ failed: true });

  expect(site.alerts()).toEqual([expect.stringMatching(/not be copied.*Connection refused/s)]);
  expect(await fs.readdir(site.folder)).toContain(dump);
});

test('with no target, the dump is made and the alert is raised', async () => {
  const site = await createBackupSite();

  expect(await site.backUp({ BACKUP_TARGET: '' })).toMatchObject({ failed: false });

  expect(site.alerts()).toEqual([expect.stringContaining('Set BACKUP_TARGET')]);
  expect(await fs.readdir(site.folder)).toEqual([expect.stringMatching(/\.dump$/)]);
});

test('a second site with an unknown host key gets nothing, whatever RSYNC_RSH says', async () => {
  const site = await createBackupSite();
  await fs.writeFile(site.ssh.knownHostsFile, '');

  await site.backUp({ RSYNC_RSH: `${site.ssh.settings.RSYNC_RSH} -o StrictHostKeyChecking=no` });

  expect(site.alerts()).toEqual([expect.stringContaining('Host key verification failed')]);
  expect(existsSync(site.ssh.folder)).toBe(false);
});

test("the database's password is in no argument, output or mail", async () => {
  const site = await createBackupSite();
  const password = decodeURIComponent(new URL(site.server.config.databaseUrl).password) || 'sesame';
  const showingArguments = await site.wrapProgram('pg_dump', 'echo "$@" >&2; exit 1');

  const { output } = await site.backUp({
    ...showingArguments,
    DATABASE_URL: urlWith(site.server.config.databaseUrl, 'password', password),
  });

  expect(site.alerts()).toEqual([expect.stringContaining('--format=custom')]);
  expect([output, ...site.alerts()].join()).not.toContain(password);
});

test('a file goes to the second site once', async () => {
  const site = await createBackupSite();
  process.env.TEST_SERVER_URL = site.server.url;
  const admin = await createAdmin(site.server.db, site.server.config);
  await attach(admin, { accountId: (await admin.addAccount()).id }, PDF);
  await site.backUp();
  const [copy = ''] = await Array.fromAsync(fs.glob(`${site.ssh.folder}/files/*/*.pdf`));
  const { ino, ctimeMs } = await fs.stat(copy);

  await site.backUp();

  expect(await fs.stat(copy)).toMatchObject({ ino, ctimeMs });
});
