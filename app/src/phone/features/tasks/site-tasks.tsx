import type { Task } from '@tracking/domain/schemas/task';
import { useRouter } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { radius, space } from '../../../common/tokens.ts';
import { useLocalQuery } from '../../hooks/use-local-query.ts';
import { listTasksAt } from '../../store/tasks/read-tasks.ts';
import { Text } from '../../ui/text.tsx';
import { TOUCH_TARGET, usePalette } from '../../ui/theme.ts';
import { TaskLine } from './task-line.tsx';

// The task's own screen lists them all.
const MOST_CODES = 4;

/** What has been asked for at a location, of anyone. It shows nothing where there is no task. */
export function SiteTasks({ locationId }: { locationId: string }): ReactNode {
  const { data: tasks = [] } = useLocalQuery(['siteTasks', locationId], (session) =>
    listTasksAt(session, locationId),
  );
  if (tasks.length === 0) return null;

  return (
    <View style={styles.tasks}>
      {tasks.map((task) => (
        <TaskCard key={task.id} task={task} />
      ))}
    </View>
  );
}

function TaskCard({ task }: { task: Task }): ReactNode {
  const router = useRouter();
  const palette = usePalette();
  const isToDo = task.closedAt === null;
  const codes = codesToDo(task);

  return (
    <Pressable
      role="button"
      onPress={() => router.navigate(`/task/${task.id}`)}
      style={({ pressed }) => [
        styles.card,
        {
          backgroundColor: pressed ? palette.surfaceMuted : palette.surface,
          borderColor: isToDo ? palette.accent : palette.border,
        },
      ]}
    >
      <View style={styles.words}>
        <TaskLine task={task} />
        {isToDo && codes !== '' && (
          <Text variant="small" muted>
            {codes}
          </Text>
        )}
        {isToDo && task.note !== null && (
          <Text variant="small" numberOfLines={2}>
            {task.note}
          </Text>
        )}
      </View>
      <ChevronRight color={palette.textMuted} size={20} />
    </Pressable>
  );
}

function codesToDo({ machines, work }: Task): string {
  const codes = machines
    .filter(({ id, deletedAt }) => !deletedAt && !work.some(({ assetId }) => assetId === id))
    .map(({ code }) => code);
  const shown = codes.slice(0, MOST_CODES).join(', ');
  return codes.length > MOST_CODES ? `${shown} and ${codes.length - MOST_CODES} more` : shown;
}

const styles = StyleSheet.create({
  tasks: { gap: space.sm },
  card: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: 2 },
});
