// A year is copied outside the company's writes, so that scans need not wait for it. This lock keeps
// the writes that depend on what is filed from running beside that copy, which they cannot see yet.
import { sql, type RawBuilder, type Transaction } from 'kysely';
import type { DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

/** Waits for such a write to commit, and keeps others out until the transaction ends. */
export async function lockForFiling(db: Transaction<DB>, companyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${lockKeyOf(companyId)})`.execute(db);
}

/**
 * Call it first in any write that reads the filed years or their copies. It refuses and does not
 * wait, because scans would be waiting behind it.
 */
export async function refuseWhileFiling({ db, companyId }: Write): Promise<void> {
  const lock = sql<boolean>`pg_try_advisory_xact_lock_shared(${lockKeyOf(companyId)})`;
  const { isFree } = await db.selectNoFrom(lock.as('isFree')).executeTakeFirstOrThrow();
  if (!isFree) {
    throw errors.conflict('year', 'A year is being marked as filed. Try again in a moment.');
  }
}

function lockKeyOf(companyId: string): RawBuilder<number> {
  return sql`hashtextextended(${`filing ${companyId}`}, 0)`;
}
