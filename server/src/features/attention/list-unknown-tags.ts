import { codeKey } from '@tracking/domain/code';
import { LOST_OR_STOLEN } from '@tracking/domain/delete-reasons';
import type { UnknownTag } from '@tracking/domain/schemas/attention';
import { id, instant } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import type { DB } from '../../db/tables.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import type { AttentionContext } from './attention-context.ts';
import { readSightings } from './read-sightings.ts';
import { assetsOfTag, readAssetsOfCodes } from './tag-assets.ts';

// The code itself can be too long for an address.
const positionSchema = z.object({ scannedAt: instant, id });

interface WaitingScan {
  id: string;
  rawCode: string;
  codeKey: string;
  scannedAt: Instant;
  /** The lost or stolen asset that it found, if any. */
  foundAssetId: string | null;
}

export async function countUnknownTags(db: Database, companyId: string): Promise<number> {
  const { count } = await db
    .selectFrom(selectWaitingScans(db, companyId).as('waiting'))
    .select(sql<number>`count(distinct (code_key, found_asset_id))`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** One row for each code key, or for each asset that it found, the latest scanned first. */
export async function listUnknownTags(
  context: AttentionContext,
  { cursor, limit }: PageQuery,
): Promise<Page<UnknownTag>> {
  const byCode = context.db
    .selectFrom(selectWaitingScans(context.db, context.member.companyId).as('waiting'))
    .select([
      'foundAssetId',
      sql<string>`(array_agg(id order by scanned_at, id))[1]`.as('id'),
      sql<string>`(array_agg(id order by scanned_at desc, id desc))[1]`.as('lastScanId'),
      sql<string>`(array_agg(raw_code order by scanned_at desc, id desc))[1]`.as('code'),
      sql<Instant>`max(scanned_at)`.as('scannedAt'),
      sql<number>`count(*)`.as('scanCount'),
    ])
    .groupBy(['codeKey', 'foundAssetId']);

  let tags = context.db.selectFrom(byCode.as('tags')).selectAll();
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
  const [sightings, assets] = await Promise.all([
    readSightings(context, scanIds),
    readAssetsOfCodes(context, keys),
  ]);
  const items = page.items.map((tag) => ({
    id: tag.id,
    code: tag.code,
    scanCount: tag.scanCount,
    sighting: sightings.get(tag.lastScanId) ?? null,
    ...assetsOfTag(tag.code, tag.foundAssetId, assets),
  }));
  return { ...page, items };
}

function selectWaitingScans(
  db: Database,
  companyId: string,
): SelectQueryBuilder<DB, 'scans', WaitingScan> {
  const finds = db
    .selectFrom('finds')
    .innerJoin('assets', 'assets.id', 'finds.assetId')
    .where('finds.companyId', '=', companyId)
    .where('assets.companyId', '=', companyId)
    .where('assets.deleteReason', 'in', LOST_OR_STOLEN);
  const undecidedFinds = finds
    .innerJoin('scans', 'scans.id', 'finds.scanId')
    .select(['scans.id', 'rawCode', 'scans.codeKey', 'scannedAt', 'finds.assetId as foundAssetId'])
    .where('scans.companyId', '=', companyId)
    .where('finds.dismissed', '=', false);

  const findOfScan = finds.select('scanId').where('scanId', '=', sql.ref<string>('scans.id'));
  const dismissalOfCode = db
    .selectFrom('dismissedTags')
    .select('codeHash')
    .where('dismissedTags.companyId', '=', companyId)
    .where('dismissedTags.codeKey', '=', sql.ref<string>('scans.codeKey'));
  const otherUnknownScans = db
    .selectFrom('scans')
    .select(['id', 'rawCode', 'codeKey', 'scannedAt'])
    .select(sql<string | null>`null::uuid`.as('foundAssetId'))
    .where('scans.companyId', '=', companyId)
    .where('scans.assetId', 'is', null)
    .where('scans.kind', '<>', 'missing')
    .where((eb) => eb.not(eb.exists(findOfScan)))
    .where((eb) => eb.not(eb.exists(dismissalOfCode)));

  return otherUnknownScans.unionAll(undecidedFinds);
}
