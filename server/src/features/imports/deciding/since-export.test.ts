import type { ImportKind } from '@tracking/domain/import/fields';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { csvRowsAt } from '../../../../testing/exported-files.ts';
import { importList, rowsOf } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { moveOn } from '../../../../testing/tax.ts';

/** Exports now, and gives a function that imports the file with these cells of its first row edited. */
async function exportNow(admin: Person, kind: ImportKind, query = '') {
  const [first, ...others] = await csvRowsAt(admin, `/exports/${kind}?${query}`);
  return (edits: Record<string, string> = {}, choices?: Partial<ImportChoices>) => {
    const file = Papa.unparse([{ ...first, ...edits }, ...others]);
    const allChoices = { updateExisting: true, createPlaces: true, ...choices };
    return importList(admin, kind, [file], allChoices);
  };
}

describe('an export of assets, imported later,', () => {
  test('changes the one edited cost, and leaves a move, a mark and a sale', async () => {
    const { admin, asset: moved, location } = await companyWithOneAsset();
    const broken = await admin.addAsset(location, { code: 'BR-002' });
    const sold = await admin.addAsset(location, { code: 'BR-003' });
    const depot = await admin.addLocation();
    const importWith = await exportNow(admin, 'assets');
    await admin.scan(moved, { kind: 'move', locationId: depot.id });
    await admin.scan(broken, { working: false });
    await admin.call('DELETE', `/assets/${sold.id}`, { deleteReason: 'sold' });

    const done = await importWith({ Cost: '250' });

    expect(done).toMatchObject({ updatedRows: 1, unchangedRows: 1, skippedRows: 1 });
    expect(await admin.list('/assets')).toMatchObject([
      { code: 'BR-001', costCents: 250_00, locationId: depot.id },
      { code: 'BR-002', working: false },
    ]);
  });

  test('finds an asset whose code the spreadsheet has cut to one digit', async () => {
    const { admin, asset } = await companyWithOneAsset({ asset: { code: '000005' } });
    const importWith = await exportNow(admin, 'assets');

    await importWith({ Code: '5', Cost: '250' });

    expect(await admin.read(asset)).toMatchObject({ code: '000005', costCents: 250_00 });
  });

  test('says which newer values it keeps', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.edit(`/assets/${asset.id}`, { name: 'Kettle' });

    const rows = await rowsOf(admin, await importWith());

    expect(rows).toMatchObject([
      { note: 'Changed since the export, and kept as it is now: Name.' },
    ]);
  });

  test('clears no value that was filled in since', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.edit(`/assets/${asset.id}`, { serial: 'SN-1' });

    await importWith({}, { clearEmpty: true });

    expect(await admin.read(asset)).toMatchObject({ serial: 'SN-1' });
  });

  test('holds back a cell that was edited both in the file and here', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.edit(`/assets/${asset.id}`, { costCents: 100_00 });

    const done = await importWith({ Cost: '250' });

    expect(done).toMatchObject({ heldRows: 1, holds: [{ reason: 'conflict' }] });
  });

  test('moves an asset whose location was edited, though a scan had put it there', async () => {
    const { admin, asset } = await companyWithOneAsset();
    await admin.scan(asset, { kind: 'move', locationId: (await admin.addLocation()).id });
    const importWith = await exportNow(admin, 'assets');

    await importWith({ Location: 'Storage' });

    expect(await admin.read(asset)).toMatchObject({ locationName: 'Storage' });
  });

  test('does not take the day of a move for the install date', async () => {
    const { admin, asset } = await companyWithOneAsset();
    await moveOn(admin, '2024-06-01', asset, await admin.addLocation());
    const importWith = await exportNow(admin, 'assets');

    expect(await importWith()).toMatchObject({ unchangedRows: 1 });
  });

  test('does not bring back the old name of an account', async () => {
    const { admin, account } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.edit(`/accounts/${account.id}`, { name: 'Dock Café' });

    expect(await importWith()).toMatchObject({ unchangedRows: 1, unknownPlaceCount: 0 });
  });

  test('does not bring back an account that was merged', async () => {
    const { admin, account } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    const { id: intoId } = await admin.addAccount();
    await admin.call('POST', `/accounts/${account.id}/merge`, { intoId });

    expect(await importWith()).toMatchObject({ unchangedRows: 1, unknownPlaceCount: 0 });
  });

  test('finds an asset that has a new sticker', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.edit(`/assets/${asset.id}`, { code: 'BR-900' });

    await importWith({ Cost: '250' });

    expect(await admin.list('/assets')).toMatchObject([{ code: 'BR-900', costCents: 250_00 }]);
  });

  test('finds an asset whose code a spreadsheet has stripped of its zeros', async () => {
    const { admin } = await companyWithOneAsset({ asset: { code: '000420' } });
    const importWith = await exportNow(admin, 'assets');

    await importWith({ Code: '420', Cost: '250' });

    expect(await admin.list('/assets')).toMatchObject([{ code: '000420', costCents: 250_00 }]);
  });

  test('rejects a row that was typed over with another machine', async () => {
    const { admin } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');

    const done = await importWith({ Code: 'URN-1', Name: 'Urn' });

    expect(done.errors).toMatchObject([{ field: 'code' }]);
  });

  test('is judged like any other list once its version is spoilt', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'assets');
    await admin.scan(asset, { working: false });

    const done = await importWith({ 'Record version': '1' });

    expect(done).toMatchObject({ heldRows: 1, holds: [{ reason: 'fieldMark' }] });
  });
});

describe('an export of accounts, imported later,', () => {
  test('keeps a newer name, and stores an edited revenue', async () => {
    const { admin, account } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'accounts');
    await admin.edit(`/accounts/${account.id}`, { name: 'Dock Café' });

    await importWith({ 'Annual revenue': '900' });

    expect(await admin.list('/accounts')).toMatchObject([
      { name: 'Dock Café', annualRevenueCents: 900_00 },
    ]);
  });

  test('holds back the row of an account that was merged', async () => {
    const { admin, account } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'accounts');
    const { id: intoId } = await admin.addAccount();
    await admin.call('POST', `/accounts/${account.id}/merge`, { intoId });

    expect(await importWith()).toMatchObject({ heldRows: 1, holds: [{ reason: 'removed' }] });
  });

  test('renames an account whose name was edited', async () => {
    const { admin } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'accounts');

    await importWith({ Account: 'Dock Café' });

    expect(await admin.list('/accounts')).toMatchObject([{ name: 'Dock Café' }]);
  });
});

describe('an export of locations, imported later,', () => {
  test('keeps a newer pin under a renamed account, and stores an edited name', async () => {
    const { admin, account, location } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'locations', 'storage=false');
    await admin.edit(`/locations/${location.id}`, { lat: 40, lng: -74 });
    await admin.edit(`/accounts/${account.id}`, { name: 'Dock Café' });

    await importWith({ Location: 'Bar' });

    expect(await admin.list('/locations?storage=false')).toMatchObject([
      { accountName: 'Dock Café', name: 'Bar', lat: 40, lng: -74 },
    ]);
  });

  test.each([
    ['accountName', { Account: 'Inn' }],
    ['locationName', { Location: 'Patio' }],
  ])('rejects the %s in %o', async (field, edits) => {
    const { admin, account } = await companyWithOneAsset();
    const importWith = await exportNow(admin, 'locations', 'storage=false');
    await admin.addLocation({ accountId: account.id, name: 'Patio' });

    const done = await importWith(edits);

    expect(done.errors).toMatchObject([{ field }]);
  });
});
