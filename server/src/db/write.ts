import type { Company } from '@tracking/domain/schemas/company';
import type { Instant } from '@tracking/domain/time';
import { sql, type RawBuilder, type Transaction } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { PgBoss } from 'pg-boss';
import type { Services } from '../services.ts';
import { checkAuthor, type Author } from './check-author.ts';
import { setIdleTimeout } from './hung-writers.ts';
import type { DB } from './tables.ts';

export interface Write {
  db: Transaction<DB>;
  companyId: string;
  /** The settings as they are under the lock. The caller's copy was read before it. */
  company: Company;
  memberId: string | null;
  /** Goes into `changeSeq` of every account, location and asset that this write changes. */
  seq: number;
  now: Instant;
  jobs?: PgBoss;
}

export const nextVersion: RawBuilder<number> = sql`version + 1`;

// One write runs while the next waits for the lock. The rest queue here without a connection, so
// that a busy company cannot take the whole pool from readers and from other companies.
const CONNECTIONS_PER_COMPANY = 2;
const writeQueues = new Map<string, LimitFunction>();

/**
 * Every change to a company's data goes through here. Bumping the counter locks it until the
 * commit, so a company's writes run one at a time and commit in the order of their numbers.
 * That is why a check made inside `work` still holds at the commit, and why a sync cursor misses
 * nothing. It also makes all other writers wait: keep `work` under half a second.
 */
export async function writeCompany<Result>(
  { db, clock, jobs }: Pick<Services, 'db' | 'clock' | 'jobs'>,
  author: Author,
  work: (write: Write) => Promise<Result>,
): Promise<Result> {
  const enqueue = writeQueues.get(author.companyId) ?? pLimit(CONNECTIONS_PER_COMPANY);
  writeQueues.set(author.companyId, enqueue);

  return enqueue(() =>
    db.transaction().execute(async (transaction) => {
      const write = await beginWrite(transaction, clock, author);
      return work({ ...write, jobs });
    }),
  );
}

/** Takes the company's lock in an open transaction, for callers that have work to do before it. */
export async function beginWrite(
  db: Transaction<DB>,
  clock: Services['clock'],
  author: Author,
): Promise<Write> {
  const { companyId, id: memberId } = author;
  const counter = await db
    .updateTable('companyCounters')
    .set((eb) => ({ changeSeq: eb('changeSeq', '+', 1) }))
    .where('companyId', '=', companyId)
    .returning(['changeSeq', setIdleTimeout.as('timeout')])
    .executeTakeFirstOrThrow();
  const company = await checkAuthor(db, author);
  return { db, companyId, company, memberId, seq: counter.changeSeq, now: clock.now() };
}
