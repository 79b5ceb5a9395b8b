import type { Asset } from '@tracking/domain/schemas/asset';
import type { Page } from '@tracking/domain/schemas/page';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { NewPayments } from '@tracking/domain/schemas/tax-actions';
import type { LocationIds, RateEdit } from '@tracking/domain/schemas/use-tax-rates';
import { USE_TAX_RATES } from './data/company.ts';
import type { Client } from './staff.ts';

const EARLIER_SEATTLE_RATE = 10.25;

/** Seattle's rate rose to its present one on 1 July. */
export async function raiseRateMidYear(admin: Client, year: number): Promise<void> {
  const { locationIds } = await admin.call<LocationIds>('GET', '/use-tax-rates/ids?city=Seattle');
  const edits: RateEdit[] = [
    { locationIds, useTaxRate: EARLIER_SEATTLE_RATE },
    { locationIds, useTaxRate: USE_TAX_RATES.Seattle, from: `${year}-07-01` },
  ];
  for (const edit of edits) await admin.call('PUT', '/use-tax-rates', edit);
}

/** The tax on the year's dearest purchase was paid while its cost lacked a digit. */
export async function payTooLittle(admin: Client, year: number): Promise<void> {
  const path = `/tax/assets?year=${year}&only=added&sort=-cost`;
  const { items } = await admin.call<Page<TaxAsset>>('GET', path);
  const asset = items.find(({ useTaxRate, disposedOn }) => useTaxRate !== null && !disposedOn);
  if (!asset?.costCents) throw new Error(`The demo company bought nothing of value in ${year}.`);
  const { id, costCents, salvageCents } = asset;

  async function edit(fields: Partial<Asset>): Promise<void> {
    const { version } = await admin.call<Asset>('GET', `/assets/${id}`);
    await admin.call('PUT', `/assets/${id}`, { version, ...fields });
  }
  await edit({ useTaxPaid: false, costCents: Math.round(costCents / 10), salvageCents: 0 });
  await admin.call('POST', '/tax/payments', { year, assetIds: [id] } satisfies NewPayments);
  await edit({ costCents, salvageCents });
}
