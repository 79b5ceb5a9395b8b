import type { NamedLocation } from '@tracking/domain/schemas/location';
import type { DifferencePage } from '@tracking/domain/schemas/tax-filing';
import type { RateHistory } from '@tracking/domain/schemas/use-tax-rates';
import { expect, test } from 'vitest';
import {
  BREWER,
  companyWithBrewer,
  ratesOf,
  reportOf,
  setRate,
  taxRowsOf,
} from '../../../testing/tax.ts';

test('a new rate from January leaves last year’s report as it was', async () => {
  const { admin, location } = await companyWithBrewer();
  const before = await reportOf(admin, 2024);

  await setRate(admin, location, 10, '2025-01-01');

  expect(await reportOf(admin, 2024)).toEqual(before);
});

test('an asset with no purchase date takes the rate at each year’s end', async () => {
  const { admin, location } = await companyWithBrewer({ purchaseDate: null });

  await setRate(admin, location, 10, '2025-12-31');

  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ useTaxRate: 8.875 }]);
  expect(await taxRowsOf(admin, 2025)).toMatchObject([{ useTaxRate: 10 }]);
});

test('a location shows the cost and the tax under each rate', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.addAsset(location, { ...BREWER, purchaseDate: '2024-07-01' });

  await setRate(admin, location, 10, '2024-07-01');

  expect(await admin.list('/tax/locations?year=2024')).toMatchObject([
    {
      useTaxCents: 22_650,
      byRate: [
        { useTaxRate: 8.875, taxableCostCents: 120_000, useTaxCents: 10_650 },
        { useTaxRate: 10, taxableCostCents: 120_000, useTaxCents: 12_000 },
      ],
    },
  ]);
});

test('a location gives the rate in force, and not one that is still to come', async () => {
  const { admin, location } = await companyWithBrewer();

  await setRate(admin, location, 9, '2025-01-01');
  await setRate(admin, location, 10, '2099-01-01');

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ useTaxRate: 9 });
  expect(await admin.list('/use-tax-rates?q=harbor')).toMatchObject([{ useTaxRate: 9 }]);
});

test('a location’s edit can start a new rate', async () => {
  const { admin, location } = await companyWithBrewer();

  await admin.edit(`/locations/${location.id}`, { useTaxRate: 9, useTaxRateFrom: '2025-01-01' });

  expect(await ratesOf(admin, location)).toEqual([
    { from: null, useTaxRate: 8.875 },
    { from: '2025-01-01', useTaxRate: 9 },
  ]);
});

test('saving a location with the rate in force leaves its other rates alone', async () => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 9, '2025-01-01');
  const rates = await ratesOf(admin, location);
  const shown = await admin.get<NamedLocation>(`/locations/${location.id}`);

  await admin.call('PUT', `/locations/${location.id}`, { ...shown, name: 'Patio' });

  expect(await ratesOf(admin, location)).toEqual(rates);
});

test('a mistaken rate can be removed', async () => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 50, '2023-01-01');
  const path = `/locations/${location.id}/use-tax-rates`;
  const { version, rates } = await admin.get<RateHistory>(path);

  await admin.call('PUT', path, { version, rates: rates.slice(0, 1) });

  expect(await reportOf(admin, 2024)).toMatchObject({ useTaxCents: 10_650 });
});

test('two rates from one day are refused', async () => {
  const { admin, location } = await companyWithBrewer();
  const rates = [8, 9].map((useTaxRate) => ({ from: '2025-01-01', useTaxRate }));

  const saving = admin.edit(`/locations/${location.id}/use-tax-rates`, { rates });

  await expect(saving).rejects.toThrow('Give each rate its own date.');
});

test('the change log has a rate that is still to come', async () => {
  const { admin, location } = await companyWithBrewer();

  await setRate(admin, location, 10, '2099-01-01');

  const [latest] = await admin.list(`/changes?recordId=${location.id}`);
  expect(latest).toMatchObject({
    fields: { useTaxRates: { to: [{ from: null }, { from: '2099-01-01', useTaxRate: 10 }] } },
  });
});

test('a rate dated into a filed year is a difference, and changes no filed figure', async () => {
  const { admin, location } = await companyWithBrewer();
  await setRate(admin, location, 5, '2023-01-01');
  await admin.call('POST', '/tax/filings', { year: 2024 });

  await setRate(admin, location, 10, '2024-01-01');

  const { effect } = await admin.get<DifferencePage>('/tax/differences?year=2024');
  expect(await reportOf(admin, 2024)).toMatchObject({ useTaxCents: 6000 });
  expect(effect.useTaxCents).toBe(6000);
});

test('a rate from after a purchase is no difference to a filed year', async () => {
  const { admin, location } = await companyWithBrewer();
  await admin.call('POST', '/tax/filings', { year: 2024 });

  await setRate(admin, location, 10, '2024-07-01');

  expect(await admin.list('/tax/differences?year=2024')).toEqual([]);
});

test('a merge gives all the rates to a location that has none', async () => {
  const { admin, account, location } = await companyWithBrewer();
  await setRate(admin, location, 10, '2025-01-01');
  const rates = await ratesOf(admin, location);
  const survivor = await admin.addLocation({ accountId: account.id, useTaxRate: null });

  await admin.call('POST', `/locations/${location.id}/merge`, { intoId: survivor.id });

  expect(await ratesOf(admin, survivor)).toEqual(rates);
});

test('a merge’s preview names the earlier rates that would be lost', async () => {
  const { admin, account, location } = await companyWithBrewer();
  await setRate(admin, location, 10, '2025-01-01');
  const survivor = await admin.addLocation({ accountId: account.id, useTaxRate: 10 });

  const preview = await admin.get(`/locations/${location.id}/merge/preview?intoId=${survivor.id}`);

  expect(preview).toMatchObject({
    dropped: { useTaxRates: { from: await ratesOf(admin, location) } },
  });
});
