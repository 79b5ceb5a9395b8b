import type { Trends } from '@tracking/domain/schemas/trends';
import { addDays, dateIn } from '@tracking/domain/time';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { takeDailySnapshot } from './daily-snapshots.ts';

async function daysOf(admin: Person) {
  return (await admin.get<Trends>('/kpis/trends')).days;
}

/** The server's own job may take today's at any moment. */
function tomorrow() {
  return addDays(server.clock.now(), 1);
}

test('a snapshot holds the figures that the dashboard showed', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 100 } });
  await admin.scan(asset);
  await admin.addAsset(await admin.addLocation(), { costCents: 20, working: false });

  await takeDailySnapshot(server.db, admin.company, tomorrow());

  expect((await daysOf(admin)).at(-1)).toMatchObject({
    assetCount: 2,
    greenCount: 1,
    workingCount: 1,
    loanedValueCents: 100,
  });
});

test('a day keeps its first snapshot', async () => {
  const { admin, location } = await companyWithOneAsset();
  const now = tomorrow();
  await takeDailySnapshot(server.db, admin.company, now);
  await admin.addAsset(location);

  await takeDailySnapshot(server.db, admin.company, now);

  expect((await daysOf(admin)).at(-1)).toMatchObject({ assetCount: 1 });
});

test('a company with no assets gets none', async () => {
  const { admin } = await emptyCompany();

  await takeDailySnapshot(server.db, admin.company, server.clock.now());

  expect(await daysOf(admin)).toEqual([]);
});

test('the day is that of the company’s time zone', async () => {
  const { admin } = await companyWithOneAsset();
  const yesterday = dateIn('UTC', addDays(server.clock.now(), -1));
  const company = { ...admin.company, timeZone: 'America/Los_Angeles' };

  await takeDailySnapshot(server.db, company, addDays(`${yesterday}T03:00:00.000Z`, 1));

  expect(await daysOf(admin)).toContainEqual(expect.objectContaining({ day: yesterday }));
});

test('the trends hold the recorded days of the last year, and no others', async () => {
  const { admin } = await companyWithOneAsset();
  const now = server.clock.now();

  for (const daysAgo of [400, 0, 300]) {
    await takeDailySnapshot(server.db, admin.company, addDays(now, -daysAgo));
  }

  expect((await daysOf(admin)).map(({ day }) => day)).toEqual(
    [300, 0].map((daysAgo) => dateIn(admin.company.timeZone, addDays(now, -daysAgo))),
  );
});
