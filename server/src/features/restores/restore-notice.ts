import type { Member } from '@tracking/domain/schemas/member';
import type { RestoreNotice } from '@tracking/domain/schemas/restore';
import type { Instant } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import type { Write } from '../../db/write.ts';

export async function getRestoreNotice(db: Database, member: Member): Promise<RestoreNotice> {
  const notice = await db
    .selectFrom('restoreNotices')
    .select('memberId')
    .where('companyId', '=', member.companyId)
    .where('memberId', '=', member.id)
    .executeTakeFirst();
  return { restoredTo: notice ? await getLastRestoredTo(db, member.companyId) : null };
}

export async function getLastRestoredTo(db: Database, companyId: string): Promise<Instant> {
  const { restoredTo } = await db
    .selectFrom('restores')
    .select('restoredTo')
    .where('companyId', '=', companyId)
    .orderBy('changeSeq', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return restoredTo;
}

/** Dismisses it only for the caller, so an administrator reactivated by the restore can't hide it. */
export async function dismissRestoreNotice({ db, companyId, memberId }: Write): Promise<void> {
  await db
    .deleteFrom('restoreNotices')
    .where('companyId', '=', companyId)
    .where('memberId', '=', memberId)
    .execute();
}
