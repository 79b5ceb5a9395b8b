import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { addField, categoryNamed } from '../../../../testing/definitions.ts';
import { commitList, importList, previewList, rowsOf } from '../../../../testing/imports.ts';

test('a duplicate code is flagged, and the other rows commit', async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name', 'BR-001,Brewer', 'GR-001,Grinder', ' br-001 ,Urn', 'IM-001,Ice maker'];

  const result = await importList(admin, 'assets', list);

  expect(result).toMatchObject({
    state: 'done',
    committedRows: 3,
    rejectedRows: 1,
    errors: [{ row: 4, field: 'code', message: 'Duplicate of row 2.' }],
  });
  const assets = await admin.list<AssetWithStatus>('/assets');
  expect(assets.map((asset) => asset.name)).toEqual(['Brewer', 'Grinder', 'Ice maker']);
});

test('a code that exists is rejected and left unchanged, and a new one is added', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const result = await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn', 'BR-002,Urn']);

  expect(result.errors).toMatchObject([{ row: 2, field: 'code' }]);
  expect(await admin.list('/assets')).toMatchObject([asset, { code: 'BR-002' }]);
});

test('the code of an asset that was entered by mistake is free', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });

  await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn']);

  expect(await admin.list('/assets')).toMatchObject([{ code: 'BR-001', name: 'Urn' }]);
});

test('a first occurrence that is itself rejected still keeps out the second', async () => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'assets', ['Code,Name', 'BR-001,', 'BR-001,Urn']);

  expect(preview).toMatchObject({ validRows: 0, rejectedRows: 2 });
});

test.each([
  ['code', ',Brewer,,,'],
  ['name', 'BR-001,,,,'],
  ['salvageCents', 'BR-001,Brewer,100,101,'],
  ['purchaseDate', 'BR-001,Brewer,,,2024-02-30'],
  ['purchaseDate', 'BR-001,Brewer,,,2999-01-01'],
])('the %s of the row "%s" is flagged, and nothing is stored', async (field, line) => {
  const { admin } = await emptyCompany();

  const result = await importList(admin, 'assets', ['Code,Name,Cost,Salvage,Purchase date', line]);

  expect(result.errors).toMatchObject([{ row: 2, field }]);
  expect(await admin.list('/assets')).toEqual([]);
});

test('a default fills a field that the file lacks', async () => {
  const { admin } = await emptyCompany();
  const defaults = { usefulLifeYears: 7, useTaxPaid: true };

  await importList(admin, 'assets', ['Code,Name', 'BR-001,Brewer'], { defaults });

  expect(await admin.list('/assets')).toMatchObject([defaults]);
});

test('a row that is left out is not stored, and makes no duplicate of a later one', async () => {
  const { admin } = await emptyCompany();
  const list = ['Code,Name', 'BR-001,Brewer', 'BR-001,Urn'];

  const done = await importList(admin, 'assets', list, { skipRows: [2] });

  expect(done).toMatchObject({ skippedRows: 1, committedRows: 1, rejectedRows: 0 });
  expect(await admin.list('/assets')).toMatchObject([{ name: 'Urn' }]);
});

test('an import that only updates rejects a code that is unknown', async () => {
  const { admin } = await companyWithOneAsset();
  const list = ['Code,Name', 'BR-001,Urn', 'BR-002,Urn'];

  const done = await importList(admin, 'assets', list, { updateExisting: true, addNew: false });

  expect(done).toMatchObject({ updatedRows: 1, errors: [{ row: 3, field: 'code' }] });
});

test("the preview shows a category's stored spelling and its useful life", async () => {
  const { admin } = await companyWithOneAsset({ asset: { category: 'Brewer' } });
  const { id, version } = await categoryNamed(admin, 'Brewer');
  await admin.call('PUT', `/categories/${id}`, { version, usefulLifeYears: 7 });
  const list = ['Code,Name,Category', 'KT-1,Urn,BREWER', 'KT-2,Urn,cooler', 'KT-3,Urn,COOLER'];

  const rows = await rowsOf(admin, await previewList(admin, 'assets', list));

  expect(rows.map(({ values }) => [values.category, values.usefulLifeYears])).toEqual([
    ['Brewer', 7],
    ['cooler', undefined],
    ['cooler', undefined],
  ]);
});

test('a serial that an earlier row or another asset has is pointed out, and stored', async () => {
  const { admin } = await companyWithOneAsset({ asset: { serial: 'ZX-100' } });
  const list = ['Code,Name,Serial', 'KT-21,Urn,AB778899', 'KT-22,Urn,AB778899', 'KT-23,Urn,zx100'];

  const done = await importList(admin, 'assets', list);

  expect(done).toMatchObject({
    committedRows: 3,
    warnings: [
      { row: 3, field: 'serial', message: 'Row 2 has the serial AB778899 too.' },
      { row: 4, field: 'serial', message: 'Brewer BR-001 has the serial zx100 too.' },
    ],
  });
});

