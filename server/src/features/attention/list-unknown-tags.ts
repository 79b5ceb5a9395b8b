import { codeKey } from '@tracking/domain/code';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { fetchLit, selectAssets } from '../assets/read-assets.ts';
import type { Inbox } from './inbox.ts';
import { readSightings } from './read-sightings.ts';

// The code itself can be too long for an address.
const positionSchema = z.object({ scannedAt: instant, id });

export async function countUnknownTags(db: Database, companyId: string): Promise<number> {
  const { count } = await selectWaitingScans(db, companyId)
    .select(({ fn }) => fn.count<number>('scans.codeKey').distinct().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** One row for each code key, the latest scanned first. */
export async function listUnknownTags(
  inbox: Inbox,
  { cursor, limit }: PageQuery,
): Promise<Page<UnknownTag>> {
  const byCode = selectWaitingScans(inbox.db, inbox.member.companyId)
    .select([
      sql<string>`(array_agg(id order by scanned_at, id))[1]`.as('id'),
      sql<string>`(array_agg(id order by scanned_at desc, id desc))[1]`.as('lastScanId'),
      sql<string>`(array_agg(raw_code order by scanned_at desc, id desc))[1]`.as('code'),
      sql<Instant>`max(scanned_at)`.as('scannedAt'),
      sql<number>`count(*)`.as('scanCount'),
    ])
    .groupBy('scans.codeKey');

  let tags = inbox.db.selectFrom(byCode.as('tags')).selectAll();
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    tags = tags.where(sql<boolean>`(scanned_at, id) < (${last.scannedAt}, ${last.id})`);
  }
  const rows = await tags
    .orderBy('scannedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = toPage(rows, limit, (tag) => ({ scannedAt: tag.scannedAt, id: tag.id }));

  const scanIds = page.items.map((tag) => tag.lastScanId);
  const keys = page.items.map((tag) => codeKey(tag.code));
  const [sightings, deletedAssets] = await Promise.all([
    readSightings(inbox, scanIds),
    findDeletedAssets(inbox, keys),
  ]);
  const items = page.items.map((tag) => ({
    id: tag.id,
    code: tag.code,
    scanCount: tag.scanCount,
    sighting: sightings.get(tag.lastScanId) ?? null,
    deletedAsset: deletedAssets.get(codeKey(tag.code)) ?? null,
  }));
  return { ...page, items };
}

/** The scans that no asset has taken, and whose code nobody has dismissed. */
function selectWaitingScans(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'scans', object> {
  const dismissal = db
    .selectFrom('dismissedTags')
    .select('codeHash')
    .where('dismissedTags.companyId', '=', companyId)
    .where('dismissedTags.codeKey', '=', sql.ref<string>('scans.codeKey'));
  return db
    .selectFrom('scans')
    .where('scans.companyId', '=', companyId)
    .where('scans.assetId', 'is', null)
    .where('scans.kind', '<>', 'missing')
    .where((eb) => eb.not(eb.exists(dismissal)));
}

/** By code key. Of several that had one code, the last to be deleted. */
async function findDeletedAssets(
  { db, member, limits }: Inbox,
  keys: string[],
): Promise<Map<string, UnknownTag['deletedAsset']>> {
  const deleted = selectAssets(db, member)
    .where('deletedAt', 'is not', null)
    .where('codeKey', '=', anyOf(keys))
    .orderBy('deletedAt');
  const assets = await fetchLit(deleted, member.companyId, limits);

  const activeLocations = await db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', member.companyId)
    .where('id', '=', anyOf(assets.map((asset) => asset.locationId)))
    .where('active', '=', true)
    .execute();
  const activeIds = new Set(activeLocations.map((location) => location.id));

  return new Map(
    assets.map((asset) => [
      codeKey(asset.code),
      { ...asset, locationIsActive: activeIds.has(asset.locationId) },
    ]),
  );
}
