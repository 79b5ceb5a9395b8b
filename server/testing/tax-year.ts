import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import { companyWithOneAsset } from './companies.ts';
import type { Person } from './person.ts';
import { sellOn } from './tax.ts';

/** A 2024 with an addition, a sale at a loss, a payment, and one of each gap in the figures. */
export async function companyWithBusy2024(): Promise<{ admin: Person; brewer: AssetWithStatus }> {
  const { admin, account, location, asset } = await companyWithOneAsset({
    location: { useTaxRate: 8.875, address: '12 Pier Road' },
    asset: {
      category: 'Brewers',
      costCents: 120_000,
      usefulLifeYears: 5,
      purchaseDate: '2024-12-31',
    },
  });
  const withoutRate = await admin.addLocation({ accountId: account.id, name: 'Patio' });
  const grinder = {
    name: 'Grinder',
    category: 'Grinders',
    costCents: 100_001,
    salvageCents: 5000,
    usefulLifeYears: 7,
    purchaseDate: '2022-03-15',
  };

  const paid = await admin.addAsset(location, { ...grinder, code: '000420' });
  const sold = await admin.addAsset(location, { ...grinder, code: 'SOLD' });
  const soldForUnknown = await admin.addAsset(location, { ...grinder, code: 'NO-PROCEEDS' });
  await admin.addAsset(withoutRate, { ...grinder, code: 'NO-RATE' });
  await admin.addAsset(location, { code: 'NO-FIGURES', name: '=1+1', category: '=2+2' });

  await sellOn(admin, '2024-06-10', sold, 10_000);
  await sellOn(admin, '2024-06-10', soldForUnknown);
  await admin.call('POST', '/tax/payments', {
    year: 2024,
    assetIds: [paid.id],
    paidOn: '2025-01-20',
  });
  return { admin, brewer: asset };
}
