import { expect, test } from 'vitest';
import { backupStandIns } from '../../../testing/backup-parts.ts';
import { emptyCompany } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { backUpNow } from './back-up-now.ts';

const { admin } = await emptyCompany();

test('after a failed copy, the status has both last good times, and no path or host', async () => {
  const site = await backupStandIns();
  const yesterday = site.parts.clock.now();
  await backUpNow(site.parts);
  site.passHours(24);
  site.broken.add('copy');

  await backUpNow(site.parts);

  const today = site.parts.clock.now();
  expect(await admin.get('/backups')).toEqual({
    localAt: today,
    offSiteAt: yesterday,
    lastFailure: { at: today, problem: 'copy_failed' },
    problem: 'copy_failed',
  });
});

test('a good backup ends the problem, and the last failure stays on record', async () => {
  const site = await backupStandIns();
  site.broken.add('dump');
  await backUpNow(site.parts);
  site.broken.clear();

  await backUpNow(site.parts);

  expect(await admin.get('/backups')).toMatchObject({
    problem: null,
    lastFailure: { problem: 'dump_failed' },
  });
});

test('backups that stop without a failure become overdue', async () => {
  const site = await backupStandIns();
  await backUpNow(site.parts);

  server.clock.daysAhead = 2;

  expect(await admin.get('/backups')).toMatchObject({ problem: 'overdue', lastFailure: null });
});
