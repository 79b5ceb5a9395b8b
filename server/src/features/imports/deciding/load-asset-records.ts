import { codeKey } from '@tracking/domain/code';
import type { Hold } from '@tracking/domain/schemas/import';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import { loadEarlierOwners, type EarlierOwners } from './earlier-codes.ts';
import { loadAssets, type StoredAsset } from './load-assets.ts';
import { loadPlaces, type KnownPlaces } from './load-places.ts';
import { loadRemovalHolds } from './removal-holds.ts';
import { loadRowCategories, type RowCategory } from './row-categories.ts';
import { loadSinceExport, type SinceExport } from './since-export.ts';

/** All that a batch of rows is decided against, so that no row needs a query of its own. */
export interface AssetRecords {
  /** Deleted assets too. */
  byId: Map<string, StoredAsset>;
  /** Live assets, by `codeKey`. */
  byCode: Map<string, StoredAsset>;
  earlierOwners: EarlierOwners;
  /** By row number. */
  sinceExport: Map<number, SinceExport>;
  places: KnownPlaces;
  categoryOf: (row: ListRow) => RowCategory | undefined;
  removalHoldsOf: (row: ListRow) => Hold[];
}

export async function loadAssetRecords(
  context: ImportContext,
  rows: ListRow[],
): Promise<AssetRecords> {
  const ids = rows.flatMap(({ values }) => values.recordId ?? []);
  const coded = rows.flatMap(({ values: { code, disposedOn } }) =>
    code === undefined ? [] : { key: codeKey(code), disposedOn },
  );
  const keys = coded.map(({ key }) => key);
  const stored = await loadAssets(context, keys, ids);
  const live = stored.filter(({ asset }) => asset.deletedAt === null);
  const byCode = new Map(live.map((found) => [found.asset.codeKey, found]));

  // A preview warns of a new code that an asset once had. A commit needs earlier owners only for
  // disposals, so that it stores none twice.
  const keysToLookUp = coded
    .filter(({ key, disposedOn }) => disposedOn ?? (context.isPreview && !byCode.has(key)))
    .map(({ key }) => key);
  const versions = new Map(live.map(({ asset }) => [asset.id, asset]));
  return {
    byId: new Map(stored.map((found) => [found.asset.id, found])),
    byCode,
    earlierOwners: await loadEarlierOwners(context, keysToLookUp),
    sinceExport: await loadSinceExport(context, rows, versions),
    places: await loadPlaces(context, rows),
    categoryOf: await loadRowCategories(context, rows),
    removalHoldsOf: await loadRemovalHolds(context, rows),
  };
}
