import type { PropertyTotals } from '@tracking/domain/schemas/property-tax';
import type { TaxBalance } from '@tracking/domain/schemas/tax-balance';
import type { DifferencePage } from '@tracking/domain/schemas/tax-filing';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { balanceLines } from '@tracking/domain/tax-balance-lines';
import { dateIn, yearOf, type CalendarDate } from '@tracking/domain/time';
import { PURCHASE_AGE_WORDS } from '@tracking/domain/use-tax';
import { knownSum, partlyKnownSum } from '../../exports/known-sum.ts';
import type { ExportContext } from '../../exports/table.ts';
import type { Sheet } from '../../exports/xlsx-parts.ts';
import { laidOutSheet } from '../../exports/xlsx-sheet.ts';
import { EFFECTS } from './differences.ts';
import {
  categoryLines,
  disposalLines,
  openingGapLines,
  rollForwardLines,
} from './summary-books.ts';
import { heading, inBold, line, type Line } from './summary-lines.ts';

interface Totals {
  report: TaxReport;
  balance: TaxBalance;
  property: PropertyTotals & { date: CalendarDate };
  /** Null while the year is open. */
  differences: DifferencePage | null;
}

/** The labels, the figures beside them, and the further columns of the totals by category. */
const WIDTHS = [44, 18, 18, 20, 18, 18, 18, 20, 26, 23, 18];

export function summarySheet(
  context: ExportContext,
  { report, balance, property, differences }: Totals,
): Sheet {
  const sections = [
    titleLines(context, report),
    missingLines(report),
    rollForwardLines(report),
    openingGapLines(report),
    categoryLines(report),
    disposalLines(report),
    taxDueLines(report, balance),
    paymentLines(report),
    owedAndPaidLines(report, balance),
    propertyLines(property),
    differences ? differenceLines(differences) : [],
  ];
  const rows = sections.flatMap((lines) => (lines.length > 0 ? [...lines, []] : []));
  return laidOutSheet('Summary', WIDTHS, rows);
}

function titleLines({ company, now }: ExportContext, { year, filing }: TaxReport): Line[] {
  const today = dateIn(company.timeZone, now);
  const lines = [
    heading('Book depreciation and use-tax worksheet'),
    line('Company', 'text', company.name),
    line('Year', 'number', year),
    line('Currency', 'text', company.currency),
    line('Prepared on', 'date', today),
  ];
  if (year >= yearOf(today)) {
    return [
      ...lines,
      line('Status', 'text', 'The year is not over. Its depreciation runs to December.'),
    ];
  }
  if (filing === null) return [...lines, line('Status', 'text', 'Not filed')];
  return [
    ...lines,
    line(
      'Status',
      'text',
      'Filed. Depreciation, disposals and use tax due are as they stood then.',
    ),
    line('Filed on', 'date', dateIn(company.timeZone, filing.filedAt)),
    line('Filed by', 'text', filing.memberName),
  ];
}

function missingLines({ missing }: TaxReport): Line[] {
  return [
    heading('What is missing'),
    line('Assets missing any figure', 'number', missing.lacking),
    line('Assets missing a cost', 'number', missing.lacksCost),
    line('Assets missing a purchase date', 'number', missing.lacksDate),
    line('Assets missing a useful life', 'number', missing.lacksLife),
    line('Sales missing their proceeds', 'number', missing.lacksProceeds),
    line('Locations missing a use-tax rate', 'number', missing.locationsWithoutRate),
  ];
}

function taxDueLines({ useTax }: TaxReport, balance: TaxBalance): Line[] {
  const unsettledCents = balance.shortfallCents - balance.overpaymentCents;
  const unsettled = line('Plus shortfalls less overpayments (see below)', 'money', unsettledCents);
  const unpaidCents = useTax.stillUnpaidCount > 0 ? knownSum(useTax.stillUnpaidCents, useTax) : 0;
  return [
    heading('Use tax'),
    line('Assets with use tax due', 'number', useTax.assetCount),
    line('Left out for a missing cost or rate', 'number', useTax.lackingCount),
    line('Taxable cost', 'money', partlyKnownSum(useTax.taxableCostCents, useTax)),
    line(PURCHASE_AGE_WORDS.thisYear, 'money', knownSum(useTax.thisYearCents, useTax)),
    line(PURCHASE_AGE_WORDS.earlier, 'money', knownSum(useTax.earlierCents, useTax)),
    line(PURCHASE_AGE_WORDS.undated, 'money', knownSum(useTax.undatedCents, useTax)),
    inBold(line('Use tax due', 'money', knownSum(useTax.useTaxCents, useTax))),
    line('Unpaid today', 'money', unpaidCents),
    ...(unsettledCents === 0 ? [] : [unsettled]),
  ];
}

function paymentLines({ payments }: TaxReport): Line[] {
  return [
    heading('Use-tax payments'),
    line('Assets marked paid', 'number', payments.assetCount),
    line('Of them, paid to the vendor', 'number', payments.toVendorCount),
    inBold(line('Amount paid', 'money', payments.amountCents)),
  ];
}

function owedAndPaidLines({ year, filing }: TaxReport, balance: TaxBalance): Line[] {
  const steps = balanceLines(balance, year, filing !== null).map(({ label, cents, isTotal }) =>
    isTotal ? inBold(line(label, 'money', cents)) : line(label, 'money', cents),
  );
  return [
    heading('Use tax owed and paid'),
    ...steps,
    line('Of it, not yet marked paid', 'money', balance.neverPaidCents),
    line('Of it, shortfalls', 'money', balance.shortfallCents),
    line('Of it, overpayments', 'money', 0 - balance.overpaymentCents),
  ];
}

function propertyLines(property: Totals['property']): Line[] {
  return [
    heading('Property listing (with all corrections to date)'),
    line('As of', 'date', property.date),
    line('Assets held then', 'number', property.assetCount),
    line('Of them, without a cost', 'number', property.lackingCostCount),
    line('Of them, entered later (location assumed)', 'number', property.assumedCount),
    inBold(line('Cost of property', 'money', property.costCents)),
  ];
}

function differenceLines({ total, effect }: DifferencePage): Line[] {
  return [
    heading('Differences since filing (now less filed)'),
    line('Assets that differ', 'number', total),
    ...EFFECTS.map(([label, figure]) => line(`${label} difference`, 'money', effect[figure])),
  ];
}
