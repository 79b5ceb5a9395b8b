import { DAY_MS } from '@tracking/domain/time';
import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { listScansById } from './scans.ts';
import { listUnknownTags } from './unknown-tags.ts';

async function withUnknownTag() {
  const company = await companyWithOneAsset();
  const phone = await handsetOf(company.admin);
  await phone.scan({ code: 'NEW-01' });
  return { ...company, phone };
}

test('a tag that was scanned twice is listed once, by its later scan', async () => {
  const { phone } = await withUnknownTag();

  const later = await phone.scan({ code: 'new-01' });

  expect(await listUnknownTags(phone.session)).toMatchObject([{ id: later.id }]);
});

test('a tag outlives the 14 days that sent scans are kept', async () => {
  const { phone } = await withUnknownTag();

  await phone.passTime(15 * DAY_MS);
  await phone.refresh();

  expect(await listUnknownTags(phone.session)).toMatchObject([{ rawCode: 'NEW-01' }]);
});

test('the tag of a member who cannot finish it is forgotten like any sent scan', async () => {
  const { scanner } = await companyWithOneAsset();
  const phone = await handsetOf(scanner);
  const { id } = await phone.scan({ code: 'NEW-01' });

  await phone.passTime(15 * DAY_MS);
  await phone.refresh();

  expect(await listScansById(phone.outboxDb, [id])).toEqual([]);
});

test("an editor's old tag is kept while a scanner uses the phone", async () => {
  const { admin, scanner, phone } = await withUnknownTag();
  await phone.signOut();
  await phone.passTime(15 * DAY_MS);

  await phone.signIn(scanner);
  await phone.signOut();
  await phone.signIn(admin);

  expect(await listUnknownTags(phone.session)).toMatchObject([{ rawCode: 'NEW-01' }]);
});

test('a tag drops out for good once any asset has its code', async () => {
  const { admin, location, phone } = await withUnknownTag();
  const asset = await admin.addAsset(location, { code: 'NEW-01' });
  await phone.refresh();

  await admin.call('DELETE', `/assets/${asset.id}`);
  await phone.refresh();

  expect(await listUnknownTags(phone.session)).toEqual([]);
});

test("one member's tags are not listed for the next", async () => {
  const { admin, phone } = await withUnknownTag();

  await phone.signOut();
  await phone.signIn(await admin.addEditor());

  expect(await listUnknownTags(phone.session)).toEqual([]);
});
