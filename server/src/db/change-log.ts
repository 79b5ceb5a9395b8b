import { extraFieldPath } from '@tracking/domain/extra-values';
import type { ExtraChanges } from '@tracking/domain/schemas/extra-field';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import { sql } from 'kysely';
import type { Database } from './database.ts';
import type { ChangeAction, RecordType } from './tables.ts';
import type { Write } from './write.ts';

export interface Change {
  recordType: RecordType;
  recordId: string;
  action: ChangeAction;
  /** The record as it was. Left out for a new one. */
  before?: object;
  /** The fields that were set, or the action's details. Unchanged fields are not logged. */
  after: object;
}

export async function logCreations<Created extends { id: string }>(
  write: Write,
  recordType: RecordType,
  records: Created[],
): Promise<void> {
  await logChanges(
    write,
    records.map(({ id, ...after }) => ({ recordType, recordId: id, action: 'created', after })),
  );
}

export async function logEdit(
  write: Write,
  recordType: RecordType,
  before: { id: string },
  after: object,
): Promise<void> {
  await logChanges(write, [{ recordType, recordId: before.id, action: 'edited', before, after }]);
}

/** Logs something other than a plain edit, such as filing a tax year. */
export async function logAction(
  write: Write,
  action: ChangeAction,
  recordType: RecordType,
  before: { id: string },
  details: object,
): Promise<void> {
  await logChanges(write, [{ recordType, recordId: before.id, action, before, after: details }]);
}

export async function logChanges(write: Write, changes: Change[]): Promise<void> {
  const rows = changes.flatMap(({ before = {}, after, ...change }) => {
    const fields = differences(before, after);
    if (Object.keys(fields).length === 0) return [];
    return { ...change, fields };
  });
  if (rows.length === 0) return;
  await sql`
    insert into changes (company_id, member_id, changed_at, record_type, record_id, action, fields)
    select ${write.companyId}, ${write.memberId}, ${write.now}, batch.*
    from json_to_recordset(${JSON.stringify(rows)})
      as batch ("recordType" record_type, "recordId" uuid, action change_action, fields jsonb)
  `.execute(write.db);
}

/** The fields of `after` that differ from `before`, as the log stores them. */
export function differences(before: object, after: object): LoggedChange['fields'] {
  const oldValues = valuesByField(before);
  const fields: LoggedChange['fields'] = {};
  for (const [field, to] of valuesByField(after)) {
    const from = oldValues.get(field) ?? null;
    if (to !== undefined && to !== from) fields[field] = { from, to };
  }
  // A pin needs both coordinates, so an unchanged one is logged beside the one that changed.
  if ('lat' in fields || 'lng' in fields) {
    fields.lat ??= { from: oldValues.get('lat'), to: oldValues.get('lat') };
    fields.lng ??= { from: oldValues.get('lng'), to: oldValues.get('lng') };
  }
  return fields;
}

/** Each extra field is logged by itself, like the record's own. */
function valuesByField({ extra = {}, ...own }: { extra?: ExtraChanges }): Map<string, unknown> {
  const values = new Map<string, unknown>(Object.entries(own));
  for (const [id, value] of Object.entries(extra)) values.set(extraFieldPath(id), value);
  return values;
}

/** The id of the company's last logged change, or 0. */
export async function readLogPosition(db: Database, companyId: string): Promise<number> {
  const lastChange = await db
    .selectFrom('changes')
    .select('id')
    .where('companyId', '=', companyId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return lastChange?.id ?? 0;
}
