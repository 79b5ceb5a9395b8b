import { can } from '@tracking/domain/permissions';
import { ASSET_FIELDS, fieldNames, fieldsVisibleTo } from '@tracking/domain/record-fields';
import type { AssetEdit } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';
import { listVisibleFields } from '../fields/read-fields.ts';

/** They are refused even when unchanged, or the answer would confirm a guess at their value. */
export async function refuseHiddenFields(
  db: Database,
  member: Member,
  edit: AssetEdit,
): Promise<void> {
  const visible = fieldsVisibleTo(member, ASSET_FIELDS);
  const given = fieldNames(ASSET_FIELDS).filter((name) => edit[name] !== undefined);
  if (given.some((name) => !visible.includes(name))) throw errors.forbidden();

  if (edit.extra === undefined || can(member, 'seeCost')) return;
  const visibleIds = (await listVisibleFields(db, member)).map(({ id }) => id);
  if (Object.keys(edit.extra).some((id) => !visibleIds.includes(id))) throw errors.forbidden();
}
