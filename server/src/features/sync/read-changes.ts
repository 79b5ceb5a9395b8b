import type { Asset } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import type { SyncPage, SyncQuery } from '@tracking/domain/schemas/sync';
import type { CalendarDate } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { encodeCursor } from '../../http/cursor.ts';
import { selectAccounts } from '../accounts/read-accounts.ts';
import { selectAssets } from '../assets/read-assets.ts';
import { listCategories } from '../categories/read-categories.ts';
import { listVisibleFields } from '../fields/read-fields.ts';
import { selectLocations } from '../locations/read-locations.ts';
import { listRouteDrivers } from '../locations/route-drivers.ts';
import { readChangedTasks } from './read-changed-tasks.ts';
import { readRemovals } from './read-removals.ts';
import { changedAfter, resumeFrom, type Position, type SyncCursor } from './sync-cursor.ts';

type Changes = Omit<SyncPage, 'member' | 'company' | 'serverTime'>;

type Table = 'accounts' | 'locations' | 'assets';

interface ChangedRows {
  rows: Pick<SyncPage, Table | 'removed' | 'deletedAssets' | 'tasks'>;
  /** Where each table's next page starts. */
  positions: Record<Table | 'removedRecords' | 'tasks', Position>;
}

const NO_ROWS: ChangedRows['rows'] = {
  accounts: [],
  locations: [],
  removed: [],
  assets: [],
  deletedAssets: [],
  tasks: [],
};
const CHANGE_ORDER = sql`change_seq, id`;

export async function readChanges(
  db: Database,
  member: Member,
  { cursor: given, limit }: SyncQuery,
  today: CalendarDate,
): Promise<Changes> {
  // Read before the rows, so that they hold at least every write up to this number.
  const counter = await db
    .selectFrom('companyCounters')
    .select(['syncEpoch', 'changeSeq'])
    .where('companyId', '=', member.companyId)
    .executeTakeFirstOrThrow();
  const { cursor, reset } = resumeFrom(given, member, counter);

  if (cursor.completeAt === counter.changeSeq) {
    return {
      ...NO_ROWS,
      categories: null,
      fields: null,
      routeDrivers: null,
      cursor: encodeCursor(cursor),
      hasMore: false,
      reset,
    };
  }

  const { rows, positions, ...wholeLists } = await readSnapshot(db, async (snapshot) => ({
    ...(await readChangedRows(snapshot, member, cursor, limit, today)),
    categories: await listCategories({ db: snapshot, companyId: member.companyId }),
    fields: await listVisibleFields(snapshot, member),
    routeDrivers: await listRouteDrivers(snapshot, member.companyId),
  }));
  const hasMore = Object.values(rows).flat().length === limit;
  const next: SyncCursor = {
    ...cursor,
    ...positions,
    completeAt: hasMore ? null : counter.changeSeq,
  };
  return { ...rows, ...wholeLists, cursor: encodeCursor(next), hasMore, reset };
}

/**
 * A page fills with accounts, then locations, removals, assets and tasks. Read from one snapshot, that puts
 * no record in an earlier page than the records it refers to.
 */
async function readChangedRows(
  db: Database,
  member: Member,
  cursor: SyncCursor,
  limit: number,
  today: CalendarDate,
): Promise<ChangedRows> {
  const accounts = await selectAccounts(db, member)
    .where(changedAfter(cursor.accounts))
    .orderBy(CHANGE_ORDER)
    .limit(limit)
    .execute();
  const locations = await selectLocations(db, member, today)
    .where(changedAfter(cursor.locations))
    .orderBy(CHANGE_ORDER)
    .limit(limit - accounts.length)
    .execute();
  const room = limit - accounts.length - locations.length;
  const { removed, position } = await readRemovals(db, member.companyId, cursor, room);
  const assets = await selectAssets(db, member)
    .where(changedAfter(cursor.assets))
    .orderBy(CHANGE_ORDER)
    .limit(room - removed.length)
    .execute();
  const roomForTasks = room - removed.length - assets.length;
  const changedTasks = await readChangedTasks(db, member.companyId, cursor, roomForTasks);
  const rows = { accounts, locations, assets };

  async function positionAfter(table: Table): Promise<Position> {
    const last = rows[table].at(-1);
    return last ? readPosition(db, member.companyId, table, last.id) : cursor[table];
  }

  const positions = {
    accounts: await positionAfter('accounts'),
    locations: await positionAfter('locations'),
    removedRecords: position,
    assets: await positionAfter('assets'),
    tasks: changedTasks.position,
  };
  const splitAssets = await separateEarlierDeletions(
    db,
    member.companyId,
    assets,
    cursor.startedAt,
  );
  return {
    rows: { accounts, locations, removed, ...splitAssets, tasks: changedTasks.tasks },
    positions,
  };
}

/** The client never had the assets deleted before its first download, so they are listed apart. */
async function separateEarlierDeletions(
  db: Database,
  companyId: string,
  assets: Asset[],
  startedAt: number,
): Promise<Pick<SyncPage, 'assets' | 'deletedAssets'>> {
  const deletedIds = assets.filter((asset) => asset.deletedAt !== null).map((asset) => asset.id);
  if (deletedIds.length === 0) return { assets, deletedAssets: [] };

  const earlier = await db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(deletedIds))
    .where('changeSeq', '<=', startedAt)
    .execute();
  const earlierIds = new Set(earlier.map((asset) => asset.id));
  return {
    assets: assets.filter((asset) => !earlierIds.has(asset.id)),
    deletedAssets: assets.filter((asset) => earlierIds.has(asset.id)),
  };
}

/** Asking for one row's number costs less than taking the number off every row of a page. */
function readPosition(
  db: Database,
  companyId: string,
  table: Table,
  id: string,
): Promise<Position> {
  return db
    .selectFrom(table)
    .select(['changeSeq', 'id'])
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
}
