import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { addUpBooks } from './add-up-books.ts';
import { addUpDisposals } from './add-up-disposals.ts';
import { addUpUseTax } from './add-up-use-tax.ts';
import { heldWithLocations, type Books } from './books.ts';
import { IS_IN_GROUP } from './filter-held.ts';
import { addUpPayments } from './list-payments.ts';
import { readFilings } from './read-filings.ts';

const GAPS = ['lacking', 'lacksCost', 'lacksDate', 'lacksLife', 'lacksProceeds'] as const;

export async function getTaxReport(books: Books): Promise<TaxReport> {
  const { db, companyId, year } = books;
  const [{ totals, categories }, useTax, disposals, missing, payments, filings] = await Promise.all(
    [
      addUpBooks(books),
      addUpUseTax(books),
      addUpDisposals(books),
      countMissing(books),
      addUpPayments(db, companyId, year),
      readFilings(db, companyId),
    ],
  );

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

async function countMissing(books: Books): Promise<TaxReport['missing']> {
  const assets = await books.held
    .select(({ fn }) =>
      GAPS.map((gap) => fn.countAll<number>().filterWhere(IS_IN_GROUP[gap]).as(gap)),
    )
    .where(IS_IN_GROUP.lacking)
    .executeTakeFirstOrThrow();
  const locations = await heldWithLocations(books)
    .select(({ fn }) => fn.count<number>('location.id').distinct().as('locationsWithoutRate'))
    .where(IS_IN_GROUP.unpaid)
    .where('useTaxRate', 'is', null)
    .executeTakeFirstOrThrow();
  return { ...assets, ...locations };
}
