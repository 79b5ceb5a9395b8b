import { applyServiceRecord, type AppliedService } from '@tracking/domain/service';
import { dateIn } from '@tracking/domain/time';
import { applyMark, type Mark } from '@tracking/domain/tracking';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import {
  saveTracking,
  selectTrackedAssets,
  type TrackedAsset,
  type TrackingUpdate,
} from './tracked-assets.ts';

/**
 * Call this when a service record or a desk's mark was changed or taken back. Works out afresh
 * whether each asset works, and when it was last maintained.
 */
export async function recomputeService(write: Write, assetIds: string[]): Promise<void> {
  if (assetIds.length === 0) return;
  const assets = await selectTrackedAssets(write)
    .select(['deskWorking', 'deskWorkingAt'])
    .where('id', '=', anyOf(assetIds))
    .execute();
  const lastMarks = await loadLastMarks(write, assetIds);
  const records = await loadRecords(write, assetIds);

  const updates = assets.map(({ deskWorking, deskWorkingAt, ...before }) => {
    const atDesk = {
      ...before,
      working: deskWorking,
      workingSetAt: deskWorkingAt,
      workingSetByScanId: null,
      lastMaintainedAt: null,
    };
    const mark = lastMarks.get(before.id);
    const marked = mark ? applyMark<typeof before>(atDesk, mark) : atDesk;
    return { before, after: (records.get(before.id) ?? []).reduce(applyServiceRecord, marked) };
  });
  await saveTracking(write, updates);
  await logLostMaintenance(write, updates);
}

/** An earlier export still has the date. The new version and log entry tell an import it is stale. */
async function logLostMaintenance(write: Write, updates: TrackingUpdate[]): Promise<void> {
  const lost = updates.filter(
    ({ before, after }) => (after.lastMaintainedAt ?? '') < (before.lastMaintainedAt ?? ''),
  );
  if (lost.length === 0) return;

  await write.db
    .updateTable('assets')
    .set({ version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(lost.map(({ after }) => after.id)))
    .execute();

  const dateOf = ({ lastMaintainedAt }: TrackedAsset): object => ({
    lastServicedOn: lastMaintainedAt && dateIn(write.company.timeZone, lastMaintainedAt),
  });
  await logChanges(
    write,
    lost.map(({ before, after }) => ({
      recordType: 'asset',
      recordId: after.id,
      action: 'edited',
      before: dateOf(before),
      after: dateOf(after),
    })),
  );
}

/** By the asset's id, the last scan that said whether it works. */
async function loadLastMarks(write: Write, assetIds: string[]): Promise<Map<string, Mark>> {
  const scans = await write.db
    .selectFrom('scans')
    .distinctOn('assetId')
    .select(['assetId', 'id as scanId', 'scannedAt as at', 'working'])
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('working', 'is not', null)
    .where('kind', '!=', 'missing')
    .orderBy('assetId')
    .orderBy('scannedAt', 'desc')
    .orderBy('id', 'desc')
    .$narrowType<{ assetId: string; working: boolean }>()
    .execute();
  return new Map(scans.map(({ assetId, ...mark }) => [assetId, mark]));
}

async function loadRecords(
  write: Write,
  assetIds: string[],
): Promise<Map<string, AppliedService[]>> {
  const records = await write.db
    .selectFrom('serviceRecords')
    .select(['assetId', 'id as clientId', 'kind', 'doneAt', 'workingAgain'])
    .where('companyId', '=', write.companyId)
    .where('assetId', '=', anyOf(assetIds))
    .where('removedAt', 'is', null)
    .execute();
  return Map.groupBy(records, (record) => record.assetId);
}
