import type { Member } from '@tracking/domain/schemas/member';
import type { Database } from '../src/db/database.ts';

/** Gives one administrator the notice of a restore, on a server that other tests are using too. */
export async function noteRestore(db: Database, { companyId, id }: Member): Promise<void> {
  const restoredTo = '2026-03-01T02:00:00.000Z';
  await db.insertInto('restores').values({ companyId, changeSeq: 0, restoredTo }).execute();
  await db.insertInto('restoreNotices').values({ companyId, memberId: id }).execute();
}
