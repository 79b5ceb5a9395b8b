import type { LoggedChange } from '@tracking/domain/schemas/history';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { logService, repairOf, sendService, serviceOf } from '../../../testing/service.ts';
import { daysAgo } from '../../../testing/values.ts';

test('a fault is shown on its asset, with its note and who reported it', async () => {
  const { scanner, asset } = await companyWithOneAsset();

  await scanner.scan(asset, { working: false, note: 'Leaks' });

  expect((await scanner.read(asset)).fault).toEqual({
    reportedBy: 'Sam Scanner',
    note: 'Leaks',
    photoIds: [],
  });
});

test('a repair makes the asset work again, and ends its fault', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await scanner.scan(asset, { working: false, note: 'Leaks', scannedAt: daysAgo(1) });

  await logService(admin, asset);

  expect(await admin.read(asset)).toMatchObject({ working: true, fault: null });
});

test('a repair that does not say "working again" leaves the asset broken', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { working: false } });

  await logService(admin, asset, { workingAgain: undefined });

  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test('a fault reported before the repair, and sent after it, breaks nothing', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await logService(admin, asset);

  await scanner.scan(asset, { working: false, scannedAt: daysAgo(1) });

  expect(await admin.read(asset)).toMatchObject({ working: true });
});

test('a repair dated in the future does not hide the next fault', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  await logService(admin, asset, { doneAt: daysAgo(-365) });

  await scanner.scan(asset, { working: false });

  expect(await admin.read(asset)).toMatchObject({ working: false });
});

test('a record that is sent twice is stored once', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const repair = repairOf(asset);

  const results = await sendService(admin, [repair, repair]);

  expect(results).toMatchObject([{ outcome: 'saved' }, { outcome: 'duplicate' }]);
  expect(await serviceOf(admin, asset)).toHaveLength(1);
});

test('a bad record blocks no other', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const batch = [
    repairOf(asset, { costCents: -1 }),
    repairOf({ id: randomUUID() }),
    repairOf(asset),
  ];

  expect(await sendService(admin, batch)).toMatchObject([
    { outcome: 'rejected', error: { fields: { costCents: 'The amount cannot be negative.' } } },
    { outcome: 'rejected', error: { code: 'not_found' } },
    { outcome: 'saved' },
  ]);
});

test('work on an asset that was deleted meanwhile is kept', async () => {
  const { admin, asset } = await companyWithOneAsset();
  await admin.call('DELETE', `/assets/${asset.id}`);

  expect(await sendService(admin, [repairOf(asset)])).toMatchObject([{ outcome: 'saved' }]);
});

test('a member who may no longer service is still told that a record is stored', async () => {
  const { admin, asset } = await companyWithOneAsset();
  const technician = await admin.addMember({ canService: true });
  const repair = repairOf(asset);
  await sendService(technician, [repair]);
  await admin.editMember(technician.member, { canService: false });

  expect(await sendService(technician, [repair])).toMatchObject([{ outcome: 'duplicate' }]);
});

test.each([
  [{ canService: true }, 8500],
  [{ canEdit: true }, 8500],
  [{ canMove: true }, undefined],
  [{}, undefined],
])('a member with %j sees a cost of %s', async (grants, costCents) => {
  const { admin, asset } = await companyWithOneAsset();
  await logService(admin, asset, { costCents: 8500 });

  const records = await serviceOf(await admin.addMember(grants), asset);

  expect(records.map((record) => record.costCents)).toEqual([costCents]);
});

test('a record is logged under its asset', async () => {
  const { admin, asset } = await companyWithOneAsset();

  await logService(admin, asset, { note: 'New pump' });

  const [change] = await admin.list<LoggedChange>(`/changes?recordId=${asset.id}`);
  expect(change).toMatchObject({
    action: 'loggedService',
    fields: { serviceNote: { to: 'New pump' } },
  });
});
