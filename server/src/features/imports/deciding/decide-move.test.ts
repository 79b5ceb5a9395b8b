import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../../testing/companies.ts';
import { brewerList, importList, previewList } from '../../../../testing/imports.ts';
import type { Person } from '../../../../testing/person.ts';
import { moveOn } from '../../../../testing/tax.ts';
import { daysAgo } from '../../../../testing/values.ts';

const TO_STORAGE = ['Code,Location', 'BR-001,Storage'];
const CORRECTED = { locationChange: 'corrected' } as const;

function updateWith(admin: Person, list: string[], choices?: Partial<ImportChoices>) {
  return importList(admin, 'assets', list, { updateExisting: true, ...choices });
}

test('a move is made on the day that the user gives', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await updateWith(admin, TO_STORAGE, { locationChange: 'moved', movedOn: '2024-06-01' });

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationName: 'Storage', movedInAt: '2024-06-01T00:00:00.000Z' },
    { locationName: 'Front counter' },
  ]);
});

test("a row's own install date is the day of its move", async () => {
  const { admin, asset } = await companyWithOneAsset();

  await updateWith(admin, ['Code,Location,Install date', 'BR-001,Storage,2024-06-01']);

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationName: 'Storage', movedInAt: '2024-06-01T00:00:00.000Z' },
    { locationName: 'Front counter', movedInAt: null },
  ]);
});

test('a move that is dated before the last one rejects its row', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await moveOn(admin, '2025-01-01', asset, await admin.addLocation());

  const done = await updateWith(admin, TO_STORAGE, { movedOn: '2024-06-01' });

  expect(done.errors).toMatchObject([{ field: 'locationName' }]);
});

test('a day in the future is refused', async () => {
  const { admin } = await companyWithOneAsset();
  const { id } = await previewList(admin, 'assets', TO_STORAGE);

  const reply = await admin.attempt('PUT', `/import/${id}`, { movedOn: '2999-01-01' });

  expect(reply.status).toBe(400);
});

test('a record that was wrong all along has one stay, and takes its scans along', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { scannedAt: daysAgo(3) });

  await updateWith(admin, TO_STORAGE, CORRECTED);

  const { locationId } = await admin.read(asset);
  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationName: 'Storage' },
  ]);
  expect(await admin.historyOf(asset)).toMatchObject([{ locationId }]);
});

test('a correction changes only the present stay', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await moveOn(admin, '2024-06-01', asset, await admin.addLocation());

  await updateWith(admin, TO_STORAGE, CORRECTED);

  expect(await admin.list(`/stays?assetId=${asset.id}`)).toMatchObject([
    { locationName: 'Storage', movedInAt: '2024-06-01T00:00:00.000Z' },
    { locationName: 'Front counter' },
  ]);
});

test('a move that was scanned cannot be called wrong all along', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.scan(asset, { kind: 'move', locationId: (await admin.addLocation()).id });

  const done = await updateWith(admin, TO_STORAGE, { ...CORRECTED, letThrough: ['fieldMove'] });

  expect(done.errors).toMatchObject([{ field: 'locationName' }]);
});

test('more corrections than one write takes are all stored', async () => {
  const { admin, location } = await companyWithOneAsset();
  const [, ...brewers] = brewerList(120);
  await importList(admin, 'assets', brewerList(120));
  const list = ['Code,Name,Account', ...brewers.map((line) => `${line},Harbor Café`)];

  await updateWith(admin, list, CORRECTED);

  expect(await admin.list(`/assets?locationId=${location.id}&limit=200`)).toHaveLength(121);
});
