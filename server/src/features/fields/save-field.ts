import { FIELD_LABELS, FIELDS_OF } from '@tracking/domain/import/fields';
import {
  MAX_EXTRA_FIELDS,
  type ExtraField,
  type ExtraFieldEdit,
  type NewExtraField,
} from '@tracking/domain/schemas/extra-field';
import { nameKey } from '@tracking/domain/text';
import { sql } from 'kysely';
import { logAction, logCreations, logEdit } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { changesOf } from '../../db/edits.ts';
import { newRecordId } from '../../db/new-record-id.ts';
import { TABLE_OF } from '../../db/record-tables.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getField, listFieldsOf } from './read-fields.ts';

export async function createField(
  write: Write,
  { id: chosenId, version, options = [], ...given }: NewExtraField,
): Promise<string> {
  const field = { ...given, options, id: await newRecordId(write, { id: chosenId, version }) };
  checkName(field);
  checkOptions(field);
  const others = await listFieldsOf(write, field.recordType);
  if (others.length >= MAX_EXTRA_FIELDS) {
    const message = `There can be ${MAX_EXTRA_FIELDS} extra fields at most. Delete one first.`;
    throw errors.invalid({ name: message });
  }

  await write.db
    .insertInto('extraFields')
    .values({ ...field, companyId: write.companyId, nameKey: nameKey(field.name) })
    .execute();
  await logCreations(write, 'field', [forLog(field)]);
  return field.id;
}

export async function editField(write: Write, id: string, edit: ExtraFieldEdit): Promise<void> {
  const before = await getField(write, id);
  const changes = changesOf(before, edit);
  if (Object.keys(changes).length === 0) return;
  const after = { ...before, ...changes };
  // A field keeps a name that a later release has given to one of the record's own.
  if ('name' in changes) checkName(after);
  checkOptions(after);
  await checkChoicesInUse(write, before, after.options);

  await write.db
    .updateTable('extraFields')
    .set({ ...changes, nameKey: nameKey(after.name), version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logEdit(write, 'field', forLog(before), forLog(after));
  if ('forEveryone' in changes) await resetPhones(write);
}

export async function deleteField(write: Write, id: string): Promise<void> {
  const field = await getField(write, id);
  await write.db
    .updateTable('extraFields')
    .set({ deletedAt: write.now, version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .execute();
  await logAction(write, 'deleted', 'field', field, { deletedAt: write.now });
  await resetPhones(write);
}

function checkName({ recordType, name }: Pick<ExtraField, 'recordType' | 'name'>): void {
  // A file could not tell two columns of one name apart.
  const ownNames = FIELDS_OF[TABLE_OF[recordType]].map((field) => nameKey(FIELD_LABELS[field]));
  if (ownNames.includes(nameKey(name))) {
    throw errors.conflict('name', 'There is already a field with this name.');
  }
}

function checkOptions({ type, options }: Pick<ExtraField, 'type' | 'options'>): void {
  if (type === 'choice' && options.length === 0) {
    throw errors.invalid({ options: 'Give at least one choice.' });
  }
  if (type !== 'choice' && options.length > 0) {
    throw errors.invalid({ options: 'Only a choice from a list has choices.' });
  }
}

async function checkChoicesInUse(write: Write, field: ExtraField, kept: string[]): Promise<void> {
  const dropped = field.options.filter((option) => !kept.includes(option));
  if (dropped.length === 0) return;
  const choice = sql<string>`extra ->> ${field.id}`;
  const inUse = await write.db
    .selectFrom(TABLE_OF[field.recordType])
    .select(choice.as('choice'))
    .where('companyId', '=', write.companyId)
    .where(choice, '=', anyOf(dropped))
    .$if(field.recordType === 'asset', (query) => query.where(sql<boolean>`deleted_at is null`))
    .limit(1)
    .executeTakeFirst();
  if (inUse) {
    const message = `"${inUse.choice}" is in use. Change the ${TABLE_OF[field.recordType]} that have it first.`;
    throw errors.conflict('options', message);
  }
}

/** What phones may hold of every record has changed, so they download their lists again. */
async function resetPhones(write: Write): Promise<void> {
  await write.db
    .updateTable('companyCounters')
    .set({ syncEpoch: sql`default` })
    .where('companyId', '=', write.companyId)
    .execute();
}

function forLog({ options, ...field }: { id: string; options: string[] }): {
  id: string;
  options: string | null;
} {
  return { ...field, options: options.length > 0 ? options.join(', ') : null };
}
