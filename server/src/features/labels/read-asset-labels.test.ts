import { labelAt, STOCK_IDS, STOCKS } from '@tracking/domain/label-stocks';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { MAX_LABELS_PER_PDF } from '@tracking/domain/schemas/label';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import { codesOn, cutOut, print } from '../../../testing/printed-pages.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { readAssetLabels } from './read-asset-labels.ts';

const QR_SHEET = { stock: 'avery-5160', symbology: 'qr' };

async function printLabels(person: Person, wanted: object) {
  return print(await person.call<Buffer>('POST', '/labels', { ...QR_SHEET, ...wanted }));
}

function attemptLabels(person: Person, wanted: object) {
  return person.attempt('POST', '/labels', { ...QR_SHEET, ...wanted });
}

describe.each(STOCK_IDS)('on %s', (stock) => {
  test.each(['qr', 'code128'])('each asset is found by scanning its %s', async (symbology) => {
    const { admin, location, asset: brewer } = await companyWithOneAsset();
    const urn = await admin.addAsset(location, { code: '0012345678905' });
    const grinder = await admin.addAsset(location, { code: 'gr ^7/b&%' });

    const pages = await printLabels(admin, { stock, symbology, locationId: location.id });

    const found: AssetWithStatus[] = [];
    for (const code of (await Promise.all(pages.map(codesOn))).flat()) {
      found.push(
        ...(await admin.list<AssetWithStatus>(`/assets?code=${encodeURIComponent(code)}`)),
      );
    }
    expect(found.map(({ id }) => id)).toEqual([urn.id, brewer.id, grinder.id]);
  });
});

test('31 labels on Avery 5160 take two pages, and a long name does not push row 10 down', async () => {
  const { admin, location } = await companyWithOneAsset({
    asset: { name: 'Twin brewer '.repeat(7).slice(0, 80) },
  });
  for (let number = 2; number <= 31; number += 1) {
    await admin.addAsset(location, { code: `BR-${String(number).padStart(3, '0')}` });
  }

  const [first, ...others] = await printLabels(admin, { locationId: location.id });

  const rowTen = cutOut(first, { left: 0, top: 9.5 * 25.4, width: 215, height: 25.4 });
  expect(await codesOn(rowTen)).toEqual(['BR-028', 'BR-029', 'BR-030']);
  expect(await Promise.all(others.map(codesOn))).toEqual([['BR-031']]);
});

test('printing starts at the chosen position of a part-used sheet', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const [page] = await printLabels(admin, { assetIds: [asset.id], firstPosition: 14 });

  expect(await codesOn(cutOut(page, labelAt(STOCKS['avery-5160'], 14)))).toEqual(['BR-001']);
});

test("a label says whose property it is, with the code and the asset's name", async () => {
  const { admin, asset } = await companyWithOneAsset();

  const [{ text }] = await printLabels(admin, { assetIds: [asset.id] });

  expect(text).toMatch(/^Property of\s+Cascade Coffee\s+BR-001\s+Brewer$/);
});

test.each(['qr', 'code128'] as const)('a %s label has the serial', async (symbology) => {
  const { admin, asset } = await companyWithOneAsset({ asset: { serial: 'BU4849563' } });

  const [{ text }] = await printLabels(admin, { assetIds: [asset.id], symbology });

  expect(text).toContain('S/N BU4849563');
});

test("an account's labels cover all its locations, and no deleted or stored asset", async () => {
  const { admin, account } = await companyWithOneAsset();
  const kitchen = await admin.addLocation({ accountId: account.id });
  await admin.addAsset(kitchen, { code: 'GR-001' });
  const deleted = await admin.addAsset(kitchen);
  await admin.call('DELETE', `/assets/${deleted.id}`);
  await admin.addAsset(await admin.addLocation());

  const [page] = await printLabels(admin, { accountId: account.id });

  expect(await codesOn(page)).toEqual(['BR-001', 'GR-001']);
});

