import type { Point } from '@tracking/domain/distance';
import type { Task } from '@tracking/domain/schemas/task';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import type { DueLocation } from '../../store/cache/read-due-list.ts';
import { SiteRow } from '../locations/site-row.tsx';
import { TaskLine } from '../tasks/task-line.tsx';
import { CountBadges } from './count-badges.tsx';

interface TaskRowProps {
  task: Task;
  stop: DueLocation;
  from: Point | null;
}

export function TaskRow({ task, stop, from }: TaskRowProps): ReactNode {
  const router = useRouter();
  return (
    <SiteRow site={stop} from={from} onPress={() => router.navigate(`/task/${task.id}`)}>
      <TaskLine task={task}>
        {task.state === 'open' && <CountBadges counts={stop.counts} />}
      </TaskLine>
    </SiteRow>
  );
}
