import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import { applyServiceRecord } from '@tracking/domain/service';
import { earliest } from '@tracking/domain/time';
import { logChanges } from '../../db/change-log.ts';
import type { Write } from '../../db/write.ts';
import { recountServiceTasks } from '../task-progress/recount-tasks.ts';
import { correctedTimes } from '../tracking/corrected-times.ts';
import { saveTracking, type TrackedAsset } from '../tracking/tracked-assets.ts';
import { loggedFields } from './logged-fields.ts';

/** Stores new records, and applies them to `assets`, which must have been read in this write. */
export async function storeRecords(
  write: Write,
  given: (NewServiceRecord & { imported?: boolean })[],
  assets: TrackedAsset[],
): Promise<void> {
  if (given.length === 0) return;
  const times = given.map((record) => record.doneAt);
  const corrected = correctedTimes(times, write.now);
  const records = given.map((record) => ({
    ...record,
    doneAt: corrected.get(record.doneAt) ?? record.doneAt,
  }));

  const sender = { companyId: write.companyId, memberId: write.memberId, receivedAt: write.now };
  await write.db
    .insertInto('serviceRecords')
    .values(records.map(({ clientId, ...record }) => ({ id: clientId, ...sender, ...record })))
    .execute();
  await logChanges(
    write,
    records.map((record) => ({
      recordType: 'asset',
      recordId: record.assetId,
      action: 'loggedService',
      after: loggedFields(write, record),
    })),
  );

  const recordsByAsset = Map.groupBy(records, (record) => record.assetId);
  const updates = assets.map((before) => ({
    before,
    after: (recordsByAsset.get(before.id) ?? []).reduce(applyServiceRecord, before),
  }));
  await saveTracking(write, updates);
  const since = earliest(records.map((record) => record.doneAt));
  await recountServiceTasks(write, [...recordsByAsset.keys()], since);
}
