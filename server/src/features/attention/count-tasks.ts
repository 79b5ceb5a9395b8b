import type { AttentionSummary } from '@tracking/domain/schemas/attention';
import type { CalendarDate } from '@tracking/domain/time';
import { isLateSql } from '../tasks/list-tasks.ts';
import type { AttentionContext } from './attention-context.ts';

export async function countTasks(
  { db, member }: AttentionContext,
  today: CalendarDate,
): Promise<Pick<AttentionSummary, 'failedTasks' | 'lateTasks'>> {
  const { failed, late } = await db
    .selectFrom('tasks')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('state', '=', 'failed').as('failed'),
      fn.countAll<number>().filterWhere(isLateSql(today)).as('late'),
    ])
    .where('companyId', '=', member.companyId)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return { failedTasks: { count: failed }, lateTasks: { count: late } };
}
