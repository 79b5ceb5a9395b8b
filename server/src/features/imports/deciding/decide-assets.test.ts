import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { importList, previewList, rowsOf } from '../../../../testing/imports.ts';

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

test('the code of a deleted asset is free', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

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
