import type { Task } from '@tracking/domain/schemas/task';
import { describeProgress } from '@tracking/domain/task-words';
import { isLate } from '@tracking/domain/tasks';
import Ban from 'lucide-react-native/icons/ban';
import Calendar from 'lucide-react-native/icons/calendar';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { localNoonOf } from '../../../common/calendar-date.ts';
import { useToday } from '../../hooks/use-today.ts';
import { Badge } from '../../ui/badge.tsx';

/** How a task stands. An open one with no date and no progress has no badge. */
export function TaskBadges({ task }: { task: Task }): ReactNode {
  if (task.state === 'done') return <Badge tone="green" icon={CircleCheck} label="Done" />;
  if (task.state === 'cancelled') return <Badge tone="neutral" icon={Ban} label="Cancelled" />;

  const progress = describeProgress(task);
  return (
    <>
      {task.state === 'failed' ? (
        <Badge tone="yellow" icon={CircleX} label="Could not be done" />
      ) : (
        <DateBadge task={task} />
      )}
      {progress !== null && <Badge tone="neutral" icon={CircleDashed} label={`${progress} done`} />}
    </>
  );
}

function DateBadge({ task }: { task: Task }): ReactNode {
  const today = useToday();
  if (task.dueOn === null) return null;
  if (isLate(task, today)) return <Badge tone="red" icon={Calendar} label="Late" />;
  if (task.dueOn === today) return <Badge tone="neutral" icon={Calendar} label="Due today" />;

  const day = localNoonOf(task.dueOn).toLocaleDateString(undefined, {
    month: 'short',
    day: 'numeric',
  });
  return <Badge tone="neutral" icon={Calendar} label={`Due ${day}`} />;
}
