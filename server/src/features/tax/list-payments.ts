import { id } from '@tracking/domain/schemas/fields';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { Payment, PaymentFilter, PaymentQuery } from '@tracking/domain/schemas/use-tax';
import { sql, type SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import { hasWords } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import type { DB, UseTaxPayments } from '../../db/tables.ts';
import { decodeCursor, sortKey, toPage } from '../../http/cursor.ts';
import { rankBy } from '../../http/rank.ts';
import { deletedFieldIds } from '../fields/read-fields.ts';
import { extraTextWithout } from '../fields/search-extra.ts';
import { currentLocations, type LocationWithAccount } from './books.ts';

type PaymentsQuery = SelectQueryBuilder<
  DB & { payment: UseTaxPayments; location: LocationWithAccount },
  'payment' | 'assets' | 'location',
  object
>;

// The newest first, and those to the vendor last.
const rank = rankBy(sql`paid_on - date 'epoch'`, '-paidOn');
const ORDER = sql`${rank}, account_order, location.name_order, code_order, assets.id`;
const positionSchema = z.tuple([z.number(), sortKey, sortKey, sortKey, id]);

export function listPayments(
  db: Database,
  companyId: string,
  { year, cursor, limit, ...filter }: PaymentQuery,
): Promise<Page<Payment>> {
  return pageOfPayments(matchingPayments(db, companyId, filter).where('year', '=', year), {
    cursor,
    limit,
  });
}

export async function pageOfPayments(
  payments: PaymentsQuery,
  { cursor, limit }: PageQuery,
): Promise<Page<Payment>> {
  let page = payments
    .select(['assets.id', 'code', 'assets.name'])
    .select(['payment.locationId', 'location.name as locationName', 'accountId', 'accountName'])
    .select(['payment.costCents', 'paidOn', 'payment.useTaxRate', 'amountCents'])
    .select([rank.as('rank'), 'accountOrder', 'location.nameOrder', 'codeOrder'])
    .orderBy(ORDER)
    .limit(limit + 1);
  if (cursor) {
    const last = sql.join(decodeCursor(cursor, positionSchema));
    page = page.where(sql<boolean>`(${ORDER}) > (${last})`);
  }

  const { items, nextCursor } = toPage(await page.execute(), limit, (row) => [
    row.rank,
    row.accountOrder,
    row.nameOrder,
    row.codeOrder,
    row.id,
  ]);
  return {
    items: items.map(({ rank, accountOrder, nameOrder, codeOrder, ...payment }) => payment),
    nextCursor,
  };
}

export function addUpPayments(
  db: Database,
  companyId: string,
  year: number,
): Promise<TaxReport['payments']> {
  return db
    .selectFrom('useTaxPayments')
    .select(({ fn }) => [
      fn.countAll<number>().as('assetCount'),
      fn.countAll<number>().filterWhere('paidOn', 'is', null).as('toVendorCount'),
      sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'),
    ])
    .where('companyId', '=', companyId)
    .where('year', '=', year)
    .executeTakeFirstOrThrow();
}

export function matchingPayments(
  db: Database,
  companyId: string,
  { q, paidOn }: PaymentFilter,
): PaymentsQuery {
  let payments = db
    .selectFrom('useTaxPayments as payment')
    .innerJoin('assets', 'assets.id', 'payment.assetId')
    .innerJoin(currentLocations(companyId).as('location'), 'location.id', 'payment.locationId')
    .where('payment.companyId', '=', companyId)
    .where('assets.companyId', '=', companyId);
  if (paidOn) payments = payments.where('paidOn', '=', paidOn);
  if (q) {
    const extraText = extraTextWithout(deletedFieldIds(companyId));
    const text = sql<string>`assets.search_text || location.search_text || ${extraText}`;
    payments = payments.where(hasWords(text, q));
  }
  return payments;
}
