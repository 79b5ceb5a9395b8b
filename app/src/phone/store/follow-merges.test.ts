import {
  companyWithTwoLocations,
  mergeAccount,
  mergeLocation,
} from '../../../../server/testing/merges.ts';
import { cutAfterRecords, unavailable } from '../../../testing/faults.ts';
import { handsetOf } from '../../../testing/handset.ts';
import { findAccount } from './cache/browse-accounts.ts';
import { findLocation } from './cache/read-locations.ts';
import { endVisit } from './visit/end-visit.ts';
import { enterVisit, findOpenVisit } from './visit/open-visit.ts';

/** The phone can download, but its scans do not get through. */
async function phoneThatCannotSend() {
  const company = await companyWithTwoLocations();
  const phone = await handsetOf(company.admin);
  phone.faults.set('/scans', unavailable);
  return { ...company, phone };
}

test('an unsent scan on a visit to a merged location is green, before and after it is sent', async () => {
  const { admin, asset, location, kitchen, phone } = await phoneThatCannotSend();
  await phone.scan(asset, { visitedLocationId: location.id });
  await mergeLocation(admin, location, kitchen);

  await phone.refresh();
  expect(await phone.read(asset)).toMatchObject({ locationId: kitchen.id, status: 'green' });

  phone.faults.clear();
  await phone.refresh();
  expect(await admin.lightOf(asset)).toBe('green');
});

test('an unsent move to a merged location shows the asset at the survivor', async () => {
  const { admin, account, asset, kitchen, phone } = await phoneThatCannotSend();
  await phone.scan(asset, { kind: 'move', movedToLocationId: kitchen.id });
  const patio = await admin.addLocation({ accountId: account.id });
  await mergeLocation(admin, kitchen, patio);

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ locationId: patio.id, status: 'green' });
});

test('an unsent move to a deleted location leaves the asset where it was', async () => {
  const { admin, asset, location, kitchen, phone } = await phoneThatCannotSend();
  await phone.scan(asset, { kind: 'move', movedToLocationId: kitchen.id });
  await admin.call('DELETE', `/locations/${kitchen.id}`);

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ locationId: location.id });
  expect(phone.state.unsentCount).toBe(1);
});

test('a download that is cut after the news of a merge already shows all of it', async () => {
  const { admin, asset, location, kitchen, phone } = await phoneThatCannotSend();
  await admin.scan(asset, { locationId: location.id });
  await phone.refresh();
  await mergeLocation(admin, location, kitchen);
  // The survivor and the removal arrive. The asset is the third record.
  phone.faults.set('/sync', cutAfterRecords(2));

  await phone.refresh();

  expect(await phone.read(asset)).toMatchObject({ locationId: kitchen.id, status: 'green' });
});

test('a visit that began before the merge goes on at the survivor, and reports there', async () => {
  const { admin, asset, location, kitchen, phone } = await phoneThatCannotSend();
  const visit = await enterVisit(phone.session, location.id);
  if (visit === null) throw new Error('The visit did not start.');
  await mergeLocation(admin, location, kitchen);
  phone.faults.clear();
  await phone.refresh();
  expect(await findOpenVisit(phone.session)).toMatchObject({ locationId: kitchen.id });

  await endVisit(phone.session, visit, new Set([asset.id]));
  await phone.refresh();

  expect(await admin.read(asset)).toMatchObject({ reason: 'notFound' });
});

test("a merged account's locations go to the survivor", async () => {
  const { admin, account, location, phone } = await phoneThatCannotSend();
  await mergeAccount(admin, account, await admin.addAccount({ name: 'Pier Diner' }));

  await phone.refresh();

  expect(await findAccount(phone.session, account.id)).toBeNull();
  expect(await findLocation(phone.session, location.id)).toMatchObject({
    accountName: 'Pier Diner',
  });
});

test('a deleted account leaves the phone, with its locations and its asset', async () => {
  const { admin, account, location, asset, phone } = await phoneThatCannotSend();
  await admin.call('DELETE', `/assets/${asset.id}`, { deleteReason: 'mistake' });
  await admin.call('DELETE', `/accounts/${account.id}`);

  await phone.refresh();

  expect(await findAccount(phone.session, account.id)).toBeNull();
  expect(await findLocation(phone.session, location.id)).toBeNull();
  expect(await phone.read(asset)).toBeNull();
});
