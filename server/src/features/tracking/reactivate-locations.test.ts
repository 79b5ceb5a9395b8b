import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo } from '../../../testing/values.ts';

async function companyWithFormerCustomer() {
  const company = await companyWithOneAsset();
  const fair = await company.admin.addAccount();
  const stand = await company.admin.addLocation({ accountId: fair.id });
  await company.admin.edit(`/accounts/${fair.id}`, { active: false });
  const lateMove = { kind: 'move', locationId: stand.id, scannedAt: daysAgo(2) } as const;
  return { ...company, fair, stand, lateMove };
}

test('a late move that leaves an asset at a deactivated site reactivates it and its account', async () => {
  const { admin, asset, fair, stand, lateMove } = await companyWithFormerCustomer();

  await admin.scan(asset, lateMove);

  expect(await admin.get(`/locations/${stand.id}`)).toMatchObject({ active: true });
  expect(await admin.get(`/accounts/${fair.id}`)).toMatchObject({ active: true });
});

test('a late move to a site that the asset has left again does not reactivate it', async () => {
  const { admin, asset, location, stand, lateMove } = await companyWithFormerCustomer();
  await admin.scan(asset, { kind: 'move', locationId: location.id });

  await admin.scan(asset, lateMove);

  expect(await admin.get(`/locations/${stand.id}`)).toMatchObject({ active: false });
});

test("a late move to a former customer is attributed in that customer's history", async () => {
  const { admin, asset, fair, lateMove } = await companyWithFormerCustomer();

  await admin.scan(asset, lateMove);

  expect(await admin.historyOf(asset)).toMatchObject([{ kind: 'move', accountId: fair.id }]);
});
