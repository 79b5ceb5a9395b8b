import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { logService, sendService, serviceOf } from '../../../testing/service.ts';
import { daysAgo } from '../../../testing/values.ts';

test('removing a repair brings back the fault that it ended', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks', scannedAt: daysAgo(1) });
  const repair = await logService(admin, asset);

  await admin.call('DELETE', `/service-records/${repair.id}`);

  expect(await admin.read(asset)).toMatchObject({ working: false, fault: { note: 'Leaks' } });
});

test('an asset that was added as non-working is so again without its repair', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { working: false } });
  const repair = await logService(admin, asset);

  await admin.call('DELETE', `/service-records/${repair.id}`);

  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test('a removed record does not come back when its phone sends it again', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const repair = await logService(admin, asset);
  await admin.call('DELETE', `/service-records/${repair.id}`);

  expect(await sendService(admin, [repair])).toMatchObject([{ outcome: 'duplicate' }]);
  expect(await serviceOf(admin, asset)).toEqual([]);
});

test('maintenance that is redated falls back to the one before', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const earlier = await logService(admin, asset, { kind: 'maintenance', doneAt: daysAgo(30) });
  const later = await logService(admin, asset, { kind: 'maintenance' });

  await admin.edit(`/service-records/${later.id}`, { doneAt: daysAgo(60) });

  expect(await admin.read(asset)).toMatchObject({ lastMaintainedAt: earlier.doneAt });
});

test('a repair that is redated to the future does not hide the next fault', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const repair = await logService(admin, asset);
  await admin.edit(`/service-records/${repair.id}`, { doneAt: daysAgo(-365) });

  await scanner.scan(asset, { working: false });

  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test('a correction from an older version is refused', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const repair = await logService(admin, asset);
  await admin.edit(`/service-records/${repair.id}`, { costCents: 100 });

  const reply = await admin.attempt('PUT', `/service-records/${repair.id}`, repair);

  expect(reply.status).toBe(409);
});

test('a correction is logged with what the record said before', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const repair = await logService(admin, asset, { costCents: 8500, workingAgain: false });

  await admin.edit(`/service-records/${repair.id}`, { costCents: 5800 });

  expect(await admin.list(`/changes?recordId=${asset.id}&limit=1`)).toMatchObject([
    { action: 'correctedService', fields: { serviceCostCents: { from: 8500, to: 5800 } } },
  ]);
});

test('a removal is logged with what the record said', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const repair = await logService(admin, asset, { costCents: 8500, workingAgain: false });

  await admin.call('DELETE', `/service-records/${repair.id}`);

  expect(await admin.list(`/changes?recordId=${asset.id}&limit=1`)).toMatchObject([
    { action: 'removedService', fields: { serviceCostCents: { to: 8500 } } },
  ]);
});
