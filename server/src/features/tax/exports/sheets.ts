import { EXPORTS, TAX_GROUP_TITLES, type ExportName } from '@tracking/domain/schemas/export';
import type { TaxAssetQuery, TaxGroup } from '@tracking/domain/schemas/tax';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { rowsOf } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import type { Sheet } from '../../exports/xlsx-parts.ts';
import { listingSheet } from '../../exports/xlsx-sheet.ts';
import { addUpBalance } from '../add-up-balance.ts';
import { openBooks } from '../books.ts';
import { listDifferences } from '../list-differences.ts';
import { getPropertyTotals } from '../list-property.ts';
import { getTaxReport } from '../tax-report.ts';
import { taxAssetListing } from './assets.ts';
import { differenceListing } from './differences.ts';
import { paidAssetListing } from './paid-assets.ts';
import {
  propertyAssetListing,
  propertyLocationListing,
  propertySubtotalListing,
} from './property.ts';
import { CATEGORY_TOTALS } from './roll-forward.ts';
import { summarySheet } from './summary.ts';
import { paymentListing, taxLocationListing, taxSubtotalListing } from './use-tax.ts';

/** The summary, and then each part just as it downloads by itself. */
export async function taxSheets(
  context: ExportContext,
  year: number,
  date: CalendarDate = lastDaySoFar(context, year),
): Promise<Sheet[]> {
  const { db, company } = context;
  const books = await openBooks(db, company, year);
  const report = await getTaxReport(books);
  const balance = await addUpBalance(books);
  const property = { date, ...(await getPropertyTotals(db, company, date)) };
  const differences =
    report.filing && (await listDifferences(db, company, { year, cursor: undefined, limit: 1 }));

  async function groupSheet(only: TaxGroup, sort: TaxAssetQuery['sort']): Promise<Sheet> {
    const listing = await taxAssetListing(context, { year, only, sort });
    return listingSheet(TAX_GROUP_TITLES[only], listing);
  }

  const sheets = [
    summarySheet(context, { report, balance, property, differences }),
    partSheet('tax-roll-forward', { columns: CATEGORY_TOTALS, rows: rowsOf(report.categories) }),
    partSheet('tax-assets', await taxAssetListing(context, { year, sort: 'code' })),
    await groupSheet('disposed', 'disposed'),
    partSheet('tax-subtotals', await taxSubtotalListing(context, { year })),
    partSheet('tax-locations', await taxLocationListing(context, { year })),
    await groupSheet('unpaid', 'code'),
    partSheet('tax-payments', paymentListing(context, { year })),
    partSheet('tax-paid-assets', await paidAssetListing(context, { year })),
    partSheet('property-subtotals', await propertySubtotalListing(context, { date })),
    partSheet('property-locations', propertyLocationListing(context, { date })),
    partSheet('property-assets', propertyAssetListing(context, { date })),
    await groupSheet('lacking', 'code'),
  ];
  if (report.filing) {
    sheets.push(partSheet('tax-differences', await differenceListing(context, { year })));
  }
  return sheets;
}

function partSheet<Row>(name: ExportName, listing: Listing<Row>): Sheet {
  return listingSheet(EXPORTS[name].title, listing);
}

function lastDaySoFar({ company, now }: ExportContext, year: number): CalendarDate {
  const today = dateIn(company.timeZone, now);
  const lastDay = `${year}-12-31`;
  return today < lastDay ? today : lastDay;
}
