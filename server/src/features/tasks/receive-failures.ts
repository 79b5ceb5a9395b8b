import type { Member } from '@tracking/domain/schemas/member';
import type { ScanResult } from '@tracking/domain/schemas/scan';
import {
  newTaskFailureSchema,
  type NewTaskFailure,
  type Task,
} from '@tracking/domain/schemas/task';
import { describeTask } from '@tracking/domain/task-words';
import { mayReportFailure } from '@tracking/domain/tasks';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { routeDriverAt } from '../locations/route-drivers.ts';
import { answerBatch, findStoredIds, parseBatch, validItemsOf } from '../scans/batches.ts';
import { updateTasks } from '../task-progress/follow-records.ts';
import { readTasks } from '../task-progress/read-tasks.ts';
import { recountTasksAt } from '../task-progress/recount-tasks.ts';
import { correctedTimes } from '../tracking/corrected-times.ts';

interface Report {
  failure: NewTaskFailure;
  task: Task;
}

/** Answers a batch report by report. One about a task that is closed by now is stored all the same. */
export async function receiveFailures(
  write: Write,
  member: Member,
  batch: unknown[],
): Promise<ScanResult[]> {
  const entries = parseBatch(batch, newTaskFailureSchema, 'report');
  const valid = validItemsOf(entries);
  const storedIds = await findStoredIds(write, 'taskFailures', valid);
  const taskIds = valid.map(({ taskId }) => taskId);
  const tasks = await readTasks(write, taskIds);
  const tasksById = new Map(tasks.map((task) => [task.id, task]));
  const onOwnRoutes = await findOnRoutesOf(write, member, taskIds);

  const { results, accepted } = answerBatch(entries, storedIds, ({ taskId }) => {
    const task = tasksById.get(taskId);
    if (task === undefined) return errors.unknownReference('taskId', 'task').body;
    const drivesItsRoute = onOwnRoutes.has(taskId);
    return mayReportFailure(member, task, { drivesItsRoute }) ? null : errors.forbidden().body;
  });

  const reports = accepted.flatMap((failure) => {
    const task = tasksById.get(failure.taskId);
    return task ? { failure, task } : [];
  });
  if (reports.length > 0) await storeReports(write, member.id, reports);
  return results;
}

/** Those of the tasks that are on a route that the member drives. */
async function findOnRoutesOf(write: Write, member: Member, ids: string[]): Promise<Set<string>> {
  const tasks = await write.db
    .selectFrom('tasks')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .where(routeDriverAt(write.companyId, 'tasks.locationId'), '=', member.id)
    .execute();
  return new Set(tasks.map(({ id }) => id));
}

async function storeReports(write: Write, memberId: string, reports: Report[]): Promise<void> {
  const times = reports.map(({ failure }) => failure.failedAt);
  const corrected = correctedTimes(times, write.now);
  const rows = reports.map(({ failure: { clientId, failedAt, ...failure } }) => ({
    ...failure,
    companyId: write.companyId,
    id: clientId,
    memberId,
    failedAt: corrected.get(failedAt) ?? failedAt,
  }));
  await write.db.insertInto('taskFailures').values(rows).execute();
  await logChanges(
    write,
    reports.map(({ failure, task }) => ({
      recordType: 'location',
      recordId: task.locationId,
      action: 'failedTask',
      after: { task: describeTask(task), failureReason: failure.reason },
    })),
  );

  // A second report changes the reason, but not the state.
  await updateTasks(write)
    .where('id', '=', anyOf(reports.map(({ task }) => task.id)))
    .execute();
  const locationIds = reports.map(({ task }) => task.locationId);
  await recountTasksAt(write, locationIds, write.now);
}
