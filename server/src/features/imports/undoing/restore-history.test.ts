import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { expect, test } from 'vitest';
import { importList, undoList, undoPreviewOf } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { companyWithBrewer, taxRowsOf } from '../../../../testing/tax.ts';

const SALE = ['Code,Name,Disposal date,Disposal reason', 'BR-001,Brewer,2025-03-01,Sold'];
const IN_THE_SHED = ['Code,Name,Location', 'BR-001,Brewer,Shed'];

async function update(admin: Person, list: string[], choices?: Partial<ImportChoices>) {
  const allChoices = { updateExisting: true, createPlaces: true, ...choices };
  const imported = await importList(admin, 'assets', list, allChoices);
  expect(imported.updatedRows).toBe(1);
  return imported;
}

test('an asset that the import sold comes back, with the scans of its sticker since', async () => {
  const { admin, scanner, asset } = await companyWithBrewer();
  const imported = await update(admin, SALE);
  await scanner.scan(asset);

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ deletedAt: null, status: 'green' });
});

test('a location that was deactivated since is active again once its sold asset is back', async () => {
  const { admin, location } = await companyWithBrewer();
  const imported = await update(admin, SALE);
  await admin.edit(`/locations/${location.id}`, { active: false });

  await undoList(admin, imported);

  expect(await admin.get(`/locations/${location.id}`)).toMatchObject({ active: true });
});

test('a sale is left if another asset has taken the code', async () => {
  const { admin, asset, location } = await companyWithBrewer();
  const imported = await update(admin, SALE);
  await admin.addAsset(location, { code: 'BR-001' });

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ deleteReason: 'sold' });
  expect(await undoPreviewOf(admin, imported)).toMatchObject({
    leftovers: [{ fieldLabel: 'Disposal', reason: 'taken' }],
  });
});

test('a correction is left if the location that it replaced has been deleted', async () => {
  const { admin, location } = await companyWithBrewer();
  const imported = await update(admin, IN_THE_SHED, { locationChange: 'corrected' });
  await admin.call('DELETE', `/locations/${location.id}`);

  await undoList(admin, imported);

  expect(await undoPreviewOf(admin, imported)).toMatchObject({
    leftovers: [
      { field: 'locationId', reason: 'deleted' },
      { name: 'Storage · Shed', reason: 'inUse' },
    ],
  });
});

test("a backdated move's location is kept if a filed year has the asset there", async () => {
  const { admin, asset, location } = await companyWithBrewer();
  const imported = await update(admin, IN_THE_SHED, { movedOn: '2024-06-01' });
  await admin.call('POST', '/tax/filings', { year: 2024 });

  await undoList(admin, imported);

  expect(await admin.read(asset)).toMatchObject({ locationId: location.id });
  expect(await taxRowsOf(admin, 2024)).toMatchObject([{ locationName: 'Shed' }]);
  expect(await undoPreviewOf(admin, imported)).toMatchObject({ leftovers: [{ reason: 'filed' }] });
});
