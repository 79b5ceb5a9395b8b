import type { Member } from '@tracking/domain/schemas/member';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { errors } from '../../errors.ts';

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
  'members.canMove',
  'members.canService',
  'members.canViewReports',
  'members.active',
] as const;

export function selectMembers(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'members', Member> {
  return db.selectFrom('members').select(MEMBER_COLUMNS).where('companyId', '=', companyId);
}

export async function getMember(db: Database, companyId: string, id: string): Promise<Member> {
  return selectMembers(db, companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('member'));
}

/** A login is active in one company at most. */
export async function findActiveMember(db: Database, loginId: string): Promise<Member | undefined> {
  return db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('authUserId', '=', loginId)
    .where('active', '=', true)
    .executeTakeFirst();
}
