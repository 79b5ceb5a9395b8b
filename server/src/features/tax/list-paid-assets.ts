import type { Page } from '@tracking/domain/schemas/page';
import type {
  PaidAsset,
  PaidAssetFilter,
  PaidAssetQuery,
  Settlement,
} from '@tracking/domain/schemas/tax-balance';
import type { Payment } from '@tracking/domain/schemas/use-tax';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { balanceRows, paidRows } from './balance-rows.ts';
import type { Books } from './books.ts';
import { matchingPayments, pageOfPayments } from './list-payments.ts';

/** A condition on `paidRows`. */
export function isInPaidGroup(only: PaidAssetFilter['only']): RawBuilder<SqlBool> {
  if (only === 'shortfall') return sql`owed_cents > paid_cents`;
  if (only === 'overpayment') return sql`owed_cents < paid_cents`;
  return sql`true`;
}

/** Every payment behind the year's balance, in whichever year's report it was recorded. */
export async function listPaidAssets(
  books: Books,
  { q, only, cursor, limit }: Omit<PaidAssetQuery, 'year'>,
): Promise<Page<PaidAsset>> {
  const { db, companyId } = books;
  const inYear = db
    .selectFrom(paidRows(books).as('balance'))
    .select('id')
    .where(isInPaidGroup(only));
  // With `in`, PostgreSQL may search all of these again for each payment.
  const isInYear = sql<boolean>`payment.asset_id = any(array${inYear})`;
  const matching = matchingPayments(db, companyId, { q }).where(isInYear);
  const { items: payments, nextCursor } = await pageOfPayments(matching, { cursor, limit });

  const ids = payments.map(({ id }) => id);
  const balances = await readBalances(books, ids);
  const settlements = await readSettlements(books, ids);
  const items = payments.flatMap((payment) => {
    const balance = balances.get(payment.id);
    return balance
      ? { ...payment, ...balance, settlements: settlements.get(payment.id) ?? [] }
      : [];
  });
  return { items, nextCursor };
}

type Balance = Omit<PaidAsset, keyof Payment | 'settlements'>;

async function readBalances(books: Books, ids: string[]): Promise<Map<string, Balance>> {
  const rows = await books.db
    .selectFrom(balanceRows(books, ids).as('balance'))
    .select(['id', 'paymentYear as year', 'reportedCents', 'costNowCents', 'rateNow'])
    .select(['owedCents', 'paidCents', 'isMistake'])
    .select(sql<number>`owed_cents - paid_cents`.as('unpaidCents'))
    .$narrowType<{ year: number; isMistake: boolean }>()
    .execute();
  return new Map(rows.map(({ id, ...balance }) => [id, balance]));
}

/** By asset, the earliest first. */
async function readSettlements(
  { db, companyId }: Books,
  ids: string[],
): Promise<Map<string, Settlement[]>> {
  const rows = await db
    .selectFrom('useTaxSettlements')
    .select(['assetId', 'id', 'year', 'paidOn', 'amountCents'])
    .where('companyId', '=', companyId)
    .where('assetId', '=', anyOf(ids))
    .orderBy('paidOn')
    .orderBy('id')
    .execute();

  const byAsset = new Map<string, Settlement[]>();
  for (const { assetId, ...settlement } of rows) {
    byAsset.set(assetId, [...(byAsset.get(assetId) ?? []), settlement]);
  }
  return byAsset;
}
