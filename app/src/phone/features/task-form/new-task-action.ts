import { router } from 'expo-router';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type { RecordAction } from '../shell/record-menu.tsx';
import type { TaskFormParams } from './initial-data.ts';

export function newTaskAction(from: TaskFormParams): RecordAction {
  return {
    label: 'New task',
    icon: ClipboardPlus,
    needs: 'manageTasks',
    onPress: () => router.navigate({ pathname: '/task-form', params: from }),
  };
}
