import type { Task } from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import type { Change } from '../../db/change-log.ts';
import type { ChangeAction } from '../../db/tables.ts';

/** A task is logged on its location, as a service record is on its asset. */
export function taskChange(action: ChangeAction, task: Task, before?: Task): Change {
  return {
    recordType: 'location',
    recordId: task.locationId,
    action,
    before: before && planFields(before),
    after: { task: describeTask(task), ...planFields(task) },
  };
}

function planFields({ assigneeName, dueOn, note }: Task): object {
  return { taskPerson: assigneeName, taskDueOn: dueOn, taskNote: note };
}
