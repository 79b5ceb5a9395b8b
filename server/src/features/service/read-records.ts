import { can } from '@tracking/domain/permissions';
import type { Identity } from '@tracking/domain/schemas/auth';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  ListedServiceRecord,
  ServiceRecord,
  ServiceRecordQuery,
} from '@tracking/domain/schemas/service';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { locationOfWorkSql } from '../../db/location-of-work.ts';
import { nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { matchingRecords } from './filter-records.ts';

const positionSchema = z.object({ doneAt: instant, id });

/** The company's records that were not removed, with the fields that the member may see. */
function selectRecords(
  db: Database,
  member: Member,
): SelectQueryBuilder<DB, 'serviceRecords', ServiceRecord> {
  return db
    .selectFrom('serviceRecords')
    .select(['id', 'id as clientId', 'version', 'assetId', 'kind', 'doneAt', 'note'])
    .select(['workingAgain', 'imported', 'memberId'])
    .select(nameOf('members', member.companyId, 'serviceRecords.memberId').as('memberName'))
    .$if(can(member, 'seeServiceCost'), (query) => query.select('costCents'))
    .where('companyId', '=', member.companyId)
    .where('removedAt', 'is', null);
}

export function getRecord(db: Database, member: Member, recordId: string): Promise<ServiceRecord> {
  return selectRecords(db, member)
    .where('id', '=', recordId)
    .executeTakeFirstOrThrow(() => errors.notFound('service record'));
}

export async function listRecords(
  db: Database,
  { member, company }: Identity,
  { cursor, limit, ...filter }: ServiceRecordQuery,
): Promise<Page<ListedServiceRecord>> {
  let records = matchingRecords(db, company, filter).select(['id', 'doneAt']);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    records = records.where(sql<boolean>`(done_at, id) < (${last.doneAt}, ${last.id})`);
  }

  const rows = await records
    .orderBy('doneAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (position) => position);
  const ids = page.items.map((record) => record.id);
  return { ...page, items: await readListedRecords(db, member, ids) };
}

/** Newest first. */
export async function readListedRecords(
  db: Database,
  member: Member,
  ids: string[],
): Promise<ListedServiceRecord[]> {
  const { companyId } = member;
  const records = selectRecords(db, member)
    .select(locationOfWorkSql(companyId).as('locationId'))
    .where('id', '=', anyOf(ids));

  const { rows } = await sql<ListedServiceRecord>`
    select records.*, assets.name as asset_name, code as asset_code, make, model,
      locations.name as location_name, account_id,
      ${nameOf('accounts', companyId, 'locations.accountId')} as account_name
    from ${records} as records
      join assets on assets.company_id = ${companyId} and assets.id = asset_id
      join locations on locations.company_id = ${companyId} and locations.id = records.location_id
    order by done_at desc, records.id desc
  `.execute(db);
  return rows;
}
