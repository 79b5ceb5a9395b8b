import type { SyncPage } from '@tracking/domain/schemas/sync';
import { expect, test } from 'vitest';
import { companyWithTwoLocations, mergeLocation } from '../../../testing/merges.ts';

test('a removal arrives with the next sync, and only once', async () => {
  const { admin, asset, kitchen } = await companyWithTwoLocations();
  const first = await admin.get<SyncPage>('/sync');
  await admin.call('DELETE', `/locations/${kitchen.id}`);

  const second = await admin.get<SyncPage>(`/sync?cursor=${first.cursor}`);
  await admin.scan(asset);
  const third = await admin.get<SyncPage>(`/sync?cursor=${second.cursor}`);

  expect(second.removed).toEqual([{ id: kitchen.id, recordType: 'location', mergedIntoId: null }]);
  expect(third.removed).toEqual([]);
});

test('a first download is told of earlier merges, but not of earlier deletions', async () => {
  const { admin, location, kitchen } = await companyWithTwoLocations();
  await admin.call('DELETE', `/locations/${(await admin.addLocation()).id}`);
  await mergeLocation(admin, location, kitchen);

  const { removed } = await admin.get<SyncPage>('/sync');

  expect(removed).toMatchObject([{ id: location.id, mergedIntoId: kitchen.id }]);
});
