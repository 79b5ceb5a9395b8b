import type { AssetWithStatus, NewAsset } from '@tracking/domain/schemas/asset';
import type { DatedRate } from '@tracking/domain/schemas/location';
import type { TaxAsset } from '@tracking/domain/schemas/tax';
import type {
  NewPayments,
  NewSettlements,
  PaymentBatchResult,
  SettlementBatchResult,
} from '@tracking/domain/schemas/tax-actions';
import type { TaxBalance } from '@tracking/domain/schemas/tax-balance';
import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import type { RateHistory } from '@tracking/domain/schemas/use-tax-rates';
import type { CalendarDate } from '@tracking/domain/time';
import { companyWithOneAsset, type CompanyWithOneAsset } from './companies.ts';
import type { Person } from './person.ts';

/** Loses 240.00 a year, from 2024 to 2028. */
export const BREWER = { costCents: 120_000, usefulLifeYears: 5, purchaseDate: '2024-01-01' };

/** Its location's rate is 8.875%, so the brewer owes 106.50. */
export function companyWithBrewer(asset: Partial<NewAsset> = {}): Promise<CompanyWithOneAsset> {
  return companyWithOneAsset({ location: { useTaxRate: 8.875 }, asset: { ...BREWER, ...asset } });
}

export function reportOf(admin: Person, year: number): Promise<TaxReport> {
  return admin.get(`/tax?year=${year}`);
}

export function taxRowsOf(admin: Person, year: number): Promise<TaxAsset[]> {
  return admin.listAllPages(`/tax/assets?year=${year}`);
}

export function payAll(
  admin: Person,
  year: number,
  how: Partial<NewPayments> = {},
): Promise<PaymentBatchResult> {
  return admin.call('POST', '/tax/payments', { year, all: true, ...how });
}

export async function moveOn(
  admin: Person,
  movedOn: CalendarDate,
  asset: AssetWithStatus,
  location: { id: string },
): Promise<void> {
  await admin.call('POST', '/assets/move', {
    assetIds: [asset.id],
    locationId: location.id,
    movedOn,
  });
}

export function sellOn(
  admin: Person,
  disposedOn: CalendarDate,
  asset: AssetWithStatus,
  proceedsCents: number | null = null,
): Promise<AssetWithStatus> {
  return admin.call('DELETE', `/assets/${asset.id}`, {
    deleteReason: 'sold',
    disposedOn,
    proceedsCents,
  });
}

/** Without `from`, it corrects the rate in force. */
export async function setRate(
  admin: Person,
  location: { id: string },
  useTaxRate: number,
  from?: CalendarDate,
): Promise<void> {
  await admin.call('PUT', '/use-tax-rates', { locationIds: [location.id], useTaxRate, from });
}

export async function ratesOf(admin: Person, location: { id: string }): Promise<DatedRate[]> {
  const { rates } = await admin.get<RateHistory>(`/locations/${location.id}/use-tax-rates`);
  return rates;
}

export function balanceOf(admin: Person, year: number): Promise<TaxBalance> {
  return admin.get(`/tax/balance?year=${year}`);
}

export function settleAll(
  admin: Person,
  year: number,
  how: Partial<NewSettlements> = {},
): Promise<SettlementBatchResult> {
  return admin.call('POST', '/tax/settlements', { year, all: true, ...how });
}
