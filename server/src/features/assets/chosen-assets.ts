import type { BulkResult } from '@tracking/domain/schemas/bulk-assets';
import type { Selectable } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Assets } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

export type StoredAsset = Selectable<Assets>;

/** The whole rows, in the order of `ids`. An id that the company does not have is refused. */
export async function loadChosenAssets(write: Write, ids: string[]): Promise<StoredAsset[]> {
  const assets = await write.db
    .selectFrom('assets')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  if (assets.length < new Set(ids).size) throw errors.unknownReference('assetIds', 'asset');
  return assets.toSorted((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

/** Parts the assets that can be changed from those for which there is a reason not to. */
export function skipSome(
  assets: StoredAsset[],
  reasonToSkip: (asset: StoredAsset) => string | undefined,
): { allowed: StoredAsset[]; skipped: BulkResult['skipped'] } {
  const allowed: StoredAsset[] = [];
  const skipped: BulkResult['skipped'] = [];
  for (const asset of assets) {
    const reason = reasonToSkip(asset);
    if (reason === undefined) allowed.push(asset);
    else skipped.push({ id: asset.id, code: asset.code, name: asset.name, reason });
  }
  return { allowed, skipped };
}
