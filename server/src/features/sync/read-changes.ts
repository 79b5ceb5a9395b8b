import type { Member } from '@tracking/domain/schemas/member';
import type { SyncPage, SyncQuery } from '@tracking/domain/schemas/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { encodeCursor } from '../../http/cursor.ts';
import { selectAccounts } from '../accounts/read-accounts.ts';
import { selectAssets } from '../assets/read-assets.ts';
import { selectLocations } from '../locations/read-locations.ts';
import { resumeFrom, type Position, type SyncCursor } from './sync-cursor.ts';

type Changes = Omit<SyncPage, 'member' | 'company' | 'serverTime'>;

type ChangedRows = {
  [Table in 'accounts' | 'locations' | 'assets']: (SyncPage[Table][number] & Position)[];
};

const NO_ROWS: ChangedRows = { accounts: [], locations: [], assets: [] };
const CHANGE_ORDER = sql`change_seq, id`;

export async function readChanges(
  db: Database,
  member: Member,
  { cursor: given, limit }: SyncQuery,
): Promise<Changes> {
  // Read before the rows, so that they hold at least every write up to this number.
  const counter = await db
    .selectFrom('companyCounters')
    .select(['syncEpoch', 'changeSeq'])
    .where('companyId', '=', member.companyId)
    .executeTakeFirstOrThrow();
  const { cursor, reset } = resumeFrom(given, member, counter);

  const hasNews = cursor.completeAt !== counter.changeSeq;
  const rows = hasNews ? await readChangedRows(db, member, cursor, limit) : NO_ROWS;
  const hasMore = rows.accounts.length + rows.locations.length + rows.assets.length === limit;

  const next: SyncCursor = {
    scope: cursor.scope,
    completeAt: hasMore ? null : counter.changeSeq,
    accounts: positionAfter(rows.accounts, cursor.accounts),
    locations: positionAfter(rows.locations, cursor.locations),
    assets: positionAfter(rows.assets, cursor.assets),
  };
  return {
    accounts: rows.accounts.map(({ changeSeq, ...account }) => account),
    locations: rows.locations.map(({ changeSeq, ...location }) => location),
    assets: rows.assets.map(({ changeSeq, ...asset }) => asset),
    cursor: encodeCursor(next),
    hasMore,
    reset,
  };
}

/**
 * A page fills with accounts, then locations, then assets. Read from one snapshot, that puts no
 * record in an earlier page than the records it refers to.
 */
async function readChangedRows(
  database: Database,
  member: Member,
  cursor: SyncCursor,
  limit: number,
): Promise<ChangedRows> {
  const snapshot = database.transaction().setIsolationLevel('repeatable read');

  return snapshot.execute(async (db) => {
    const accounts = await selectAccounts(db, member)
      .select('changeSeq')
      .where(changedAfter(cursor.accounts))
      .orderBy(CHANGE_ORDER)
      .limit(limit)
      .execute();
    const locations = await selectLocations(db, member)
      .select('changeSeq')
      .where(changedAfter(cursor.locations))
      .orderBy(CHANGE_ORDER)
      .limit(limit - accounts.length)
      .execute();
    const assets = await selectAssets(db, member)
      .select('changeSeq')
      .where(changedAfter(cursor.assets))
      .orderBy(CHANGE_ORDER)
      .limit(limit - accounts.length - locations.length)
      .execute();
    return { accounts, locations, assets };
  });
}

function changedAfter({ changeSeq, id }: Position): RawBuilder<boolean> {
  return sql`(change_seq, id) > (${changeSeq}, ${id})`;
}

function positionAfter(rows: Position[], before: Position): Position {
  const { changeSeq, id } = rows.at(-1) ?? before;
  return { changeSeq, id };
}
