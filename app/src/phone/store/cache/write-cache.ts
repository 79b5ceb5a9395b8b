import { codeKey } from '@tracking/domain/code';
import type { Account } from '@tracking/domain/schemas/account';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import { accountSearchText, assetSearchText, locationSearchText } from '@tracking/domain/search';
import type { Instant } from '@tracking/domain/time';
import type { Sql, Statement } from '../../device/sql.ts';
import { valueStatement } from './saved-values.ts';

const DELETE_LISTS: Statement[] = [
  ['delete from assets'],
  ['delete from locations'],
  ['delete from accounts'],
];

// How long SQLite's log grows before it is copied into the file. Each page of a long download
// rewrites much of every index, so at the usual length all of that would be written twice.
const LOG_PAGES = { usual: 1000, duringLongDownload: 20_000 };

export async function clearCache(db: Sql): Promise<void> {
  await db.write([...DELETE_LISTS, ["delete from saved_values where name <> 'serverUrl'"]]);
}

/** One transaction holds the page and its cursor, so a download that is cut resumes exactly. */
export async function savePage(db: Sql, page: SyncPage, updatedAt: Instant | null): Promise<void> {
  await db.write([
    ...(page.reset ? DELETE_LISTS : []),
    upsertAccounts(page.accounts),
    upsertLocations(page.locations),
    upsertAssets(page.assets.filter((asset) => asset.deletedAt === null)),
    deleteAssets(page.assets.filter((asset) => asset.deletedAt !== null)),
    valueStatement('identity', { member: page.member, company: page.company }),
    valueStatement('cursor', page.cursor),
    valueStatement('updatedAt', updatedAt),
  ]);
  const logPages = page.hasMore ? LOG_PAGES.duringLongDownload : LOG_PAGES.usual;
  await db.read(`pragma wal_autocheckpoint = ${logPages}`);
}

// Each list travels as one JSON parameter, which costs one statement however long it is.
// SQLite needs the `where true` to tell an upsert's `on` from a join's.

function upsertAccounts(accounts: Account[]): Statement {
  const rows = accounts.map((account) => [account.id, accountSearchText(account), account]);
  return [
    `replace into accounts (id, search_text, record)
     select value ->> 0, value ->> 1, value ->> 2 from json_each(?)`,
    [JSON.stringify(rows)],
  ];
}

function upsertLocations(locations: Location[]): Statement {
  const rows = locations.map((location) => [location.id, locationSearchText(location), location]);
  return [
    `insert into locations (id, search_text, server_record)
     select value ->> 0, value ->> 1, value ->> 2 from json_each(?) where true
     on conflict (id) do update
     set search_text = excluded.search_text, server_record = excluded.server_record`,
    [JSON.stringify(rows)],
  ];
}

function upsertAssets(assets: Asset[]): Statement {
  const rows = assets.map((asset) => [
    asset.id,
    codeKey(asset.code),
    assetSearchText(asset),
    asset,
  ]);
  return [
    `insert into assets (id, code_key, search_text, server_record)
     select value ->> 0, value ->> 1, value ->> 2, value ->> 3 from json_each(?) where true
     on conflict (id) do update
     set code_key = excluded.code_key,
         search_text = excluded.search_text,
         server_record = excluded.server_record`,
    [JSON.stringify(rows)],
  ];
}

function deleteAssets(assets: Asset[]): Statement {
  const ids = assets.map((asset) => asset.id);
  return ['delete from assets where id in (select value from json_each(?))', [JSON.stringify(ids)]];
}
