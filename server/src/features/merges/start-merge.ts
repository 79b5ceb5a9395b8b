import { mergeAccountDetails, mergeLocationDetails } from '@tracking/domain/merge-details';
import type { Account } from '@tracking/domain/schemas/account';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { nameKey } from '@tracking/domain/text';
import { logAction } from '../../db/change-log.ts';
import { TABLE_OF } from '../../db/record-tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { editAccount } from '../accounts/save-account.ts';
import { editLocation } from '../locations/edit-location.ts';
import { rememberNames } from '../removals/merged-names.ts';
import { recordRemovals } from '../removals/record-removals.ts';
import { continueMerges } from './continue-merges.ts';
import { listLocationNames } from './location-names.ts';
import type { LocationWithRates, MergePair } from './merge-pairs.ts';

export async function mergeAccounts(write: Write, pair: MergePair<Account>): Promise<void> {
  const { merged, survivor } = pair;
  const { changes, kept } = mergeAccountDetails(survivor, merged);
  // The survivor may take the number, which no two accounts can share.
  await write.db
    .updateTable('accounts')
    .set({ customerNumber: null })
    .where('companyId', '=', write.companyId)
    .where('id', '=', merged.id)
    .execute();
  await editAccount(write, survivor.id, { ...changes, version: survivor.version });

  const locations = await listLocationNames(write, merged.id);
  const sites = locations.map(({ id, name }) => ({ id, key: nameKey(name) }));
  await startMerge(write, 'account', pair, kept);
  const { name, customerNumber } = merged;
  await rememberNames(write, merged.id, { name, customerNumber, sites });
}

export async function mergeLocations(
  write: Write,
  pair: MergePair<LocationWithRates>,
): Promise<void> {
  const { merged, survivor } = pair;
  const { changes, kept } = mergeLocationDetails(survivor, merged);
  const { useTaxRates: rates, ...details } = changes;
  await editLocation(write, survivor.id, { ...details, rates, version: survivor.version });
  await startMerge(write, 'location', pair, kept);
  const { name, address, city, state, postalCode } = merged;
  await rememberNames(write, merged.id, { name, address, city, state, postalCode });
}

/**
 * From here on, the merged record's id stands for the survivor. A small merge ends in this write.
 * A large one goes on in the background, and leaves the merged record deactivated until it ends.
 */
async function startMerge(
  write: Write,
  recordType: 'account' | 'location',
  { merged, survivor }: MergePair<Account | NamedLocation>,
  keptDetails: object,
): Promise<void> {
  await logAction(write, 'merged', recordType, merged, {
    mergedInto: survivor.name,
    ...keptDetails,
  });
  await recordRemovals(write, recordType, [merged.id], survivor.id);
  // Records that were merged into this one now point to the survivor, so lookups need no chain.
  await write.db
    .updateTable('removedRecords')
    .set({ mergedIntoId: survivor.id, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('mergedIntoId', '=', merged.id)
    .execute();

  const records = write.db
    .updateTable(TABLE_OF[recordType])
    .where('companyId', '=', write.companyId);
  await records.set({ active: false, version: nextVersion }).where('id', '=', merged.id).execute();
  await records
    .set({ version: nextVersion, changeSeq: write.seq })
    .where('id', '=', survivor.id)
    .execute();

  await continueMerges(write, [merged.id]);
}
