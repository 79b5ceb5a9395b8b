import { sql } from 'kysely';
import type { ChangeAction, RecordType } from './tables.ts';
import type { Write } from './write.ts';

export interface Change {
  recordType: RecordType;
  recordId: string;
  action: ChangeAction;
  /** The record as it was. Left out for a new one. */
  before?: object;
  /** The fields that were set. Those that are as before are not logged. */
  after: object;
}

export async function logCreation(
  write: Write,
  recordType: RecordType,
  recordId: string,
  fields: object,
): Promise<void> {
  await logChanges(write, [{ recordType, recordId, action: 'created', after: fields }]);
}

export async function logEdit(
  write: Write,
  recordType: RecordType,
  before: { id: string },
  after: object,
): Promise<void> {
  await logChanges(write, [{ recordType, recordId: before.id, action: 'edited', before, after }]);
}

export async function logChanges(write: Write, changes: Change[]): Promise<void> {
  const rows = changes
    .map(({ before = {}, after, ...change }) => ({ ...change, fields: differences(before, after) }))
    .filter(({ fields }) => Object.keys(fields).length > 0);
  if (rows.length === 0) return;

  await sql`
    insert into changes (company_id, member_id, changed_at, record_type, record_id, action, fields)
    select ${write.companyId}, ${write.memberId}, ${write.now}, type, id, action, fields::jsonb
    from unnest(
      ${rows.map((row) => row.recordType)}::record_type[],
      ${rows.map((row) => row.recordId)}::uuid[],
      ${rows.map((row) => row.action)}::change_action[],
      -- A line for each change, which saves escaping every quote for an array.
      string_to_array(${rows.map((row) => JSON.stringify(row.fields)).join('\n')}, chr(10))
    ) as new (type, id, action, fields)
  `.execute(write.db);
}

function differences(before: object, after: object): Record<string, unknown> {
  const oldValues = new Map<string, unknown>(Object.entries(before));
  const fields: Record<string, unknown> = {};
  for (const [field, to] of Object.entries<unknown>({ ...after })) {
    const from = oldValues.get(field) ?? null;
    if (to !== undefined && to !== from) fields[field] = { from, to };
  }
  // Half a pin names no place, so the coordinate that stayed is logged with the one that changed.
  if ('lat' in fields || 'lng' in fields) {
    fields.lat ??= { from: oldValues.get('lat'), to: oldValues.get('lat') };
    fields.lng ??= { from: oldValues.get('lng'), to: oldValues.get('lng') };
  }
  return fields;
}
