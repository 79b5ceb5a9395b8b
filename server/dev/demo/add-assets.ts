import type { Asset, NewAsset } from '@tracking/domain/schemas/asset';
import { CATALOGUE, KITS, type Category } from './data/catalogue.ts';
import type { Demo, Site } from './demo.ts';
import { isOneIn, oneOf, wholeBetween } from './variation.ts';

const FIRST_STICKER = 1001;
const RESALE_FROM_DOLLARS = 5000;

const UNKNOWN_FIGURES: Partial<NewAsset> = {
  costCents: null,
  salvageCents: 0,
  purchaseDate: null,
  usefulLifeYears: null,
};

/** Enters what the company already owned on its first day, bought over the five years before. */
export async function addOpeningAssets(demo: Demo): Promise<void> {
  for (const site of demo.sites) {
    for (const [index, category] of KITS[site.kit].entries()) {
      const key = `${site.key} ${index}`;
      const figures = {
        purchaseDate: demo.clock.dateDaysAgo(wholeBetween(1, 5 * 365, `age of ${key}`)),
        useTaxPaid: !isOneIn(12, `tax on ${key}`),
      };
      const lacksInvoice = isOneIn(50, `invoice of ${key}`);
      await addAsset(demo, site, category, lacksInvoice ? UNKNOWN_FIGURES : figures);
    }
  }
}

/** Bought on the clock's day with its use tax unpaid, unless `figures` says otherwise. */
export async function addAsset(
  demo: Demo,
  site: Site,
  category: Category,
  figures: Partial<NewAsset> = {},
): Promise<void> {
  const code = `RC-${FIRST_STICKER + demo.stickersUsed}`;
  demo.stickersUsed += 1;

  const [name, serialPrefix, dollars, usefulLifeYears] = oneOf(CATALOGUE[category], code);
  const centsPaidPerDollar = wholeBetween(86, 100, `price of ${code}`);
  const salvageCentsPerDollar = dollars >= RESALE_FROM_DOLLARS ? 10 : 0;
  const asset = await demo.staff.admin.call<Asset>('POST', '/assets', {
    code,
    name,
    category,
    locationId: site.locationId,
    serial: `${serialPrefix}${wholeBetween(100_000, 999_999, `serial of ${code}`)}`,
    costCents: dollars * centsPaidPerDollar,
    salvageCents: dollars * salvageCentsPerDollar,
    purchaseDate: demo.clock.dateDaysAgo(0),
    usefulLifeYears,
    ...figures,
  } satisfies NewAsset);
  site.assets.push(asset);
}
