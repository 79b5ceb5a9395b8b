import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../../testing/companies.ts';
import { commitList, importList, previewList } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';

const CREATE = { createPlaces: true };

/** An urn for each line, whose cells are under these headers. */
function urns(headers: string, ...lines: string[]) {
  return [`Code,Name,${headers}`, ...lines.map((line, index) => `URN-${1000 + index},Urn,${line}`)];
}

async function placesOfUrns(admin: Person) {
  const assets = await admin.listAllPages<AssetWithStatus>('/assets?q=urn&limit=200');
  return assets.map(({ accountName, locationName }) => `${accountName} / ${locationName}`);
}

test("a company's first list creates its places without being asked to", async () => {
  const { admin } = await emptyCompany();

  const preview = await previewList(admin, 'assets', urns('Account', 'Alder Bakery'));

  expect(preview).toMatchObject({ validRows: 1, choices: { createPlaces: true } });
});

test('a flat sheet gives a new customer its number, and its site an address and a contact', async () => {
  const { admin } = await emptyCompany();
  const list = urns(
    'Customer number,Account,Address,City,County,State,Postal code,Contact,Phone,Route',
    'C-10,Alder Bakery,12 Main St,Dover,Morris,NJ,07801,Front desk,555-0100,North',
  );

  await importList(admin, 'assets', list, CREATE);

  expect(await admin.list('/accounts')).toMatchObject([{ customerNumber: 'C-10' }]);
  expect(await admin.list('/locations?storage=false')).toMatchObject([
    {
      name: 'Main location',
      address: '12 Main St',
      city: 'Dover',
      county: 'Morris',
      state: 'NJ',
      postalCode: '07801',
      contactName: 'Front desk',
      phone: '555-0100',
      route: 'North',
    },
  ]);
});

describe('a customer number', () => {
  const HEADERS = 'Customer number,Account';

  test.each(['C-1,', 'C-1,The Harbour'])('finds its account in the row "%s"', async (line) => {
    const { admin, account } = await companyWithOneAsset();
    await admin.edit(`/accounts/${account.id}`, { customerNumber: 'C-1' });

    await importList(admin, 'assets', urns(HEADERS, line), CREATE);

    expect(await placesOfUrns(admin)).toEqual(['Harbor Café / Front counter']);
  });

  test('joins two spellings of a new customer', async () => {
    const { admin } = await emptyCompany();

    await importList(admin, 'assets', urns(HEADERS, 'C-1,Inn', 'C-1,Old Inn'), CREATE);

    expect(await admin.list('/accounts')).toMatchObject([{ name: 'Inn' }]);
  });

  test('is stored though only a much later row gives it', async () => {
    const { admin } = await emptyCompany();
    const list = urns(HEADERS, ...Array<string>(300).fill(',Inn'), 'C-1,Inn');

    await importList(admin, 'assets', list, CREATE);

    expect(await admin.list('/accounts')).toMatchObject([{ customerNumber: 'C-1' }]);
  });

  test.each([
    ['is unknown, and has no name', ['C-9,']],
    ["is a customer's second", ['C-1,Inn', 'C-2,Inn']],
  ])('that %s rejects its row', async (_fault, lines) => {
    const { admin } = await emptyCompany();

    const preview = await previewList(admin, 'assets', urns(HEADERS, ...lines), CREATE);

    expect(preview.errors).toMatchObject([{ row: lines.length + 1 }]);
  });
});

describe('with no location named', () => {
  const HEADERS = 'Account,Address,City';

  test('a customer gets a site for each address', async () => {
    const { admin } = await emptyCompany();
    const lines = ['Inn,12 Main St,Salem', 'Inn,9 Hill Rd,Salem', 'Inn,12 Main Street,Salem'];

    await importList(admin, 'assets', urns(HEADERS, ...lines, 'Inn,12 Main St,Dover'), CREATE);

    expect(await placesOfUrns(admin)).toEqual([
      'Inn / 12 Main St',
      'Inn / 9 Hill Rd',
      'Inn / 12 Main St',
      'Inn / 12 Main St, Dover',
    ]);
  });

  test('a site that an earlier batch of rows made is found again by its address', async () => {
    const { admin } = await companyWithOneAsset({ location: { address: '5 Quay St' } });
    const earlier = Array<string>(2000).fill('Harbor Café,9 Hill Rd,');
    const list = urns(HEADERS, ...earlier, 'Harbor Café,9 Hill Road,Salem');

    const preview = await previewList(admin, 'assets', list, CREATE);

    expect(preview.unknownPlaces).toMatchObject([{ locationName: '9 Hill Rd', rowCount: 2001 }]);
  });

  test('an address finds its site among several', async () => {
    const { admin, account } = await companyWithOneAsset({ location: { address: '5 Quay St' } });
    await admin.addLocation({ accountId: account.id, name: 'Kiosk', address: '9 Hill Rd' });

    await importList(admin, 'assets', urns(HEADERS, 'Harbor Café,9 Hill Road,Salem'));

    expect(await placesOfUrns(admin)).toEqual(['Harbor Café / Kiosk']);
  });

  test("another address is an unknown place, and not the customer's only site", async () => {
    const { admin } = await companyWithOneAsset({ location: { address: '5 Quay St' } });

    const preview = await previewList(admin, 'assets', urns(HEADERS, 'Harbor Café,9 Hill Rd,'));

    expect(preview).toMatchObject({
      rejectedRows: 1,
      unknownPlaces: [{ accountName: 'Harbor Café', locationName: '9 Hill Rd' }],
    });
  });
});

describe('a disposal', () => {
  const REGISTER = [
    'Code,Name,Purchase date,Disposal date',
    'KT-951,Urn,2024-04-19,',
    'KT-952,Old urn,2020-04-19,2025-11-20',
  ];

  test('is stored with its new asset', async () => {
    const { admin } = await emptyCompany();

    await importList(admin, 'assets', REGISTER);

    expect(await admin.list('/assets?deleted=true')).toMatchObject([
      { code: 'KT-952', disposedOn: '2025-11-20', deleteReason: 'other' },
    ]);
  });

  test('is not stored twice, though both uploads were previewed first', async () => {
    const { admin } = await emptyCompany();
    const second = await previewList(admin, 'assets', REGISTER);
    await importList(admin, 'assets', REGISTER);

    await commitList(admin, second);

    expect(await admin.list('/assets?deleted=true')).toHaveLength(1);
  });

  test('deletes an existing asset, with its reason and proceeds', async () => {
    const { admin, asset } = await companyWithOneAsset();
    const list = ['Code,Disposal date,Disposal reason,Proceeds', 'BR-001,2025-11-20,Sold,350'];

    await importList(admin, 'assets', list, { updateExisting: true });

    expect(await admin.read(asset)).toMatchObject({
      disposedOn: '2025-11-20',
      deleteReason: 'sold',
      proceedsCents: 350_00,
    });
  });
});

test.each([
  ['installedOn', '2024-04-19,2024-04-18,,'],
  ['installedOn', ',2999-01-01,,'],
  ['installedOn', ',2025-01-02,2025-01-01,'],
  ['disposedOn', '2024-04-19,,2024-04-18,'],
  ['disposedOn', ',,,350'],
])('the %s of the row "%s" is flagged', async (field, line) => {
  const { admin } = await emptyCompany();
  const list = urns('Purchase date,Install date,Disposal date,Proceeds', line);

  const preview = await previewList(admin, 'assets', list);

  expect(preview.errors).toMatchObject([{ field }]);
});
