import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type { YearQuery } from '@tracking/domain/schemas/tax';
import type {
  Payment,
  PaymentQuery,
  TaxLocation,
  TaxLocationQuery,
  TaxSubtotals,
  TaxSums,
} from '@tracking/domain/schemas/use-tax';
import { countOf } from '@tracking/domain/text';
import { PURCHASE_AGE_WORDS } from '@tracking/domain/use-tax';
import { date, money, number, text, yesOrNo, type Column } from '../../exports/columns.ts';
import { rowsByLargePages, rowsOf } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import {
  CODE_AND_NAME,
  JURISDICTION,
  NAME_AND_ADDRESS,
  ACCOUNT_AND_LOCATION,
} from '../../exports/tables/shared-columns.ts';
import { openBooks } from '../books.ts';
import { listPayments } from '../list-payments.ts';
import { listTaxLocations, listTaxSubtotals } from '../list-tax-locations.ts';
import { describeGaps } from './missing-figures.ts';
import { SUBTOTAL_NAME } from './subtotal-columns.ts';

/** A location's assets that were bought under one rate. */
type RateAtLocation = Omit<TaxLocation, 'byRate'>;
type Subtotal = TaxSubtotals['items'][number];

const ASSETS_AND_COST: Column<TaxSums>[] = [
  number('Assets', (sums) => sums.assetCount),
  money('Taxable cost', (sums) => sums.taxableCostCents),
];

const TAX: Column<TaxSums>[] = [
  money('Use tax due', (sums) => sums.useTaxCents),
  money(PURCHASE_AGE_WORDS.thisYear, (sums) => sums.thisYearCents),
  money(PURCHASE_AGE_WORDS.earlier, (sums) => sums.earlierCents),
  money(PURCHASE_AGE_WORDS.undated, (sums) => sums.undatedCents),
  money('Unpaid today', unpaidToday),
];

const LOCATION: Column<RateAtLocation>[] = [
  ...NAME_AND_ADDRESS,
  ...ASSETS_AND_COST,
  number(FIELD_LABELS.useTaxRate, (location) => location.useTaxRate),
  ...TAX,
  text('Missing', missingFiguresAt),
  ...JURISDICTION,
];

const SUBTOTAL: Column<Subtotal>[] = [
  ...SUBTOTAL_NAME,
  ...ASSETS_AND_COST,
  ...TAX,
  number('Assets missing a cost or rate', (sums) => sums.lackingCount),
];

const PAYMENT: Column<Payment>[] = [
  ...CODE_AND_NAME,
  ...ACCOUNT_AND_LOCATION,
  date('Paid on', (payment) => payment.paidOn),
  money(FIELD_LABELS.costCents, (payment) => payment.costCents),
  number(FIELD_LABELS.useTaxRate, (payment) => payment.useTaxRate),
  money('Amount paid', (payment) => payment.amountCents),
  yesOrNo('Paid to the vendor', (payment) => payment.paidOn === null),
];

export async function taxLocationListing(
  { db, company }: ExportContext,
  query: Omit<TaxLocationQuery, keyof PageQuery>,
): Promise<Listing<RateAtLocation>> {
  const books = await openBooks(db, company, query.year);
  const rows = rowsByLargePages(async (page) => {
    const { items, nextCursor } = await listTaxLocations(books, { ...query, ...page });
    return { items: items.flatMap(ratesAt), nextCursor };
  });
  return { columns: LOCATION, rows };
}

/** A row for each rate, so that in every row the tax is the cost times the rate. */
function ratesAt({ byRate, ...location }: TaxLocation): RateAtLocation[] {
  return byRate.map((sums) => ({ ...location, ...sums }));
}

export async function taxSubtotalListing(
  { db, company }: ExportContext,
  { year }: YearQuery,
): Promise<Listing<Subtotal>> {
  const { items } = await listTaxSubtotals(await openBooks(db, company, year));
  return { columns: SUBTOTAL, rows: rowsOf(items) };
}

export function paymentListing(
  { db, company }: ExportContext,
  query: Omit<PaymentQuery, keyof PageQuery>,
): Listing<Payment> {
  const rows = rowsByLargePages((page) => listPayments(db, company.id, { ...query, ...page }));
  return { columns: PAYMENT, rows };
}

function unpaidToday({ useTaxCents, stillUnpaidCount, stillUnpaidCents }: TaxSums): number | null {
  return useTaxCents === null && stillUnpaidCount > 0 ? null : stillUnpaidCents;
}

function missingFiguresAt({
  useTaxRate,
  lackingCount,
  taxableCostCents,
}: RateAtLocation): string | null {
  if (useTaxRate === null)
    return describeGaps({ Cost: taxableCostCents === null, 'Use-tax rate': true });
  return lackingCount > 0 ? `Cost of ${countOf(lackingCount, 'asset')}` : null;
}
