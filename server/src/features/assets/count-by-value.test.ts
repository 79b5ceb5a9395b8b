import type { Asset, StatusCounts } from '@tracking/domain/schemas/asset';
import { beforeAll, expect, test } from 'vitest';
import { companyWithOneAsset, type CompanyWithOneAsset } from '../../../testing/companies.ts';

let company: CompanyWithOneAsset;

/**
 * | Code   | Category    | Model | Where            | Working |
 * | ------ | ----------- | ----- | ---------------- | ------- |
 * | BR-001 | Bean-to-cup | A600  | Route 10         | Yes     |
 * | BR-002 | Bean-to-cup | A600  | Storage          | Yes     |
 * | BR-003 | Bean-to-cup | a600  | Storage          | No      |
 * | BR-004 | Urn         |       | Storage          | Yes     |
 * | BR-005 |             | E80   | Route 9, scanned | Yes     |
 */
beforeAll(async () => {
  const machine = { category: 'Bean-to-cup', model: 'A600' };
  company = await companyWithOneAsset({ location: { route: '10' }, asset: machine });
  const { admin, account } = company;
  const storage = await admin.addLocation();
  const patio = await admin.addLocation({ accountId: account.id, route: '9' });
  await admin.addAsset(storage, { code: 'BR-002', ...machine });
  await admin.addAsset(storage, { code: 'BR-003', ...machine, model: 'a600', working: false });
  await admin.addAsset(storage, { code: 'BR-004', category: 'Urn' });
  await admin.scan(await admin.addAsset(patio, { code: 'BR-005', model: 'E80' }));
  const sold = await admin.addAsset(storage, { code: 'BR-006', ...machine });
  await admin.call('DELETE', `/assets/${sold.id}`);
});

async function codesAt(path: string): Promise<string[]> {
  const assets = await company.admin.list<Asset>(path);
  return assets.map(({ code }) => code);
}

function countsBy(query: string) {
  return company.admin.list(`/assets/value-counts?by=${query}`);
}

test.each([
  ['category=BEAN-TO-CUP', ['BR-001', 'BR-002', 'BR-003']],
  ['category=Samovar', []],
  ['model=A600', ['BR-001', 'BR-002', 'BR-003']],
  ['route=9', ['BR-005']],
  ['lacksCategory=true', ['BR-005']],
  ['lacksModel=true', ['BR-004']],
  ['lacksRoute=true', ['BR-002', 'BR-003', 'BR-004']],
  ['lacksRoute=false', ['BR-001', 'BR-005']],
  ['status=green', ['BR-005']],
  ['deleted=true&deletedSince=2020-01-01T00:00:00Z', ['BR-006']],
  ['deleted=true&deletedSince=2999-01-01T00:00:00Z', []],
])('with %s, the list and "Select all" both hold %j', async (filter, codes) => {
  expect(await codesAt(`/assets?${filter}`)).toEqual(codes);
  expect(await codesAt(`/assets/matching?${filter}`)).toEqual(codes);
});

test('the counts by light say how many working bean-to-cups are in stock', async () => {
  const path = '/assets/counts?category=Bean-to-cup&working=true&placed=storage';

  expect(await company.admin.get<StatusCounts>(path)).toEqual({ green: 0, yellow: 1, red: 0 });
});

test('an export takes the same filters', async () => {
  const csv = await company.admin.get<string>('/exports/assets?category=Urn');

  expect(csv.match(/BR-\d+/g)).toEqual(['BR-004']);
});

test('categories are counted under the other filters', async () => {
  expect(await countsBy('category&working=true&placed=storage')).toEqual([
    { value: 'Bean-to-cup', count: 1 },
    { value: 'Urn', count: 1 },
  ]);
});

test('a chosen category does not hide the others from its own counts', async () => {
  expect(await countsBy('category&category=Urn')).toEqual([
    { value: 'Bean-to-cup', count: 3 },
    { value: 'Urn', count: 1 },
    { value: null, count: 1 },
  ]);
});

test('a model is counted once in any case, under its commonest spelling', async () => {
  expect(await countsBy('model&q=bean')).toEqual([{ value: 'A600', count: 3 }]);
});

test('routes come in the order of their numbers, and no route last', async () => {
  expect(await countsBy('route')).toEqual([
    { value: '9', count: 1 },
    { value: '10', count: 1 },
    { value: null, count: 3 },
  ]);
});

test('a member who may not see cost cannot count by whether it is known', async () => {
  const path = '/assets/value-counts?by=model&lacksCost=true';

  expect(await company.scanner.attempt('GET', path)).toMatchObject({ status: 403 });
});
