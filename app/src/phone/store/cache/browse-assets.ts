import type { AssetWithStatus, StatusCounts } from '@tracking/domain/schemas/asset';
import type { Status } from '@tracking/domain/schemas/tracking';
import { searchText } from '@tracking/domain/search';
import type { SqlValue } from '../../device/sql.ts';
import type { Session } from '../session.ts';
import { countLights, limitParams, PASSES, selectAssetsWithStatus } from './read-assets.ts';

/** Whose assets a list holds. An account with a null id is company storage. */
export type AssetScope =
  { of: 'company' } | { of: 'account'; id: string | null } | { of: 'location'; id: string };

interface AssetSearch {
  scope: AssetScope;
  /** Part of a name, code or serial. Empty text matches every asset. */
  text: string;
}

// The assets that match, given `searchParams`. Each is answered from its index alone.
const MATCHES: Record<AssetScope['of'], string> = {
  company: 'assets indexed by assets_by_name where instr(search_text, ?4)',
  account: `assets indexed by assets_by_location where instr(search_text, ?4)
    and location_id in (select id from locations where account_id is ?5)`,
  location: `assets indexed by assets_by_location where instr(search_text, ?4)
    and location_id = ?5`,
};

export async function findAssetById(session: Session, id: string): Promise<AssetWithStatus | null> {
  const [asset] = await selectAssetsWithStatus(session, 'where assets.id = ?', [id]);
  return asset ?? null;
}

/** By name, then by code. */
export async function listMatchingAssets(
  session: Session,
  search: AssetSearch & { status: Status | null },
  limit: number,
): Promise<AssetWithStatus[]> {
  const hasLight = search.status === null ? 'true' : PASSES[search.status];
  const params = [...searchParams(session, search), limit];
  return selectAssetsWithStatus(
    session,
    `where assets.rowid in (
       select rowid from ${MATCHES[search.scope.of]} and (${hasLight})
       order by search_text limit ?${params.length}
     )
     order by assets.search_text`,
    params,
  );
}

export async function countMatchingAssets(
  session: Session,
  search: AssetSearch,
): Promise<StatusCounts> {
  return countLights(session, MATCHES[search.scope.of], searchParams(session, search));
}

function searchParams(session: Session, { scope, text }: AssetSearch): SqlValue[] {
  const params = [...limitParams(session), searchText(text)];
  return scope.of === 'company' ? params : [...params, scope.id];
}