test('a code too long to scan is refused with the reason and the way out', async () => {
  const code = 'ESPRESSO-MACHINE-NORTH';
  const { admin, asset } = await companyWithOneAsset({ asset: { code } });

  const reply = await attemptLabels(admin, { assetIds: [asset.id], symbology: 'code128' });

  expect(reply.body.fields).toEqual({
    code: `${code} is too long to scan as Code 128 on Avery 5160. Choose QR code, Avery 5163, or Brother DK-1201.`,
  });
});

test('a deleted asset is refused by its code', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  const reply = await attemptLabels(admin, { assetIds: [asset.id] });

  expect(reply.body.message).toBe('BR-001 has been deleted. Print without it.');
});

test('a location with no assets gets a refusal, not a blank page', async () => {
  const { admin } = await emptyCompany();
  const van = await admin.addLocation({ name: 'Van' });

  const reply = await attemptLabels(admin, { locationId: van.id });

  expect(reply.body.fields).toEqual({ locationId: 'Van holds no assets.' });
});

async function companyThatFillsTwoPdfs() {
  const { admin, location } = await companyWithOneAsset();
  await sql`
    insert into assets (company_id, location_id, change_seq, created_at, code, code_key, name,
      search_text, code_order, name_order)
    select ${admin.company.id}, ${location.id}, 1, now(), 'UR-' || n, 'UR-' || n, 'Urn',
      '', '', ''
    from generate_series(1, ${MAX_LABELS_PER_PDF}::integer) as n
  `.execute(server.db);
  return { admin, location };
}

test('a location with more assets than a PDF holds is refused with the limit', async () => {
  const { admin, location } = await companyThatFillsTwoPdfs();

  const reply = await attemptLabels(admin, { locationId: location.id });

  expect(reply.body.fields?.locationId).toContain('A PDF holds at most 1,000 labels');
});

test('the parts of a large company hold each asset once', async () => {
  const { company } = (await companyThatFillsTwoPdfs()).admin;

  const first = await readAssetLabels(server.db, company.id, { allAssets: true, part: 1 });
  const second = await readAssetLabels(server.db, company.id, { allAssets: true, part: 2 });

  expect([first.length, second.length]).toEqual([MAX_LABELS_PER_PDF, 1]);
  expect(first).not.toContainEqual(second[0]);
});

test('a part beyond the last is refused', async () => {
  const { admin } = await companyWithOneAsset();

  const reply = await attemptLabels(admin, { allAssets: true, part: 2 });

  expect(reply.body.fields).toEqual({ part: 'Your company does not hold that many assets.' });
});

test("another company's assets, account and location are not found", async () => {
  const { asset, account, location } = await companyWithOneAsset();
  const { admin: outsider } = await emptyCompany();

  const replies = await Promise.all([
    attemptLabels(outsider, { assetIds: [asset.id] }),
    attemptLabels(outsider, { accountId: account.id }),
    attemptLabels(outsider, { locationId: location.id }),
  ]);

  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test('a position past the end of the sheet is refused', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const reply = await attemptLabels(admin, { assetIds: [asset.id], firstPosition: 31 });

  expect(reply.body.fields).toHaveProperty('firstPosition');
});

test('a name that cannot be printed holds the PDF back', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { name: '珈琲機' } });

  expect(await attemptLabels(admin, { assetIds: [asset.id] })).toMatchObject({
    status: 400,
    body: { fields: { unprintableNames: expect.stringContaining('BR-001') } },
  });
});

test("all assets means the company's own, without the deleted ones", async () => {
  await companyWithOneAsset({ asset: { code: 'OTHER-1' } });
  const { admin, location } = await companyWithOneAsset();
  await admin.addAsset(await admin.addLocation(), { code: 'UR-001' });
  const deleted = await admin.addAsset(location);
  await admin.call('DELETE', `/assets/${deleted.id}`);

  const [page] = await printLabels(admin, { allAssets: true });

  expect(await codesOn(page)).toEqual(['BR-001', 'UR-001']);
});
