import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { addTask } from '../../../testing/tasks.ts';
import { daysAgo } from '../../../testing/values.ts';

test('a broken asset keeps the time, name and note of its report through later scans', async () => {
  const { admin, scanner, asset } = await companyWithOneAsset();
  const since = daysAgo(9);
  await scanner.scan(asset, { working: false, note: 'Leaks', scannedAt: since });

  await admin.scan(asset);

  expect(await admin.list('/attention/non-working')).toMatchObject([
    { since, reportedBy: 'Sam Scanner', note: 'Leaks' },
  ]);
});

test('an asset entered as non-working has been so since it was added', async () => {
  const { admin, asset } = await companyWithOneAsset({ asset: { working: false } });

  expect(await admin.list('/attention/non-working')).toMatchObject([
    { since: asset.createdAt, reportedBy: null, note: null },
  ]);
});

test('the asset that has been broken longest comes first', async () => {
  const { admin, scanner, location } = await companyWithOneAsset({ asset: { working: false } });
  const urn = await admin.addAsset(location, { code: 'UR-001' });

  await scanner.scan(urn, { working: false, scannedAt: daysAgo(9) });

  expect(await admin.listAllPages('/attention/non-working?limit=1')).toMatchObject([
    { code: 'UR-001' },
    { code: 'BR-001' },
  ]);
});

test('a broken asset shows the task that would mend it, and not an older search', async () => {
  const { admin, location, asset } = await companyWithOneAsset({ asset: { working: false } });
  await addTask(admin, location, { kind: 'search', assetIds: [asset.id] });

  await addTask(admin, location, { kind: 'swap', assetIds: [asset.id] });

  expect(await admin.list('/attention/non-working')).toMatchObject([{ task: { kind: 'swap' } }]);
});
