import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Stay } from '@tracking/domain/schemas/history';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { deferredWorkDone } from '../../../testing/deferred-work-done.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import { companyWithTwoLocations, mergeLocation } from '../../../testing/merges.ts';
import type { Person } from '../../../testing/person.ts';
import { signFor, voidReceipt } from '../../../testing/receipts.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo } from '../../../testing/values.ts';

async function isUnsigned(person: Person, asset: { code: string }): Promise<boolean> {
  const listed = await person.list(`/assets?unsigned=true&code=${asset.code}`);
  return listed.length > 0;
}

/** A machine in storage, with ways to move it and sign for it some hours ago. */
async function companyWithStock() {
  const { admin, location: site } = await companyWithOneAsset();
  const depot = await admin.addLocation();
  const asset = await admin.addAsset(depot);
  return {
    admin,
    site,
    depot,
    asset,
    move: (to: { id: string }, hoursAgo: number) =>
      admin.scan(asset, { kind: 'move', locationId: to.id, scannedAt: daysAgo(hoursAgo / 24) }),
    sign: (at: { id: string }, hoursAgo: number) =>
      signFor(admin, at, [asset], { signedAt: daysAgo(hoursAgo / 24) }),
  };
}

test('a loan is unsigned until someone signs for it', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  expect(await isUnsigned(admin, asset)).toBe(true);

  await signFor(admin, location, [asset], { action: 'held' });

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test('a machine in storage is no unsigned loan', async () => {
  const { admin, asset } = await companyWithStock();

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test('a voided receipt does not count', async () => {
  const { admin, location, asset } = await companyWithOneAsset();

  await voidReceipt(admin, await signFor(admin, location, [asset]));

  expect(await isUnsigned(admin, asset)).toBe(true);
});

test('a signed pickup ends what the delivery acknowledged', async () => {
  const { admin, location, asset } = await companyWithOneAsset();
  await signFor(admin, location, [asset], { signedAt: daysAgo(5) });

  await signFor(admin, location, [asset], { action: 'pickedUp' });

  expect(await isUnsigned(admin, asset)).toBe(true);
});

test('a receipt counts when it arrives before the move that it followed', async () => {
  const { admin, site, asset, move, sign } = await companyWithStock();

  await sign(site, 4.9);
  await move(site, 5);

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test.each([
  { hoursLater: 6, unsigned: false },
  { hoursLater: 30, unsigned: true },
])(
  'a move entered $hoursLater hours after the signature leaves unsigned $unsigned',
  async ({ hoursLater, unsigned }) => {
    const { admin, site, asset, move, sign } = await companyWithStock();

    await sign(site, 40);
    await move(site, 40 - hoursLater);

    expect(await isUnsigned(admin, asset)).toBe(unsigned);
  },
);

test('a receipt from an earlier stay does not count, even if the pickup arrives last', async () => {
  const { admin, site, depot, asset, move, sign } = await companyWithStock();
  await move(site, 5);
  await sign(site, 4);
  await move(site, 2);

  await move(depot, 3);

  expect(await isUnsigned(admin, asset)).toBe(true);
});

test('another customer’s receipt does not count', async () => {
  const { admin, site, asset, move, sign } = await companyWithStock();
  const other = await admin.addLocation({ accountId: (await admin.addAccount()).id });
  await move(other, 5);
  await sign(other, 4);

  await move(site, 3);

  expect(await isUnsigned(admin, asset)).toBe(true);
});

test('a later signature at the machine’s old site takes nothing from the present one', async () => {
  const { admin, site, depot, asset, move, sign } = await companyWithStock();
  await move(site, 5);
  await sign(site, 4);

  await sign(depot, 3);

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test('a receipt counts again when a mistaken move is removed', async () => {
  const { admin, location, kitchen, asset } = await companyWithTwoLocations();
  await signFor(admin, location, [asset], { signedAt: daysAgo(5) });
  await admin.call('POST', '/assets/move', { assetIds: [asset.id], locationId: kitchen.id });
  const [stay] = await admin.list<Stay>(`/stays?assetId=${asset.id}`);

  await admin.call('DELETE', `/moves/${stay?.deskMoveId}`);

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test('a loan stays signed for when its location is merged', async () => {
  const { admin, location, kitchen, asset } = await companyWithTwoLocations();
  await signFor(admin, location, [asset]);

  await mergeLocation(admin, location, kitchen);

  expect(await isUnsigned(admin, asset)).toBe(false);
});

test('a receipt for more machines than one write takes on signs for them all', async () => {
  const { admin, location } = await companyWithOneAsset();
  await importList(admin, 'assets', brewerList(260));
  const assets = await admin.listAllPages<AssetWithStatus>('/assets?limit=200');
  const assetIds = assets.map(({ id }) => id);
  for (const some of [assetIds.slice(0, 200), assetIds.slice(200)]) {
    await admin.call('POST', '/assets/move', { assetIds: some, locationId: location.id });
  }

  await signFor(admin, location, assets);

  await deferredWorkDone(server.db, admin.company.id);
  expect(await admin.listAllPages('/assets?unsigned=false&limit=200')).toHaveLength(261);
});
