// Plays random histories through the API, and holds the replies to arithmetic of its own.
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Location } from '@tracking/domain/schemas/location';
import type { PropertySubtotals, PropertyTotals } from '@tracking/domain/schemas/property-tax';
import type { PaidAsset } from '@tracking/domain/schemas/tax-balance';
import type { TaxSubtotals } from '@tracking/domain/schemas/use-tax';
import { balanceLines } from '@tracking/domain/tax-balance-lines';
import { dateBetween } from '@tracking/domain/testing/dates';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import type { Person } from '../../../testing/person.ts';
import {
  balanceOf,
  moveOn,
  payAll,
  reportOf,
  setRate,
  settleAll,
  taxRowsOf,
} from '../../../testing/tax.ts';

const RUNS = { seed: 1, numRuns: 5, endOnFailure: true };
const YEARS = [2023, 2024, 2025];

interface Site {
  location: Location;
  /** Each rate in millionths, by its first day. The first rate's day is empty. */
  rates: Map<string, number>;
}

interface Company {
  admin: Person;
  sites: Site[];
  assets: AssetWithStatus[];
}

// Few days, so that purchases often fall on a rate's first day.
const anyDay = fc.oneof(
  dateBetween('2023-01-01', '2024-12-31'),
  fc.constantFrom('2023-12-31', '2024-01-01', '2024-07-01'),
);
// Half a percent of an odd number of dollars ends in half a cent.
const anyMillionths = fc.oneof(fc.nat(120_000), fc.constant(85_000));
const anyCost = fc.oneof(fc.nat(1_000_000_000), fc.constant(100_100));
const anyYear = fc.constantFrom(...YEARS);

const anySite = fc.record({
  place: fc.record({
    state: fc.constantFrom('WA', 'wa', 'OR', null),
    county: fc.constantFrom('King', 'KING', null),
    city: fc.constantFrom('Kent', 'Salem', null),
  }),
  firstRate: anyMillionths,
  laterRates: fc.array(fc.tuple(anyDay, anyMillionths), { minLength: 1, maxLength: 3 }),
  assets: fc.array(fc.record({ costCents: anyCost, purchaseDate: fc.option(anyDay) }), {
    minLength: 3,
    maxLength: 3,
  }),
});
const anySites = fc.noBias(fc.array(anySite, { minLength: 3, maxLength: 3 }));
type SitePlan = typeof anySite extends fc.Arbitrary<infer Plan> ? Plan : never;

const anyStep = fc.record({
  kind: fc.constantFrom(
    'pay',
    'pay',
    'vendor',
    'flag',
    'cost',
    'cost',
    'date',
    'rate',
    'move',
    'settle',
    'file',
  ),
  which: fc.nat(100),
  year: anyYear,
  day: anyDay,
  costCents: anyCost,
  millionths: anyMillionths,
});
type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;
const anySteps = fc.noBias(fc.array(anyStep, { minLength: 20, maxLength: 20 }));

async function buildCompany(plans: SitePlan[]): Promise<Company> {
  const { admin } = await emptyCompany();
  const company: Company = { admin, sites: [], assets: [] };
  for (const { place, firstRate, laterRates, assets } of plans) {
    const location = await admin.addLocation({ ...place, useTaxRate: firstRate / 10_000 });
    for (const [day, rate] of laterRates) await setRate(admin, location, rate / 10_000, day);
    company.sites.push({ location, rates: new Map([['', firstRate], ...laterRates]) });
    for (const fields of assets) company.assets.push(await admin.addAsset(location, fields));
  }
  return company;
}

async function takeStep({ admin, sites, assets }: Company, step: Step): Promise<void> {
  const { kind, which, year, day, costCents, millionths } = step;
  const asset = assets[which % assets.length];
  const site = sites[which % sites.length];
  if (!asset || !site) throw new Error('The company is empty.');
  const path = `/assets/${asset.id}`;

  if (kind === 'pay')
    await payAll(admin, year, { all: undefined, locationIds: [site.location.id] });
  if (kind === 'vendor')
    await payAll(admin, year, { all: undefined, assetIds: [asset.id], toVendor: true });
  if (kind === 'flag') await admin.edit(path, { useTaxPaid: true });
  if (kind === 'cost') Object.assign(asset, await admin.edit(path, { costCents }));
  if (kind === 'date') Object.assign(asset, await admin.edit(path, { purchaseDate: day }));
  if (kind === 'move') await moveOn(admin, '2025-03-01', asset, site.location);
  if (kind === 'settle') await settleAll(admin, year);
  if (kind === 'rate') {
    await setRate(admin, site.location, millionths / 10_000, day);
    site.rates.set(day, millionths);
  }
  if (kind === 'file' && (await reportOf(admin, year)).filing === null) {
    await admin.call('POST', '/tax/filings', { year });
  }
}

