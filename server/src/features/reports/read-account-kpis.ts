import { returnPercentOf, shortfallCentsOf } from '@tracking/domain/account-return';
import { ACCOUNT_FIELDS, fieldNames } from '@tracking/domain/record-fields';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountKpis } from '@tracking/domain/schemas/kpis';
import { dateIn, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { revenueInForce } from '../accounts/revenue-in-force.ts';
import { hasUnfinishedPickup } from '../attention/holdings-sql.ts';
import { isBelowMinimum, isKeptOn, monthlyAverageCents } from '../revenue/review-sql.ts';
import { fromAccountTotals, TALLIES, totalsByLocation, type Tallies } from './account-totals.ts';

export type TalliedAccount = Tallies & { id: string };

/** Every figure of these accounts, in the same order as `accountIds`. */
export async function readAccountKpis(
  db: Database,
  company: Company,
  now: Instant,
  accountIds: string[],
): Promise<Required<AccountKpis>[]> {
  const byLocation = totalsByLocation(db, company, now, accountIds);
  const tallied = await fromAccountTotals(db, company, byLocation, accountIds)
    .select(['id', ...TALLIES])
    .orderBy(sql`array_position(${accountIds}::uuid[], id)`)
    .execute();
  return completeKpis(db, company, now, tallied);
}

/** Adds the accounts' own fields, and the figures that follow from both. It reads no asset. */
export async function completeKpis(
  db: Database,
  company: Company,
  now: Instant,
  tallied: TalliedAccount[],
): Promise<Required<AccountKpis>[]> {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'active', ...fieldNames(ACCOUNT_FIELDS)])
    .select(['revenueMonthCount', 'hasStoppedBuying', 'keptUntil', 'keptNote'])
    .select([
      revenueInForce.as('revenueCents'),
      monthlyAverageCents.as('monthlyAverageCents'),
      isBelowMinimum.as('belowMinimum'),
      isKeptOn(dateIn(company.timeZone, now)).as('isKept'),
      hasUnfinishedPickup(company.id, 'accounts.id').as('hasUnfinishedPickup'),
    ])
    .where('companyId', '=', company.id)
    .where('id', '=', anyOf(tallied.map(({ id }) => id)))
    .execute();
  const byId = new Map(accounts.map((account) => [account.id, account]));

  return tallied.flatMap(({ green, red, ...tallies }) => {
    const row = byId.get(tallies.id);
    if (row === undefined) return [];

    const { revenueCents, hasStoppedBuying, isKept, ...fields } = row;
    const account = { ...fields, ...tallies, annualRevenueCents: revenueCents };
    return {
      ...account,
      stoppedBuying: hasStoppedBuying && account.assetCount > 0,
      keptUntil: isKept ? account.keptUntil : null,
      keptNote: isKept ? account.keptNote : null,
      lights: { green, yellow: account.assetCount - green - red, red },
      returnPercent: returnPercentOf(account),
      shortfallCents: shortfallCentsOf(account, company.targetReturnPercent),
    };
  });
}
