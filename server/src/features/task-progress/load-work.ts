import type { Task } from '@tracking/domain/schemas/task';
import { takesAnyMachine, workKey } from '@tracking/domain/task-progress';
import { workOfMove, type MachineMove, type RecordedWork } from '@tracking/domain/task-work';
import { earliest, type Instant } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { locationOfWorkSql } from '../../db/location-of-work.ts';
import type { Write } from '../../db/write.ts';
import { categoryNameOf } from './read-tasks.ts';

interface ByMember {
  memberId: string | null;
}

export type MemberWork = RecordedWork & ByMember;

/** The work that might fit these tasks, but for that which counts for some other task. */
export async function loadWork(write: Write, tasks: Task[]): Promise<MemberWork[]> {
  const moveTasks = tasks.filter(({ kind }) => kind !== 'service' && kind !== 'search');
  const serviceTasks = tasks.filter(({ kind }) => kind === 'service');
  const searches = tasks.filter(({ kind }) => kind === 'search');
  const moves = await loadMoves(write, moveTasks);
  const service = await loadService(write, serviceTasks);
  const sightings = await loadSightings(write, searches);
  const work = [...moves, ...service, ...sightings];
  if (work.length === 0) return [];

  const counted = await write.db
    .selectFrom('taskWork')
    .select(['id', 'action', 'taskId'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(work.map(({ id }) => id)))
    .execute();
  const taskIds = new Set(tasks.map(({ id }) => id));
  const taken = new Set(counted.filter(({ taskId }) => !taskIds.has(taskId)).map(workKey));
  return work.filter((piece) => !taken.has(workKey(piece)));
}

async function loadMoves(write: Write, tasks: Task[]): Promise<MemberWork[]> {
  if (tasks.length === 0) return [];
  const { companyId } = write;
  const locationIds = anyOf(tasks.map(({ locationId }) => locationId));

  const { rows } = await sql<MachineMove & ByMember>`
    with history as (
      select id, asset_id, scan_id, placed_at, day_end, location_id,
        lag(location_id) over (
          partition by asset_id order by placed_at nulls first, scan_id nulls first, id
        ) as from_location_id
      from placements
      where company_id = ${companyId} and asset_id = any(${machineIdsSql(companyId, tasks)})
    )
    select * from (
      select coalesce(scan_id::text, history.id::text) as id, history.asset_id, scans.member_id,
        from_location_id, history.location_id as to_location_id, scans.visited_location_id,
        ${categoryNameOf(companyId, 'assets.categoryId')} as category,
        coalesce(
          -- A backdated move knows only its day, and counts for a task made on that day.
          day_end - interval '1 millisecond',
          placed_at,
          -- A new machine arrived when it was tagged.
          least(scans.scanned_at, assets.created_at)
        ) as at,
        exists (
          select from swaps where swaps.company_id = ${companyId} and put_in_scan_id = scan_id
        ) as is_replacement
      from history
        join assets on assets.company_id = ${companyId} and assets.id = history.asset_id
        left join scans on scans.company_id = ${companyId} and scans.id = scan_id
      -- A machine that was typed in or imported was there already.
      where (placed_at is not null or scan_id is not null)
        and (history.location_id = ${locationIds} or from_location_id = ${locationIds})
    ) as moves
    where at >= ${startOf(tasks)}
  `.execute(write.db);

  return rows.flatMap(({ memberId, ...move }) =>
    workOfMove(move).map((piece) => ({ ...piece, memberId })),
  );
}

async function loadService(write: Write, tasks: Task[]): Promise<MemberWork[]> {
  if (tasks.length === 0) return [];
  const { companyId } = write;
  const { rows } = await sql<MemberWork>`
    select service_records.id, 'serviced' as action, done_at as at, asset_id, member_id,
      ${locationOfWorkSql(companyId)} as location_id, false as is_replacement,
      ${categoryNameOf(companyId, 'assets.categoryId')} as category
    from service_records join assets on assets.company_id = ${companyId} and assets.id = asset_id
    where service_records.company_id = ${companyId}
      and asset_id = any(${machineIdsSql(companyId, tasks)})
      and done_at >= ${startOf(tasks)} and removed_at is null
  `.execute(write.db);
  return rows;
}

async function loadSightings(write: Write, searches: Task[]): Promise<MemberWork[]> {
  if (searches.length === 0) return [];
  const { companyId } = write;
  const { rows } = await sql<MemberWork>`
    select scans.id, 'seen' as action, scanned_at as at, asset_id, member_id, assets.location_id,
      false as is_replacement, ${categoryNameOf(companyId, 'assets.categoryId')} as category
    from scans join assets on assets.company_id = ${companyId} and assets.id = asset_id
    where scans.company_id = ${companyId}
      and asset_id = ${anyOf(searches.flatMap(({ assetIds }) => assetIds))}
      and scanned_at >= ${startOf(searches)} and kind <> 'missing'
  `.execute(write.db);
  return rows;
}

/** Those that the tasks name and, where any machine will do, all that were ever at the location. */
function machineIdsSql(companyId: string, tasks: Task[]): RawBuilder<string[]> {
  const namedIds = tasks.flatMap(({ assetIds }) => assetIds);
  const takingAny = tasks.filter(takesAnyMachine);
  return sql`${namedIds}::uuid[] || array(
    select asset_id from placements
    where company_id = ${companyId} and location_id = ${anyOf(takingAny.map((task) => task.locationId))}
  )`;
}

function startOf(tasks: Task[]): Instant {
  return earliest(tasks.map(({ createdAt }) => createdAt));
}
