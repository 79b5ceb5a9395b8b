import type { Company } from '@tracking/domain/schemas/company';
import type { ChangeQuery, LoggedChange } from '@tracking/domain/schemas/history';
import type { Page } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { isWithinDates } from '../../db/date-range.ts';
import { nameOf } from '../../db/names.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { findRecordNames } from './record-names.ts';

type StoredChange = Omit<LoggedChange, 'names'>;

/** The change log, last change first. */
export async function listChanges(
  db: Database,
  company: Company,
  { recordId, recordType, memberId, cursor, limit, ...dates }: ChangeQuery,
): Promise<Page<LoggedChange>> {
  let changes = db
    .selectFrom('changes')
    .select(['changedAt', 'memberId', 'recordType', 'recordId', 'action'])
    .select([
      sql<string>`id::text`.as('id'),
      sql.ref<LoggedChange['fields']>('fields').as('fields'),
      nameOf('members', company.id, 'changes.memberId').as('memberName'),
    ])
    .where('companyId', '=', company.id)
    .where(isWithinDates('changedAt', dates, company.timeZone));
  if (recordId) changes = changes.where('recordId', '=', recordId);
  if (recordType) changes = changes.where('recordType', '=', recordType);
  if (memberId) changes = changes.where('memberId', '=', memberId);
  if (cursor) changes = changes.where('changes.id', '<', decodeCursor(cursor, z.int()));

  const rows = await changes
    .orderBy('changes.id', 'desc')
    .limit(limit + 1)
    .execute();
  const names = await findRecordNames(db, company.id, rows.flatMap(recordIdsIn));
  const named = rows.map((change) => withNames(change, names));
  return toPage(named, limit, (change) => Number(change.id));
}

function recordIdsIn({ recordId, fields: { accountId, locationId } }: StoredChange): string[] {
  const ids = [recordId, accountId?.to, locationId?.from, locationId?.to];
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
