import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { deferredWorkDone } from '../../../testing/deferred-work-done.ts';
import { importList } from '../../../testing/imports.ts';
import { companyWithTwoLocations, mergeAccount, mergeLocation } from '../../../testing/merges.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { scanOf } from '../../../testing/values.ts';
import { writeCompany } from '../../db/write.ts';
import { recordRemovals } from '../removals/record-removals.ts';

// More than one write takes, of assets and of scans.
const ASSET_COUNT = 501;

async function crowdedLocation() {
  const { admin } = await emptyCompany();
  const { id: accountId } = await admin.addAccount({ name: 'Stadium' });
  const crowded = await admin.addLocation({ accountId, name: 'Main' });
  const rows = Array.from({ length: ASSET_COUNT }, (_, index) => `BR-${index},Brewer,Stadium,Main`);
  await importList(admin, 'assets', ['Code,Name,Account,Location', ...rows]);
  const assets = await admin.listAllPages<AssetWithStatus>('/assets?limit=200');
  const scans = assets.map((asset) => scanOf(asset, { locationId: crowded.id }));
  await admin.send(scans.slice(0, 300));
  await admin.send(scans.slice(300));
  const survivor = await admin.addLocation({ accountId });
  return { admin, crowded, survivor, accountId };
}

test('a large merge of locations ends in the background', async () => {
  const { admin, crowded, survivor } = await crowdedLocation();

  await mergeLocation(admin, crowded, survivor);
  await deferredWorkDone(server.db, admin.company.id);

  const filter = `locationId=${survivor.id}`;
  expect(await admin.get(`/assets/counts?${filter}`)).toMatchObject({ green: ASSET_COUNT });
  expect(await admin.listAllPages(`/scans?${filter}&limit=200`)).toHaveLength(ASSET_COUNT);
  expect(await admin.attempt('GET', `/locations/${crowded.id}`)).toMatchObject({ status: 404 });
});

test('a large merge of accounts ends in the background', async () => {
  const { admin, accountId } = await crowdedLocation();
  const survivor = await admin.addAccount();

  await mergeAccount(admin, { id: accountId }, survivor);
  await deferredWorkDone(server.db, admin.company.id);

  const scans = await admin.listAllPages(`/scans?accountId=${survivor.id}&limit=200`);
  expect(scans).toHaveLength(ASSET_COUNT);
  expect(await admin.list('/accounts')).toMatchObject([{ id: survivor.id }]);
});

/** As a large merge stands before its job has come to the asset. */
async function runningMerge() {
  const company = await companyWithTwoLocations();
  const { admin, location, kitchen } = company;
  await writeCompany(server, admin.member, (write) =>
    recordRemovals(write, 'location', [location.id], kitchen.id),
  );
  return company;
}

test('an asset that a running merge has not reached is in place on a visit', async () => {
  const { admin, asset, location, kitchen } = await runningMerge();

  await admin.scan(asset, { locationId: location.id });

  expect(await admin.read(asset)).toMatchObject({ locationId: kitchen.id, status: 'green' });
});

test('nothing is merged into a location that is itself being merged', async () => {
  const { admin, location, kitchen } = await runningMerge();

  await expect(mergeLocation(admin, kitchen, location)).rejects.toThrow('already being merged');
});

test('the survivor of a running merge cannot be deleted', async () => {
  const { admin, kitchen } = await runningMerge();

  await expect(admin.call('DELETE', `/locations/${kitchen.id}`)).rejects.toThrow('still running');
});
