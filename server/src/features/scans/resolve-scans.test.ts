import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo } from '../../../testing/values.ts';

test.each([
  ['012345678905', '0012345678905'],
  ['0012345678905', '012345678905'],
  [' br-001 ', 'BR-001\r\n'],
])('the asset stored as %j is found by scanning %j', async (stored, scanned) => {
  const { scanner, asset } = await companyWithOneAsset({ asset: { code: stored } });

  await scanner.scan({ code: scanned });

  expect(await scanner.lightOf(asset)).toBe('green');
});

test('a code does not match a longer one that starts with it', async () => {
  const { admin, asset, location } = await companyWithOneAsset({ asset: { code: 'URN1' } });
  await admin.addAsset(location, { code: 'URN11' });

  await admin.scan({ code: 'URN1' });

  expect(await admin.allScans()).toMatchObject([{ assetId: asset.id }]);
});

test('two companies that use one code each scan their own asset', async () => {
  const ours = await companyWithOneAsset({ asset: { code: '0001' } });
  const theirs = await companyWithOneAsset({ asset: { code: '0001' } });

  await ours.scanner.scan({ code: '0001' });
  await theirs.scanner.scan({ code: '0001' });

  expect(await ours.admin.allScans()).toMatchObject([{ assetId: ours.asset.id }]);
  expect(await theirs.admin.allScans()).toMatchObject([{ assetId: theirs.asset.id }]);
});

test("a move to another company's location is kept as a plain scan", async () => {
  const { admin, asset, location } = await companyWithOneAsset();
  const other = await companyWithOneAsset();

  await admin.scan(asset, { kind: 'move', locationId: other.location.id });

  expect(await admin.historyOf(asset)).toMatchObject([
    { kind: 'confirm', locationId: location.id },
  ]);
});

test('a scan stays with the asset the phone named, though its code has changed since', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'NEW-01' });

  await admin.scan(asset);

  expect(await admin.lightOf(asset)).toBe('green');
});

async function companyWithReusedCode() {
  const { admin, asset: deleted, location } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${deleted.id}`);
  return { admin, deleted, successor: await admin.addAsset(location, { code: deleted.code }) };
}

test('a scan of a reused code goes to the new asset, even from a stale phone', async () => {
  const { admin, deleted, successor } = await companyWithReusedCode();

  await admin.scan(deleted);

  expect(await admin.allScans()).toMatchObject([{ assetId: successor.id }]);
});

test('a scan made before its asset was deleted stays with that asset', async () => {
  const { admin, deleted } = await companyWithReusedCode();

  await admin.scan(deleted, { scannedAt: daysAgo(1) });

  expect(await admin.allScans()).toMatchObject([{ assetId: deleted.id }]);
});

test.each([
  ['nothing', ''],
  ['a NUL', 'A\0B'],
  ['a web address', 'https://example.com/?a=1&b=<2>'],
  ['the fullest QR code', Array.from({ length: 196 }, () => crypto.randomUUID()).join('')],
])('an unknown tag that holds %s is saved', async (_content, code) => {
  const { scanner } = await companyWithOneAsset();

  await scanner.scan({ code }, { kind: 'quick' });

  expect(await scanner.allScans()).toMatchObject([{ kind: 'unknown', assetId: null }]);
});
