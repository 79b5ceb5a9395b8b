import type { RemovedRecord } from '@tracking/domain/schemas/sync';
import { listOf, sql, type Sql, type Statement } from '../../device/sql.ts';

/** Run these after storing the rest of the page, whose records may still name a merged one. */
export function removalStatements(removed: RemovedRecord[]): Statement[] {
  const ids = listOf(removed.map(({ id }) => id));
  const merged = removed.filter(({ mergedIntoId }) => mergedIntoId !== null);
  return [
    sql`replace into merged_records (id, survivor_id)
        select value ->> 'id', value ->> 'mergedIntoId' from json_each(${JSON.stringify(merged)})`,
    MOVE_LOCATIONS_TO_SURVIVORS,
    MOVE_ASSETS_TO_SURVIVORS,
    // An asset still at a deleted location has since moved, and a later page brings it back.
    sql`delete from assets where location_id in ${ids} and server_record ->> 'locationId' = location_id`,
    sql`delete from former_codes where asset_id in ${ids}`,
    sql`delete from assets where id in ${ids}`,
    sql`delete from locations where id in ${ids}`,
    sql`delete from accounts where id in ${ids}`,
  ];
}

// A large merge reaches the phone over many pages. These two show all of it from the first page on.

const MOVE_LOCATIONS_TO_SURVIVORS = sql`
  update locations
  set local_record = null, server_record = json_set(
    server_record, '$.accountId', (select survivor_id from merged_records where id = account_id)
  )
  where account_id in (select id from merged_records)`;

const SURVIVOR_OF_LOCATION = sql`(select survivor_id from merged_records where id = location_id)`;
const LAST_VISITED = sql`server_record ->> 'lastVisitedLocationId'`;

const MOVE_ASSETS_TO_SURVIVORS = sql`
  update assets
  set local_record = null, server_record = json_set(
    server_record,
    '$.locationId', ${SURVIVOR_OF_LOCATION},
    '$.lastVisitedLocationId', iif(${LAST_VISITED} = location_id, ${SURVIVOR_OF_LOCATION}, ${LAST_VISITED})
  )
  where location_id in (select id from merged_records)
    and server_record ->> 'locationId' = location_id`;

/** The id of the record that stands for each merged one. */
export async function readSurvivors(db: Sql): Promise<Map<string, string>> {
  const rows = await db.read<{ id: string; survivorId: string }>(
    sql`select id, survivor_id as survivorId from merged_records`,
  );
  return new Map(rows.map(({ id, survivorId }) => [id, survivorId]));
}
