import { expect, test } from 'vitest';
import { companyWithOneAsset } from '../../../testing/companies.ts';
import { daysAgo } from '../../../testing/values.ts';

test('each fact of an asset names the member whose scan set it', async () => {
  const { admin, scanner, asset, location } = await companyWithOneAsset();
  const editor = await admin.addEditor();
  await scanner.scan(asset, { scannedAt: daysAgo(3), working: false, note: 'Leaks' });
  await admin.scan(asset, { scannedAt: daysAgo(2) });
  await editor.scan(asset, { kind: 'missing', locationId: location.id });

  expect(await scanner.get(`/assets/${asset.id}/evidence`)).toEqual({
    working: { memberName: 'Sam Scanner', note: 'Leaks' },
    lastSeen: { memberName: 'Ada Admin', note: null },
    notFound: { memberName: 'Eddie Editor', note: null },
  });
});

test('an asset that was never scanned has no evidence', async () => {
  const { admin, asset } = await companyWithOneAsset();

  const evidence = await admin.get(`/assets/${asset.id}/evidence`);

  expect(evidence).toEqual({ lastSeen: null, notFound: null, working: null });
});
