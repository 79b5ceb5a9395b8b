import type { Company } from '@tracking/domain/schemas/company';
import { dateIn, type Instant } from '@tracking/domain/time';
import type { AttentionContext } from '../attention/attention-context.ts';
import { countTasks } from '../attention/count-tasks.ts';
import { listTasks } from '../tasks/list-tasks.ts';
import { MOST_ROWS, type Digest } from './digest.ts';

/** The top of Attention's two groups of tasks, and their lengths. */
export async function readStuckTasks(
  context: AttentionContext,
  company: Company,
  now: Instant,
): Promise<Pick<Digest, 'failedTasks' | 'lateTasks'>> {
  const counts = await countTasks(context, dateIn(company.timeZone, now));
  const listing = { db: context.db, company, now };
  const failed = await listTasks(listing, { state: 'failed', limit: MOST_ROWS });
  const late = await listTasks(listing, { late: true, limit: MOST_ROWS });
  return {
    failedTasks: { rows: failed.items, count: counts.failedTasks.count },
    lateTasks: { rows: late.items, count: counts.lateTasks.count },
  };
}
