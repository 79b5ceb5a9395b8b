import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { deferredWorkDone } from '../../../testing/deferred-work-done.ts';
import { addField } from '../../../testing/definitions.ts';
import { importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';

async function codesFound(person: Person, q: string): Promise<string[]> {
  const assets = await person.listAllPages<AssetWithStatus>(`/assets?q=${q}`);
  return assets.map(({ code }) => code);
}

/** KT-1 is at the Gull Diner's site on Pike St. BR-001 is at another account. */
async function companyWithMachineAtGull() {
  const company = await companyWithOneAsset();
  const { admin } = company;
  const gull = await admin.addAccount({ name: 'Gull Diner', customerNumber: 'C-7710' });
  const pike = await admin.addLocation({ accountId: gull.id, name: 'Pike St', city: 'Łódź' });
  const machine = await admin.addAsset(pike, {
    code: 'KT-1',
    name: 'Counter unit',
    make: 'Mahlkönig',
    model: 'EK 43',
    category: 'Grinder',
    serial: 'AX-2024-00917',
  });
  return { ...company, gull, pike, machine };
}

test.each([
  ['its make and category', 'grinder mahlkonig'],
  ['its model', 'ek43'],
  ['its serial without hyphens', 'AX202400917'],
  ['its account and location', 'pike gull'],
  ["its own name, its location's city and its account's number", 'lodz counter 7710'],
])('an asset is found by %s', async (_by, q) => {
  const { admin } = await companyWithMachineAtGull();

  expect(await codesFound(admin, q)).toEqual(['KT-1']);
});

test('words that belong to two different assets find neither', async () => {
  const { admin } = await companyWithMachineAtGull();

  expect(await codesFound(admin, 'mahlkonig harbor')).toEqual([]);
});

test('a moved asset is found at its new account only', async () => {
  const { admin, machine, location } = await companyWithMachineAtGull();

  await admin.edit(`/assets/${machine.id}`, { locationId: location.id });

  expect(await codesFound(admin, 'mahlkonig harbor')).toEqual(['KT-1']);
  expect(await codesFound(admin, 'gull')).toEqual([]);
});

test("an asset is found by its account's new name", async () => {
  const { admin, gull } = await companyWithMachineAtGull();

  await admin.edit(`/accounts/${gull.id}`, { name: 'Tern Diner' });

  expect(await codesFound(admin, 'tern')).toEqual(['KT-1']);
});

test("an asset is found by its location's new address", async () => {
  const { admin, pike } = await companyWithMachineAtGull();

  await admin.edit(`/locations/${pike.id}`, { address: '9 Alder Way' });

  expect(await codesFound(admin, 'alder')).toEqual(['KT-1']);
});

/** More assets than a search tries first, or one write renews. Every 11th is an urn. */
async function companyWith600Assets() {
  const company = await companyWithOneAsset();
  const numbers = Array.from({ length: 600 }, (_, index) => index + 1);
  const rows = numbers.map(
    (number) => `KT-${number},${number % 11 === 0 ? 'Urn' : 'Cooler'},Harbor Café,Front counter`,
  );
  await importList(company.admin, 'assets', ['Code,Name,Account,Location', ...rows]);
  return company;
}

test('a search finds rare and common words beyond the assets that it tries first', async () => {
  const { admin } = await companyWith600Assets();

  expect(await codesFound(admin, 'kt599')).toEqual(['KT-599']);
  expect(await codesFound(admin, 'urn')).toEqual(
    Array.from({ length: 54 }, (_, index) => `KT-${11 * (index + 1)}`),
  );
});

test("all of a large account's assets come to be found by its new name", async () => {
  const { admin, account } = await companyWith600Assets();

  await admin.edit(`/accounts/${account.id}`, { name: 'Tern Diner' });
  await deferredWorkDone(server.db, admin.company.id);

  expect(await admin.get('/assets/counts?q=tern')).toMatchObject({ yellow: 601 });
});

async function companyWithExtraValues() {
  const { admin, asset, account } = await companyWithOneAsset();
  const voltage = await addField(admin, { forEveryone: true });
  const lessor = await addField(admin);
  const terms = await addField(admin, { recordType: 'account' });
  await admin.edit(`/assets/${asset.id}`, {
    extra: { [voltage.id]: '240 V', [lessor.id]: 'Acme' },
  });
  await admin.edit(`/accounts/${account.id}`, { extra: { [terms.id]: 'Prepaid' } });
  return { admin, lessor };
}

test('an asset is found by its extra fields, along with its other words', async () => {
  const { admin } = await companyWithExtraValues();

  expect(await codesFound(admin, 'acme 240v harbor')).toEqual(['BR-001']);
});

test('a scanner finds an asset only by the extra fields that are for everyone', async () => {
  const { admin } = await companyWithExtraValues();
  const scanner = await admin.addMember();

  expect(await codesFound(scanner, '240v')).toEqual(['BR-001']);
  expect(await codesFound(scanner, 'acme')).toEqual([]);
  expect(await scanner.get('/assets/counts?q=acme')).toEqual({ green: 0, yellow: 0, red: 0 });
});

test("a deleted field's value finds nothing", async () => {
  const { admin, lessor } = await companyWithExtraValues();

  await admin.call('DELETE', `/fields/${lessor.id}`);

  expect(await codesFound(admin, 'acme')).toEqual([]);
});

test.each(['/accounts', '/kpis/accounts'])(
  '%s finds by an extra field only for those who may see it',
  async (list) => {
    const { admin } = await companyWithExtraValues();
    const scanner = await admin.addMember();

    expect(await admin.list(`${list}?q=prepaid`)).toHaveLength(1);
    expect(await scanner.list(`${list}?q=prepaid`)).toEqual([]);
  },
);

test('an account and a location are found by their contacts, and their assets are not', async () => {
  const { admin, gull, pike } = await companyWithMachineAtGull();
  await admin.edit(`/accounts/${gull.id}`, { contactName: 'Søren', phone: '(973) 555-0101' });
  await admin.edit(`/locations/${pike.id}`, { contactName: 'Søren' });

  expect(await admin.list('/accounts?q=soren 9735550101')).toMatchObject([{ id: gull.id }]);
  expect(await admin.list('/locations?q=soren lodz gull')).toMatchObject([{ id: pike.id }]);
  expect(await codesFound(admin, 'soren')).toEqual([]);
});

test('the tax report finds an asset by its words, its account and its extra fields', async () => {
  const { admin } = await companyWithExtraValues();

  expect(await admin.list('/tax/assets?year=2024&q=acme harbor br001')).toHaveLength(1);
});

test("a deleted field's value finds nothing in the tax report", async () => {
  const { admin, lessor } = await companyWithExtraValues();

  await admin.call('DELETE', `/fields/${lessor.id}`);

  expect(await admin.list('/tax/assets?year=2024&q=acme')).toEqual([]);
});
