import type { TaxBalance } from '@tracking/domain/schemas/tax-balance';
import { sql, type RawBuilder } from 'kysely';
import { balanceRows } from './balance-rows.ts';
import type { Books } from './books.ts';

export function addUpBalance(books: Books): Promise<TaxBalance> {
  const { db, year } = books;
  const all = sql`true`;
  const hasAmount = sql`payment_cents is not null`;
  const isShort = sql`${hasAmount} and owed_cents > paid_cents`;
  const isOverpaid = sql`${hasAmount} and owed_cents < paid_cents`;
  const unpaid = sql`owed_cents - paid_cents`;
  // An asset that has left the year since its payment counts as a change.
  const isEarlier = sql`not is_reported and payment_year < ${year}`;
  const change = sql`owed_cents - coalesce(reported_cents, 0)`;

  return db
    .selectFrom(balanceRows(books).as('balance'))
    .select([
      sumWhere(sql`reported_cents`, all).as('reportedCents'),
      sumWhere(sql`reported_cents`, sql`is_paid and not ${hasAmount}`).as('withoutAmountCents'),
      sumWhere(change, sql`${hasAmount} and not (${isEarlier})`).as('changedCents'),
      sumWhere(sql`owed_cents`, isEarlier).as('earlierYearsCents'),
      sumWhere(sql`owed_cents`, all).as('owedCents'),

      sumWhere(sql`payment_cents`, sql`payment_year = ${year}`).as('paidHereCents'),
      sumWhere(sql`payment_cents`, sql`payment_year <> ${year}`).as('paidElsewhereCents'),
      sumWhere(sql`settled_cents`, all).as('settledCents'),
      sumWhere(sql`paid_cents`, all).as('paidCents'),

      sumWhere(unpaid, all).as('unpaidCents'),
      sumWhere(unpaid, sql`not is_paid`).as('neverPaidCents'),
      sumWhere(unpaid, isShort).as('shortfallCents'),
      sumWhere(sql`paid_cents - owed_cents`, isOverpaid).as('overpaymentCents'),

      countWhere(isShort).as('shortfallCount'),
      countWhere(isOverpaid).as('overpaymentCount'),
      countWhere(sql`not is_paid and reported_cents is null`).as('lackingCount'),
      countWhere(sql`payment_year is not null`).as('paidAssetCount'),
      countWhere(sql`is_settled_this_year`).as('settledCount'),
    ])
    .executeTakeFirstOrThrow();
}

function sumWhere(cents: RawBuilder<unknown>, condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`coalesce(sum(${cents}) filter (where ${condition}), 0)`;
}

function countWhere(condition: RawBuilder<unknown>): RawBuilder<number> {
  return sql`count(*) filter (where ${condition})`;
}
