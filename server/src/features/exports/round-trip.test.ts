import type { ImportKind } from '@tracking/domain/import/fields';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { NewExtraField } from '@tracking/domain/schemas/extra-field';
import type { Import } from '@tracking/domain/schemas/import';
import type { Location } from '@tracking/domain/schemas/location';
import { beforeAll, describe, expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { addField } from '../../../testing/definitions.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';

const ACCOUNT = {
  name: '@Café "Müller", Łódź',
  customerNumber: '000420',
  annualRevenueCents: 1_234_500,
  contactName: 'Zoë Kim',
  phone: '+1 555 0100',
  email: 'zoe@example.com',
  notes: 'Pays late, always',
};

const SITE = {
  name: '-5',
  address: '1 Pier St; rear',
  city: 'Dover',
  county: 'Morris',
  state: 'NJ',
  postalCode: '07801',
  email: 'pier@gull.example',
  contactName: 'Front desk',
  phone: '05550101',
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
    make: 'Faema',
    model: '1E5',
    warrantyEndsOn: '2031-03-04',
    notes: 'Key "B", with the manager',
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

const SALE = {
  deleteReason: 'sold',
  disposedOn: '2025-03-04',
  proceedsCents: 35_050,
  deleteNote: 'To the landlord',
};

const EXTRA_FIELDS: Omit<NewExtraField, 'id' | 'version'>[] = [
  { recordType: 'asset', name: 'Key', type: 'text' },
  { recordType: 'asset', name: 'Litres', type: 'number' },
  { recordType: 'asset', name: 'Last filter change', type: 'date' },
  { recordType: 'account', name: 'Roast', type: 'choice', options: ['Dark', 'Light'] },
];

/** Adds the fields, and gives a value for each under its id in this company. */
async function addExtraFields(admin: Person) {
  const ids: string[] = [];
  for (const field of EXTRA_FIELDS) ids.push((await addField(admin, field)).id);
  const [key = '', litres = '', filter = '', roast = ''] = ids;
  return {
    ofAsset: { [key]: '007', [litres]: 1.125, [filter]: '2026-03-04' },
    ofAccount: { [roast]: 'Dark' },
  };
}

async function awkwardCompany(): Promise<Person> {
  const { admin } = await emptyCompany();
  const [storage] = await admin.list<Location>('/locations');
  await admin.edit(`/locations/${storage?.id}`, STORAGE);
  const extra = await addExtraFields(admin);
  const account = await admin.addAccount({ ...ACCOUNT, extra: extra.ofAccount });
  const site = await admin.addLocation({ ...SITE, accountId: account.id });
  for (const asset of LOANED) await admin.addAsset(site, asset);
  await admin.addAsset(await admin.addLocation(VAN), { code: 'SPARE', extra: extra.ofAsset });
  const installed = ['Code,Install date', 'SPARE,2024-03-04'];
  await importList(admin, 'assets', installed, { updateExisting: true });
  const sold = await admin.addAsset(site, { code: 'SOLD' });
  await admin.call('DELETE', `/assets/${sold.id}`, SALE);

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
  query: string,
): Promise<Import> {
  const file = await from.get<string | Buffer>(`/exports/${kind}?${query}`);
  return importList(to, kind, Buffer.from(file));
}

describe.each(['csv', 'xlsx'] as const)('%s files, imported into an empty company', (format) => {
  let copy: Person;
  let extra: Awaited<ReturnType<typeof addExtraFields>>;
  const imports: Import[] = [];

  beforeAll(async () => {
    const original = await awkwardCompany();
    copy = (await emptyCompany()).admin;
    extra = await addExtraFields(copy);
    for (const kind of ['accounts', 'locations', 'assets'] as const) {
      imports.push(await copyThroughFile(original, copy, kind, `format=${format}`));
    }
    imports.push(await copyThroughFile(original, copy, 'assets', `format=${format}&deleted=true`));
  }, 120_000);

  test('reject nothing', () => {
    expect(imports.flatMap(({ errors }) => errors)).toEqual([]);
  });

  test('give the same accounts, active or not', async () => {
    expect(await copy.list('/accounts')).toMatchObject([
      { ...ACCOUNT, extra: extra.ofAccount, active: true },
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

    expect(await copy.list('/assets?placed=loaned&sort=-code')).toMatchObject(
      LOANED.map((asset) => ({ ...asset, ...place })),
    );
  });

  test("give an asset's extra values", async () => {
    expect(await copy.list('/assets?code=SPARE')).toMatchObject([{ extra: extra.ofAsset }]);
  });

  test('give the day on which an asset was installed', async () => {
    const [spare] = await copy.list<AssetWithStatus>('/assets?code=SPARE');

    expect(await copy.list(`/stays?assetId=${spare?.id}`)).toMatchObject([
      { movedInAt: '2024-03-04T00:00:00.000Z' },
    ]);
  });

  test('give the same disposal', async () => {
    expect(await copy.list('/assets?deleted=true')).toMatchObject([{ code: 'SOLD', ...SALE }]);
  });

  test('leave a stored asset where it was', async () => {
    expect(await copy.list('/assets?placed=storage')).toMatchObject([
      { code: 'SPARE', locationName: VAN.name },
    ]);
  });
});
