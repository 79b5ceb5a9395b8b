import type { FastifyReply } from 'fastify';
import type { Database } from '../db/database.ts';
import { readSnapshot } from '../db/snapshot.ts';
import type { Services } from '../services.ts';
import { createFairQueue } from './fair-queue.ts';
import { requesterOf } from './requester.ts';

// Together they hold at most six of the pool's ten connections. The rest are for scans and sync.
const queueReport = createFairQueue({ total: 3, perCompany: 2 });
/** For what holds a connection for seconds, such as an export, so that no report waits for it. */
export const queueLongWork = createFairQueue({ total: 3, perCompany: 1 });

/**
 * For a reply that counts or adds up many records. It waits for its turn, is read at one moment,
 * and is dropped when the client leaves.
 */
export function readReport<Result>(
  { db }: Pick<Services, 'db'>,
  reply: FastifyReply,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  const requester = requesterOf(reply);
  return queueReport(requester, () => readSnapshot(db, read, requester.signal));
}
