import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { Jurisdiction } from '@tracking/domain/schemas/jurisdiction';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type {
  Holding,
  PropertyAsset,
  PropertyLocation,
  PropertyQuery,
  PropertySubtotals,
} from '@tracking/domain/schemas/property-tax';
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
import { listPropertySubtotals } from '../list-property-subtotals.ts';
import { listPropertyAssets, listPropertyLocations } from '../list-property.ts';
import { describeGaps, purchaseGaps } from './missing-figures.ts';
import { SUBTOTAL_NAME } from './subtotal-columns.ts';

type View = Omit<PropertyQuery, keyof PageQuery>;
type Subtotal = PropertySubtotals['items'][number];

/** The assets that one location held on the date, of those bought in one year. */
interface YearAtLocation
  extends Holding, Jurisdiction, Pick<PropertyLocation, 'accountName' | 'name' | 'address'> {
  year: number | null;
}

const YEAR_AT_LOCATION: Column<YearAtLocation>[] = [
  ...NAME_AND_ADDRESS,
  number('Year of purchase', (holding) => holding.year),
  number('Assets', (holding) => holding.assetCount),
  money(FIELD_LABELS.costCents, (holding) => holding.costCents),
  number('Assets without a cost', (holding) => holding.lackingCostCount),
  number('Assets assumed here', (holding) => holding.assumedCount),
  text('Missing', ({ lackingCostCount, year }) =>
    describeGaps({ Cost: lackingCostCount > 0, 'Purchase date': year === null }),
  ),
  ...JURISDICTION,
];

const ASSET: Column<PropertyAsset>[] = [
  ...ACCOUNT_AND_LOCATION,
  text(FIELD_LABELS.address, (asset) => asset.address),
  ...CODE_AND_NAME,
  text(FIELD_LABELS.category, (asset) => asset.category),
  text(FIELD_LABELS.serial, (asset) => asset.serial),
  date(FIELD_LABELS.purchaseDate, (asset) => asset.purchaseDate),
  money(FIELD_LABELS.costCents, (asset) => asset.costCents),
  yesOrNo('Location assumed', (asset) => asset.isAssumed),
  text('Missing', (asset) => describeGaps(purchaseGaps(asset))),
  ...JURISDICTION,
];

export function propertyLocationListing(
  { db, company }: ExportContext,
  view: View,
): Listing<YearAtLocation> {
  const rows = rowsByLargePages(async (page) => {
    const { items, nextCursor } = await listPropertyLocations(db, company, { ...view, ...page });
    return { items: items.flatMap(yearsAt), nextCursor };
  });
  return { columns: [date('As of', () => view.date), ...YEAR_AT_LOCATION], rows };
}

export function propertyAssetListing(
  { db, company }: ExportContext,
  view: View,
): Listing<PropertyAsset> {
  const rows = rowsByLargePages((page) => listPropertyAssets(db, company, { ...view, ...page }));
  return { columns: [date('As of', () => view.date), ...ASSET], rows };
}

/** A column for each year of purchase, as a property-tax return asks for it. */
export async function propertySubtotalListing(
  { db, company }: ExportContext,
  view: Pick<View, 'date'>,
): Promise<Listing<Subtotal>> {
  const { items } = await listPropertySubtotals(db, company, view.date);
  const years = new Set(items.flatMap((subtotal) => subtotal.years.map(({ year }) => year)));
  const newestFirst = [...years].sort((one, other) => (other ?? 0) - (one ?? 0));

  const columns: Column<Subtotal>[] = [
    date('As of', () => view.date),
    ...SUBTOTAL_NAME,
    number('Assets', (subtotal) => subtotal.assetCount),
    money(FIELD_LABELS.costCents, (subtotal) => subtotal.costCents),
    ...newestFirst.map(costBoughtIn),
    number('Assets without a cost', (subtotal) => subtotal.lackingCostCount),
    number('Assets assumed here', (subtotal) => subtotal.assumedCount),
  ];
  return { columns, rows: rowsOf(items) };
}

function costBoughtIn(year: number | null): Column<Subtotal> {
  const header = year === null ? PURCHASE_AGE_WORDS.undated : `Bought in ${year}`;
  return money(header, ({ years }) => years.find((bought) => bought.year === year)?.costCents);
}

function yearsAt({ years, ...location }: PropertyLocation): YearAtLocation[] {
  return years.map((holding) => ({ ...location, ...holding }));
}
