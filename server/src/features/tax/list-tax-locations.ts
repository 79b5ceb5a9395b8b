import type { Page } from '@tracking/domain/schemas/page';
import type {
  TaxLocation,
  TaxLocationQuery,
  LocationWithRate,
} from '@tracking/domain/schemas/use-tax';
import { anyOf } from '../../db/conditions.ts';
import { selectUnpaid, totalsOf, type UnpaidGroup } from './add-up-use-tax.ts';
import type { Books } from './books.ts';
import { IS_IN_GROUP } from './filter-held.ts';
import { selectLocationsByAccount, toLocationPage } from './list-locations.ts';

const UNKNOWN_TAX = {
  useTaxCents: null,
  thisYearCents: null,
  earlierCents: null,
  undatedCents: null,
};

/** The locations where use tax is due. */
export async function listTaxLocations(
  books: Books,
  { limit, ...query }: Omit<TaxLocationQuery, 'year'>,
): Promise<Page<TaxLocation>> {
  const owing = books.held.select('locationId').where(IS_IN_GROUP.unpaid);
  const rows = await selectLocationsByAccount(books, query)
    .where('location.id', 'in', owing)
    .limit(limit + 1)
    .execute();
  const { items: locations, nextCursor } = toLocationPage(rows, limit);

  const groups = await selectUnpaid(books)
    .select('location.id')
    .where('location.id', '=', anyOf(locations.map(({ id }) => id)))
    .groupBy('location.id')
    .execute();
  const byLocation = Map.groupBy(groups, ({ id }) => id);

  const items = locations.map((location) =>
    withTotals(location, byLocation.get(location.id) ?? [], books.year),
  );
  return { items, nextCursor };
}

function withTotals(location: LocationWithRate, groups: UnpaidGroup[], year: number): TaxLocation {
  const totals = totalsOf(groups, year);
  const hasAnyCost = groups.some(({ costs }) => costs.some((cost) => cost !== null));
  const hasAnyTax = totals.lackingCount < totals.assetCount;
  return {
    ...location,
    ...totals,
    ...(hasAnyTax ? {} : UNKNOWN_TAX),
    taxableCostCents: hasAnyCost ? totals.taxableCostCents : null,
  };
}
