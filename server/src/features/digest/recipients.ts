import type { Member } from '@tracking/domain/schemas/member';
import { logEdit } from '../../db/change-log.ts';
import type { Database } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';
import { selectMembers } from '../members/read-members.ts';

export function listRecipients(db: Database, companyId: string): Promise<Member[]> {
  return selectMembers(db, companyId)
    .where('role', '=', 'admin')
    .where('active', '=', true)
    .where('authUserId', 'is not', null)
    .where('wantsDigest', '=', true)
    .execute();
}

export async function getWantsDigest(db: Database, member: Member): Promise<boolean> {
  const { wantsDigest } = await db
    .selectFrom('members')
    .select('wantsDigest')
    .where('companyId', '=', member.companyId)
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return wantsDigest;
}

export async function setWantsDigest(
  write: Write,
  member: Member,
  wantsDigest: boolean,
): Promise<void> {
  const before = { id: member.id, wantsDigest: await getWantsDigest(write.db, member) };
  await write.db
    .updateTable('members')
    .set({ wantsDigest })
    .where('companyId', '=', member.companyId)
    .where('id', '=', member.id)
    .execute();
  await logEdit(write, 'member', before, { wantsDigest });
}
