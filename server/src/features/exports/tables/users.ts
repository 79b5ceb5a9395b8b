import {
  GRANTS,
  hasGrant,
  kindOfRole,
  ROLE_NAMES,
  STANDING_NAMES,
} from '@tracking/domain/member-words';
import type { ListedMember, MemberQuery } from '@tracking/domain/schemas/member';
import { listMembers } from '../../members/list-members.ts';
import { text, time, yesOrNo, type Column } from '../columns.ts';
import { rowsAtOnce } from '../rows.ts';
import type { ExportContext, Table } from '../table.ts';

const USER: Column<ListedMember>[] = [
  text('Name', (member) => member.name),
  text('E-mail', (member) => member.email),
  text('Role', (member) => ROLE_NAMES[kindOfRole(member)]),
  ...GRANTS.map(({ grant, label }) =>
    yesOrNo<ListedMember>(label, (member) => hasGrant(member, grant)),
  ),
  text('Status', (member) => STANDING_NAMES[member.standing]),
  time('Invited until', (member) => member.inviteExpiresAt),
  time('Last scan', (member) => member.lastScannedAt),
];

export async function userTable(
  context: ExportContext,
  query: MemberQuery,
): Promise<Table<ListedMember>> {
  const rows = await rowsAtOnce((page) =>
    listMembers(context, context.company.id, { ...query, ...page }),
  );
  return { columns: USER, rows };
}
