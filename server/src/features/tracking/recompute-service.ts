import { applyServiceRecord, type AppliedService } from '@tracking/domain/service';
import { applyMark, type Mark } from '@tracking/domain/tracking';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { saveTracking, selectTrackedAssets } from './tracked-assets.ts';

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
