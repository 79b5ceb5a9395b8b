import fs from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { attach, download, photo } from '../../../testing/attachments.ts';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { logService } from '../../../testing/service.ts';

function storedFilesOf(company: { id: string }): Promise<string[]> {
  return fs.readdir(path.join(server.config.filesFolder, company.id));
}

test('whoever added a photo can remove it, with its files', async () => {
  const { scanner, asset } = await companyWithOneAsset();
  const wrong = await attach(scanner, { assetId: asset.id });

  await scanner.call('DELETE', `/attachments/${wrong.id}`);

  await expect(download(scanner, wrong)).rejects.toThrow('no such file');
  expect(await storedFilesOf(scanner.company)).toEqual([]);
});

test('a resend does not bring a removed photo back', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const wrong = await attach(scanner, { assetId: asset.id });
  await admin.call('DELETE', `/attachments/${wrong.id}`);

  const reply = await attach(scanner, { assetId: asset.id }, await photo(), wrong.id);

  expect(reply.removedAt).not.toBeNull();
  expect(await admin.list(`/attachments?assetId=${asset.id}`)).toEqual([]);
  expect(await storedFilesOf(admin.company)).toEqual([]);
});

test('the next photo takes the place of a removed picture', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const first = await attach(admin, { assetId: asset.id, addedAt: '2024-06-01T00:00:00Z' });
  const second = await attach(admin, { assetId: asset.id });

  await admin.call('DELETE', `/attachments/${first.id}`);

  expect(await admin.read(asset)).toMatchObject({ pictureId: second.id });
});

test("a service record's photos go with it", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const { id: serviceRecordId } = await logService(admin, asset);
  await attach(admin, { serviceRecordId });
  expect(await admin.list(`/attachments?assetId=${asset.id}`)).toMatchObject([{ serviceRecordId }]);

  await admin.call('DELETE', `/service-records/${serviceRecordId}`);

  expect(await admin.list(`/attachments?assetId=${asset.id}`)).toEqual([]);
  expect(await storedFilesOf(admin.company)).toEqual([]);
});

test('a photo that arrives after its service record was removed is taken, and not kept', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const { id: serviceRecordId } = await logService(admin, asset);
  await admin.call('DELETE', `/service-records/${serviceRecordId}`);

  const late = await attach(admin, { serviceRecordId });

  expect(late).toMatchObject({ bytes: 0, removedAt: expect.any(String) });
  expect(await admin.list(`/attachments?assetId=${asset.id}`)).toEqual([]);
});

test("the asset's change log says who removed a photo of its service", async () => {
  const { admin, asset } = await companyWithOneAsset();
  const { id: serviceRecordId } = await logService(admin, asset);
  const { id } = await attach(admin, { serviceRecordId, name: 'Seal.jpg' });

  await admin.call('DELETE', `/attachments/${id}`);

  const [last] = await admin.list(`/changes?recordId=${asset.id}`);
  expect(last).toMatchObject({
    action: 'removedFile',
    fields: { removedFile: { to: 'Seal.jpg' } },
  });
});
