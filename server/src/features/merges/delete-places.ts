import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { TABLE_OF } from '../../db/record-tables.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { removeAccounts } from '../removals/remove-accounts.ts';
import { removeAssets } from '../removals/remove-assets.ts';
import { removeLocations } from '../removals/remove-locations.ts';
import { checkDeletion, type Kind } from './check-deletion.ts';
import { listLocationNames } from './location-names.ts';

const RECORDS_PER_STEP = 250;

/**
 * Erases one write's worth of an account or a location: first the assets that were entered there by
 * mistake, then the locations. True when it is gone. Stopping between two steps does no harm.
 */
export async function takeDeleteStep(write: Write, kind: Kind, id: string): Promise<boolean> {
  const record = await write.db
    .selectFrom(TABLE_OF[kind])
    .select(['id', 'name'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound(kind));
  const locations = kind === 'account' ? await listLocationNames(write, id) : [record];
  const locationIds = locations.map((location) => location.id);
  await checkDeletion(write, kind, id, locationIds);

  const assetIds = await listNextAssetIds(write, locationIds);
  await removeAssets(write, assetIds);
  if (assetIds.length === RECORDS_PER_STEP) return false;

  await logDeletions(write, 'location', locations.slice(0, RECORDS_PER_STEP));
  await removeLocations(write, locationIds.slice(0, RECORDS_PER_STEP));
  if (locations.length > RECORDS_PER_STEP) return false;

  if (kind === 'account') {
    await logDeletions(write, 'account', [record]);
    await removeAccounts(write, [id]);
  }
  return true;
}

async function listNextAssetIds(write: Write, locationIds: string[]): Promise<string[]> {
  const placements = await write.db
    .selectFrom('placements')
    .select('assetId')
    .distinct()
    .where('companyId', '=', write.companyId)
    .where('locationId', '=', anyOf(locationIds))
    .limit(RECORDS_PER_STEP)
    .execute();
  return placements.map(({ assetId }) => assetId);
}

async function logDeletions(
  write: Write,
  recordType: Kind,
  records: { id: string; name: string }[],
): Promise<void> {
  await logChanges(
    write,
    records.map(({ id, name }) => ({
      recordType,
      recordId: id,
      action: 'deleted',
      after: { name },
    })),
  );
}
