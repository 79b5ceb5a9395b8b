import type { ServiceRecordEdit } from '@tracking/domain/schemas/service';
import { dateIn } from '@tracking/domain/time';
import type { Selectable, Updateable } from 'kysely';
import { logAction } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import type { ServiceRecords } from '../../db/tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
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
  await updateRecord(write, before, changes);
}

export async function removeRecord(write: Write, id: string): Promise<void> {
  const record = await getStoredRecord(write, id);
  const asset = { id: record.assetId };
  await logAction(write, 'removedService', 'asset', asset, loggedFields(write, record));
  await updateRecord(write, record, { removedAt: write.now });
}

async function updateRecord(
  write: Write,
  { id, assetId }: StoredRecord,
  changes: Updateable<ServiceRecords>,
): Promise<void> {
  await write.db
    .updateTable('serviceRecords')
    .set({ ...changes, version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await recomputeService(write, [assetId]);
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
