import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type { PaidAsset, PaidAssetQuery } from '@tracking/domain/schemas/tax-balance';
import { date, money, number, text, type Column } from '../../exports/columns.ts';
import { rowsByLargePages } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import { ACCOUNT_AND_LOCATION, CODE_AND_NAME } from '../../exports/tables/shared-columns.ts';
import { openBooks } from '../books.ts';
import { listPaidAssets } from '../list-paid-assets.ts';

/** A payment or a settlement. Only the payment has the asset's figures, so each column adds up. */
type Entry = Pick<PaidAsset, 'code' | 'name' | 'accountName' | 'locationName' | 'year'> &
  Partial<PaidAsset> & { kind: string };

const ENTRY: Column<Entry>[] = [
  ...CODE_AND_NAME,
  ...ACCOUNT_AND_LOCATION,
  text('Entry', (entry) => entry.kind),
  number('Recorded in the report for', (entry) => entry.year),
  date('Paid on', (entry) => entry.paidOn),
  money('Cost when paid', (entry) => entry.costCents),
  number('Rate when paid (%)', (entry) => entry.useTaxRate),
  money('Tax in this year’s report', (entry) => entry.reportedCents),
  money(`${FIELD_LABELS.costCents} now`, (entry) => entry.costNowCents),
  number('Rate now (%)', (entry) => (entry.paidOn ? entry.rateNow : null)),
  money('Owed', (entry) => entry.owedCents),
  money('Amount paid', (entry) => entry.amountCents),
  money('Shortfall or overpayment', (entry) => entry.unpaidCents),
];

export async function paidAssetListing(
  { db, company }: ExportContext,
  query: Omit<PaidAssetQuery, keyof PageQuery>,
): Promise<Listing<Entry>> {
  const books = await openBooks(db, company, query.year);
  const rows = rowsByLargePages(async (page) => {
    const { items, nextCursor } = await listPaidAssets(books, { ...query, ...page });
    return { items: items.flatMap(entriesOf), nextCursor };
  });
  return { columns: ENTRY, rows };
}

function entriesOf(asset: PaidAsset): Entry[] {
  const { code, name, accountName, locationName } = asset;
  const settlements = asset.settlements.map((settlement) => {
    const kind = settlement.amountCents > 0 ? 'Shortfall paid' : 'Refund';
    return { ...settlement, code, name, accountName, locationName, kind };
  });
  return [{ ...asset, kind: kindOfPayment(asset) }, ...settlements];
}

function kindOfPayment({ paidOn, isMistake }: PaidAsset): string {
  if (paidOn === null) return 'Paid to the vendor';
  return isMistake ? 'Payment for an asset entered by mistake' : 'Payment';
}
