import type { OpenTask } from '@tracking/domain/schemas/task';
import { TASK_NOUNS } from '@tracking/domain/task-words';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Tag } from '../../ui/tag.tsx';

/** For a machine's row: something has been asked already. */
export function OpenTaskTag({ task }: { task: OpenTask }): ReactNode {
  return <Tag>{`${TASK_NOUNS[task.kind]} task ${standingOf(task)}`}</Tag>;
}

function standingOf({ state, dueOn }: OpenTask): string {
  if (state === 'failed') return 'failed';
  return dueOn ? `due ${formatCalendarDate(dueOn)}` : 'open';
}
