import { can } from '@tracking/domain/permissions';
import type { ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { Member } from '@tracking/domain/schemas/member';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { CompanyScope, Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

/** In the order in which they were added. */
function selectFields({
  db,
  companyId,
}: CompanyScope): SelectQueryBuilder<DB, 'extraFields', ExtraField> {
  return db
    .selectFrom('extraFields')
    .select(['id', 'version', 'recordType', 'name', 'type', 'forEveryone', 'options'])
    .where('companyId', '=', companyId)
    .where('deletedAt', 'is', null)
    .orderBy('position');
}

export function getField(scope: CompanyScope, id: string): Promise<ExtraField> {
  return selectFields(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('field'));
}

export function listFieldsOf(
  scope: CompanyScope,
  recordType: ExtraField['recordType'],
): Promise<ExtraField[]> {
  return selectFields(scope).where('recordType', '=', recordType).execute();
}

export function listVisibleFields(db: Database, member: Member): Promise<ExtraField[]> {
  return selectFields({ db, companyId: member.companyId })
    .$if(!can(member, 'seeCost'), (query) => query.where('forEveryone', '=', true))
    .execute();
}

/** A record's `extra` column, without deleted fields and those that the member may not see. */
export function visibleExtra(member: Member): RawBuilder<ExtraValues> {
  return sql`extra - ${hiddenFieldIds(member)}`;
}

export function hiddenFieldIds(member: Member): RawBuilder<string[]> {
  if (can(member, 'seeCost')) return deletedFieldIds(member.companyId);
  return sql`array(
    select id::text from extra_fields
    where company_id = ${member.companyId} and (deleted_at is not null or not for_everyone)
  )`;
}

export function deletedFieldIds(companyId: string): RawBuilder<string[]> {
  return sql`array(
    select id::text from extra_fields where company_id = ${companyId} and deleted_at is not null
  )`;
}
