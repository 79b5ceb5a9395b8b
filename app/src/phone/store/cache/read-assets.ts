import type { CapturedScan } from '@tracking/domain/captured-scan';
import { codeKey } from '@tracking/domain/code';
import { lightOf } from '@tracking/domain/light';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { Asset, AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import { serviceDueOn } from '@tracking/domain/service';
import { listOf, sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import {
  currentLimits,
  lightConditions,
  lightCountsOf,
  mostUrgentFirst,
  type LightFilter,
} from './light-sql.ts';
import { listCategories } from './read-definitions.ts';

const ALL_ASSETS = sql`assets indexed by assets_by_light`;

export async function countByStatus(session: Session): Promise<StatusCounts> {
  return countLights(session, ALL_ASSETS);
}

/** `assets` is what follows the query's `from`. */
export async function countLights(session: Session, assets: Statement): Promise<StatusCounts> {
  const [row] = await session.device.cacheDb.read<{ counts: string }>(
    sql`select ${lightCountsOf(session, assets)} as counts`,
  );
  if (row === undefined) throw new Error('SQLite gave no counts.');
  return JSON.parse(row.counts) as StatusCounts;
}

export async function listByUrgency(
  session: Session,
  filter: LightFilter,
  limit: number,
): Promise<AssetWithStatus[]> {
  const order = mostUrgentFirst(session);
  // The inner query reads only the narrow index, so whole records are read for just one page.
  return selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select rowid from ${ALL_ASSETS}
          where ${lightConditions(session)[filter]} order by ${order} limit ${limit}
        )
        order by ${order}`,
  );
}

export async function findAssetByCode(
  session: Session,
  code: string,
): Promise<AssetWithStatus | null> {
  const [asset] = await selectAssetsWithStatus(session, sql`where code_key = ${codeKey(code)}`);
  return asset ?? null;
}

/** By name. */
export async function listAssetsById(session: Session, ids: string[]): Promise<AssetWithStatus[]> {
  return selectAssetsWithStatus(
    session,
    sql`where assets.id in ${listOf(ids)} order by assets.name_order`,
  );
}

export async function listScannedAssets(
  session: Session,
  scans: CapturedScan[],
): Promise<AssetWithStatus[]> {
  return selectAssetsWithStatus(session, sql`where ${hasIdOrCodeOf(scans)}`);
}

/** The condition for the assets that these scans may belong to. */
export function hasIdOrCodeOf(scans: CapturedScan[]): Statement {
  const ids = scans.flatMap((scan) => scan.assetId ?? []);
  const codeKeys = scans.map((scan) => codeKey(scan.rawCode));
  return sql`(assets.id in ${listOf(ids)} or assets.code_key in ${listOf(codeKeys)})`;
}

interface AssetRow extends Pick<AssetWithStatus, 'locationName' | 'accountId' | 'accountName'> {
  record: string;
  visitedName: string | null;
  visitedAccountName: string | null;
}

export async function selectAssetsWithStatus(
  session: Session,
  clauses: Statement,
): Promise<AssetWithStatus[]> {
  const rows = await session.device.cacheDb.read<AssetRow>(
    sql`select assets.record, locations.name as locationName,
            accounts.id as accountId, accounts.name as accountName,
            visited.name as visitedName, visited_account.name as visitedAccountName
     from assets
     join locations on locations.id = assets.location_id
     left join accounts on accounts.id = locations.account_id
     left join locations as visited
       on visited.id = nullif(assets.record ->> 'lastVisitedLocationId', assets.location_id)
     left join accounts as visited_account on visited_account.id = visited.account_id
     ${clauses}`,
  );
  const limits = currentLimits(session);
  const { timeZone } = session.state.getState().company;
  const categories = await listCategories(session);
  return rows.map(({ record, visitedName, visitedAccountName, ...names }) => {
    const asset = JSON.parse(record) as Asset;
    const seenOnVisitTo = visitedName && fullPlaceName(visitedAccountName, visitedName);
    const category = categories.find(({ name }) => name === asset.category);
    const dueOn = serviceDueOn({ ...asset, ...names }, category, timeZone);
    return { ...asset, ...names, seenOnVisitTo, serviceDueOn: dueOn, ...lightOf(asset, limits) };
  });
}
