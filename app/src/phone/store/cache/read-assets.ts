import { codeKey } from '@tracking/domain/code';
import { lightLimits, lightOf, type LightLimits } from '@tracking/domain/light';
import type { Asset, LitAsset, StatusCounts } from '@tracking/domain/schemas/asset';
import type { NewScan } from '@tracking/domain/schemas/scan';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { SqlValue } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { SCANNED_ASSETS, scannedAssetsParams } from './match-scans.ts';

/** `due` is every asset that is red, overdue or never scanned. */
export type LightFilter = Status | 'due';

// The light's colour in SQL, given `limitParams`. A property test holds it to `lightOf`.
export const STATUS = `case
  when not_found_at is not null or (distance_is_reliable and distance_m > ?1) or last_scanned_at < ?3
  then 'red'
  when last_scanned_at >= ?2 and last_lat is not null and distance_m <= ?1
  then 'green'
  else 'yellow'
end`;

export const PASSES: Record<LightFilter, string> = {
  green: `${STATUS} = 'green'`,
  yellow: `${STATUS} = 'yellow'`,
  red: `${STATUS} = 'red'`,
  due: `last_scanned_at is null or last_scanned_at < ?2 or ${STATUS} = 'red'`,
};

/** The order of `listByUrgency`, given `limitParams` and then the scan interval in days. */
export const URGENCY = `${PASSES.red} desc,
  coalesce(julianday(last_scanned_at) + ?4, julianday(created_at)), assets.rowid`;

export async function countByStatus(session: Session): Promise<StatusCounts> {
  return countLights(session, 'assets indexed by assets_by_light', limitParams(session));
}

/** `params` start with `limitParams`. */
export async function countLights(
  session: Session,
  source: string,
  params: SqlValue[],
): Promise<StatusCounts> {
  const [row] = await session.device.cacheDb.read<{ total: number; green: number; red: number }>(
    `select count(*) as total,
            count(*) filter (where ${PASSES.green}) as green,
            count(*) filter (where ${PASSES.red}) as red
     from ${source}`,
    params,
  );
  const { total = 0, green = 0, red = 0 } = row ?? {};
  return { green, yellow: total - green - red, red };
}

/** Red first, then the longest overdue. A never-scanned asset is due from the day it was added. */
export async function listByUrgency(
  session: Session,
  filter: LightFilter,
  limit: number,
): Promise<LitAsset[]> {
  const { scanIntervalDays } = session.state.getState().company;

  // The inner query reads only the narrow index. Whole records are read for its winners alone.
  return selectLitAssets(
    session,
    `where assets.rowid in (
       select rowid from assets indexed by assets_by_light
       where ${PASSES[filter]} order by ${URGENCY} limit ?5
     )
     order by ${URGENCY}`,
    [...limitParams(session), scanIntervalDays, limit],
  );
}

export async function findAssetByCode(session: Session, code: string): Promise<LitAsset | null> {
  const [asset] = await selectLitAssets(session, 'where code_key = ?', [codeKey(code)]);
  return asset ?? null;
}

export async function listScannedAssets(session: Session, scans: NewScan[]): Promise<LitAsset[]> {
  return selectLitAssets(session, `where ${SCANNED_ASSETS}`, scannedAssetsParams(scans));
}

export function currentLimits({ state, device }: Session): LightLimits {
  return lightLimits(state.getState().company, device.clock.now());
}

export function limitParams(session: Session): SqlValue[] {
  const { radiusMeters, overdueBefore, longOverdueBefore } = currentLimits(session);
  return [radiusMeters, overdueBefore, longOverdueBefore];
}

type AssetRow = { record: string } & Pick<LitAsset, 'locationName' | 'accountId' | 'accountName'>;

export async function selectLitAssets(
  session: Session,
  clauses: string,
  params: SqlValue[],
): Promise<LitAsset[]> {
  const rows = await session.device.cacheDb.read<AssetRow>(
    `select assets.record, locations.name as locationName,
            accounts.id as accountId, accounts.name as accountName
     from assets
     join locations on locations.id = assets.location_id
     left join accounts on accounts.id = locations.account_id
     ${clauses}`,
    params,
  );
  const limits = currentLimits(session);
  return rows.map(({ record, ...names }) => {
    const asset = JSON.parse(record) as Asset;
    return { ...asset, ...names, ...lightOf(asset, limits) };
  });
}
