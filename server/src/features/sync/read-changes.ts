import type { Member } from '@tracking/domain/schemas/member';
import type { SyncPage, SyncQuery } from '@tracking/domain/schemas/sync';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.ts';
import { encodeCursor } from '../../http/cursor.ts';
import { selectAccounts } from '../accounts/read-accounts.ts';
import { selectAssets } from '../assets/read-assets.ts';
import { selectLocations } from '../locations/read-locations.ts';
import { resumeFrom, type Position } from './sync-cursor.ts';

type Changes = Omit<SyncPage, 'member' | 'company' | 'serverTime'>;

const CHANGE_ORDER = sql`change_seq, id`;

/**
 * A page fills with accounts, then locations, then assets. Read from one snapshot, that puts no
 * record in an earlier page than the records it refers to.
 */
export async function readChanges(
  database: Database,
  member: Member,
  { cursor: given, limit }: SyncQuery,
): Promise<Changes> {
  const snapshot = database.transaction().setIsolationLevel('repeatable read');

  return snapshot.execute(async (db) => {
    const counter = await db
      .selectFrom('companyCounters')
      .select(['syncEpoch', 'changeSeq'])
      .where('companyId', '=', member.companyId)
      .executeTakeFirstOrThrow();
    const { cursor, reset } = resumeFrom(given, member, counter);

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

    const nextCursor = encodeCursor({
      scope: cursor.scope,
      accounts: positionAfter(accounts, cursor.accounts),
      locations: positionAfter(locations, cursor.locations),
      assets: positionAfter(assets, cursor.assets),
    });
    const hasMore = accounts.length + locations.length + assets.length === limit;
    return { accounts, locations, assets, cursor: nextCursor, hasMore, reset };
  });
}

function changedAfter({ changeSeq, id }: Position): RawBuilder<boolean> {
  return sql`(change_seq, id) > (${changeSeq}, ${id})`;
}

function positionAfter(rows: Position[], before: Position): Position {
  const { changeSeq, id } = rows.at(-1) ?? before;
  return { changeSeq, id };
}
