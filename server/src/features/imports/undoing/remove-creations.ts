import { logChanges } from '../../../db/change-log.ts';
import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { removeAccounts } from '../../removals/remove-accounts.ts';
import { removeAssets } from '../../removals/remove-assets.ts';
import { removeLocations } from '../../removals/remove-locations.ts';
import { adoptScansOfCodes } from '../../tracking/adopt-unknown-scans.ts';
import type { StoredImport } from '../stored-imports.ts';
import type { CreationDecision } from './decide-creations.ts';
import type { CreatedType } from './fingerprints.ts';

const REMOVERS = {
  asset: removeImportedAssets,
  location: removeLocations,
  account: removeAccounts,
};

/** Returns how many it removed. A kept record stays on the import's list, for another try. */
export async function removeCreations(
  write: Write,
  stored: StoredImport,
  recordType: CreatedType,
  decisions: CreationDecision[],
): Promise<number> {
  function idsWith(outcome: CreationDecision['outcome']): string[] {
    return decisions.filter((each) => each.outcome === outcome).map((each) => each.recordId);
  }
  const ids = idsWith('remove');

  const removed = await remove(write, recordType, ids);
  await logChanges(
    write,
    removed.map(({ id, name }) => ({
      recordType,
      recordId: id,
      action: 'deleted',
      after: { name, undoneImport: stored.fileName },
    })),
  );

  await write.db
    .deleteFrom('importCreations')
    .where('companyId', '=', write.companyId)
    .where('importId', '=', stored.id)
    .where('recordType', '=', recordType)
    .where('recordId', '=', anyOf([...ids, ...idsWith('gone')]))
    .execute();
  return ids.length;
}

/** Gives a category's name for the log. The names of other removed records are kept anyway. */
async function remove(
  write: Write,
  recordType: CreatedType,
  ids: string[],
): Promise<{ id: string; name?: string }[]> {
  if (recordType !== 'category') {
    await REMOVERS[recordType](write, ids);
    return ids.map((id) => ({ id }));
  }
  return write.db
    .deleteFrom('categories')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .returning(['id', 'name'])
    .execute();
}

/** Their scans become unknown tags again, unless another asset has been given the code since. */
async function removeImportedAssets(write: Write, ids: string[]): Promise<void> {
  const assets = write.db.selectFrom('assets').where('companyId', '=', write.companyId);
  const freedCodes = assets
    .select('codeKey')
    .where('id', '=', anyOf(ids))
    .where('deletedAt', 'is not', null);
  const successors = await assets
    .select('id')
    .where('codeKey', 'in', freedCodes)
    .where('deletedAt', 'is', null)
    .execute();

  await removeAssets(write, ids);
  await adoptScansOfCodes(
    write,
    successors.map(({ id }) => id),
  );
}
