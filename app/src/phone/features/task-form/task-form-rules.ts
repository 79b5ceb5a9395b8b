import { newTaskSchema, taskPlanSchema } from '@tracking/domain/schemas/task';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { typedWholeNumber } from '../../../common/typed-numbers.ts';

const { shape } = newTaskSchema;
const chosenOrNone = z.string().transform((value) => value || null);

export const taskFormSchema = z.object({
  kind: shape.kind,
  locationId: shape.locationId,
  assetIds: shape.assetIds.unwrap(),
  category: chosenOrNone,
  count: typedWholeNumber.pipe(shape.count.unwrap()),
  assigneeId: chosenOrNone,
  dueOn: taskPlanSchema.shape.dueOn,
  note: taskPlanSchema.shape.note,
});

export type TaskValues = z.input<typeof taskFormSchema>;
export type TaskFields = z.output<typeof taskFormSchema>;
export type TaskControl = Control<TaskValues, unknown, TaskFields>;

/** The category and the count are hidden once a machine is named, and are then not sent. */
export function requestOf(fields: TaskFields): TaskFields {
  return fields.assetIds.length === 0 ? fields : { ...fields, category: null, count: null };
}
