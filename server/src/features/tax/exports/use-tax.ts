import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type {
  Payment,
  PaymentQuery,
  TaxLocation,
  TaxLocationQuery,
} from '@tracking/domain/schemas/use-tax';
import { countOf } from '@tracking/domain/text';
import { PURCHASE_AGE_WORDS } from '@tracking/domain/use-tax';
import { date, money, number, text, yesOrNo, type Column } from '../../exports/columns.ts';
import { rowsByLargePages } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import {
  CODE_AND_NAME,
  NAME_AND_ADDRESS,
  ACCOUNT_AND_LOCATION,
} from '../../exports/tables/shared-columns.ts';
import { openBooks } from '../books.ts';
import { listPayments } from '../list-payments.ts';
import { listTaxLocations } from '../list-tax-locations.ts';
import { describeGaps } from './missing-figures.ts';

const LOCATION: Column<TaxLocation>[] = [
  ...NAME_AND_ADDRESS,
  number('Assets', (location) => location.assetCount),
  money('Taxable cost', (location) => location.taxableCostCents),
  number(FIELD_LABELS.useTaxRate, (location) => location.useTaxRate),
  money('Use tax due', (location) => location.useTaxCents),
  money(PURCHASE_AGE_WORDS.thisYear, (location) => location.thisYearCents),
  money(PURCHASE_AGE_WORDS.earlier, (location) => location.earlierCents),
  money(PURCHASE_AGE_WORDS.undated, (location) => location.undatedCents),
  money('Unpaid today', unpaidToday),
  text('Lacking', missingFiguresAt),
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
): Promise<Listing<TaxLocation>> {
  const books = await openBooks(db, company, query.year);
  const rows = rowsByLargePages((page) => listTaxLocations(books, { ...query, ...page }));
  return { columns: LOCATION, rows };
}

export function paymentListing(
  { db, company }: ExportContext,
  query: Omit<PaymentQuery, keyof PageQuery>,
): Listing<Payment> {
  const rows = rowsByLargePages((page) => listPayments(db, company.id, { ...query, ...page }));
  return { columns: PAYMENT, rows };
}

function unpaidToday({
  useTaxCents,
  stillUnpaidCount,
  stillUnpaidCents,
}: TaxLocation): number | null {
  return useTaxCents === null && stillUnpaidCount > 0 ? null : stillUnpaidCents;
}

function missingFiguresAt({
  useTaxRate,
  lackingCount,
  taxableCostCents,
}: TaxLocation): string | null {
  if (useTaxRate === null)
    return describeGaps({ Cost: taxableCostCents === null, 'Use-tax rate': true });
  return lackingCount > 0 ? `Cost of ${countOf(lackingCount, 'asset')}` : null;
}
