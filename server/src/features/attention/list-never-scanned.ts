import type { UnscannedLocation } from '@tracking/domain/schemas/attention';
import { id } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql } from 'kysely';
import { z } from 'zod';
import { nameOf } from '../../db/names.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { matchesFilter } from '../assets/filter-assets.ts';
import type { AttentionContext } from './attention-context.ts';
import { isInGroup } from './groups.ts';
import { TALLY_COLUMNS } from './summarise-attention.ts';

const positionSchema = z.object({ valueCents: z.int(), id });

/** The locations that hold never-scanned assets, those with the most value unscanned first. */
export async function listNeverScanned(
  { db, member: { companyId }, limits }: AttentionContext,
  { cursor, limit }: PageQuery,
): Promise<Page<UnscannedLocation>> {
  const value = sql<number>`coalesce(sum(cost_cents), 0)`;
  let tallies = db
    .selectFrom('assets')
    .select('locationId')
    .select(TALLY_COLUMNS)
    .where(matchesFilter(companyId, {}))
    .where(isInGroup('neverScanned', limits))
    .groupBy('locationId')
    .orderBy('valueCents', 'desc')
    .orderBy('locationId', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const last = decodeCursor(cursor, positionSchema);
    tallies = tallies.having(
      sql<boolean>`(${value}, location_id) < (${last.valueCents}, ${last.id})`,
    );
  }

  const progress = db
    .selectFrom('assets')
    .select(({ fn }) => [
      fn.countAll<number>().as('assetCount'),
      fn.count<number>('lastScannedAt').as('scannedCount'),
    ])
    .where(matchesFilter(companyId, {}))
    .where('assets.locationId', '=', sql.ref<string>('tallies.locationId'));

  const rows = await db
    .selectFrom(tallies.as('tallies'))
    .innerJoin('locations', 'locations.id', 'tallies.locationId')
    .crossJoinLateral(progress.as('progress'))
    .selectAll(['tallies', 'progress'])
    .select(['locations.id', 'locations.name as locationName', 'accountId', 'route'])
    .select(nameOf('accounts', companyId, 'locations.accountId').as('accountName'))
    .where('locations.companyId', '=', companyId)
    .orderBy('valueCents', 'desc')
    .orderBy('locations.id', 'desc')
    .execute();
  return toPage(rows, limit, (row) => ({ valueCents: row.valueCents, id: row.id }));
}
