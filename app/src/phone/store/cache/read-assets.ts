import { codeKey } from '@tracking/domain/code';
import { GOOD_FIX_M } from '@tracking/domain/distance';
import { lightLimits, lightOf, type LightLimits } from '@tracking/domain/light';
import { fullPlaceName } from '@tracking/domain/place-name';
import type { Asset, AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Status } from '@tracking/domain/schemas/tracking';
import { DAY_MS } from '@tracking/domain/time';
import type { SqlValue } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { SCANNED_ASSETS, scannedAssetsParams } from './match-scans.ts';

/** `due` is every asset that is not green: each needs a scan that confirms it. */
export type LightFilter = Status | 'due';

// The light's colour in SQL, given `limitParams`. A property test holds it to `lightOf`.
const IS_RED = '(scanned_ms < ?3 or is_not_found or (distance_m > ?1 and distance_is_reliable))';
const IS_GREEN = `(scanned_ms >= ?2 and not is_not_found and distance_m <= ?1 and has_position
  and accuracy_m <= max(?1, ${GOOD_FIX_M}) and not is_from_visit_elsewhere)`;

export const STATUS = `case when ${IS_RED} then 'red' when ${IS_GREEN} then 'green' else 'yellow' end`;

export const PASSES: Record<LightFilter, string> = {
  green: IS_GREEN,
  yellow: `(${IS_GREEN} or ${IS_RED}) is not true`,
  red: IS_RED,
  due: `${IS_GREEN} is not true`,
};

/** `StatusCounts`, as arguments for `json_object`. SQLite works out a repeated count only once. */
export const LIGHT_COUNTS = `
  'green', count(*) filter (where ${IS_GREEN}),
  'red', count(*) filter (where ${IS_RED}),
  'yellow', count(*) - count(*) filter (where ${IS_GREEN}) - count(*) filter (where ${IS_RED})`;

/** The order of `listByUrgency`, given `limitParams` and then the scan interval in days. */
export const URGENCY = `${IS_RED} is true desc,
  coalesce(scanned_ms + ?4 * ${DAY_MS}, created_ms), assets.rowid`;

export async function countByStatus(session: Session): Promise<StatusCounts> {
  return countLights(session, 'assets indexed by assets_by_light', limitParams(session));
}

/** `params` start with `limitParams`. */
export async function countLights(
  session: Session,
  source: string,
  params: SqlValue[],
): Promise<StatusCounts> {
  const [row] = await session.device.cacheDb.read<{ counts: string }>(
    `select json_object(${LIGHT_COUNTS}) as counts from ${source}`,
    params,
  );
  if (row === undefined) throw new Error('SQLite gave no counts.');
  return JSON.parse(row.counts) as StatusCounts;
}

/** Red first, then the longest overdue. A never-scanned asset is due from the day it was added. */
export async function listByUrgency(
  session: Session,
  filter: LightFilter,
  limit: number,
): Promise<AssetWithStatus[]> {
  const { scanIntervalDays } = session.state.getState().company;

  // The inner query reads only the narrow index. Whole records are read for its winners alone.
  return selectAssetsWithStatus(
    session,
    `where assets.rowid in (
       select rowid from assets indexed by assets_by_light
       where ${PASSES[filter]} order by ${URGENCY} limit ?5
     )
     order by ${URGENCY}`,
    [...limitParams(session), scanIntervalDays, limit],
  );
}

export async function findAssetByCode(
  session: Session,
  code: string,
): Promise<AssetWithStatus | null> {
  const [asset] = await selectAssetsWithStatus(session, 'where code_key = ?', [codeKey(code)]);
  return asset ?? null;
}

export async function listScannedAssets(
  session: Session,
  scans: NewScan[],
): Promise<AssetWithStatus[]> {
  return selectAssetsWithStatus(session, `where ${SCANNED_ASSETS}`, scannedAssetsParams(scans));
}

export function currentLimits({ state, device }: Session): LightLimits {
  return lightLimits(state.getState().company, device.clock.now());
}

export function limitParams(session: Session): SqlValue[] {
  const { radiusMeters, overdueBefore, longOverdueBefore } = currentLimits(session);
  return [radiusMeters, Date.parse(overdueBefore), Date.parse(longOverdueBefore)];
}

interface AssetRow extends Pick<AssetWithStatus, 'locationName' | 'accountId' | 'accountName'> {
  record: string;
  visitedName: string | null;
  visitedAccountName: string | null;
}

export async function selectAssetsWithStatus(
  session: Session,
  clauses: string,
  params: SqlValue[],
): Promise<AssetWithStatus[]> {
  const rows = await session.device.cacheDb.read<AssetRow>(
    `select assets.record, locations.name as locationName,
            accounts.id as accountId, accounts.name as accountName,
            visited.name as visitedName, visited_account.name as visitedAccountName
     from assets
     join locations on locations.id = assets.location_id
     left join accounts on accounts.id = locations.account_id
     left join locations as visited
       on visited.id = nullif(assets.record ->> 'lastVisitedLocationId', assets.location_id)
     left join accounts as visited_account on visited_account.id = visited.account_id
     ${clauses}`,
    params,
  );
  const limits = currentLimits(session);
  return rows.map(({ record, visitedName, visitedAccountName, ...names }) => {
    const asset = JSON.parse(record) as Asset;
    const seenOnVisitTo = visitedName && fullPlaceName(visitedAccountName, visitedName);
    return { ...asset, ...names, seenOnVisitTo, ...lightOf(asset, limits) };
  });
}
