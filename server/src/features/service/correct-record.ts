import type { ServiceRecordEdit } from '@tracking/domain/schemas/service';
import { dateIn, earliest } from '@tracking/domain/time';
import type { Selectable, Updateable } from 'kysely';
import { logAction, logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { changesOf } from '../../db/edits.ts';
import type { ServiceRecords } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { recountServiceTasks } from '../task-progress/recount-tasks.ts';
import { recomputeService } from '../tracking/recompute-service.ts';
import { loggedFields } from './logged-fields.ts';

type StoredRecord = Selectable<ServiceRecords>;

export async function correctRecord(
  write: Write,
  id: string,
  edit: ServiceRecordEdit,
): Promise<void> {
  const before = await getStoredRecord(write, id);
  const changes = changesOf(before, edit);
  if (Object.keys(changes).length === 0) return;
  // As for a new record: a time in the future would outrank every fault until then.
  if (changes.doneAt && changes.doneAt > write.now) changes.doneAt = write.now;

  const asset = { id: before.assetId, ...loggedFields(write, before) };
  await logAction(write, 'correctedService', 'asset', asset, {
    correctedServiceOn: dateIn(write.company.timeZone, before.doneAt),
    ...loggedFields(write, { ...before, ...changes }),
  });
  await updateRecords(write, [before], changes);
}

export async function removeRecord(write: Write, id: string): Promise<void> {
  await removeRecords(write, [await getStoredRecord(write, id)]);
}

export async function removeRecords(write: Write, records: StoredRecord[]): Promise<void> {
  await logChanges(
    write,
    records.map((record) => ({
      recordType: 'asset',
      recordId: record.assetId,
      action: 'removedService',
      after: loggedFields(write, record),
    })),
  );
  await updateRecords(write, records, { removedAt: write.now });
}

async function updateRecords(
  write: Write,
  records: StoredRecord[],
  changes: Updateable<ServiceRecords>,
): Promise<void> {
  await write.db
    .updateTable('serviceRecords')
    .set({ ...changes, version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(records.map((record) => record.id)))
    .execute();
  const assetIds = records.map((record) => record.assetId);
  await recomputeService(write, assetIds);
  const oldTimes = records.map((record) => record.doneAt);
  const since = earliest([write.now, changes.doneAt ?? write.now, ...oldTimes]);
  await recountServiceTasks(write, assetIds, since);
}

function getStoredRecord(write: Write, id: string): Promise<StoredRecord> {
  return write.db
    .selectFrom('serviceRecords')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .where('removedAt', 'is', null)
    .executeTakeFirstOrThrow(() => errors.notFound('service record'));
}
