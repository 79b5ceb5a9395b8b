import { extraFieldIdIn } from '@tracking/domain/extra-values';
import type { Company } from '@tracking/domain/schemas/company';
import type { ChangeQuery, LoggedChange } from '@tracking/domain/schemas/history';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { nameOf } from '../../db/names.ts';
import { findRecordNames } from '../../db/record-names.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';

type StoredChange = Omit<LoggedChange, 'names'>;

/** The change log, last change first. */
export async function listChanges(
  db: Database,
  company: Company,
  { cursor, limit, ...filter }: ChangeQuery,
): Promise<Page<LoggedChange>> {
  let changes = matchingChanges(db, company, filter)
    .select(['changedAt', 'memberId', 'recordType', 'recordId', 'action'])
    .select([
      sql<string>`id::text`.as('id'),
      sql.ref<LoggedChange['fields']>('fields').as('fields'),
      nameOf('members', company.id, 'changes.memberId').as('memberName'),
    ]);
  if (cursor) changes = changes.where('changes.id', '<', decodeCursor(cursor, z.int()));

  const rows = await changes
    .orderBy('changes.id', 'desc')
    .limit(limit + 1)
    .execute();
  const names = await findRecordNames(db, company.id, rows.flatMap(recordIdsIn));
  const named = rows.map((change) => withNames(change, names));
  return toPage(named, limit, (change) => Number(change.id));
}

export function matchingChanges(
  db: Database,
  company: Company,
  { recordId, recordType, memberId, ...dates }: Omit<ChangeQuery, keyof PageQuery>,
): SelectQueryBuilder<DB, 'changes', object> {
  let changes = db
    .selectFrom('changes')
    .where('companyId', '=', company.id)
    .where(isWithinDates('changedAt', dates, company.timeZone));
  if (recordId) {
    // A record's log includes those of the records that were merged into it.
    const mergedIds = sql`array(
      select id from removed_records where company_id = ${company.id} and merged_into_id = ${recordId}
    )`;
    changes = changes.where('recordId', '=', sql<string>`any(${mergedIds} || ${recordId}::uuid)`);
  }
  if (recordType) changes = changes.where('recordType', '=', recordType);
  if (memberId) changes = changes.where('memberId', '=', memberId);
  return changes;
}

function recordIdsIn({ recordId, fields }: StoredChange): string[] {
  const { accountId, locationId, driverId } = fields;
  const extraFieldIds = Object.keys(fields).map(extraFieldIdIn);
  const ids = [
    recordId,
    accountId?.from,
    accountId?.to,
    locationId?.from,
    locationId?.to,
    driverId?.from,
    driverId?.to,
    ...extraFieldIds,
  ];
  return ids.filter((id) => typeof id === 'string');
}

function withNames(change: StoredChange, allNames: Map<string, string>): LoggedChange {
  const names: LoggedChange['names'] = {};
  for (const id of recordIdsIn(change)) {
    const name = allNames.get(id);
    if (name !== undefined) names[id] = name;
  }
  return { ...change, names };
}
