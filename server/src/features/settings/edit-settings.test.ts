import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { daysAgo, metersNorthOf } from '../../../testing/values.ts';

test.each([
  [30, 'green'],
  [14, 'yellow'],
  [7, 'red'],
])('with an interval of %d days, a scan 20 days old is %s at once', async (days, status) => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { scannedAt: daysAgo(20) });

  await admin.edit('/settings', { scanIntervalDays: days });

  expect(await admin.lightOf(asset)).toBe(status);
});

test('a smaller radius shows at once', async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  await admin.scan(asset, { at: metersNorthOf(location, 200) });

  await admin.edit('/settings', { radiusMeters: 100 });

  expect(await admin.lightOf(asset)).toBe('red');
});

test('the currency can be chosen before there are assets', async () => {
  const { admin } = await emptyCompany();

  expect(await admin.edit('/settings', { currency: 'EUR' })).toMatchObject({ currency: 'EUR' });
});

test('the currency is fixed once there are assets', async () => {
  const { admin } = await companyWithOneAsset();

  await expect(admin.edit('/settings', { currency: 'EUR' })).rejects.toThrow('cannot change');
});

test.each(['+05:00', 'CET', 'IST'])(
  'the time zone %s, which PostgreSQL reads otherwise than Node, is refused',
  async (timeZone) => {
    const { admin } = await emptyCompany();

    await expect(admin.edit('/settings', { timeZone })).rejects.toThrow('Choose a time zone');
  },
);

test('a time zone that Node knows and PostgreSQL does not is refused', async () => {
  const { admin } = await emptyCompany();

  const edit = admin.edit('/settings', { timeZone: 'US/Pacific-New' });

  await expect(edit).rejects.toThrow('does not know this time zone');
});
