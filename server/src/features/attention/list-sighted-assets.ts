import { GOOD_FIX_M } from '@tracking/domain/distance';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type {
  MisplacedAsset,
  MissingAsset,
  SightedAsset,
} from '@tracking/domain/schemas/attention';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { anyOf } from '../../db/conditions.ts';
import type { Inbox } from './inbox.ts';
import { pageOfGroup } from './page-of-group.ts';
import { readReports } from './read-reports.ts';
import { readSightings } from './read-sightings.ts';
import { suggestPins } from './suggest-pins.ts';

export async function listWrongPlace(
  inbox: Inbox,
  query: PageQuery,
): Promise<Page<MisplacedAsset>> {
  const page = await pageOfGroup(inbox, 'wrongPlace', query);
  const locationIds = page.items.map((asset) => asset.locationId);
  const [assets, pins] = await Promise.all([
    addLastSightings(inbox, page.items),
    suggestPins(inbox, locationIds),
  ]);
  const items = assets.map((asset) => ({
    ...asset,
    pinCorrection: asset.reason === 'wrongPlace' ? (pins.get(asset.locationId) ?? null) : null,
  }));
  return { ...page, items };
}

export async function listMissing(inbox: Inbox, query: PageQuery): Promise<Page<MissingAsset>> {
  const page = await pageOfGroup(inbox, 'missing', query);
  return { ...page, items: await addSightingsAndReports(inbox, page.items) };
}

export async function listUnconfirmed(inbox: Inbox, query: PageQuery): Promise<Page<SightedAsset>> {
  const page = await pageOfGroup(inbox, 'unconfirmed', query);
  return { ...page, items: await addLastGoodSightings(inbox, page.items) };
}

export function addLastSightings(inbox: Inbox, assets: AssetWithStatus[]): Promise<SightedAsset[]> {
  return addSightings(inbox, assets, (asset) => asset.lastScanId);
}

export async function addSightingsAndReports(
  inbox: Inbox,
  assets: AssetWithStatus[],
): Promise<MissingAsset[]> {
  const reportIds = assets.map((asset) => asset.notFoundScanId);
  const reports = await readReports(inbox, reportIds);
  const sighted = await addLastSightings(inbox, assets);
  return sighted.map((asset) => ({
    ...asset,
    notFoundReport: reports.get(asset.notFoundScanId) ?? null,
  }));
}

export async function addLastGoodSightings(
  inbox: Inbox,
  assets: AssetWithStatus[],
): Promise<SightedAsset[]> {
  const goodFixes = await findLastGoodFixes(inbox, assets);
  return addSightings(inbox, assets, (asset) => goodFixes.get(asset.id) ?? null);
}

async function addSightings(
  inbox: Inbox,
  assets: AssetWithStatus[],
  scanIdOf: (asset: AssetWithStatus) => string | null,
): Promise<SightedAsset[]> {
  const scanIds = assets.flatMap((asset) => scanIdOf(asset) ?? []);
  const sightings = await readSightings(inbox, scanIds);
  return assets.map((asset) => ({ ...asset, sighting: sightings.get(scanIdOf(asset)) ?? null }));
}

/** The id of each asset's last scan with a good fix, by the asset's id. */
async function findLastGoodFixes(
  { db, member }: Inbox,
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
