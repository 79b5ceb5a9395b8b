import { isDeepStrictEqual } from 'node:util';
import { fieldNames } from '@tracking/domain/record-fields';
import { sql } from 'kysely';
import { readLogPosition } from '../../../db/change-log.ts';
import { anyOf } from '../../../db/conditions.ts';
import type { Database } from '../../../db/database.ts';
import { TABLE_OF } from '../../../db/record-tables.ts';
import type { RecordType } from '../../../db/tables.ts';
import type { Write } from '../../../db/write.ts';
import { fingerprintOf, scanCountOf, type CreatedType } from './fingerprints.ts';
import { LOAD_VALUES, type EditedType, type Values } from './record-values.ts';

interface Recording {
  write: Write;
  importId: string;
  /** Another connection than the write's, which therefore still sees the records as they were. */
  outside: Database;
}

interface LoggedRecord {
  recordType: RecordType;
  recordId: string;
  isNew: boolean;
}

/**
 * Runs `store`, and keeps what an undo must know of each record that it logged. It reads only the
 * change log, so a new kind of write needs no code of its own to be undone.
 */
export async function recordChunk<Result>(
  recording: Recording,
  store: () => Promise<Result>,
): Promise<Result> {
  const { db, companyId } = recording.write;
  const lastChangeId = await readLogPosition(db, companyId);
  const result = await store();
  const logged = await listLoggedSince(recording.write, lastChangeId);

  function idsOf(recordType: RecordType, isNew: boolean): string[] {
    return logged
      .filter((record) => record.recordType === recordType && record.isNew === isNew)
      .map(({ recordId }) => recordId);
  }
  for (const recordType of fieldNames(TABLE_OF)) {
    await recordCreations(recording, recordType, idsOf(recordType, true));
  }
  for (const recordType of fieldNames(LOAD_VALUES)) {
    const others = await renewFingerprints(recording, recordType, idsOf(recordType, false));
    await recordEdits(recording, recordType, others);
  }
  return result;
}

function listLoggedSince({ db, companyId }: Write, changeId: number): Promise<LoggedRecord[]> {
  return db
    .selectFrom('changes')
    .select(['recordType', 'recordId', sql<boolean>`bool_or(action = 'created')`.as('isNew')])
    .where('companyId', '=', companyId)
    .where('id', '>', changeId)
    .groupBy(['recordType', 'recordId'])
    .execute();
}

async function recordCreations(
  { write, importId }: Recording,
  recordType: CreatedType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await sql`
    insert into import_creations
      (company_id, import_id, record_type, record_id, fingerprint, adopted_scans)
    select company_id, ${importId}, ${recordType}, id,
      ${fingerprintOf(recordType)}, ${scanCountOf(recordType)}
    from ${sql.table(TABLE_OF[recordType])} as record
    where company_id = ${write.companyId} and id = ${anyOf(ids)}
    on conflict (company_id, import_id, record_type, record_id)
      do update set fingerprint = excluded.fingerprint
  `.execute(write.db);
}

/**
 * A later chunk may add to a record that an earlier one created. Its fingerprint follows, unless
 * someone changed the record in between. Returns the ids of all the other records.
 */
async function renewFingerprints(
  recording: Recording,
  recordType: EditedType,
  ids: string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const { write, importId, outside } = recording;
  const { rows } = await sql<{ id: string }>`
    select id from import_creations as creation
      join ${sql.table(TABLE_OF[recordType])} as record
        on (record.company_id, record.id) = (creation.company_id, creation.record_id)
    where creation.company_id = ${write.companyId} and import_id = ${importId}
      and record_type = ${recordType} and record_id = ${anyOf(ids)}
      and fingerprint = ${fingerprintOf(recordType)}
  `.execute(outside);

  const ownIds = rows.map(({ id }) => id);
  await recordCreations(recording, recordType, ownIds);
  return ids.filter((id) => !ownIds.includes(id));
}

async function recordEdits(
  { write, importId, outside }: Recording,
  recordType: EditedType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const { db, companyId } = write;
  const oldValues = await LOAD_VALUES[recordType]({ db: outside, companyId }, ids);
  const newValues = await LOAD_VALUES[recordType](write, ids);
  const edits = ids.map((id) => ({
    id,
    ...differences(oldValues.get(id) ?? {}, newValues.get(id) ?? {}),
  }));

  // If several chunks change one value, the first has what it was, and the last what it became.
  await sql`
    insert into import_edits (company_id, import_id, record_type, record_id, before, after)
    select ${companyId}, ${importId}, ${recordType}, edit.*
    from json_to_recordset(${JSON.stringify(edits)}) as edit (id uuid, before jsonb, after jsonb)
    on conflict (company_id, import_id, record_type, record_id) do update set
      before = excluded.before || import_edits.before,
      after = import_edits.after || excluded.after
  `.execute(db);
}

function differences(oldValues: Values, newValues: Values): { before: Values; after: Values } {
  const before: Values = {};
  const after: Values = {};
  for (const field of Object.keys({ ...oldValues, ...newValues })) {
    if (isDeepStrictEqual(oldValues[field], newValues[field])) continue;
    before[field] = oldValues[field] ?? null;
    after[field] = newValues[field] ?? null;
  }
  return { before, after };
}
