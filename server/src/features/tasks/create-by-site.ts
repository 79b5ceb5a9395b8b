import { randomUUID } from 'node:crypto';
import {
  MAX_ASSETS_PER_TASK,
  type TaskPlanChanges,
  type TasksBySite,
} from '@tracking/domain/schemas/task';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { loadChosenAssets } from '../assets/chosen-assets.ts';
import { requireActive } from '../tracking/active.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { checkAssignee } from './assignees.ts';
import { insertTasks, type CheckedTask } from './create-tasks.ts';

type Request = Omit<TasksBySite, 'assetIds'>;

// So that the write stays short.
const MOST_MACHINES = 2000;
const MOST_SITES = 200;

/** Names the machines that are at the account's sites now. Gives the new tasks' ids. */
export async function pickUpEverything(
  write: Write,
  accountId: string,
  plan: TaskPlanChanges,
): Promise<string[]> {
  const presentId = await presentIdOf(write, accountId);
  await requireActive(write, 'account', presentId);
  return createBySite(write, { kind: 'pickUp', ...plan }, sql`account_id = ${presentId}`);
}

/** Gives the new tasks' ids. */
export async function createTasksForAssets(
  write: Write,
  { assetIds, ...request }: TasksBySite,
): Promise<string[]> {
  const assets = await loadChosenAssets(write, assetIds);
  const deleted = assets.find(({ deletedAt }) => deletedAt !== null);
  if (deleted) {
    throw errors.conflict('assetIds', `${deleted.name} ${deleted.code} has been deleted.`);
  }
  return createBySite(write, request, sql`assets.id = ${anyOf(assetIds)}`);
}

/**
 * One task for each site. A machine that an unfinished task of the same kind names there is left
 * out, so asking twice makes no second task.
 */
async function createBySite(
  write: Write,
  request: Request,
  isWanted: RawBuilder<unknown>,
): Promise<string[]> {
  const { db, companyId } = write;
  await checkAssignee(write, request.assigneeId);

  const { rows: machines } = await sql<{ id: string; locationId: string }>`
    select assets.id, assets.location_id
    from assets join locations on locations.company_id = ${companyId} and locations.id = location_id
    where assets.company_id = ${companyId} and ${isWanted} and deleted_at is null
      and not exists (
        select from task_assets join tasks on tasks.company_id = ${companyId} and tasks.id = task_id
        where task_assets.company_id = ${companyId} and asset_id = assets.id
          and tasks.location_id = assets.location_id and kind = ${request.kind} and closed_at is null
      )
    order by locations.name_order, assets.code_order
    limit ${MOST_MACHINES + 1}
  `.execute(db);
  const bySite = Map.groupBy(machines, ({ locationId }) => locationId);
  if (machines.length > MOST_MACHINES || bySite.size > MOST_SITES) {
    throw errors.conflict('id', 'This account is too large for one request. Ask site by site.');
  }

  const tasks: CheckedTask[] = [];
  for (const [locationId, atSite] of bySite) {
    for (let start = 0; start < atSite.length; start += MAX_ASSETS_PER_TASK) {
      const assetIds = atSite.slice(start, start + MAX_ASSETS_PER_TASK).map(({ id }) => id);
      tasks.push({
        ...request,
        id: randomUUID(),
        locationId,
        assetIds,
        category: null,
        count: null,
      });
    }
  }
  await insertTasks(write, tasks);
  return tasks.map(({ id }) => id);
}
