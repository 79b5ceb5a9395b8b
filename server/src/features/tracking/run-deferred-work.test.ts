import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { MAX_SCANS_PER_BATCH, type ScanInput } from '@tracking/domain/schemas/scan';
import { expect, onTestFinished, test } from 'vitest';
import { companyWithOneAsset, emptyCompany } from '../../../testing/companies.ts';
import { brewerList, importList } from '../../../testing/imports.ts';
import type { Person } from '../../../testing/person.ts';
import { server } from '../../../testing/server-of-this-file.ts';
import { daysAgo, FAR_AWAY, metersNorthOf, PIN, scanOf } from '../../../testing/values.ts';
import { writeCompany } from '../../db/write.ts';
import { RECORDS_PER_WRITE } from './defer-work.ts';

async function sendAll(person: Person, scans: ScanInput[]) {
  for (let start = 0; start < scans.length; start += MAX_SCANS_PER_BATCH) {
    await person.send(scans.slice(start, start + MAX_SCANS_PER_BATCH));
  }
}

async function assetWithScansForThreeWrites() {
  const { admin, asset, location } = await companyWithOneAsset();
  const scans = Array.from({ length: 2 * RECORDS_PER_WRITE + 1 }, (_, index) =>
    scanOf(asset, { scannedAt: daysAgo(1 + (index % 5)) }),
  );
  await sendAll(admin, scans);

  async function backdateMove(to: { id: string }, days: number) {
    const move = { assetIds: [asset.id], locationId: to.id, movedOn: daysAgo(days).slice(0, 10) };
    await admin.call('POST', '/assets/move', move);
  }
  return { admin, location, backdateMove };
}

test('a corrected pin reaches more assets than one write measures', async () => {
  const { admin } = await emptyCompany();
  await importList(admin, 'assets', brewerList(RECORDS_PER_WRITE + 1));
  const assets = await admin.listAllPages<AssetWithStatus>('/assets?limit=200');
  const scans = assets.map((asset) => scanOf(asset));
  await sendAll(admin, scans);

  await admin.edit(`/locations/${assets[0]?.locationId}`, metersNorthOf(PIN, 1000));

  await expect
    .poll(() => admin.get('/assets/counts'))
    .toEqual({ green: 0, yellow: 0, red: RECORDS_PER_WRITE + 1 });
});

test('a backdated move takes along more scans than one write reassigns', async () => {
  const { admin, location, backdateMove } = await assetWithScansForThreeWrites();

  await backdateMove(await admin.addLocation(), 10);

  await expect.poll(() => admin.list(`/scans?locationId=${location.id}`)).toEqual([]);
});

test('scans that wait to be attributed follow a move that was backdated meanwhile', async () => {
  const { admin, backdateMove } = await assetWithScansForThreeWrites();
  const [mistaken, meant] = [await admin.addLocation(), await admin.addLocation()];

  await backdateMove(mistaken, 10);
  await backdateMove(meant, 9);

  await expect
    .poll(() => admin.listAllPages(`/scans?locationId=${meant.id}&limit=200`))
    .toHaveLength(2 * RECORDS_PER_WRITE + 1);
});

test("one company's waiting jobs hold up no other company's", async () => {
  const busy = await companyWithOneAsset();
  const other = await companyWithOneAsset();
  await busy.admin.scan(busy.asset);
  await other.admin.scan(other.asset, { at: FAR_AWAY });
  // Each new pin queues a job, and the open write keeps those jobs from finishing.
  await Promise.all(Array.from({ length: 10 }, () => busy.admin.addLocation()));
  const slowWork = Promise.withResolvers<void>();
  const openWrite = writeCompany(server, busy.admin.member, () => slowWork.promise);
  onTestFinished(async () => {
    slowWork.resolve();
    await openWrite;
  });

  const hotel = await other.admin.addLocation(FAR_AWAY);

  await expect.poll(() => other.admin.list(`/scans?locationId=${hotel.id}`)).toHaveLength(1);
});
