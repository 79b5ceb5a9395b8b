import type { CapturedScan } from '@tracking/domain/captured-scan';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { NewServiceRecord } from '@tracking/domain/schemas/service';
import type { Task, TaskWork } from '@tracking/domain/schemas/task';
import { withUnsentWork } from '@tracking/domain/task-progress';
import type { RecordedWork } from '@tracking/domain/task-work';
import { listOf, sql, type Sql } from '../../device/sql.ts';
import { readServerRecords, replaceLocalRecords } from '../cache/apply-own-work.ts';
import { hasIdOrCodeOf } from '../cache/read-assets.ts';
import { listUnsyncedSwaps } from '../outbox/swaps.ts';
import { listUnsyncedTaskFailures } from '../outbox/task-failures.ts';
import type { Session } from '../session.ts';
import { sightingsFor, taskWorkOf } from './own-task-work.ts';

/** What the member has done that the server's records on this phone do not show yet. */
interface OwnWork {
  scans: CapturedScan[];
  serviceRecords: NewServiceRecord[];
}

/**
 * Makes the cache show the server's tasks with exactly this work on top. Like `applyOwnWork`, it
 * starts from the server's records, so a task opens again when the work that did it is refused.
 */
export async function applyTaskWork(session: Session, ownWork: OwnWork): Promise<void> {
  const { device, owner } = session;
  const work = [
    ...(await readTaskWork(session, ownWork)),
    ...(await readSightings(device.cacheDb, ownWork.scans)),
  ];
  const failures = (await listUnsyncedTaskFailures(device.outboxDb, owner))
    .filter(({ sendStatus }) => sendStatus !== 'rejected')
    .map(({ failure: { taskId, failedAt, reason } }) => ({
      taskId,
      failedAt,
      reason,
      memberName: owner.memberName,
    }));

  const tasks = await readTouchedTasks(device.cacheDb, work, failures);
  await device.cacheDb.write(replaceLocalRecords('tasks', withUnsentWork(tasks, work, failures)));
}

async function readTaskWork(
  { device, owner }: Session,
  { scans, serviceRecords }: OwnWork,
): Promise<RecordedWork[]> {
  const moves = scans.filter(({ kind }) => kind === 'move');
  if (moves.length === 0 && serviceRecords.length === 0) return [];

  const servicedIds = serviceRecords.map(({ assetId }) => assetId);
  const assets = await readServerRecords<Asset>(
    device.cacheDb,
    'assets',
    sql`${hasIdOrCodeOf(moves)} or id in ${listOf(servicedIds)}`,
  );
  const swaps = await listUnsyncedSwaps(device.outboxDb, owner);
  const replacementIds = swaps.map(({ swap }) => swap.putIn.id);
  return taskWorkOf(assets, { moves, replacementIds, serviceRecords });
}

async function readSightings(db: Sql, scans: CapturedScan[]): Promise<RecordedWork[]> {
  if (scans.length === 0) return [];
  // The state that the phone shows may come from these very scans, so the server's is read.
  const isOpenSearch = sql`kind = 'search' and server_record ->> 'closedAt' is null`;
  return sightingsFor(await readServerRecords<Task>(db, 'tasks', isOpenSearch), scans);
}

/** Closed tasks are among them, so that work which the server gave to one counts for no other. */
async function readTouchedTasks(
  db: Sql,
  work: TaskWork[],
  failures: { taskId: string }[],
): Promise<Task[]> {
  if (work.length === 0 && failures.length === 0) return [];

  const servicedIds = work.filter(({ action }) => action === 'serviced').map((one) => one.assetId);
  return readServerRecords<Task>(
    db,
    'tasks',
    sql`id in ${listOf(failures.map(({ taskId }) => taskId))}
      or location_id in ${listOf(work.map(({ locationId }) => locationId))}
      or (kind = 'service' and exists (
        select 1 from json_each(server_record, '$.assetIds') where value in ${listOf(servicedIds)}
      ))`,
  );
}
