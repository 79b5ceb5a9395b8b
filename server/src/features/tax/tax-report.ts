import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { sql } from 'kysely';
import { hasNoRate } from '../locations/stored-rates.ts';
import { addUpBooks } from './add-up-books.ts';
import { addUpDisposals } from './add-up-disposals.ts';
import { selectUnpaid, totalsOf } from './add-up-use-tax.ts';
import type { Books } from './books.ts';
import { IS_IN_GROUP } from './filter-held.ts';
import { addUpPayments } from './list-payments.ts';
import { readFilings } from './read-filings.ts';

const GAPS = ['lacking', 'lacksCost', 'lacksDate', 'lacksLife', 'lacksProceeds'] as const;

export async function getTaxReport(books: Books): Promise<TaxReport> {
  const { db, companyId, year } = books;
  const { totals, categories } = await addUpBooks(books);
  const { useTax, locationsWithoutRate } = await addUpUnpaid(books);
  const disposals = await addUpDisposals(books);
  const missing = { ...(await countMissing(books)), locationsWithoutRate };
  const payments = await addUpPayments(db, companyId, year);
  const filings = await readFilings(db, companyId);

  return {
    year,
    depreciationCents: totals.depreciationCents,
    useTaxCents: useTax.useTaxCents,
    totals,
    categories,
    disposals,
    useTax,
    payments,
    missing,
    filing: filings.find((filing) => filing.year === year) ?? null,
    filingOfYearBefore: filings.find((filing) => filing.year === year - 1) ?? null,
  };
}

/** One query for both, since finding each asset's location in the year is the slow part. */
async function addUpUnpaid(
  books: Books,
): Promise<{ useTax: TaxReport['useTax']; locationsWithoutRate: number }> {
  const withoutRate = sql<
    string[] | null
  >`json_agg(location.id) filter (where ${hasNoRate('location')})`;
  const groups = await selectUnpaid(books).select(withoutRate.as('withoutRate')).execute();
  const locationIds = new Set(groups.flatMap((group) => group.withoutRate ?? []));
  return { useTax: totalsOf(groups, books.year), locationsWithoutRate: locationIds.size };
}

function countMissing(books: Books): Promise<Record<(typeof GAPS)[number], number>> {
  return books.held
    .select(({ fn }) =>
      GAPS.map((gap) => fn.countAll<number>().filterWhere(IS_IN_GROUP[gap]).as(gap)),
    )
    .where(IS_IN_GROUP.lacking)
    .executeTakeFirstOrThrow();
}
