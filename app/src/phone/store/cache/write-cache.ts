import { codeKey } from '@tracking/domain/code';
import type { Account } from '@tracking/domain/schemas/account';
import type { Asset } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { SyncPage } from '@tracking/domain/schemas/sync';
import type { Instant } from '@tracking/domain/time';
import { listOf, rawSql, sql, type Sql, type SqlValue, type Statement } from '../../device/sql.ts';
import { eraseDeletedLists } from './erase-deleted.ts';
import { formerCodeStatements } from './former-codes.ts';
import { removalStatements } from './removed-records.ts';
import { accountKeys, assetKeys, locationKeys } from './record-keys.ts';
import { valueStatement } from './saved-values.ts';
import { taskStatements } from './task-statements.ts';

/** Values by the name of their column. */
type Row = Record<string, SqlValue>;

export type Table = 'accounts' | 'locations' | 'assets';

/** Records as the server sent them, in a page or in the reply to a save. */
export type Records = Pick<SyncPage, Table>;

const DELETE_LISTS: Statement[] = [
  sql`delete from merged_records`,
  sql`delete from former_codes`,
  sql`delete from tasks`,
  sql`delete from assets`,
  sql`delete from locations`,
  sql`delete from accounts`,
  valueStatement('hasListsToErase', true),
];

// How long SQLite's log grows before it is copied into the file. Each page of a long download
// rewrites much of every index, so at the usual length all of that would be written twice.
const LOG_PAGES = { usual: 250, duringLongDownload: 5000 };

export async function clearCache(db: Sql): Promise<void> {
  await db.write([
    sql`delete from saved_values where name not in ('serverUrl', 'isSoundOn')`,
    ...DELETE_LISTS,
  ]);
  await eraseDeletedLists(db);
}

export async function setCheckpointInterval(db: Sql, page: SyncPage): Promise<void> {
  const logPages = page.hasMore ? LOG_PAGES.duringLongDownload : LOG_PAGES.usual;
  await db.read(rawSql(`pragma wal_autocheckpoint = ${logPages}`));
}

/** One transaction holds the page and its cursor, so a download that is cut resumes exactly. */
export async function savePage(
  db: Sql,
  page: SyncPage,
  { updatedAt, downloadedBy }: { updatedAt: Instant | null; downloadedBy: string },
): Promise<void> {
  await db.write([
    ...(page.reset ? DELETE_LISTS : []),
    ...recordStatements({ ...page, assets: [...page.assets, ...page.deletedAssets] }),
    ...removalStatements(page.removed),
    ...taskStatements(page),
    valueStatement('identity', { member: page.member, company: page.company }),
    ...(page.categories ? [valueStatement('categories', page.categories)] : []),
    ...(page.fields ? [valueStatement('fields', page.fields)] : []),
    ...(page.routeDrivers ? [valueStatement('routeDrivers', page.routeDrivers)] : []),
    valueStatement('cursor', page.cursor),
    valueStatement('downloadedBy', downloadedBy),
    valueStatement('updatedAt', updatedAt),
  ]);
  await eraseDeletedLists(db);
}

export async function saveRecords(db: Sql, records: Partial<Records>): Promise<void> {
  await db.write(recordStatements({ accounts: [], locations: [], assets: [], ...records }));
}

function recordStatements({ accounts, locations, assets }: Records): Statement[] {
  return [
    ...upsert('accounts', accounts.map(accountRow)),
    ...upsert('locations', locations.map(locationRow)),
    ...upsert('assets', assets.filter((asset) => asset.deletedAt === null).map(assetRow)),
    deleteAssets(assets.filter((asset) => asset.deletedAt !== null)),
    ...formerCodeStatements(assets),
  ];
}

function accountRow(account: Account): Row {
  return {
    id: account.id,
    ...accountKeys(account),
    record: JSON.stringify(account),
  };
}

function locationRow(location: Location): Row {
  return {
    id: location.id,
    ...locationKeys(location),
    server_record: JSON.stringify(location),
  };
}

function assetRow(asset: Asset): Row {
  return {
    id: asset.id,
    code_key: codeKey(asset.code),
    ...assetKeys(asset),
    server_record: JSON.stringify(asset),
  };
}

/** One statement for all the rows. The largest page needs 30,000 of SQLite's 32,766 parameters. */
function upsert(table: Table, rows: Row[]): Statement[] {
  const [first] = rows;
  if (first === undefined) return [];

  const columns = Object.keys(first);
  const placeholders = `(${columns.map(() => '?').join()})`;
  const updates = columns
    .filter((name) => name !== 'id')
    .map((name) => `${name} = excluded.${name}`);
  const text = `insert into ${table} (${columns.join()}) values ${rows.map(() => placeholders).join()}
    on conflict (id) do update set ${updates.join()}`;
  return [{ text, params: rows.flatMap((row) => Object.values(row)) }];
}

function deleteAssets(assets: Asset[]): Statement {
  const ids = assets.map((asset) => asset.id);
  return sql`delete from assets where id in ${listOf(ids)}`;
}
