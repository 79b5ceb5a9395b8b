import type { AssetWithStatus, NewAsset } from '@tracking/domain/schemas/asset';
import { dateBetween } from '@tracking/domain/testing/dates';
import type { CalendarDate } from '@tracking/domain/time';
import * as fc from 'fast-check';
import { newCompanyLink } from './companies.ts';
import { Person } from './person.ts';
import { moveOn, sellOn } from './tax.ts';

interface AssetPlan {
  fields: Partial<NewAsset>;
  toDepotOn: CalendarDate | null;
  sale: { on: CalendarDate; proceedsCents: number | null } | null;
}

interface LocationPlan {
  useTaxRate: number | null;
  assets: AssetPlan[];
}

export interface PlannedCompany {
  admin: Person;
  liveAssets: AssetWithStatus[];
}

const HALF_THE_TIME = { freq: 2 };

const anyAssetPlan = dateBetween('2022-01-01', '2024-12-31').chain((purchaseDate) => {
  const dateSince = dateBetween(purchaseDate, '2024-12-31');
  const sale = fc.record({ on: dateSince, proceedsCents: fc.option(fc.nat(500_000)) });
  return fc.record<AssetPlan>({
    fields: fc.record({
      category: fc.constantFrom('Brewer', 'Cooler', null),
      purchaseDate: fc.option(fc.constant(purchaseDate)),
      costCents: fc.option(fc.integer({ min: 10_000, max: 1_000_000 })),
      salvageCents: fc.nat(10_000),
      usefulLifeYears: fc.option(fc.integer({ min: 1, max: 6 })),
      useTaxPaid: fc.constantFrom(false, false, true),
    }),
    toDepotOn: fc.option(dateSince, HALF_THE_TIME),
    sale: fc.option(sale, HALF_THE_TIME),
  });
});

const anyLocationPlan = fc.record<LocationPlan>({
  useTaxRate: fc.option(fc.nat(120_000).map((millionths) => millionths / 10_000)),
  assets: fc.array(anyAssetPlan, { minLength: 4, maxLength: 6 }),
});

/** Purchases, moves and sales from 2022 to 2024, with some figures missing. */
export const anyCompanyPlan = fc.noBias(fc.array(anyLocationPlan, { minLength: 2, maxLength: 2 }));

export async function buildCompany(plan: LocationPlan[]): Promise<PlannedCompany> {
  const admin = await Person.fromInvite(await newCompanyLink(), 'Ada Admin');
  const depot = await admin.addLocation({ useTaxRate: 7.3125 });

  const liveAssets = [];
  for (const { useTaxRate, assets } of plan) {
    const location = await admin.addLocation({ useTaxRate });
    for (const { fields, toDepotOn, sale } of assets) {
      const asset = await admin.addAsset(location, fields);
      if (toDepotOn) await moveOn(admin, toDepotOn, asset, depot);
      if (sale) await sellOn(admin, sale.on, asset, sale.proceedsCents);
      else liveAssets.push(asset);
    }
  }
  return { admin, liveAssets };
}