test('a row whose extra field has lost its choice since the preview is rejected', async () => {
  const { admin } = await emptyCompany();
  const options = ['Red', 'Blue'];
  const { id, version } = await addField(admin, { name: 'Finish', type: 'choice', options });
  const preview = await previewList(admin, 'assets', ['Code,Name,Finish', 'KT-1,Urn,Red']);
  await admin.call('PUT', `/fields/${id}`, { version, options: ['Blue'] });

  expect(await commitList(admin, preview)).toMatchObject({ state: 'done', rejectedRows: 1 });
});

describe('with "update existing"', () => {
  const updateExisting = true;

  test('the preview shows the old and the new values', async () => {
    const { admin } = await companyWithOneAsset({ asset: { costCents: 100_00 } });

    const preview = await previewList(admin, 'assets', ['Code,Cost', 'br-001,250'], {
      updateExisting,
    });

    const [row] = await rowsOf(admin, preview);
    expect(row?.oldValues).toEqual({ costCents: 100_00 });
    expect(row).toMatchObject({
      outcome: 'updated',
      values: { code: 'BR-001', name: 'Brewer', costCents: 250_00 },
    });
  });

  test('an empty cell erases nothing', async () => {
    const { admin, asset } = await companyWithOneAsset({ asset: { costCents: 100_00 } });
    const list = ['Code,Name,Cost,Account,Location', 'BR-001,,,,'];

    const result = await importList(admin, 'assets', list, { updateExisting });

    expect(result).toMatchObject({ unchangedRows: 1, committedRows: 1 });
    expect(await admin.read(asset)).toEqual(asset);
  });

  test('an empty cell clears its value when asked, but never the name or the place', async () => {
    const stored = { serial: 'SN-1', costCents: 100_00, salvageCents: 5_00 };
    const { admin, asset } = await companyWithOneAsset({ asset: stored });
    const list = ['Code,Name,Serial,Cost,Salvage,Working,Account,Location', 'BR-001,,,,,,,'];

    await importList(admin, 'assets', list, { updateExisting, clearEmpty: true });

    const cleared = { serial: null, costCents: null, salvageCents: 0, version: 2 };
    expect(await admin.read(asset)).toEqual({ ...asset, ...cleared });
  });

  test('NULL replaces nothing, even when empty cells clear', async () => {
    const { admin } = await companyWithOneAsset({ asset: { serial: 'SN-1', costCents: 100_00 } });
    const list = ['Code,Name,Serial,Account,Location,Cost', 'BR-001,Brewer,NULL,NULL,NULL,NULL'];

    const done = await importList(admin, 'assets', list, { updateExisting, clearEmpty: true });

    expect(done.unchangedRows).toBe(1);
  });

  test('a serial keeps the leading zeros that a spreadsheet dropped', async () => {
    const { admin } = await companyWithOneAsset({ asset: { serial: '000420' } });

    const done = await importList(admin, 'assets', ['Code,Serial', 'BR-001,420'], {
      updateExisting,
    });

    expect(done.unchangedRows).toBe(1);
  });

  test('one extra value is changed and another cleared, and a third is left alone', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const volts = await addField(admin, { name: 'Volts', type: 'number' });
    const finish = await addField(admin, { name: 'Finish' });
    const key = await addField(admin, { name: 'Key' });
    const extra = { [volts.id]: 120, [finish.id]: 'Steel', [key.id]: 'K4' };
    await admin.edit(`/assets/${asset.id}`, { extra });
    const list = ['Code,Volts,Finish', 'BR-001,240,'];

    await importList(admin, 'assets', list, { updateExisting, clearEmpty: true });

    expect(await admin.read(asset)).toHaveProperty('extra', { [volts.id]: 240, [key.id]: 'K4' });
  });

  test('a default replaces nothing', async () => {
    const stored = { usefulLifeYears: 5, useTaxPaid: true };
    const { admin, asset } = await companyWithOneAsset({ asset: stored });
    const defaults = { usefulLifeYears: 7, useTaxPaid: false, locationName: 'Storage' };

    await importList(admin, 'assets', ['Code,Name', 'BR-001,Urn'], { updateExisting, defaults });

    expect(await admin.read(asset)).toMatchObject({
      ...stored,
      name: 'Urn',
      locationName: 'Front counter',
    });
  });

  test('a salvage value is checked against the stored cost', async () => {
    const { admin } = await companyWithOneAsset({ asset: { costCents: 100_00 } });

    const preview = await previewList(admin, 'assets', ['Code,Salvage', 'BR-001,101'], {
      updateExisting,
    });

    expect(preview.errors).toMatchObject([{ field: 'salvageCents' }]);
  });

  test('its own account alone leaves an asset at its location', async () => {
    const { admin, account } = await companyWithOneAsset();
    await admin.addLocation({ accountId: account.id });

    const preview = await previewList(admin, 'assets', ['Code,Account', 'BR-001,Harbor Café'], {
      updateExisting,
    });

    expect(preview.unchangedRows).toBe(1);
  });
});
