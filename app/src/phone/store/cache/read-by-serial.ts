import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { searchText } from '@tracking/domain/search';
import type { Session } from '../session.ts';
import { selectAssetsWithStatus } from './read-assets.ts';

/** The first few assets with exactly this serial, in any case. */
export async function listBySerial(session: Session, serial: string): Promise<AssetWithStatus[]> {
  const wanted = searchText(serial);
  if (wanted === '') return [];

  // The last line of an asset's search text is its serial or, lacking one, its code.
  const candidates = await selectAssetsWithStatus(
    session,
    `where assets.rowid in (
       select rowid from assets indexed by assets_by_name
       where substr(search_text, -length(?1)) = ?1 limit 5
     )`,
    [`\n${wanted}`],
  );
  return candidates.filter((asset) => asset.serial !== null);
}
