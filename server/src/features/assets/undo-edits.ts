import { extraFieldIdIn, extraValueSchema } from '@tracking/domain/extra-values';
import {
  sharedFieldsSchema,
  type BulkResult,
  type SharedFields,
} from '@tracking/domain/schemas/bulk-assets';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { LoggedChange } from '@tracking/domain/schemas/history';
import type { Member } from '@tracking/domain/schemas/member';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { requirePermission } from '../../http/access.ts';
import { listFieldsOf } from '../fields/read-fields.ts';
import { giveValues, hasValues } from './bulk-edit.ts';
import { loadChosenAssets, skipSome } from './chosen-assets.ts';

type LoggedFields = LoggedChange['fields'];

interface Edit {
  from: SharedFields;
  to: SharedFields;
}

const NOT_UNDOABLE = 'Give the changeIds of an edit of many assets.';

/** Puts back what these entries of the change log replaced. It never undoes a later change. */
export async function undoEdits(
  write: Write,
  member: Member,
  changeIds: string[],
): Promise<BulkResult> {
  const edits = await loadEdits(write, changeIds);
  if ([...edits.values()].some(({ to }) => to.useTaxPaid !== undefined)) {
    requirePermission(member, 'administer');
  }
  const extraFields = await listFieldsOf(write, 'asset');

  const assets = await loadChosenAssets(write, [...edits.keys()]);
  const { allowed, skipped } = skipSome(assets, (asset) => {
    const { from = {}, to = {} } = edits.get(asset.id) ?? {};
    if (hasValues(asset, from)) return undefined;
    if (!hasValues(asset, to)) return 'It has been changed again since.';
    return fitsExtraFields(from, extraFields)
      ? undefined
      : 'Its field no longer takes the old value.';
  });

  const result = await giveValues(write, allowed, ({ id }) => edits.get(id)?.from ?? {});
  return { changedIds: result.changedIds, skipped: [...skipped, ...result.skipped] };
}

/** By the asset's id. */
async function loadEdits(write: Write, changeIds: string[]): Promise<Map<string, Edit>> {
  const changes = await write.db
    .selectFrom('changes')
    .select(['recordId', sql.ref<LoggedFields>('fields').as('fields')])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(changeIds.map(Number)))
    .where('recordType', '=', 'asset')
    .where('action', '=', 'edited')
    .orderBy('id')
    .execute();

  const edits = new Map<string, Edit>();
  for (const { recordId, fields } of changes) {
    edits.set(recordId, { from: valuesOf(fields, 'from'), to: valuesOf(fields, 'to') });
  }
  if (edits.size < new Set(changeIds).size) throw errors.invalid({ changeIds: NOT_UNDOABLE });
  return edits;
}

function valuesOf(fields: LoggedFields, side: keyof Edit): SharedFields {
  const own: Record<string, unknown> = {};
  const extra: Record<string, unknown> = {};
  for (const [path, change] of Object.entries(fields)) {
    const extraFieldId = extraFieldIdIn(path);
    if (extraFieldId !== null) extra[extraFieldId] = change[side];
    else if (path in sharedFieldsSchema.shape) own[path] = change[side];
    else throw errors.invalid({ changeIds: NOT_UNDOABLE });
  }
  // Each was stored in that field, so it has the field's type.
  return { ...own, extra } as SharedFields;
}

function fitsExtraFields({ extra = {} }: SharedFields, fields: ExtraField[]): boolean {
  return Object.entries(extra).every(([id, value]) => {
    const field = fields.find((candidate) => candidate.id === id);
    return field !== undefined && extraValueSchema(field).safeParse(value).success;
  });
}
