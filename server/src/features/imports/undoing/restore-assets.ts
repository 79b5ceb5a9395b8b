import { logChanges } from '../../../db/change-log.ts';
import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { updateAssets, type AssetUpdate } from '../../assets/edit-asset.ts';
import { recountTasksNaming } from '../../task-progress/recount-tasks.ts';
import { adoptScansOfCodes } from '../../tracking/adopt-unknown-scans.ts';
import { reactivateLocationsOf } from '../../tracking/reactivate-locations.ts';
import { updateDisposals } from '../storing/store-disposals.ts';
import type { EditDecision } from './edit-decision.ts';
import { extrasIn, ownValuesIn } from './grouped-values.ts';
import { loadAssetRows, type AssetValues } from './record-values.ts';
import { restoreService } from './restore-service.ts';
import { restoreMarks, restorePlacements } from './restore-tracking.ts';

type AssetDecision = EditDecision<AssetValues>;

export async function restoreAssets(write: Write, decisions: AssetDecision[]): Promise<void> {
  await restoreFields(write, decisions);
  await restorePlacements(write, decisions);
  await restoreMarks(write, decisions);
  await restoreService(write, decisions);
  await restoreDisposals(write, decisions);
}

async function restoreFields(write: Write, decisions: AssetDecision[]): Promise<void> {
  const changesById = new Map<string, AssetUpdate['changes']>();
  for (const { recordId, restored } of decisions) {
    const { category, working, disposal, locationId, lastServicedOn, ...fields } =
      ownValuesIn(restored);
    const changes: AssetUpdate['changes'] = fields;
    const extra = extrasIn(restored);
    if (category !== undefined) changes.category = category?.name ?? null;
    if (Object.keys(extra).length > 0) changes.extra = extra;
    if (Object.keys(changes).length > 0) changesById.set(recordId, changes);
  }

  const assets = await loadAssetRows(write, [...changesById.keys()]);
  await updateAssets(
    write,
    assets.map((before) => ({ before, changes: changesById.get(before.id) ?? {} })),
  );
}

async function restoreDisposals(write: Write, decisions: AssetDecision[]): Promise<void> {
  const disposals = decisions.flatMap(({ recordId, current, restored }) =>
    restored.disposal ? { recordId, before: current.disposal, after: restored.disposal } : [],
  );
  if (disposals.length === 0) return;

  const rows = disposals.map(({ recordId, after }) => ({ id: recordId, ...after }));
  await updateDisposals(write, rows);
  await logChanges(
    write,
    disposals.map((disposal) => ({
      ...disposal,
      recordType: 'asset',
      action: disposal.after.deletedAt === null ? 'restored' : 'edited',
    })),
  );

  const returnedIds = rows.filter(({ deletedAt }) => deletedAt === null).map(({ id }) => id);
  await takeBackIntoUse(write, returnedIds);
  await recountTasksNaming(write, returnedIds);
}

/** While they were written off, their scans were taken for unknown tags, and listed as finds. */
async function takeBackIntoUse(write: Write, assetIds: string[]): Promise<void> {
  await write.db
    .deleteFrom('finds')
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .execute();
  await adoptScansOfCodes(write, assetIds);
  await reactivateLocationsOf(write, assetIds);
}
