import type { Task } from '@tracking/domain/schemas/task';
import { TASK_NOUNS } from '@tracking/domain/task-words';
import { Stack, useLocalSearchParams, useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh.ts';
import { readTaskDetail, type TaskDetail } from '../../store/tasks/read-task-detail.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { RecordFallback } from '../../ui/record-fallback.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SectionHeading } from '../../ui/section.tsx';
import { DirectionsButton } from '../locations/directions-button.tsx';
import { FailureSheet } from './failure-sheet.tsx';
import { MachineRow } from './machine-row.tsx';
import { TaskFacts, TaskSummary } from './task-summary.tsx';

export function TaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pullToRefresh = usePullToRefresh();
  // A copy, so that the sheet keeps what was typed whatever a download does to the task.
  const [taskToReport, setTaskToReport] = useState<Task | null>(null);
  const query = useLocalQuery(['task-detail', id], (session) => readTaskDetail(session, id));
  const detail = query.data;

  return (
    <Screen footer={detail && <TaskActions detail={detail} onReport={setTaskToReport} />}>
      <Stack.Screen options={{ title: detail ? TASK_NOUNS[detail.task.kind] : 'Task' }} />
      {detail ? (
        <FlatList
          data={detail.assets}
          renderItem={({ item }) => <MachineRow task={detail.task} asset={item} />}
          keyboardShouldPersistTaps="handled"
          {...pullToRefresh}
          ListFooterComponent={<TaskFacts task={detail.task} />}
          ListHeaderComponent={
            <>
              <TaskSummary detail={detail} />
              {detail.assets.length > 0 && <SectionHeading>Machines</SectionHeading>}
            </>
          }
        />
      ) : (
        <RecordFallback query={query} noun="task" />
      )}
      {taskToReport && <FailureSheet task={taskToReport} onClose={() => setTaskToReport(null)} />}
    </Screen>
  );
}

interface TaskActionsProps {
  detail: TaskDetail;
  onReport: (task: Task) => void;
}

function TaskActions({ detail, onReport }: TaskActionsProps): ReactNode {
  const router = useRouter();
  const { task, site, isBeingVisited, mayReport } = detail;

  return (
    <>
      {task.closedAt === null && mayReport && (
        <Button label="Could not do it" variant="plain" onPress={() => onReport(task)} />
      )}
      <ButtonRow>
        <DirectionsButton location={site} />
        <Button
          label={isBeingVisited ? 'Continue visit' : 'Start visit'}
          grows
          // Goes back to the visit if this screen was opened from it, and else takes its place.
          onPress={() => router.dismissTo(`/visit?locationId=${site.id}`)}
        />
      </ButtonRow>
    </>
  );
}