/** Cost times millionths over a million, rounded half up. */
function exactTax(
  { sites, assets }: Company,
  row: { id: string; locationId: string },
  year: number,
): number {
  const asset = assets.find(({ id }) => id === row.id);
  const site = sites.find(({ location }) => location.id === row.locationId);
  if (!asset || !site) throw new Error('The reply names a record that was never made.');

  const day = asset.purchaseDate ?? `${year}-12-31`;
  const started = [...site.rates.keys()].filter((from) => from <= day).sort();
  const product = BigInt(asset.costCents ?? 0) * BigInt(site.rates.get(started.at(-1) ?? '') ?? 0);
  const roundsUp = 2n * (product % 1_000_000n) >= 1_000_000n;
  return Number(product / 1_000_000n) + (roundsUp ? 1 : 0);
}

function sum(amounts: (number | null)[]): number {
  return amounts.reduce<number>((total, amount) => total + (amount ?? 0), 0);
}

test('each asset’s use tax is its cost times the rate of its purchase date, exactly', async () => {
  const property = fc.asyncProperty(anySites, async (plans) => {
    const company = await buildCompany(plans);

    for (const year of YEARS) {
      const rows = await taxRowsOf(company.admin, year);
      const exact = rows.map((row) => exactTax(company, row, year));
      expect(rows.map((row) => row.useTaxCents)).toEqual(exact);
      expect(await reportOf(company.admin, year)).toMatchObject({ useTaxCents: sum(exact) });
      expect(await balanceOf(company.admin, year)).toMatchObject({ owedCents: sum(exact) });
    }
  });
  await fc.assert(property, RUNS);
});

test('the subtotals of each level add up to the total', async () => {
  const property = fc.asyncProperty(anySites, async (plans) => {
    const { admin } = await buildCompany(plans);
    const { useTaxCents } = await reportOf(admin, 2024);
    const { costCents } = await admin.get<PropertyTotals>('/tax/property?date=2025-01-01');
    const taxes = await admin.get<TaxSubtotals>('/tax/subtotals?year=2024');
    const costs = await admin.get<PropertySubtotals>('/tax/property/subtotals?date=2025-01-01');

    for (const level of ['state', 'county', 'city']) {
      const isOfLevel = (row: { level: string }): boolean => row.level === level;
      expect(sum(taxes.items.filter(isOfLevel).map((row) => row.useTaxCents))).toBe(useTaxCents);
      expect(sum(costs.items.filter(isOfLevel).map((row) => row.costCents))).toBe(costCents);
    }
  });
  await fc.assert(property, RUNS);
});

test('in every year, owed less the listed payments is what is unpaid, exactly', async () => {
  const property = fc.asyncProperty(anySites, anySteps, async (plans, steps) => {
    const company = await buildCompany(plans);
    const { admin } = company;
    for (const step of steps) await takeStep(company, step);

    for (const year of YEARS) {
      const balance = await balanceOf(admin, year);
      const { useTax } = await reportOf(admin, year);
      const paid = await admin.listAllPages<PaidAsset>(`/tax/paid-assets?year=${year}&limit=4`);
      const payments = paid.flatMap((row) => [row, ...row.settlements]);
      const paidCents = sum(payments.map((payment) => payment.amountCents));
      const owedOnPaid = paid.map((row) => (row.paidOn ? exactTax(company, row, row.year) : 0));
      const owedCents = useTax.stillUnpaidCents + sum(owedOnPaid);

      expect(balance).toMatchObject({ owedCents, paidCents, unpaidCents: owedCents - paidCents });
      const lines = balanceLines(balance, year, false).filter(({ label }) => label !== 'Unpaid');
      const fromTheTop = lines.filter((line, index) => !line.isTotal || index === 0);
      expect(sum(fromTheTop.map((line) => line.cents))).toBe(balance.unpaidCents);
      expect(balance.neverPaidCents + balance.shortfallCents - balance.overpaymentCents).toBe(
        balance.unpaidCents,
      );
    }
  });
  await fc.assert(property, RUNS);
});
