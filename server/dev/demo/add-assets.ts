import type { Asset, NewAsset } from '@tracking/domain/schemas/asset';
import { CATALOGUE, KITS, type Category } from './data/catalogue.ts';
import type { Demo, Site } from './demo.ts';
import { isOneIn, oneOf, wholeBetween } from './variation.ts';

const FIRST_STICKER = 1001;
const RESALE_FROM_DOLLARS = 5000;
const HIGH_VOLTAGE_FROM_DOLLARS = 3400;

const UNKNOWN_FIGURES: Partial<NewAsset> = {
  costCents: null,
  salvageCents: 0,
  purchaseDate: null,
  usefulLifeYears: null,
};

/** Enters what the company already owned on its first day, bought over the five years before. */
export async function addOpeningAssets(demo: Demo): Promise<void> {
  for (const site of demo.sites) {
    const additions = KITS[site.kit].map((category, index) =>
      addAsset(demo, site, category, olderFigures(demo, `${site.key} ${index}`)),
    );
    site.assets = await Promise.all(additions);
  }
}

function olderFigures({ clock }: Demo, key: string): Partial<NewAsset> {
  if (isOneIn(50, `lost invoice of ${key}`)) return UNKNOWN_FIGURES;

  const figures = {
    purchaseDate: clock.dateDaysAgo(wholeBetween(1, 5 * 365, `age of ${key}`)),
    useTaxPaid: !isOneIn(12, `tax on ${key}`),
  };
  if (isOneIn(150, `undated invoice of ${key}`)) return { ...figures, purchaseDate: null };
  if (isOneIn(150, `undecided life of ${key}`)) return { ...figures, usefulLifeYears: null };
  return figures;
}

/** Bought on the clock's day with its use tax unpaid, unless `figures` says otherwise. */
export async function addAsset(
  demo: Demo,
  site: Site,
  category: Category,
  figures: Partial<NewAsset> = {},
): Promise<Asset> {
  const code = `RC-${FIRST_STICKER + demo.stickersUsed}`;
  demo.stickersUsed += 1;

  const [name, make, model, serialPrefix, dollars, usefulLifeYears] = oneOf(
    CATALOGUE[category],
    code,
  );
  const centsPaidPerDollar = wholeBetween(86, 100, `price of ${code}`);
  const salvageCentsPerDollar = dollars >= RESALE_FROM_DOLLARS ? 10 : 0;
  return demo.staff.admin.call('POST', '/assets', {
    code,
    name,
    category,
    make,
    model,
    extra: { [demo.voltageFieldId]: dollars >= HIGH_VOLTAGE_FROM_DOLLARS ? '220 V' : '110 V' },
    locationId: site.locationId,
    serial: `${serialPrefix}${wholeBetween(100_000, 999_999, `serial of ${code}`)}`,
    costCents: dollars * centsPaidPerDollar,
    salvageCents: dollars * salvageCentsPerDollar,
    purchaseDate: demo.clock.dateDaysAgo(0),
    usefulLifeYears,
    ...figures,
  } satisfies NewAsset);
}
