import type { Member } from '@tracking/domain/schemas/member';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';

export const MEMBER_COLUMNS = [
  'members.id',
  'members.version',
  'members.companyId',
  'members.authUserId',
  'members.email',
  'members.name',
  'members.role',
  'members.canEdit',
  'members.canAddLocations',
  'members.canModifyAssets',
  'members.active',
] as const;

export function selectMembers(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'members', Member> {
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('companyId', '=', companyId);
}

export async function listMembers(
  db: Database,
  companyId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Member>> {
  let members = selectMembers(db, companyId);
  if (cursor) members = members.where('email', '>', decodeCursor(cursor, sortKey));

  const rows = await members
    .orderBy('email')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (member) => member.email);
}
