import type { ServiceCost } from '@tracking/domain/schemas/service';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import { logService } from '../../../testing/service.ts';
import { daysAgo } from '../../../testing/values.ts';

/** The brewer was repaired twice at Harbor Café, and once after it went to the diner. */
async function companyWithMovedBrewer() {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  const diner = await admin.addAccount({ name: 'Diner' });
  const counter = await admin.addLocation({ accountId: diner.id });
  await logService(admin, asset, { doneAt: daysAgo(400), costCents: 100 });
  await logService(admin, asset, { doneAt: daysAgo(20), costCents: 2000 });
  await logService(admin, asset, { doneAt: daysAgo(5), costCents: 30_000 });
  await admin.scan(asset, { kind: 'move', locationId: counter.id, scannedAt: daysAgo(10) });

  const costOf = (query: string) => admin.get<ServiceCost>(`/service-records/cost?${query}`);
  return { ...company, diner, costOf };
}

test('an asset’s cost is that of all its records, wherever it stood', async () => {
  const { admin, asset, costOf } = await companyWithMovedBrewer();
  await logService(admin, asset);

  expect(await costOf(`assetId=${asset.id}`)).toEqual({
    costCents: 32_100,
    recordCount: 4,
    lackingCostCount: 1,
  });
});

test('an account’s cost is that of the work done while the machine was there', async () => {
  const { account, diner, costOf } = await companyWithMovedBrewer();

  expect(await costOf(`accountId=${account.id}`)).toMatchObject({ costCents: 2100 });
  expect(await costOf(`accountId=${diner.id}`)).toMatchObject({ costCents: 30_000 });
});

test('an asset that was entered by mistake costs its account nothing', async () => {
  const { admin, asset, diner, costOf } = await companyWithMovedBrewer();

  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  expect(await costOf(`accountId=${diner.id}`)).toMatchObject({ recordCount: 0 });
});

test('the export of accounts has the cost of the last twelve months', async () => {
  const { admin } = await companyWithMovedBrewer();

  expect(await csvRowsAt(admin, '/exports/accounts')).toMatchObject([
    { Account: 'Diner', 'Service cost, last 12 months': '300.00' },
    { Account: 'Harbor Café', 'Service cost, last 12 months': '20.00' },
  ]);
});

test('the export of records says where each was done', async () => {
  const { admin } = await companyWithMovedBrewer();

  expect(await csvRowsAt(admin, '/exports/service-records')).toMatchObject([
    { Account: 'Diner', 'Service cost': '300.00' },
    { Account: 'Harbor Café', 'Service cost': '20.00' },
    { Account: 'Harbor Café', 'Service cost': '1.00' },
  ]);
});
