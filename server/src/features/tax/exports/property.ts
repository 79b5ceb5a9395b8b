import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { PageQuery } from '@tracking/domain/schemas/page';
import type {
  Holding,
  PropertyAsset,
  PropertyLocation,
  PropertyQuery,
} from '@tracking/domain/schemas/property-tax';
import { date, money, number, text, yesOrNo, type Column } from '../../exports/columns.ts';
import { rowsByLargePages } from '../../exports/rows.ts';
import type { ExportContext, Listing } from '../../exports/table.ts';
import {
  CODE_AND_NAME,
  NAME_AND_ADDRESS,
  ACCOUNT_AND_LOCATION,
} from '../../exports/tables/shared-columns.ts';
import { listPropertyAssets, listPropertyLocations } from '../list-property.ts';
import { describeGaps, purchaseGaps } from './missing-figures.ts';

type View = Omit<PropertyQuery, keyof PageQuery>;

/** The assets that one location held on the date, of those bought in one year. */
interface YearAtLocation
  extends Holding, Pick<PropertyLocation, 'accountName' | 'name' | 'address'> {
  year: number | null;
}

const YEAR_AT_LOCATION: Column<YearAtLocation>[] = [
  ...NAME_AND_ADDRESS,
  number('Year of purchase', (holding) => holding.year),
  number('Assets', (holding) => holding.assetCount),
  money(FIELD_LABELS.costCents, (holding) => holding.costCents),
  number('Assets without a cost', (holding) => holding.lackingCostCount),
  number('Assets assumed here', (holding) => holding.assumedCount),
  text('Lacking', ({ lackingCostCount, year }) =>
    describeGaps({ Cost: lackingCostCount > 0, 'Purchase date': year === null }),
  ),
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
  text('Lacking', (asset) => describeGaps(purchaseGaps(asset))),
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

function yearsAt({ accountName, name, address, years }: PropertyLocation): YearAtLocation[] {
  return years.map((holding) => ({ accountName, name, address, ...holding }));
}
