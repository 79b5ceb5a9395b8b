import { sql, type Expression, type RawBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import { rateOnSql } from '../locations/stored-rates.ts';
import {
  assetRate,
  heldWithLocations,
  onlyAssets,
  optimizationFence,
  type Books,
} from './books.ts';

/** An asset in a year's account of what was owed and paid. */
export interface BalanceRow {
  id: string;
  /** The year's books say that it owed use tax, even if that has been paid since. */
  isReported: boolean;
  reportedCents: number | null;
  isPaid: boolean;
  /** These four are null without a payment. */
  paymentYear: number | null;
  isMistake: boolean | null;
  costNowCents: number | null;
  rateNow: number | null;
  /** Null also for a payment to the vendor. */
  paymentCents: number | null;
  settledCents: number;
  isSettledThisYear: boolean;
  owedCents: number;
  paidCents: number;
}

type PaidRow = Pick<BalanceRow, 'id' | 'owedCents' | 'paidCents'>;

/**
 * The tax is owed once, so a paid asset has one balance, whichever year shows it. A year shows the
 * assets that owed tax in it, those paid from its report, and those paid in an earlier year whose
 * shortfall or overpayment was still open in it. With `ids`, only those assets are read.
 */
export function balanceRows(books: Books, ids?: string[]): RawBuilder<BalanceRow> {
  const { year } = books;
  const reported = heldWithLocations(ids ? onlyAssets(books, ids) : books)
    .select(['held.id', 'useTaxPaidByNow'])
    .select(taxOn(sql`held.cost_cents`, assetRate).as('cents'))
    .where('owedUseTax', '=', true);

  return sql`(
    select id,
      reported.id is not null as is_reported,
      reported.cents as reported_cents,
      paid.id is not null or use_tax_paid_by_now as is_paid,
      payment_year, is_mistake, cost_now_cents, rate_now, payment_cents,
      coalesce(settled_cents, 0) as settled_cents,
      coalesce(${year} = any(settled_years), false) as is_settled_this_year,
      coalesce(owed_cents, case when not use_tax_paid_by_now then reported.cents end, 0)
        as owed_cents,
      coalesce(paid_cents, 0) as paid_cents
    from ${optimizationFence(reported)} as reported
      full join ${optimizationFence(paidAssets(books, ids))} as paid using (id)
    where reported.id is not null or ${isShownForPayment(year)}
  )`;
}

/** Those of `balanceRows` that have a payment. It is quicker, since it needs no reported tax. */
export function paidRows(books: Books, ids?: string[]): RawBuilder<PaidRow> {
  const reported = books.held
    .select('held.id')
    .where('held.id', '=', sql.ref<string>('paid.id'))
    .where('owedUseTax', '=', true);

  return sql`(
    select id, owed_cents, paid_cents from ${optimizationFence(paidAssets(books, ids))} as paid
    where ${isShownForPayment(books.year)} or exists ${reported}
  )`;
}

/** For a row of `paidAssets`: whether the year shows it even if it owed no tax in that year. */
function isShownForPayment(year: number): RawBuilder<boolean> {
  return sql`(
    payment_year = ${year}
    or (payment_year < ${year} and (owed_cents <> paid_cents or ${year} <= any(settled_years)))
  )`;
}

/** Every paid asset, with the tax on its present cost and date at the place where it was paid. */
function paidAssets({ companyId }: Books, ids: string[] | undefined): RawBuilder<unknown> {
  const date = sql`coalesce(assets.purchase_date, make_date(payment.year, 12, 31))`;
  const rateNow = rateOnSql('locations', date);
  const isWanted = ids ? sql`payment.asset_id = ${anyOf(ids)}` : sql`true`;
  const isMistake = sql`(assets.delete_reason = 'mistake') is true`;
  const paidCents = sql`coalesce(payment.amount_cents, 0) + coalesce(settled.cents, 0)`;

  return sql`(
    select assets.id, payment.year as payment_year, payment.amount_cents as payment_cents,
      ${isMistake} as is_mistake,
      assets.cost_cents as cost_now_cents, ${rateNow} as rate_now,
      settled.cents as settled_cents, settled.years as settled_years,
      ${paidCents} as paid_cents,
      case
        -- The vendor's invoice had whatever tax there was.
        when payment.paid_on is null or ${isMistake} then 0
        else coalesce(${taxOn(sql`assets.cost_cents`, rateNow)}, ${paidCents})
      end as owed_cents
    from use_tax_payments as payment
      join assets on (assets.company_id, assets.id) = (payment.company_id, payment.asset_id)
      join locations
        on (locations.company_id, locations.id) = (payment.company_id, payment.location_id)
      left join (
        select asset_id, sum(amount_cents)::bigint as cents, array_agg(year) as years
        from use_tax_settlements where company_id = ${companyId} group by asset_id
      ) as settled on settled.asset_id = payment.asset_id
    where payment.company_id = ${companyId} and ${isWanted}
  )`;
}

/** The domain's `useTaxOn`, so that SQL can choose the rows that differ. Numerics are exact. */
function taxOn(
  costCents: Expression<unknown>,
  rate: Expression<unknown>,
): RawBuilder<number | null> {
  return sql`round(${costCents} * ${rate} * 0.01)::bigint`;
}
