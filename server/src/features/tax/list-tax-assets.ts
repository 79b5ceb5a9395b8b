import { id } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { TaxAsset, TaxAssetQuery } from '@tracking/domain/schemas/tax';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { rankBy } from '../../http/rank.ts';
import type { Books, HeldQuery } from './books.ts';
import { filterHeld } from './filter-held.ts';
import { readTaxAssets } from './read-tax-assets.ts';

type View = Omit<TaxAssetQuery, keyof PageQuery | 'year'>;

// The id settles ties, since a disposed asset's code can be in use again.
const positionSchema = z.tuple([z.number(), sortKey, id]);

export async function listTaxAssets(
  books: Books,
  { cursor, limit, ...view }: View & PageQuery,
): Promise<Page<TaxAsset>> {
  const rank = rankOf(view.sort);
  let page = inOrder(books, view)
    .select(['id', 'codeOrder', rank.as('rank')])
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(decodeCursor(cursor, positionSchema));
    page = page.where(sql<boolean>`(${rank}, code_order, id) > (${last})`);
  }

  const rows = await page.execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => [row.rank, row.codeOrder, row.id]);
  const ids = items.map((row) => row.id);
  return { items: await readTaxAssets(books, ids), nextCursor };
}

export async function listTaxAssetIds(books: Books, view: View): Promise<string[]> {
  const rows = await inOrder(books, view).select('id').execute();
  return rows.map((row) => row.id);
}

function inOrder(books: Books, view: View): HeldQuery {
  return filterHeld(books, view).held.orderBy(rankOf(view.sort)).orderBy('codeOrder').orderBy('id');
}

function rankOf(sort: View['sort']): RawBuilder<number> {
  if (sort.endsWith('cost')) return rankBy(sql`cost_cents`, sort);
  if (sort.endsWith('purchased')) return rankBy(sql`purchase_date - date 'epoch'`, sort);
  if (sort.endsWith('disposed')) return rankBy(sql`disposed_on - date 'epoch'`, sort);
  return sql`0::float8`;
}
