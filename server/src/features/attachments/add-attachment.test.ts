import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { expect, test } from 'vitest';
import { attach, download, PDF, photo, uploadPath } from '../../../testing/attachments.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';

test('any member may add a photo to an asset', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await attach(scanner, { assetId: asset.id });

  expect(await scanner.list(`/attachments?assetId=${asset.id}`)).toMatchObject([
    { name: 'Photo.jpg', contentType: 'image/jpeg', memberName: 'Sam Scanner' },
  ]);
});

test('a PDF takes the right to edit its record', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  const reply = await scanner.attempt('PUT', uploadPath({ assetId: asset.id }), PDF);

  expect(reply).toMatchObject({ status: 403, body: { message: expect.stringContaining('PDF') } });
});

test('a member who may not see revenue adds nothing to an account', async () => {
  const { scanner, account } = await companyWithOneAsset();

  await expect(attach(scanner, { accountId: account.id })).rejects.toThrow('403');
});

test('a file belongs to exactly one record', async () => {
  const { admin, asset, location } = await companyWithOneAsset();

  const both = attach(admin, { assetId: asset.id, locationId: location.id });

  await expect(both).rejects.toThrow('exactly one');
});

test('a photo of a scan that has not arrived is refused, and leaves no file', async () => {
  const { admin } = await companyWithOneAsset();

  await expect(attach(admin, { scanId: randomUUID() })).rejects.toThrow('no such scan');

  expect(await fs.readdir(server.config.filesFolder).catch(() => [])).not.toContain(
    admin.company.id,
  );
});

test("a fault's photo is listed with its asset, but is not its picture", async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const scanId = randomUUID();
  await scanner.scan(asset, { clientId: scanId, working: false });

  await attach(scanner, { scanId });

  expect(await scanner.list(`/attachments?assetId=${asset.id}`)).toMatchObject([{ scanId }]);
  expect(await scanner.read(asset)).toMatchObject({ pictureId: null });
});

test('a photo that is sent several times at once is stored once', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const id = randomUUID();
  const send = async () => attach(scanner, { assetId: asset.id }, await photo(), id);

  const [first, ...others] = await Promise.all([send(), send(), send()]);

  expect(others).toEqual([first, first]);
  expect(await scanner.list(`/attachments?assetId=${asset.id}`)).toEqual([first]);
});

test('another file under the same id is refused, and the first stays', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const first = await attach(admin, { assetId: asset.id }, PDF);

  const second = attach(admin, { assetId: asset.id }, await photo(), first.id);

  await expect(second).rejects.toThrow('409');
  expect(await download(admin, first)).toEqual(PDF);
});

test('sending a photo again brings back its missing file', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const added = await attach(scanner, { assetId: asset.id });
  const stored = await download(scanner, added);
  await fs.rm(path.join(server.config.filesFolder, scanner.company.id), { recursive: true });
  await expect(download(scanner, added)).rejects.toThrow('file_missing');

  await attach(scanner, { assetId: asset.id }, await photo(), added.id);

  expect(await download(scanner, added)).toEqual(stored);
});

test('twenty photos sent at once all get through', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await Promise.all(Array.from({ length: 20 }, () => attach(scanner, { assetId: asset.id })));

  const listed = await scanner.listAllPages<Attachment>(`/attachments?assetId=${asset.id}&limit=7`);
  expect(new Set(listed.map(({ id }) => id)).size).toBe(20);
});

test("an asset's picture is the photo that was taken first, whenever it arrives", async () => {
  const { admin, asset } = await companyWithOneAsset();
  await attach(admin, { assetId: asset.id, addedAt: '2024-01-01T00:00:00Z' }, PDF);
  await attach(admin, { assetId: asset.id });

  const earliest = await attach(admin, { assetId: asset.id, addedAt: '2024-06-01T00:00:00Z' });

  expect(await admin.read(asset)).toMatchObject({ pictureId: earliest.id, version: asset.version });
});

test('a new picture reaches the phones', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const { cursor } = await scanner.get<SyncPage>('/sync');

  const added = await attach(scanner, { assetId: asset.id });

  const { assets } = await scanner.get<SyncPage>(`/sync?cursor=${cursor}`);
  expect(assets).toMatchObject([{ pictureId: added.id }]);
});
