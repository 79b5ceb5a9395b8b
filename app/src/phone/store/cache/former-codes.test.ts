import { companyWithOneAsset } from '../../../../../server/testing/companies.ts';
import { handsetOf } from '../../../../testing/handset.ts';
import { sql } from '../../device/sql.ts';
import { findFormerOwner } from './former-codes.ts';

/** The asset was written off before the phone's first download. */
async function phoneWithLostAsset() {
  const company = await companyWithOneAsset();
  const { admin, scanner, asset } = company;
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'lost' });
  return { ...company, phone: await handsetOf(scanner) };
}

test('a first download brings the codes of written-off assets', async () => {
  const { asset, phone } = await phoneWithLostAsset();

  expect(await findFormerOwner(phone.session, 'br-001')).toMatchObject({ id: asset.id });
});

test('a replaced code leads to its asset, as it is now', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await admin.edit(`/assets/${asset.id}`, { code: 'SECOND' });
  const phone = await handsetOf(scanner);
  await admin.edit(`/assets/${asset.id}`, { code: 'THIRD' });

  await phone.refresh();

  expect(await findFormerOwner(phone.session, asset.code)).toMatchObject({ code: 'THIRD' });
});

test('a code that is in use again has no former owner', async () => {
  const { admin, asset, location, phone } = await phoneWithLostAsset();
  await admin.addAsset(location, { code: asset.code });

  await phone.refresh();

  expect(await findFormerOwner(phone.session, asset.code)).toBeNull();
});

test('a write-off that is corrected to a mistake leaves no former owner', async () => {
  const { admin, asset, phone } = await phoneWithLostAsset();
  const { version } = await admin.read(asset);
  await admin.call('PUT', `/assets/${asset.id}/disposal`, { version, deleteReason: 'mistake' });

  await phone.refresh();

  expect(await findFormerOwner(phone.session, asset.code)).toBeNull();
});

test('signing out clears the former codes', async () => {
  const { phone } = await phoneWithLostAsset();

  await phone.signOut();

  expect(await phone.cacheDb.read(sql`select * from former_codes`)).toHaveLength(0);
});
