import type { ImportKind } from '@tracking/domain/import/fields';
import type { ExportFormat } from '@tracking/domain/schemas/export';
import type { Import } from '@tracking/domain/schemas/import';
import type { Location } from '@tracking/domain/schemas/location';
import { beforeAll, describe, expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';

const ACCOUNT = {
  name: '@Café "Müller", Łódź',
  customerNumber: '000420',
  annualRevenueCents: 1_234_500,
};

const SITE = {
  name: '-5',
  address: '1 Pier St; rear',
  route: '12.500',
  notes: "'Ring twice\nthen wait",
  lat: 47.606,
  lng: -122.332,
  isVehicle: false,
  useTaxRate: 8.875,
};

const VAN = { name: '+Van', lat: null, lng: null, isVehicle: true, useTaxRate: null };

const STORAGE = { address: '2 Yard Rd', lat: 47.5, lng: -122.25, useTaxRate: 10.1 };

const LOANED = [
  {
    code: '000420',
    name: "'68 Faema",
    category: 'Café',
    serial: '0012345678901234567890',
    purchaseDate: '2024-03-04',
    costCents: 123_400,
    salvageCents: 5,
    usefulLifeYears: 7,
    working: false,
    useTaxPaid: true,
  },
  { code: '12.500', name: '-5', purchaseDate: null, costCents: null, usefulLifeYears: null },
  { code: '=1+1', name: "'=1+1", costCents: 0, working: true, useTaxPaid: false },
];

async function awkwardCompany(): Promise<Person> {
  const { admin } = await emptyCompany();
  const [storage] = await admin.list<Location>('/locations');
  await admin.edit(`/locations/${storage?.id}`, STORAGE);
  const account = await admin.addAccount(ACCOUNT);
  const site = await admin.addLocation({ ...SITE, accountId: account.id });
  for (const asset of LOANED) await admin.addAsset(site, asset);
  await admin.addAsset(await admin.addLocation(VAN), { code: 'SPARE' });

  const shed = await admin.addLocation({ name: 'Shed' });
  await admin.edit(`/locations/${shed.id}`, { active: false });
  const formerCustomer = await admin.addAccount({ name: 'Total' });
  await admin.addLocation({ name: 'Kiosk', accountId: formerCustomer.id });
  await admin.edit(`/accounts/${formerCustomer.id}`, { active: false });
  return admin;
}

/** A commit is refused while the import has a question, so this throws if it asks one. */
async function copyThroughFile(
  from: Person,
  to: Person,
  kind: ImportKind,
  format: ExportFormat,
): Promise<Import> {
  const file = await from.get<string | Buffer>(`/exports/${kind}?format=${format}`);
  return importList(to, kind, Buffer.from(file));
}

describe.each(['csv', 'xlsx'] as const)('%s files, imported into an empty company', (format) => {
  let copy: Person;
  const imports: Import[] = [];

  beforeAll(async () => {
    const original = await awkwardCompany();
    copy = (await emptyCompany()).admin;
    for (const kind of ['accounts', 'locations', 'assets'] as const) {
      imports.push(await copyThroughFile(original, copy, kind, format));
    }
  }, 120_000);

  test('reject nothing', () => {
    expect(imports.flatMap(({ errors }) => errors)).toEqual([]);
  });

  test('give the same accounts, active or not', async () => {
    expect(await copy.list('/accounts')).toMatchObject([
      { ...ACCOUNT, active: true },
      { name: 'Total', active: false },
    ]);
  });

  test('leave deactivated locations so', async () => {
    expect(await copy.list('/locations?active=false')).toMatchObject([
      { name: 'Kiosk', accountName: 'Total' },
      { name: 'Shed', accountName: null },
    ]);
  });

  test('fill in the storage that the company started with', async () => {
    expect(await copy.list('/locations?q=storage')).toMatchObject([STORAGE]);
  });

  test("give the same customer's location", async () => {
    expect(await copy.list('/locations?storage=false&active=true')).toMatchObject([
      { ...SITE, accountName: ACCOUNT.name },
    ]);
  });

  test('give the same storage', async () => {
    expect(await copy.list('/locations?storage=true&q=van')).toMatchObject([VAN]);
  });

  test('give the same loaned assets', async () => {
    const place = { accountName: ACCOUNT.name, locationName: SITE.name };

    expect(await copy.list('/assets?placed=loaned')).toMatchObject(
      LOANED.map((asset) => ({ ...asset, ...place })),
    );
  });

  test('leave a stored asset where it was', async () => {
    expect(await copy.list('/assets?placed=storage')).toMatchObject([
      { code: 'SPARE', locationName: VAN.name },
    ]);
  });
});
