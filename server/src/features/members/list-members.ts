import type { ListedMember, MailStatus, MemberQuery } from '@tracking/domain/schemas/member';
import type { Page } from '@tracking/domain/schemas/page';
import { matchesSearch, searchTextOf } from '@tracking/domain/search';
import { compareNames } from '@tracking/domain/sort-order';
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

  // Members are few, so all are read, rather than keep columns to search and sort them by.
  const rows = await members.execute();
  const last = cursor && decodeCursor(cursor, sortKey);
  const found = rows
    .filter(({ name, email }) => matchesSearch(searchTextOf([name, email]), q ?? ''))
    .filter(({ email }) => !last || compareNames(email, last) > 0)
    .toSorted((one, other) => compareNames(one.email, other.email));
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
