import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { metersNorthOf } from '../../../testing/values.ts';

/** BR-001 is green and GR-002 red, at Harbor Café. UR-003 is yellow, in the workshop. */
async function companyWithThreeAssets() {
  const company = await companyWithOneAsset();
  const { admin, asset, location } = company;
  const workshop = await admin.addLocation({ name: 'Workshop' });
  const grinder = await admin.addAsset(location, {
    code: 'GR-002',
    name: 'Grinder',
    serial: 'SN77',
    costCents: 0,
    working: false,
  });
  await admin.addAsset(workshop, { code: 'UR-003', name: 'Urn, 100% steel' });
  await admin.scan(asset);
  await admin.scan(grinder, { at: metersNorthOf(location, 1000) });

  async function codesFor(query: string) {
    const assets = await admin.listAllPages<AssetWithStatus>(`/assets?${query}`);
    return assets.map(({ code }) => code);
  }
  return { ...company, workshop, codesFor };
}

test.each([
  ['light', 'status=red', ['GR-002']],
  ['exact code', 'code=gr-002', ['GR-002']],
  ['exact code, which a part does not match', 'code=GR-00', []],
  ['part of a name', 'q=RIND', ['GR-002']],
  ['part of a code', 'q=003', ['UR-003']],
  ['serial', 'q=sn77', ['GR-002']],
  ['account name, without its accent', 'q=harbor cafe', ['BR-001', 'GR-002']],
  ['location name', 'q=workshop', ['UR-003']],
  ['a code as a USB scanner types it', 'q=]C1GR-002', ['GR-002']],
  ['nothing but a percent sign, which is no wildcard', 'q=%25', []],
  ['search and light together', 'q=harbor&status=green', ['BR-001']],
  ['not working', 'working=false', ['GR-002']],
  ['being on loan', 'placed=loaned', ['BR-001', 'GR-002']],
  ['being in storage', 'placed=storage', ['UR-003']],
  ['never having been scanned', 'scanned=false', ['UR-003']],
  ['an unknown cost, which 0 is not', 'lacksCost=true', ['BR-001', 'UR-003']],
])('assets are found by %s', async (_by, query, expected) => {
  const { codesFor } = await companyWithThreeAssets();

  expect(await codesFor(query)).toEqual(expected);
});

test("an account's list holds the assets at its locations", async () => {
  const { account, codesFor } = await companyWithThreeAssets();

  expect(await codesFor(`accountId=${account.id}`)).toEqual(['BR-001', 'GR-002']);
});

test("a location's list holds its assets", async () => {
  const { workshop, codesFor } = await companyWithThreeAssets();

  expect(await codesFor(`locationId=${workshop.id}`)).toEqual(['UR-003']);
});

test.each(['limit=1', 'limit=1&q=00'])('the pages of %s give each asset once', async (query) => {
  const { codesFor } = await companyWithThreeAssets();

  expect(await codesFor(query)).toEqual(['BR-001', 'GR-002', 'UR-003']);
});

test("the counts by light are of the company's own assets", async () => {
  await companyWithThreeAssets();
  const { admin } = await companyWithThreeAssets();

  expect(await admin.get('/assets/counts')).toEqual({ green: 1, yellow: 1, red: 1 });
});

test('the counts by light follow a search', async () => {
  const { admin } = await companyWithThreeAssets();

  expect(await admin.get('/assets/counts?q=harbor')).toEqual({ green: 1, yellow: 0, red: 1 });
});
