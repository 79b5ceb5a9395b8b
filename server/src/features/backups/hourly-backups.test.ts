import type { Member } from '@tracking/domain/schemas/member';
import { sql } from 'kysely';
import { assert, describe, expect, onTestFinished, test } from 'vitest';
import { backupStandIns } from '../../../testing/backup-parts.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { PASSWORD } from '../../../testing/values.ts';
import { getMember } from '../members/read-members.ts';
import { backUpNow } from './back-up-now.ts';
import { createBackupCheck } from './scheduled-backups.ts';

/** A company with one driver, just after the daily dump of 03:00. */
async function backedUpCompany() {
  const { admin } = await emptyCompany();
  const driver = await admin.addEditor();
  const site = await backupStandIns();
  const check = createBackupCheck(site.parts);
  await check();

  return {
    ...site,
    admin,
    driver,
    async checkAfter(minutes: number) {
      site.passHours(minutes / 60);
      await check();
    },
    async hourlyDumps() {
      return (await site.dumps()).filter((name) => name.includes('hourly'));
    },
  };
}

type Site = Awaited<ReturnType<typeof backedUpCompany>>;

async function editDriver({ admin, driver }: Site, changes: Partial<Member>) {
  return admin.editMember(await getMember(server.db, admin.company.id, driver.member.id), changes);
}

function changePassword({ driver }: Site) {
  const passwords = { currentPassword: PASSWORD, password: 'another long password' };
  return driver.call('POST', '/auth/password', passwords);
}

describe('a change', () => {
  test('waits for the next hour', async () => {
    const site = await backedUpCompany();
    await site.admin.addAccount();

    await site.checkAfter(59);
    expect(await site.hourlyDumps()).toHaveLength(0);
    await site.checkAfter(1);
    expect(await site.hourlyDumps()).toHaveLength(1);
  });

  test('is dumped once', async () => {
    const site = await backedUpCompany();
    await site.admin.addAccount();

    await site.checkAfter(60);
    await site.checkAfter(60);

    expect(await site.hourlyDumps()).toHaveLength(1);
  });

  test('is dumped while the second site is away', async () => {
    const site = await backedUpCompany();
    site.broken.add('copy');

    for (let hour = 0; hour < 2; hour += 1) {
      await site.admin.addAccount();
      await site.checkAfter(60);
    }

    expect(await site.hourlyDumps()).toHaveLength(2);
  });

  test('in every hour leaves the daily dump and the latest six, at both sites', async () => {
    const site = await backedUpCompany();

    for (let hour = 0; hour < 8; hour += 1) {
      await site.admin.addAccount();
      await site.checkAfter(60);
    }

    expect(await site.dumps()).toHaveLength(7);
    expect([...site.offSite]).toEqual(await site.dumps());
  });
});

describe('a dump is begun at the next check', () => {
  test.each([
    ['a deactivation', (site: Site) => editDriver(site, { active: false })],
    ['a lost permission', (site: Site) => editDriver(site, { canEdit: false })],
    ['a new password', changePassword],
  ])('after %s', async (_what, loseAccess) => {
    const site = await backedUpCompany();
    await loseAccess(site);

    await site.checkAfter(1);

    expect(await site.hourlyDumps()).toHaveLength(1);
  });

  test('after a demotion, and not after a promotion', async () => {
    const site = await backedUpCompany();

    await editDriver(site, { role: 'admin' });
    await site.checkAfter(1);
    expect(await site.hourlyDumps()).toHaveLength(0);
    await editDriver(site, { role: 'member' });
    await site.checkAfter(1);
    expect(await site.hourlyDumps()).toHaveLength(1);
  });

  test('after access is lost while a dump is under way', async () => {
    const site = await backedUpCompany();
    await editDriver(site, { canEdit: false });
    site.parts.dumper.dump = async () => void (await editDriver(site, { active: false }));

    await site.checkAfter(1);
    await site.checkAfter(1);

    expect(await site.hourlyDumps()).toHaveLength(2);
  });

  test('after the dump for a loss of access has failed', async () => {
    const site = await backedUpCompany();
    await editDriver(site, { active: false });
    site.broken.add('dump');
    await site.checkAfter(1);
    site.broken.clear();

    await site.checkAfter(1);

    expect(await site.hourlyDumps()).toHaveLength(1);
  });
});

describe('a loss of access while the second site hangs', () => {
  /** Gives the function that lets the copy go on, and waits for its backup to end. */
  async function loseAccessDuringCopy(site: Site) {
    const copyHasBegun = Promise.withResolvers<void>();
    const siteAnswers = Promise.withResolvers<void>();
    const { secondSite } = site.parts;
    assert(secondSite);
    site.parts.lookEveryMs = 10;
    site.parts.secondSite = {
      ...secondSite,
      async copy(names) {
        copyHasBegun.resolve();
        await siteAnswers.promise;
        await secondSite.copy(names);
      },
    };
    await site.admin.addAccount();
    const backup = site.checkAfter(60);
    await copyHasBegun.promise;
    site.passHours(0.1);
    await editDriver(site, { active: false });

    return async () => {
      siteAnswers.resolve();
      await backup;
    };
  }

  test('is dumped without waiting for it', async () => {
    const site = await backedUpCompany();

    onTestFinished(await loseAccessDuringCopy(site));

    await expect.poll(() => site.hourlyDumps()).toHaveLength(2);
  });

  test('is copied at the next check after it answers', async () => {
    const site = await backedUpCompany();
    const answer = await loseAccessDuringCopy(site);
    await expect.poll(() => site.hourlyDumps()).toHaveLength(2);

    await answer();
    await site.checkAfter(1);

    expect([...site.offSite]).toEqual(await site.dumps());
  });
});

test('a day with no change gets no hourly dump', async () => {
  const site = await backedUpCompany();

  for (let hour = 0; hour < 24; hour += 1) await site.checkAfter(60);

  expect(await site.hourlyDumps()).toHaveLength(0);
});

test('one dump serves every loss of access before it', async () => {
  const site = await backedUpCompany();
  await editDriver(site, { canEdit: false });
  await editDriver(site, { active: false });

  await site.checkAfter(1);
  await site.checkAfter(1);

  expect(await site.hourlyDumps()).toHaveLength(1);
});

test('a backup by hand serves the changes before it', async () => {
  const site = await backedUpCompany();
  await editDriver(site, { active: false });
  site.passHours(0.5);

  await backUpNow(site.parts);
  await site.checkAfter(60);

  expect(await site.hourlyDumps()).toHaveLength(0);
});

test('a backup by hand works on a database from before changes were counted', async () => {
  const site = await backupStandIns();
  await using undo = new AsyncDisposableStack();
  await sql`alter table access_losses rename to hidden`.execute(server.db);
  undo.defer(async () => {
    await sql`alter table hidden rename to access_losses`.execute(server.db);
  });

  expect(await backUpNow(site.parts)).toBeNull();
});
