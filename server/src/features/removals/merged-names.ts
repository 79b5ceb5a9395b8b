import type { AddressParts } from '@tracking/domain/address';
import type { CompanyScope } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';

/** What a list from before a merge has for the record that went. */
export interface KnownAs extends AddressParts {
  name: string;
  customerNumber?: string | null;
  /** An account's locations, as they were named before the merge. */
  sites?: { id: string; key: string }[];
}

export interface MergedRecord {
  id: string;
  knownAs: KnownAs;
  survivorId: string;
}

/** Call it after `recordRemovals`. */
export async function rememberNames(write: Write, id: string, knownAs: KnownAs): Promise<void> {
  await write.db
    .updateTable('removedRecords')
    .set({ knownAs: JSON.stringify(knownAs) })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
}

/** The latest first. They are few, since each is merged by hand. */
export function listMerged(
  { db, companyId }: CompanyScope,
  recordType: 'account' | 'location',
): Promise<MergedRecord[]> {
  return db
    .selectFrom('removedRecords')
    .select(['id', 'knownAs', 'mergedIntoId as survivorId'])
    .where('companyId', '=', companyId)
    .where('recordType', '=', recordType)
    .where('mergedIntoId', 'is not', null)
    .orderBy('changeSeq', 'desc')
    .$castTo<MergedRecord>()
    .execute();
}
