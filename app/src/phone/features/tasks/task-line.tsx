import type { Task, TaskKind } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import PackageMinus from 'lucide-react-native/icons/package-minus';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../common/tokens.ts';
import { Text } from '../../ui/text.tsx';
import { usePalette } from '../../ui/theme.ts';
import { TaskBadges } from './task-badges.tsx';

const ICONS: Record<TaskKind, LucideIcon> = {
  deliver: PackagePlus,
  pickUp: PackageMinus,
  swap: ArrowLeftRight,
  service: Wrench,
  search: Search,
};

interface TaskLineProps {
  task: Task;
  /** Further badges. */
  children?: ReactNode;
}

/** What a task asks for and how it stands, on one line where there is room. */
export function TaskLine({ task, children }: TaskLineProps): ReactNode {
  const { accent, textMuted } = usePalette();
  const color = task.closedAt === null ? accent : textMuted;
  const Icon = ICONS[task.kind];

  return (
    <View style={styles.line}>
      <View style={styles.request}>
        <Icon color={color} size={18} />
        <Text variant="label" color={color} numberOfLines={2} style={styles.words}>
          {describeTask(task)}
        </Text>
      </View>
      <TaskBadges task={task} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  request: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { flexShrink: 1 },
});
