import type { Assignee } from '@tracking/domain/schemas/task';
import { mayDoTask, TASK_KINDS } from '@tracking/domain/tasks';
import type { Database } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { selectMembers } from '../members/read-members.ts';

/** Someone who is only invited has no name yet, and their address is for administrators. */
export async function listAssignees(db: Database, companyId: string): Promise<Assignee[]> {
  const members = await selectMembers(db, companyId)
    .where('active', '=', true)
    .orderBy('name')
    .orderBy('id')
    .execute();
  return members.flatMap((member) => {
    const { id, name } = member;
    const kinds = TASK_KINDS.filter((kind) => mayDoTask(member, kind));
    return name === null ? [] : { id, name, kinds };
  });
}

export async function checkAssignee(write: Write, id: string | null | undefined): Promise<void> {
  if (!id) return;
  const member = await selectMembers(write.db, write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.unknownReference('assigneeId', 'user'));
  if (!member.active) throw errors.conflict('assigneeId', 'This user is deactivated.');
}
