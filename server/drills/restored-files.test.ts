import fs from 'node:fs/promises';
import path from 'node:path';
import type { Attachment } from '@tracking/domain/schemas/attachment';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { attach, download, PDF, photo } from '../testing/attachments.ts';
import { createAdmin } from '../testing/create-admin.ts';
import type { Person } from '../testing/person.ts';
import { createHost } from '../testing/restores/host.ts';

const cleanUp = new AsyncDisposableStack();
afterAll(() => cleanUp.disposeAsync());

let admin: Person;
let picture: Attachment;
let manual: Attachment;
let lost: Attachment;
let pictureBefore: Buffer[];
let restoreOutput: string;

async function fileAndThumbnail(person: Person, { id }: Attachment): Promise<Buffer[]> {
  return [await download(person, { id }), await person.get(`/attachments/${id}/thumbnail`)];
}

beforeAll(async () => {
  const oldHost = await createHost(cleanUp);
  const oldServer = await oldHost.start();
  const oldAdmin = await createAdmin(oldHost.db, oldHost.config);
  const { id: assetId } = await oldAdmin.addAsset(await oldAdmin.addLocation());
  picture = await attach(oldAdmin, { assetId });
  manual = await attach(oldAdmin, { assetId }, PDF);
  lost = await attach(oldAdmin, { assetId, name: 'Leak.jpg' }, await photo('brown'));
  pictureBefore = await fileAndThumbnail(oldAdmin, picture);
  const dump = await oldHost.backUp();
  await oldServer.stop('SIGKILL');

  const offSiteFiles = path.join(path.dirname(dump), 'files', oldAdmin.company.id);
  for await (const file of fs.glob(`${offSiteFiles}/${lost.id}.*`)) await fs.rm(file);

  const newHost = await createHost(cleanUp);
  restoreOutput = await newHost.restore(dump);
  await newHost.start();
  admin = await oldAdmin.signInAgain();
});

test('a restore from the second site gets back the same bytes', async () => {
  expect(await fileAndThumbnail(admin, picture)).toEqual(pictureBefore);
  expect(await download(admin, manual)).toEqual(PDF);
});

test('the restore names the file that the backup lacked, and no other', () => {
  expect(restoreOutput).toMatch(new RegExp(`missing: .*${lost.id}.*Leak.jpg`));
  expect(restoreOutput).not.toContain(picture.id);
});

test('the missing photo is back once its phone sends it again', async () => {
  await attach(admin, { assetId: String(lost.assetId) }, await photo('brown'), lost.id);

  expect(await fileAndThumbnail(admin, lost)).toHaveLength(2);
});
