import { describe, expect, test } from 'vitest';
import { backupStandIns } from '../../../testing/backup-parts.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { openDatabase } from '../../db/database.ts';
import { createBackupCheck } from './scheduled-backups.ts';

/** `runFor` checks now, and again at each of the next hours. */
async function runningServer(alertEmail?: string | null) {
  const standIns = await backupStandIns(alertEmail);
  const check = createBackupCheck(standIns.parts);
  async function runFor(hours: number, { every = 1 } = {}) {
    await check();
    for (let passed = 0; passed < hours; passed += every) {
      standIns.passHours(every);
      await check();
    }
  }
  return { ...standIns, check, runFor };
}

async function closedDatabase() {
  const db = await openDatabase(server.config.databaseUrl);
  await db.destroy();
  return db;
}

describe('the backup', () => {
  test('is made once a day', async () => {
    const site = await runningServer();

    await site.runFor(60);

    expect(await site.dumps()).toHaveLength(3);
  });

  test('is not made again by a restart on the same day', async () => {
    const site = await runningServer();
    await site.runFor(1);

    await createBackupCheck(site.parts)();

    expect(await site.dumps()).toHaveLength(1);
  });

  test('is tried again an hour after a failure, and no sooner', async () => {
    const site = await runningServer();
    site.broken.add('dump');
    await site.check();
    site.broken.clear();

    await site.runFor(0.5, { every: 0.5 });
    expect(await site.dumps()).toHaveLength(0);
    await site.runFor(0.5, { every: 0.5 });
    expect(await site.dumps()).toHaveLength(1);
  });

  test('is tried again at once by a restart after a failure', async () => {
    const site = await runningServer();
    site.broken.add('dump');
    await site.check();
    site.broken.clear();

    await createBackupCheck(site.parts)();

    expect(await site.dumps()).toHaveLength(1);
  });

  test('makes up for failed copies, with no extra dump', async () => {
    const site = await runningServer();
    site.broken.add('copy');
    await site.runFor(30);
    site.broken.clear();

    await site.runFor(1);

    expect(site.offSite.size).toBe(2);
    expect(await site.dumps()).toEqual([...site.offSite]);
  });

  test('removes nothing while dumps fail', async () => {
    const site = await runningServer();
    await site.runFor(5 * 24, { every: 24 });
    const before = await site.dumps();
    site.broken.add('dump');

    await site.runFor(400 * 24, { every: 20 * 24 });

    expect([await site.dumps(), [...site.offSite]]).toEqual([before, before]);
  });

  test('does not fill the disk while the second site is away', async () => {
    const site = await runningServer();
    site.broken.add('copy');

    await site.runFor(25 * 24, { every: 24 });

    expect((await site.dumps()).length).toBeOneOf([15, 16]);
  });
});

describe('the alert', () => {
  test('goes out once a day while a failure lasts', async () => {
    const site = await runningServer();
    site.broken.add('dump');

    await site.runFor(36);

    expect(site.mail).toHaveLength(2);
  });

  test('goes out again that day for a failure of another kind', async () => {
    const site = await runningServer();
    site.broken.add('dump').add('copy');
    await site.check();
    site.broken.delete('dump');

    await site.runFor(3);

    expect(site.mail.map(({ text }) => text)).toEqual([
      expect.stringContaining('The dump broke'),
      expect.stringContaining('The copy broke'),
    ]);
  });

  test('waits out a mail server that is down', async () => {
    const site = await runningServer();
    site.broken.add('dump').add('mail');
    await site.check();
    site.broken.clear();

    await site.runFor(3);

    expect(site.mail).toMatchObject([{ text: expect.stringContaining('The dump broke') }]);
  });

  test("goes to every company's administrators when no address is set, and names no host", async () => {
    const companies = [await emptyCompany(), await emptyCompany()];
    const site = await runningServer(null);
    site.broken.add('copy');

    await site.check();

    const administrators = companies.map(({ admin }) => admin.member.email);
    expect(site.mail.map(({ to }) => to).sort()).toEqual(administrators.sort());
    expect(JSON.stringify(site.mail)).not.toContain('vault.example');
  });

  test('goes out once when the database is down at backup time', async () => {
    const site = await runningServer();
    await site.check();
    site.parts.db = await closedDatabase();

    await site.runFor(36);

    expect(site.mail).toMatchObject([{ text: expect.stringContaining('database did not answer') }]);
  });

  test('stays away when the database is down between backups', async () => {
    const site = await runningServer();
    await site.check();
    site.parts.db = await closedDatabase();

    await site.runFor(12);

    expect(site.mail).toEqual([]);
  });
});
