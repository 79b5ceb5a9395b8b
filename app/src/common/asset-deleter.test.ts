import type { AssetDeletion } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from '../../../server/testing/companies.ts';
import { lostReply, type Fault } from '../../testing/faults.ts';
import { handsetOf } from '../../testing/handset.ts';
import { onFirstWrite } from '../../testing/on-first-write.ts';
import { createDeleter } from './asset-deleter.ts';

const SALE: AssetDeletion = { deleteReason: 'sold', proceedsCents: 85_000 };

/** The first try of the deletion meets the fault. */
async function startDeleting(fault?: Fault) {
  const { admin, asset } = await companyWithOneAsset();
  const path = `/assets/${asset.id}`;
  const phone = await handsetOf(admin);
  if (fault) phone.faults.set(path, onFirstWrite(fault));
  return { admin, path, tryToDelete: createDeleter(phone.session.api, asset.id) };
}

async function afterConflict() {
  const deleting = await startDeleting();
  await deleting.admin.call('DELETE', deleting.path, { deleteReason: 'lost' });
  return { ...deleting, conflict: await deleting.tryToDelete(SALE) };
}

test('a deletion that someone else made first is a conflict, and theirs stays', async () => {
  const { conflict } = await afterConflict();

  expect(conflict).toMatchObject({ outcome: 'conflict', asset: { deleteReason: 'lost' } });
});

test('the try after a conflict replaces what was recorded', async () => {
  const { tryToDelete } = await afterConflict();

  expect(await tryToDelete(SALE)).toMatchObject({ outcome: 'deleted', asset: SALE });
});

test('a correction made since the conflict is not replaced unseen', async () => {
  const { admin, path, tryToDelete, conflict } = await afterConflict();
  const { version } = conflict.asset;
  await admin.call('PUT', `${path}/disposal`, { version, deleteReason: 'stolen' });

  expect(await tryToDelete(SALE)).toMatchObject({
    outcome: 'conflict',
    asset: { deleteReason: 'stolen' },
  });
});

test('a restore made since the conflict is not undone unseen', async () => {
  const { admin, path, tryToDelete } = await afterConflict();
  await admin.call('POST', `${path}/restore`);

  expect(await tryToDelete(SALE)).toMatchObject({
    outcome: 'conflict',
    asset: { deletedAt: null },
  });
});

test("a retry after one's own lost reply succeeds, with a corrected price too", async () => {
  const { tryToDelete } = await startDeleting(lostReply);
  await expect(tryToDelete({ ...SALE, proceedsCents: 8500 })).rejects.toThrow();

  expect(await tryToDelete(SALE)).toMatchObject({ outcome: 'deleted', asset: SALE });
});
