import type { SyncPage } from '@tracking/domain/schemas/sync';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { metersNorthOf } from '../../../testing/values.ts';

/** Keeps a copy of the company's records by id, as a phone does. */
function copyKeptBy(person: Person, pageSize = 1000) {
  const records = new Map<string, object>();
  let cursor = '';

  async function readPage() {
    const page = await person.get<SyncPage>(`/sync?limit=${pageSize}&cursor=${cursor}`);
    for (const record of [...page.accounts, ...page.locations, ...page.assets]) {
      records.set(record.id, record);
    }
    for (const { id, deletedAt } of page.assets) if (deletedAt !== null) records.delete(id);
    cursor = page.cursor;
    return page;
  }

  async function catchUp() {
    let page = await readPage();
    while (page.hasMore) page = await readPage();
    return records;
  }
  return { readPage, catchUp };
}

async function companyWithSyncedPhone() {
  const company = await companyWithOneAsset({ asset: { costCents: 120_000 } });
  const phone = copyKeptBy(company.scanner);
  await phone.catchUp();
  return { ...company, phone };
}

test('the first download gives each record after those it refers to', async () => {
  const { scanner, account, location, asset } = await companyWithOneAsset();

  const records = await copyKeptBy(scanner, 1).catchUp();

  const storageId = expect.any(String);
  expect([...records.keys()]).toEqual([account.id, storageId, location.id, asset.id]);
});

test('with nothing new, a sync is empty', async () => {
  const { phone } = await companyWithSyncedPhone();

  expect(await phone.readPage()).toMatchObject({
    accounts: [],
    locations: [],
    assets: [],
    hasMore: false,
    reset: false,
  });
});

test("a colleague's scan arrives with the next sync", async () => {
  const { admin, asset, phone } = await companyWithSyncedPhone();

  await admin.scan(asset);

  expect(await phone.readPage()).toMatchObject({ assets: [{ id: asset.id, distanceM: 0 }] });
});

test('a deletion arrives with the next sync', async () => {
  const { admin, asset, phone } = await companyWithSyncedPhone();

  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await phone.readPage()).toMatchObject({ assets: [{ deletedAt: expect.any(String) }] });
});

test('a first download leaves out an asset that was deleted before it', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await copyKeptBy(scanner).readPage()).toMatchObject({ assets: [] });
});

test('a first download lists the assets deleted before it apart, across pages', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  await admin.addAsset(location);

  // The account, the two locations and the deleted asset fill the first page.
  expect(await copyKeptBy(scanner, 4).readPage()).toMatchObject({
    deletedAssets: [{ code: asset.code, deleteReason: 'lost' }],
    hasMore: true,
  });
});

test("a scanner's copy holds neither the proceeds of a sale nor its note", async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const sale = { deleteReason: 'sold', proceedsCents: 85_000, deleteNote: 'Paid in cash' };
  await admin.call('DELETE', `/assets/${asset.id}`, sale);

  const page = await copyKeptBy(scanner).readPage();

  expect(JSON.stringify(page)).not.toMatch(/Cents|cash/);
});

test('a deletion arrives during a first download that has already given the asset', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  // The account, the two locations and the asset fill the first page.
  const phone = copyKeptBy(scanner, 4);
  expect(await phone.readPage()).toMatchObject({ assets: [{ id: asset.id }], hasMore: true });

  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await phone.readPage()).toMatchObject({ assets: [{ deletedAt: expect.any(String) }] });
});

test("a scanner's copy holds no cost, revenue or tax figure", async () => {
  const { scanner } = await companyWithOneAsset({ asset: { costCents: 120_000 } });

  const page = await copyKeptBy(scanner).readPage();

  expect(JSON.stringify(page)).not.toMatch(/Cents|useTax/);
});

test("a change of the member's permissions starts the copy again", async () => {
  const { admin, scanner, phone } = await companyWithSyncedPhone();

  await admin.editMember(scanner.member, { canEdit: true });

  expect(await phone.readPage()).toMatchObject({ reset: true, assets: [{ costCents: 120_000 }] });
});

test.each([
  ['has a new epoch', { syncEpoch: crypto.randomUUID() }],
  ['is behind the cursor', { changeSeq: 1 }],
])('a database that %s starts the copy again', async (_state, counter) => {
  const { admin, phone } = await companyWithSyncedPhone();

  await server.db
    .updateTable('companyCounters')
    .set(counter)
    .where('companyId', '=', admin.company.id)
    .execute();

  expect(await phone.readPage()).toMatchObject({ reset: true });
});

const CHORES: Record<string, (company: CompanyWithOneAsset) => Promise<unknown>> = {
  scan: ({ scanner, asset }) => scanner.scan(asset),
  addAsset: ({ admin, location }) => admin.addAsset(location),
  async editAccount({ admin }) {
    const account = await admin.addAccount();
    await admin.addLocation({ accountId: account.id });
    await admin.edit(`/accounts/${account.id}`, { active: false });
  },
  async move({ admin, asset }) {
    const site = await admin.addLocation();
    await admin.scan(asset, { kind: 'move', locationId: site.id });
  },
  async setAndCorrectPin({ admin, location }) {
    const site = await admin.addLocation({ lat: null, lng: null });
    await admin.scan(await admin.addAsset(site));
    await admin.scan(await admin.addAsset(site));
    await admin.edit(`/locations/${site.id}`, metersNorthOf(location, 500));
  },
  async deleteAsset({ admin, location }) {
    const asset = await admin.addAsset(location);
    await admin.call('DELETE', `/assets/${asset.id}`);
  },
};

test('a phone that syncs during concurrent writes ends up equal to the server', async () => {
  const anyChores = fc.array(fc.constantFrom(...Object.values(CHORES)), {
    minLength: 10,
    maxLength: 20,
  });

  await fc.assert(
    fc.asyncProperty(anyChores, fc.constantFrom(1, 3, 100), async (chores, pageSize) => {
      const company = await companyWithOneAsset();
      const phone = copyKeptBy(company.scanner, pageSize);

      let isWriting = true;
      const writes = Promise.all(chores.map((chore) => chore(company))).finally(() => {
        isWriting = false;
      });
      while (isWriting) await phone.readPage();
      await writes;

      expect(await phone.catchUp()).toEqual(await copyKeptBy(company.scanner).catchUp());
    }),
    { seed: 1, numRuns: 10, endOnFailure: true },
  );
});
