import type { Account } from '@tracking/domain/schemas/account';
import type { Location } from '@tracking/domain/schemas/location';
import { assert, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import { mergeAccount, mergeLocation } from '../../../../testing/merges.ts';

const CHOICES = { updateExisting: true, createPlaces: true };

/** The import moves the brewer from the front counter to a new patio of the same account. */
async function companyWithImportedMove() {
  const company = await companyWithOneAsset();
  const list = ['Code,Name,Account,Location', 'BR-001,Brewer,Harbor Café,Patio'];
  const imported = await importList(company.admin, 'assets', list, CHOICES);
  const { locationId } = await company.admin.read(company.asset);
  const patio = await company.admin.get<Location>(`/locations/${locationId}`);
  const kitchen = await company.admin.addLocation({ accountId: company.account.id });
  return { ...company, imported, patio, kitchen };
}

test('a move is undone though its target has been merged into another location', async () => {
  const { admin, asset, location, imported, patio, kitchen } = await companyWithImportedMove();
  await mergeLocation(admin, patio, kitchen);

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ locationId: location.id });
  expect(await undoPreviewOf(admin, imported)).toMatchObject({ leftovers: [] });
});

test('an asset goes back to the location that its earlier one was merged into', async () => {
  const { admin, asset, location, imported, kitchen } = await companyWithImportedMove();
  await mergeLocation(admin, location, kitchen);

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ locationId: kitchen.id });
});

test('a created location that another was merged into is kept', async () => {
  const { admin, imported, patio, kitchen } = await companyWithImportedMove();
  await mergeLocation(admin, kitchen, patio);

  const { leftovers } = await undoPreviewOf(admin, imported);

  expect(leftovers).toMatchObject([{ recordId: patio.id, reason: 'mergedInto' }]);
});

test('what a created account held is removed from the account that it was merged into', async () => {
  const { admin, account, asset } = await companyWithOneAsset();
  const list = ['Code,Name,Account,Location', 'UR-1,Urn,Gull Diner,Patio'];
  const imported = await importList(admin, 'assets', list, CHOICES);
  const [gull] = await admin.list<Account>('/accounts?q=Gull');
  assert(gull);
  await mergeAccount(admin, gull, account);

  const undone = await undoList(admin, imported);

  expect(undone).toMatchObject({ state: 'undone', removedRecords: 2 });
  expect(await admin.list(`/assets?accountId=${account.id}`)).toMatchObject([{ id: asset.id }]);
});
