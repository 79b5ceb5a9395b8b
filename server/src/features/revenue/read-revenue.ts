import { monthIn, monthOf, type Month } from '@tracking/domain/month';
import { countedMonthsOf, isEstimate, summariseRevenue } from '@tracking/domain/monthly-revenue';
import type { Company } from '@tracking/domain/schemas/company';
import type { AccountRevenue, RevenueMonth } from '@tracking/domain/schemas/revenue';
import { addDays, type Instant } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { getAccountRow } from './account-row.ts';
import { readFigures, readImportedMonths, type StoredFigure } from './read-figures.ts';

export async function getAccountRevenue(
  db: Database,
  company: Company,
  now: Instant,
  accountId: string,
): Promise<AccountRevenue> {
  const scope = { db, companyId: company.id };
  const account = await getAccountRow(scope, accountId);
  const figures = await readFigures(scope, [accountId]);
  const importedMonths = await readImportedMonths(scope);
  const records = {
    figures,
    importedMonths,
    currentMonth: monthIn(company.timeZone, now),
  };

  const counted = new Set(countedMonthsOf(records).map(({ month }) => month));
  const shown = [...new Set([...importedMonths, ...figures.map(({ month }) => month)])].sort();
  const months = shown.map((month): RevenueMonth => {
    const figure = figures.find((each) => each.month === month);
    return {
      month,
      cents: figure?.cents ?? 0,
      source: sourceOf(figure),
      isCounted: counted.has(month),
      wasEnteredEarly: figure?.isTyped
        ? isBeforeEndOf(month, figure.enteredAt, company.timeZone)
        : !importedMonths.includes(month),
    };
  });
  const first = months.findIndex(({ source, isCounted }) => source !== 'none' || isCounted);

  const summary = summariseRevenue(records);
  return {
    annualRevenueCents: summary?.annualRevenueCents ?? account.annualRevenueCents,
    revenueMonthCount: summary?.monthCount ?? null,
    isEstimate: isEstimate(summary?.monthCount),
    months: first === -1 ? [] : months.slice(first),
  };
}

function isBeforeEndOf(month: Month, instant: Instant, timeZone: string): boolean {
  // Asking the zone is slow, and no zone is a whole day behind UTC.
  if (monthOf(addDays(instant, -1)) > month) return false;
  return monthIn(timeZone, instant) <= month;
}

function sourceOf(figure: StoredFigure | undefined): RevenueMonth['source'] {
  if (figure === undefined) return 'none';
  return figure.isTyped ? 'typed' : 'imported';
}
