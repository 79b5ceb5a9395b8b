import { GOOD_FIX_M } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type {
  MisplacedAsset,
  MissingAsset,
  SightedAsset,
} from '@tracking/domain/schemas/attention';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { anyOf } from '../../db/conditions.ts';
import { readTasksNaming } from '../task-progress/read-tasks.ts';
import type { AttentionContext } from './attention-context.ts';
import { pageOfGroup } from './page-of-group.ts';
import { readReports } from './read-reports.ts';
import { readSightings } from './read-sightings.ts';
import { suggestPins } from './suggest-pins.ts';

export async function listWrongPlace(
  context: AttentionContext,
  query: PageQuery,
): Promise<Page<MisplacedAsset>> {
  const page = await pageOfGroup(context, 'wrongPlace', query);
  const locationIds = page.items.map((asset) => asset.locationId);
  const [assets, pins] = await Promise.all([
    addLastSightings(context, page.items),
    suggestPins(context, locationIds),
  ]);
  const items = assets.map((asset) => ({
    ...asset,
    pinCorrection: asset.reason === 'wrongPlace' ? (pins.get(asset.locationId) ?? null) : null,
  }));
  return { ...page, items };
}

export async function listMissing(
  context: AttentionContext,
  query: PageQuery,
): Promise<Page<MissingAsset>> {
  const page = await pageOfGroup(context, 'missing', query);
  return { ...page, items: await addSightingsAndReports(context, page.items) };
}

export async function listUnconfirmed(
  context: AttentionContext,
  query: PageQuery,
): Promise<Page<SightedAsset>> {
  const page = await pageOfGroup(context, 'unconfirmed', query);
  return { ...page, items: await addLastGoodSightings(context, page.items) };
}

export function addLastSightings(
  context: AttentionContext,
  assets: AssetWithStatus[],
): Promise<SightedAsset[]> {
  return addSightings(context, assets, (asset) => asset.lastScanId);
}

export async function addSightingsAndReports(
  context: AttentionContext,
  assets: AssetWithStatus[],
): Promise<MissingAsset[]> {
  const reportIds = assets.map((asset) => asset.notFoundScanId);
  const reports = await readReports(context, reportIds);
  const scope = { db: context.db, companyId: context.member.companyId };
  const assetIds = assets.map((asset) => asset.id);
  const searches = await readTasksNaming(scope, assetIds, ['search']);
  const sighted = await addLastSightings(context, assets);
  return sighted.map((asset) => ({
    ...asset,
    notFoundReport: reports.get(asset.notFoundScanId) ?? null,
    task: searches.get(asset.id) ?? null,
  }));
}

export async function addLastGoodSightings(
  context: AttentionContext,
  assets: AssetWithStatus[],
): Promise<SightedAsset[]> {
  const goodFixes = await findLastGoodFixes(context, assets);
  return addSightings(context, assets, (asset) => goodFixes.get(asset.id) ?? null);
}

async function addSightings(
  context: AttentionContext,
  assets: AssetWithStatus[],
  scanIdOf: (asset: AssetWithStatus) => string | null,
): Promise<SightedAsset[]> {
  const scanIds = assets.flatMap((asset) => scanIdOf(asset) ?? []);
  const sightings = await readSightings(context, scanIds);
  return assets.map((asset) => ({ ...asset, sighting: sightings.get(scanIdOf(asset)) ?? null }));
}

/** The id of each asset's last scan with a good fix, by the asset's id. */
async function findLastGoodFixes(
  { db, member }: AttentionContext,
  assets: AssetWithStatus[],
): Promise<Map<string, string | null>> {
  const rows = await db
    .selectFrom('assets')
    .select((eb) => [
      'assets.id',
      eb
        .selectFrom('scans')
        .select('scans.id')
        .where('scans.companyId', '=', member.companyId)
        .whereRef('scans.assetId', '=', 'assets.id')
        .where('kind', '<>', 'missing')
        .where('lat', 'is not', null)
        .where('mocked', '=', false)
        .where('accuracyM', '>', 0)
        .where('accuracyM', '<=', GOOD_FIX_M)
        .orderBy('scannedAt', 'desc')
        .orderBy('scans.id', 'desc')
        .limit(1)
        .as('scanId'),
    ])
    .where('assets.companyId', '=', member.companyId)
    .where('assets.id', '=', anyOf(assets.map((asset) => asset.id)))
    .execute();
  return new Map(rows.map((row) => [row.id, row.scanId]));
}
