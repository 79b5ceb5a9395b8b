import type { Asset, AssetDeletion } from '@tracking/domain/schemas/asset';
import type { Page } from '@tracking/domain/schemas/page';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type { NewPayments } from '@tracking/domain/schemas/tax-actions';
import type { TaxLocation } from '@tracking/domain/schemas/use-tax';
import { addAsset } from './add-assets.ts';
import { payTooLittle, raiseRateMidYear } from './change-rates.ts';
import { RETIREMENTS } from './data/retirements.ts';
import { siteOf, type Demo } from './demo.ts';
import type { Client } from './staff.ts';

const LOCATIONS_PAID = 5;
const FORGOTTEN_FREIGHT_CENTS = 48_500;

/** Tax goes by the calendar, so these dates are set by the year and not in workdays ago. */
export async function keepBooks(demo: Demo, lastYear: number): Promise<void> {
  const { admin } = demo.staff;
  await enterRetirements(demo, lastYear);
  await raiseRateMidYear(admin, lastYear);
  await payTooLittle(admin, lastYear);
  await paySomeUseTax(admin, lastYear);
  await admin.call('POST', '/tax/filings', { year: lastYear - 1 });
  await correctFiledCost(admin, lastYear - 1);
}

async function enterRetirements(demo: Demo, year: number): Promise<void> {
  for (const [monthAndDay, site, category, deleteReason, percent] of RETIREMENTS) {
    const { id, costCents } = await addAsset(demo, siteOf(demo, site), category, {
      purchaseDate: `${year - 3}-${monthAndDay}`,
      useTaxPaid: true,
    });
    await demo.staff.admin.call('DELETE', `/assets/${id}`, {
      deleteReason,
      disposedOn: `${year}-${monthAndDay}`,
      proceedsCents: percent && costCents ? toWholeDollars((costCents * percent) / 100) : null,
    } satisfies AssetDeletion);
  }
}

function toWholeDollars(cents: number): number {
  return Math.round(cents / 100) * 100;
}

async function correctFiledCost(admin: Client, year: number): Promise<void> {
  const { items } = await admin.call<Page<TaxAsset>>('GET', `/tax/assets?year=${year}&sort=-cost`);
  const [dearest] = items;
  if (!dearest?.costCents) throw new Error(`The demo company held nothing of value in ${year}.`);

  const { version } = await admin.call<Asset>('GET', `/assets/${dearest.id}`);
  const costCents = dearest.costCents + FORGOTTEN_FREIGHT_CENTS;
  await admin.call('PUT', `/assets/${dearest.id}`, { version, costCents });
}

async function paySomeUseTax(admin: Client, year: number): Promise<void> {
  const path = `/tax/locations?year=${year}&limit=${LOCATIONS_PAID}`;
  const { items } = await admin.call<Page<TaxLocation>>('GET', path);
  for (const [index, { id }] of items.entries()) {
    const payments: NewPayments = { year, locationIds: [id], toVendor: index === 0 };
    await admin.call('POST', '/tax/payments', payments);
  }
}
