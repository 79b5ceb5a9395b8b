import { waitFor } from '@testing-library/react-native';
import { DAY_MS } from '@tracking/domain/time';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { smallJpeg } from '../../../../testing/stand-ins/small-jpeg.ts';
import { deleteUnusedFiles, holdPhoto } from './photo-files.ts';

async function phoneAtAsset() {
  const company = await companyWithOneAsset();
  return { ...company, phone: await handsetOf(company.scanner) };
}

test('the photo of an open form keeps its file', async () => {
  const { phone } = await phoneAtAsset();
  const { id } = await holdPhoto(phone.session, smallJpeg());

  await deleteUnusedFiles(phone.session);

  expect(await phone.photoFiles.listIds()).toEqual([id]);
});

test('the photo of a form that a crash closed is deleted at the next launch', async () => {
  const { phone } = await phoneAtAsset();
  await holdPhoto(phone.session, smallJpeg());

  await phone.restart();

  await waitFor(() => expect(phone.photoFiles.files.size).toBe(0));
});

test("another member's waiting photo keeps its file", async () => {
  const { phone, asset, admin } = await phoneAtAsset();
  await phone.goOffline();
  const id = await phone.reportFault(asset);
  await phone.signOut();
  await phone.goOnline();
  await phone.signIn(admin);

  await deleteUnusedFiles(phone.session);

  expect(await phone.photoFiles.listIds()).toEqual([id]);
});

test('the file of a sent photo is deleted after 14 days', async () => {
  const { phone, asset } = await phoneAtAsset();
  await phone.reportFault(asset);
  await phone.waitForPhotos();
  await phone.passTime(14 * DAY_MS + 1);

  await phone.leaveAndReturn();

  await waitFor(() => expect(phone.photoFiles.files.size).toBe(0));
});
