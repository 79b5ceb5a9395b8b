import type { ListedMember, MemberQuery } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import type { Services } from '../../services.ts';
import { MEMBER_COLUMNS } from './read-members.ts';

export async function listMembers(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  companyId: string,
  { q, active, cursor, limit }: MemberQuery,
): Promise<Page<ListedMember>> {
  let members = db
    .selectFrom('members')
    .leftJoin('invites', (join) =>
      join
        .onRef('invites.companyId', '=', 'members.companyId')
        .onRef('invites.memberId', '=', 'members.id'),
    )
    .select(MEMBER_COLUMNS)
    // A trigger on the scans table keeps `lastScannedAt`.
    .select(['lastScannedAt', 'invites.expiresAt as inviteExpiresAt'])
    .where('members.companyId', '=', companyId);
  if (active !== undefined) members = members.where('active', '=', active);
  if (q) members = members.where(sql`strpos(lower(concat(name, ' ', email)), lower(${q}))`, '>', 0);
  if (cursor) members = members.where('email', '>', decodeCursor(cursor, sortKey));

  const rows = await members
    .orderBy('email')
    .limit(limit + 1)
    .execute();
  const now = clock.now();
  const listed = rows.map((row) => ({ ...row, standing: standingOf(row, now) }));
  return toPage(listed, limit, (member) => member.email);
}

function standingOf(
  { authUserId, active, inviteExpiresAt }: Omit<ListedMember, 'standing'>,
  now: Instant,
): ListedMember['standing'] {
  if (authUserId !== null) return active ? 'active' : 'deactivated';
  if (inviteExpiresAt === null) return 'inviteCancelled';
  return inviteExpiresAt > now ? 'invited' : 'inviteExpired';
}
