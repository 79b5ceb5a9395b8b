import type { LoggedChange } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { deferredWorkDone } from '../../../testing/deferred-work-done.ts';
import { addUnusedCategory, categoryNamed } from '../../../testing/definitions.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { writeCompany } from '../../db/write.ts';
import { insertAssets } from '../assets/create-asset.ts';

async function companyWithBrewer() {
  const company = await companyWithOneAsset({ asset: { category: 'Brewer' } });
  return { ...company, brewer: await categoryNamed(company.admin, 'Brewer') };
}

test('a company starts with no category', async () => {
  const { scanner } = await emptyCompany();

  expect(await scanner.list('/categories')).toEqual([]);
});

test('a name in another case or spacing is the same category', async () => {
  const { admin, location } = await companyWithOneAsset({ asset: { category: 'Bean to cup' } });

  const second = await admin.addAsset(location, { category: 'BEAN  TO CUP' });

  expect(second.category).toBe('Bean to cup');
  expect(await admin.list('/categories')).toMatchObject([{ name: 'Bean to cup', icon: 'vending' }]);
});

test('an edit to a new name makes the category', async () => {
  const { admin, asset } = await companyWithBrewer();

  await admin.edit(`/assets/${asset.id}`, { category: 'Urn' });

  expect(await admin.list('/categories')).toMatchObject([{ name: 'Brewer' }, { name: 'Urn' }]);
});

test("a new asset with no useful life takes its category's", async () => {
  const { admin, location, brewer } = await companyWithBrewer();
  await admin.edit(`/categories/${brewer.id}`, { usefulLifeYears: 7 });

  const plain = await admin.addAsset(location, { category: 'brewer' });
  const withOwnLife = await admin.addAsset(location, { category: 'brewer', usefulLifeYears: 3 });

  expect([plain.usefulLifeYears, withOwnLife.usefulLifeYears]).toEqual([7, 3]);
});

test("a category's useful life changes no asset that exists", async () => {
  const { admin, asset, brewer } = await companyWithBrewer();

  await admin.edit(`/categories/${brewer.id}`, { usefulLifeYears: 7 });

  expect(await admin.read(asset)).toMatchObject({ usefulLifeYears: null });
});

test('a rename reaches more assets than one write holds', async () => {
  const { admin, location, brewer } = await companyWithBrewer();
  const brewers = Array.from({ length: 300 }, (_, index) => ({
    id: crypto.randomUUID(),
    code: `MANY-${index}`,
    name: 'Brewer',
    category: 'Brewer',
    locationId: location.id,
  }));
  await writeCompany(server, admin.member, (write) => insertAssets(write, brewers));

  await admin.edit(`/categories/${brewer.id}`, { name: 'Batch brewer' });
  await deferredWorkDone(server.db, admin.company.id);

  const assets = await admin.listAllPages<{ category: string }>('/assets?limit=200');
  expect(new Set(assets.map(({ category }) => category))).toEqual(new Set(['Batch brewer']));
  expect(await admin.list('/categories')).toHaveLength(1);
});

test("a rename to another category's name is refused, and points to merging", async () => {
  const { admin, location, brewer } = await companyWithBrewer();
  await admin.addAsset(location, { category: 'Urn' });

  const reply = await admin.attempt('PUT', `/categories/${brewer.id}`, { ...brewer, name: 'URN' });

  expect(reply).toMatchObject({ status: 409, body: { message: expect.stringMatching(/merge/) } });
});

test('a merge gives the assets to the category that stays', async () => {
  const { admin, location, brewer } = await companyWithBrewer();
  const stray = await admin.addAsset(location, { category: 'Brewers' });
  const brewers = await categoryNamed(admin, 'Brewers');

  await admin.call('POST', `/categories/${brewers.id}/merge`, { intoId: brewer.id });

  expect(await admin.read(stray)).toMatchObject({ category: 'Brewer' });
  expect(await admin.list('/categories')).toEqual([brewer]);
});

test('a merge is in the change log', async () => {
  const { admin, asset, brewer } = await companyWithBrewer();
  const urn = await addUnusedCategory(admin, asset, 'Urn');

  await admin.call('POST', `/categories/${urn.id}/merge`, { intoId: brewer.id });

  const [last] = await admin.list<LoggedChange>(`/changes?recordId=${urn.id}`);
  expect(last).toMatchObject({ action: 'merged', fields: { mergedInto: { to: 'Brewer' } } });
});

test('a category cannot be merged into itself', async () => {
  const { admin, brewer } = await companyWithBrewer();

  const reply = await admin.attempt('POST', `/categories/${brewer.id}/merge`, {
    intoId: brewer.id,
  });

  expect(reply.status).toBe(400);
});

test('a category that no asset has can be deleted', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const urn = await addUnusedCategory(admin, asset, 'Urn');

  await admin.call('DELETE', `/categories/${urn.id}`);

  expect(await admin.list('/categories')).toEqual([]);
});

test('a category that an asset has cannot be deleted', async () => {
  const { admin, brewer } = await companyWithBrewer();

  const reply = await admin.attempt('DELETE', `/categories/${brewer.id}`);

  expect(reply.status).toBe(409);
});
