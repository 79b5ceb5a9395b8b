import { groupByJurisdiction, JURISDICTION_LEVELS } from '@tracking/domain/jurisdictions';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  TaxLocation,
  TaxLocationQuery,
  TaxSubtotals,
  TaxSums,
  LocationWithRate,
} from '@tracking/domain/schemas/use-tax';
import { anyOf } from '../../db/conditions.ts';
import { selectUnpaid, totalsOf, type UnpaidGroup } from './add-up-use-tax.ts';
import { onlyJurisdiction, type Books } from './books.ts';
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
  const rows = await selectLocationsByAccount(
    await onlyJurisdiction(books, query),
    query,
    `${books.year}-12-31`,
  )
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
  const byRate = [...Map.groupBy(groups, ({ rate }) => rate)]
    .map(([useTaxRate, atRate]) => ({ useTaxRate, ...sumsOf(atRate, year) }))
    .sort((one, other) => (one.useTaxRate ?? 0) - (other.useTaxRate ?? 0));
  const onlyRate = byRate.length === 1 ? byRate[0]?.useTaxRate : undefined;
  return {
    ...location,
    ...sumsOf(groups, year),
    useTaxRate: onlyRate ?? location.useTaxRate,
    byRate,
  };
}

/** The use tax of each state, county and city. */
export async function listTaxSubtotals(books: Books): Promise<TaxSubtotals> {
  const groups = await selectUnpaid(books)
    .select(JURISDICTION_LEVELS)
    .groupBy(JURISDICTION_LEVELS)
    .execute();
  const items = groupByJurisdiction(groups).map(({ rows, ...name }) => ({
    ...name,
    ...sumsOf(rows, books.year),
  }));
  return { items };
}

function sumsOf(groups: UnpaidGroup[], year: number): TaxSums {
  const totals = totalsOf(groups, year);
  const hasAnyCost = groups.some(({ costs }) => costs.some((cost) => cost !== null));
  const hasAnyTax = totals.lackingCount < totals.assetCount;
  return {
    ...totals,
    ...(hasAnyTax ? {} : UNKNOWN_TAX),
    taxableCostCents: hasAnyCost ? totals.taxableCostCents : null,
  };
}
