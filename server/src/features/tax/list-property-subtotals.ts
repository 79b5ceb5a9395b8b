import { groupByJurisdiction, JURISDICTION_LEVELS } from '@tracking/domain/jurisdictions';
import type { Company } from '@tracking/domain/schemas/company';
import type { PropertySubtotals, PropertyTotals } from '@tracking/domain/schemas/property-tax';
import type { CalendarDate } from '@tracking/domain/time';
import type { Database } from '../../db/database.ts';
import { assetsHeldOn, byPurchaseYear, withTotal } from './held-on-date.ts';

type PurchaseYear = PropertyTotals['years'][number];

/** The cost of what each state, county and city held on the date, by year of purchase. */
export async function listPropertySubtotals(
  db: Database,
  company: Company,
  date: CalendarDate,
): Promise<PropertySubtotals> {
  const locations = db
    .selectFrom('locations')
    .select(['id', ...JURISDICTION_LEVELS])
    .where('companyId', '=', company.id);
  const holdings = await byPurchaseYear(assetsHeldOn(db, company, date))
    .innerJoin(locations.as('location'), 'location.id', 'held.locationId')
    .select(JURISDICTION_LEVELS)
    .groupBy(JURISDICTION_LEVELS)
    .execute();

  const items = groupByJurisdiction(holdings).map(({ rows, ...name }) => ({
    ...name,
    ...withTotal(addUpByYear(rows)),
  }));
  return { items };
}

/** The newest first, and an unknown year last. */
function addUpByYear(holdings: PurchaseYear[]): PurchaseYear[] {
  return [...Map.groupBy(holdings, ({ year }) => year)]
    .map(([year, ofYear]) => {
      const { years, ...total } = withTotal(ofYear);
      return { year, ...total };
    })
    .sort((one, other) => (other.year ?? 0) - (one.year ?? 0));
}
