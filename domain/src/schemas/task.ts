import { z } from 'zod';
import {
  calendarDate,
  chosenIdSchema,
  id,
  instant,
  optionalText,
  queryFlag,
  requiredText,
  version,
  wholeNumber,
} from './fields.ts';
import { pageQuery } from './page.ts';

export const MAX_ASSETS_PER_TASK = 200;
export const MAX_TASK_FAILURES_PER_BATCH = 500;

const taskKindSchema = z.enum(
  ['deliver', 'pickUp', 'swap', 'service', 'search'],
  'Choose deliver, pickUp, swap, service or search.',
);
export type TaskKind = z.output<typeof taskKindSchema>;

const taskState = z.enum(['open', 'done', 'failed', 'cancelled']);
export type TaskState = z.output<typeof taskState>;

/** Who and when. Unlike what a task asks for, these can be changed. */
export const taskPlanSchema = z.object({
  assigneeId: id.nullable(),
  dueOn: calendarDate.nullable(),
  note: optionalText(2000),
});
export type TaskPlan = z.output<typeof taskPlanSchema>;

/** What is left out stays as it is, or is empty in a new task. */
export const taskPlanChangesSchema = taskPlanSchema.partial();
export type TaskPlanChanges = z.output<typeof taskPlanChangesSchema>;

const namedMachines = z
  .array(id, 'Give the ids of the assets.')
  .max(MAX_ASSETS_PER_TASK, `Name at most ${MAX_ASSETS_PER_TASK} machines at a time.`);

export const newTaskSchema = taskPlanChangesSchema
  .extend({
    id: chosenIdSchema.shape.id,
    kind: taskKindSchema,
    locationId: z.guid('Choose a location.').toLowerCase(),
    assetIds: namedMachines.default([]),
    category: optionalText(100).default(null),
    count: wholeNumber(1, MAX_ASSETS_PER_TASK).nullable().default(null),
  })
  .refine((task) => task.assetIds.length === 0 || (task.category ?? task.count) === null, {
    path: ['assetIds'],
    error: 'Name the machines, or give a category and a count, but not both.',
  })
  .refine((task) => task.kind !== 'search' || task.assetIds.length > 0, {
    path: ['assetIds'],
    error: 'Name the machines to look for.',
  });
/** A task as a client may send it, with the optional fields left out. */
export type TaskInput = z.input<typeof newTaskSchema>;
export type NewTask = z.output<typeof newTaskSchema>;

/** Work on machines wherever they are, which a delivery cannot be. */
export const tasksBySiteSchema = taskPlanChangesSchema.extend({
  kind: taskKindSchema.exclude(['deliver'], 'Choose pickUp, swap, service or search.'),
  assetIds: namedMachines.min(1, 'Choose at least one machine.'),
});
export type TasksBySite = z.output<typeof tasksBySiteSchema>;

export const taskEditSchema = taskPlanChangesSchema.extend({ version });
export type TaskEdit = z.output<typeof taskEditSchema>;

/** What happened to one machine at one location. A move is two: it left one, and arrived at another. */
const taskWorkSchema = z.object({
  /** That of its scan or service record. A desk move has a number. */
  id: z.string(),
  /** A machine `stayed` if it was moved to where it already was. */
  action: z.enum(['arrived', 'left', 'stayed', 'serviced', 'seen']),
  at: z.iso.datetime(),
  locationId: z.guid(),
  assetId: z.guid(),
  category: z.string().nullable(),
  /** It was recorded as the machine that a swap put in. */
  isReplacement: z.boolean(),
});
export type TaskWork = z.output<typeof taskWorkSchema>;

const taskMachineSchema = z.object({
  id: z.guid(),
  name: z.string(),
  code: z.string(),
  category: z.string().nullable(),
  locationId: z.guid(),
  deletedAt: z.iso.datetime().nullable(),
});
export type TaskMachine = z.output<typeof taskMachineSchema>;

const taskFailureSchema = z.object({
  failedAt: z.iso.datetime(),
  reason: z.string(),
  memberName: z.string().nullable(),
});
export type TaskFailure = z.output<typeof taskFailureSchema>;

