import { can } from '@tracking/domain/permissions';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import type { ServiceRecord, ServiceRecordQuery } from '@tracking/domain/schemas/service';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { nameOf } from '../../db/names.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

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
  member: Member,
  { assetId, cursor, limit }: ServiceRecordQuery,
): Promise<Page<ServiceRecord>> {
  let records = selectRecords(db, member);
  if (assetId) records = records.where('assetId', '=', assetId);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    records = records.where(sql<boolean>`(done_at, id) < (${last.doneAt}, ${last.id})`);
  }

  const rows = await records
    .orderBy('doneAt', 'desc')
    .orderBy('serviceRecords.id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (record) => ({ doneAt: record.doneAt, id: record.id }));
}
