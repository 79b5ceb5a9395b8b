import type { ListedMember, MailStatus, MemberQuery } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { memberSearchText, searchText } from '@tracking/domain/search';
import type { Instant } from '@tracking/domain/time';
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
    // `recordScans` keeps `lastScannedAt` up to date.
    .select(['lastScannedAt', 'invites.expiresAt as inviteExpiresAt'])
    .select(['mailStatus as inviteMailStatus', 'mailProblem as inviteMailProblem'])
    .$narrowType<{ inviteMailStatus: MailStatus | null }>()
    .where('members.companyId', '=', companyId);
  if (active !== undefined) members = members.where('active', '=', active);
  if (cursor) members = members.where('email', '>', decodeCursor(cursor, sortKey));
  // Members are few, so a search reads them all rather than keep a column of search text.
  if (!q) members = members.limit(limit + 1);

  const rows = await members.orderBy('email').execute();
  const found = q ? rows.filter((row) => memberSearchText(row).includes(searchText(q))) : rows;
  const now = clock.now();
  const listed = found.map((row) => ({ ...row, standing: standingOf(row, now) }));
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