export const taskSchema = z.object({
  id: z.guid(),
  /** Counts the changes that people make. Progress does not raise it. */
  version: z.int(),
  kind: taskKindSchema,
  locationId: z.guid(),
  assetIds: z.array(z.guid()),
  /** The machines of `assetIds`. */
  machines: z.array(taskMachineSchema),
  category: z.string().nullable(),
  /** How many machines it asks for. Null if it names them. */
  count: z.int().nullable(),
  /** With none, it is for the driver of its location's route. */
  assigneeId: z.guid().nullable(),
  assigneeName: z.string().nullable(),
  dueOn: z.iso.date().nullable(),
  note: z.string().nullable(),
  createdAt: z.iso.datetime(),
  createdByName: z.string().nullable(),
  state: taskState,
  /** When it was done or cancelled. */
  closedAt: z.iso.datetime().nullable(),
  /** Someone marked it done or cancelled it, so no work changes its state. */
  closedByHand: z.boolean(),
  /** The last report that it could not be done, unless it has been asked for again since. */
  failure: taskFailureSchema.nullable(),
  /** The work that counts for it, oldest first. */
  work: z.array(taskWorkSchema),
  doneCount: z.int(),
  wantedCount: z.int(),
});
export type Task = z.output<typeof taskSchema>;

/** Enough for a machine's row to say that something has been asked. */
export const openTaskSchema = taskSchema.pick({ id: true, kind: true, state: true, dueOn: true });
export type OpenTask = z.output<typeof openTaskSchema>;

export const listedTaskSchema = taskSchema.extend({
  locationName: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  /** Its assignee, or else the driver of its location's route. */
  personId: z.guid().nullable(),
  personName: z.string().nullable(),
  /** False if that person lacks the permission that the work takes. */
  personMayDoIt: z.boolean(),
  isLate: z.boolean(),
  closedByName: z.string().nullable(),
  work: z.array(
    taskWorkSchema.extend({
      assetName: z.string(),
      assetCode: z.string(),
      /** Null for a desk move. */
      memberName: z.string().nullable(),
    }),
  ),
});
export type ListedTask = z.output<typeof listedTaskSchema>;

export const taskListSchema = z.object({ items: z.array(listedTaskSchema) });

export const taskFilterSchema = z.object({
  state: z
    .enum(
      [...taskState.options, 'unfinished'],
      'Choose open, done, failed, cancelled or unfinished.',
    )
    .optional()
    .describe('`unfinished` is open or failed.'),
  late: queryFlag.optional(),
  kind: taskKindSchema.optional(),
  personId: id.optional(),
  accountId: id.optional(),
  locationId: id.optional(),
  assetId: id.optional(),
});
export type TaskFilter = z.output<typeof taskFilterSchema>;

export const taskQuerySchema = pageQuery.extend(taskFilterSchema.shape);
export type TaskQuery = z.output<typeof taskQuerySchema>;

export const newTaskFailureSchema = z.object({
  clientId: id,
  taskId: id,
  failedAt: instant,
  reason: requiredText(500),
});
export type NewTaskFailure = z.output<typeof newTaskFailureSchema>;

/** Each report is checked by itself, so that a bad one blocks no other. */
export const taskFailureBatchSchema = z
  .array(z.unknown(), 'Send an array of reports.')
  .max(
    MAX_TASK_FAILURES_PER_BATCH,
    `Send at most ${MAX_TASK_FAILURES_PER_BATCH} reports at a time.`,
  );

const assigneeSchema = z.object({
  id: z.guid(),
  name: z.string(),
  /** The kinds of task that their permissions let them do. */
  kinds: z.array(taskKindSchema),
});
export type Assignee = z.output<typeof assigneeSchema>;

export const assigneeListSchema = z.object({ items: z.array(assigneeSchema) });

/** Where tasks would be made: at a location, or where an account's machines or these ones are. */
export const taskSitesSchema = z
  .object({ locationId: id, accountId: id, assetIds: namedMachines })
  .partial();
export type TaskSites = z.output<typeof taskSitesSchema>;

const sitesOfDriverSchema = z.object({
  /** Null for the sites that have no route, or one with no driver. */
  driverId: z.guid().nullable(),
  siteCount: z.int(),
});
export type SitesOfDriver = z.output<typeof sitesOfDriverSchema>;

export const sitesByDriverSchema = z.object({ items: z.array(sitesOfDriverSchema) });
