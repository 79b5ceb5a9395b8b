import type { Member, MemberEdit } from '@tracking/domain/schemas/member';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { unassignTasksOf } from '../task-progress/follow-records.ts';
import { getMember, MEMBER_COLUMNS, selectMembers } from './read-members.ts';

export async function editMember(write: Write, id: string, edit: MemberEdit): Promise<Member> {
  const before = await getMember(write.db, write.companyId, id);
  const changes = changesOf(before, edit);

  const member = await write.db
    .updateTable('members')
    .set({ ...changes, version: nextVersion })
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();

  if (!(await hasAdministrator(write))) {
    const field = member.active ? 'role' : 'active';
    throw errors.conflict(field, 'This is the last administrator. Appoint another one first.');
  }
  if (!member.active) {
    await revokeAccess(write, id);
    await unassignTasksOf(write, id);
  }

  await logEdit(write, 'member', before, changes);
  return member;
}

async function revokeAccess({ db, companyId }: Write, memberId: string): Promise<void> {
  for (const table of ['sessions', 'invites'] as const) {
    await db
      .deleteFrom(table)
      .where('companyId', '=', companyId)
      .where('memberId', '=', memberId)
      .execute();
  }
}

/** An administrator who is only invited does not count: they may never accept. */
async function hasAdministrator(write: Write): Promise<boolean> {
  const administrator = await selectMembers(write.db, write.companyId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('authUserId', 'is not', null)
    .executeTakeFirst();
  return administrator !== undefined;
}
