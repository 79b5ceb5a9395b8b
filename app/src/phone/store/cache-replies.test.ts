import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../../server/testing/companies.ts';
import { heldReply, unavailable } from '../../../testing/faults.ts';
import { handsetOf, type Handset } from '../../../testing/handset.ts';
import { sql } from '../device/sql.ts';
import { startDeleting } from './delete-asset.ts';
import { cacheAsset } from './cache-replies.ts';

async function phoneWithOneAsset() {
  const company = await companyWithOneAsset();
  const { admin, asset } = company;
  const edit = (changes: Partial<AssetWithStatus>): Promise<AssetWithStatus> =>
    admin.edit(`/assets/${asset.id}`, changes);
  return { ...company, edit, phone: await handsetOf(admin) };
}

/** The server has made the page. It reaches the phone when the result is called. */
async function startSlowDownload(phone: Handset): Promise<() => Promise<void>> {
  const slow = heldReply();
  phone.faults.set('/sync', slow.fault);
  const refreshing = phone.session.refresh();
  await slow.answered;
  return async () => {
    slow.release();
    await refreshing;
  };
}

test('a deleted asset leaves the phone though the download after it fails', async () => {
  const { asset, phone } = await phoneWithOneAsset();
  phone.faults.set('/sync', unavailable);

  await startDeleting(phone.session, asset.id)({ deleteReason: 'mistake' });

  expect(await phone.read(asset)).toBeNull();
});

test('a saved asset is still found when its location and account are new to the phone', async () => {
  const { admin, asset, edit, phone } = await phoneWithOneAsset();
  const account = await admin.addAccount({ name: 'Pier Diner' });
  const kitchen = await admin.addLocation({ accountId: account.id, name: 'Kitchen' });

  await cacheAsset(phone.session, await edit({ locationId: kitchen.id }));

  expect(await phone.read(asset)).toMatchObject({
    accountName: 'Pier Diner',
    locationName: 'Kitchen',
  });
});

test('a scan that is still unsent shows on top of a saved asset', async () => {
  const { asset, edit, phone } = await phoneWithOneAsset();
  await phone.goOffline();
  await phone.scan(asset);

  await cacheAsset(phone.session, await edit({ name: 'Newer' }));

  expect(await phone.read(asset)).toMatchObject({ name: 'Newer', status: 'green' });
});

describe('a page that was made before a save', () => {
  test('does not undo the save', async () => {
    const { asset, edit, phone } = await phoneWithOneAsset();
    await edit({ name: 'Older' });
    const finishDownload = await startSlowDownload(phone);
    await cacheAsset(phone.session, await edit({ name: 'Newer' }));

    await finishDownload();

    expect(await phone.read(asset)).toMatchObject({ name: 'Newer' });
  });

  test('does not bring a deleted asset back', async () => {
    const { admin, asset, edit, phone } = await phoneWithOneAsset();
    await edit({ name: 'Older' });
    const finishDownload = await startSlowDownload(phone);
    await cacheAsset(phone.session, await admin.call('DELETE', `/assets/${asset.id}`));

    await finishDownload();

    expect(await phone.read(asset)).toBeNull();
  });
});

describe('a reply that arrives late', () => {
  test('does not undo a later edit', async () => {
    const { asset, edit, phone } = await phoneWithOneAsset();
    const reply = await edit({ name: 'Older' });
    await edit({ name: 'Newer' });
    await phone.refresh();

    await cacheAsset(phone.session, reply);

    expect(await phone.read(asset)).toMatchObject({ name: 'Newer' });
  });

  test('does not undo a later scan', async () => {
    const { admin, asset, edit, phone } = await phoneWithOneAsset();
    const reply = await edit({ name: 'Older' });
    await admin.scan(asset);
    await phone.refresh();

    await cacheAsset(phone.session, reply);

    expect(await phone.read(asset)).toMatchObject({ status: 'green' });
  });

  test('does not bring a deleted asset back', async () => {
    const { admin, asset, edit, phone } = await phoneWithOneAsset();
    const reply = await edit({ name: 'Older' });
    await admin.call('DELETE', `/assets/${asset.id}`);
    await phone.refresh();

    await cacheAsset(phone.session, reply);

    expect(await phone.read(asset)).toBeNull();
  });

  test('is not kept after a sign-out', async () => {
    const { edit, phone } = await phoneWithOneAsset();
    const { session } = phone;
    phone.faults.set('/auth/logout', unavailable);
    await phone.signOut();

    await cacheAsset(session, await edit({ name: 'Newer' }));

    expect(await phone.cacheDb.read(sql`select id from assets`)).toHaveLength(0);
  });
});
