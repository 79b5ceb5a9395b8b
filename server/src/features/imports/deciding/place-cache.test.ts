import { expect, test } from 'vitest';
import { emptyCompany } from '../../../../testing/companies.ts';
import { importList } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { server } from '../../../../testing/server-of-this-file.ts';
import { PlaceCache } from './place-cache.ts';

async function readInn(cache: PlaceCache, { company }: Person) {
  const source = { db: server.db, companyId: company.id };
  await cache.dropIfStale(source);
  const accounts = await cache.accounts(source, ['inn'], []);
  const accountIds = accounts.map((account) => account.id);
  const locations = await cache.locations(source, accountIds);
  return { accounts, locationNames: locations.map((location) => location.name) };
}

test('an account that was renamed between two batches no longer has its old name', async () => {
  const { admin } = await emptyCompany();
  const account = await admin.addAccount({ name: 'Inn' });
  const cache = new PlaceCache();
  const before = await readInn(cache, admin);

  await admin.edit(`/accounts/${account.id}`, { name: 'Lodge' });
  const after = await readInn(cache, admin);

  expect(before.accounts).toHaveLength(1);
  expect(after.accounts).toEqual([]);
});

test('a location that was added between two batches is found by the second', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'locations', ['Account,Location', 'Inn,Bar'], { createPlaces: true });
  const cache = new PlaceCache();
  await readInn(cache, admin);

  await importList(admin, 'locations', ['Account,Location', 'Inn,Lobby']);
  const { locationNames } = await readInn(cache, admin);

  expect(locationNames).toContain('Lobby');
});
