import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { searchText } from '@tracking/domain/search';
import { sql, type Statement } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { lightConditions } from './light-sql.ts';
import { countLights, selectAssetsWithStatus } from './read-assets.ts';
import { assetHasWords } from './search-sql.ts';

/** Whose assets a list holds. An account with a null id is company storage. */
export type AssetScope =
  { of: 'company' } | { of: 'account'; id: string | null } | { of: 'location'; id: string };

interface AssetSearch {
  scope: AssetScope;
  /** Words to search for. Empty text matches every asset. */
  text: string;
}

export async function findAssetById(session: Session, id: string): Promise<AssetWithStatus | null> {
  const [asset] = await selectAssetsWithStatus(session, sql`where assets.id = ${id}`);
  return asset ?? null;
}

/** By name, then by code. */
export async function listMatchingAssets(
  session: Session,
  search: AssetSearch & { status: Status | null },
  limit: number,
): Promise<AssetWithStatus[]> {
  const hasStatus = search.status === null ? sql`true` : lightConditions(session)[search.status];
  return selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select rowid from ${matchingAssets(search)} and (${hasStatus})
          order by name_order limit ${limit}
        )
        order by assets.name_order`,
  );
}

export async function countMatchingAssets(
  session: Session,
  search: AssetSearch,
): Promise<StatusCounts> {
  return countLights(session, matchingAssets(search));
}

/** The first few assets with this serial, whatever its case and punctuation. */
export async function listBySerial(session: Session, serial: string): Promise<AssetWithStatus[]> {
  const wanted = searchText(serial);
  if (wanted === '') return [];

  return selectAssetsWithStatus(
    session,
    sql`where assets.rowid in (
          select rowid from assets indexed by assets_by_name where serial_key = ${wanted} limit 5
        )`,
  );
}

/** A table and its `where`. Each is answered from its index alone. */
function matchingAssets({ scope, text }: AssetSearch): Statement {
  const hasText = assetHasWords(text);
  switch (scope.of) {
    case 'company':
      return sql`assets indexed by assets_by_name where ${hasText}`;
    case 'account':
      return sql`assets indexed by assets_by_location where ${hasText}
        and location_id in (select id from locations where account_id is ${scope.id})`;
    case 'location':
      return sql`assets indexed by assets_by_location where ${hasText}
        and location_id = ${scope.id}`;
  }
}
