import type { Member } from '@tracking/domain/schemas/member';
import { logEdit } from '../../db/change-log.ts';
import type { Database } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';

export function listRecipients({ db, companyId }: Write): Promise<{ email: string }[]> {
  return db
    .selectFrom('members')
    .select('email')
    .where('companyId', '=', companyId)
    .where('active', '=', true)
    .where('wantsFaultMail', '=', true)
    .execute();
}

export async function getWantsFaultMail(db: Database, member: Member): Promise<boolean> {
  const { wantsFaultMail } = await db
    .selectFrom('members')
    .select('wantsFaultMail')
    .where('companyId', '=', member.companyId)
    .where('id', '=', member.id)
    .executeTakeFirstOrThrow();
  return wantsFaultMail;
}

export async function setWantsFaultMail(
  write: Write,
  member: Member,
  wantsFaultMail: boolean,
): Promise<void> {
  const before = { id: member.id, wantsFaultMail: await getWantsFaultMail(write.db, member) };
  await write.db
    .updateTable('members')
    .set({ wantsFaultMail })
    .where('companyId', '=', member.companyId)
    .where('id', '=', member.id)
    .execute();
  await logEdit(write, 'member', before, { wantsFaultMail });
}
