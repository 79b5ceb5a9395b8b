import type { SubtotalName } from '@tracking/domain/schemas/jurisdiction';
import { expect, test } from 'vitest';
import { emptyCompany } from '../../../testing/companies.ts';
import { csvRowsAt } from '../../../testing/exported-files.ts';
import type { Person } from '../../../testing/person.ts';
import { BREWER, payAll } from '../../../testing/tax.ts';

/** Each location has one brewer, which owes 120.00. */
async function companyInThreeCities() {
  const { admin } = await emptyCompany();
  const places = [
    { state: 'WA', county: 'King', city: 'Seattle' },
    { state: 'wa', county: 'KING', city: 'Sea Tac' },
    { state: 'WA', county: 'King', city: 'SEATAC' },
    {},
  ];
  const locations = [];
  for (const place of places) {
    const location = await admin.addLocation({ ...place, useTaxRate: 10 });
    await admin.addAsset(location, BREWER);
    locations.push(location);
  }
  return { admin, locations };
}

async function subtotalsAt(admin: Person, path: string): Promise<SubtotalName[]> {
  const { items } = await admin.get<{ items: SubtotalName[] }>(path);
  return items;
}

test('use tax is added up by state, county and city', async () => {
  const { admin } = await companyInThreeCities();

  expect(await subtotalsAt(admin, '/tax/subtotals?year=2024')).toMatchObject([
    { level: 'state', state: 'WA', useTaxCents: 36_000 },
    { level: 'county', county: 'King', useTaxCents: 36_000 },
    { level: 'city', city: 'Sea Tac', useTaxCents: 24_000 },
    { level: 'city', city: 'Seattle', useTaxCents: 12_000 },
    { level: 'state', state: null, useTaxCents: 12_000 },
    { level: 'county', county: null, useTaxCents: 12_000 },
    { level: 'city', city: null, useTaxCents: 12_000 },
  ]);
});

test('a filed year keeps the cities that it was filed with', async () => {
  const { admin, locations } = await companyInThreeCities();
  const before = await subtotalsAt(admin, '/tax/subtotals?year=2024');
  await admin.call('POST', '/tax/filings', { year: 2024 });

  for (const { id } of locations) await admin.edit(`/locations/${id}`, { city: 'Tacoma' });

  expect(await subtotalsAt(admin, '/tax/subtotals?year=2024')).toEqual(before);
});

test('the file of property subtotals has a column for each year of purchase', async () => {
  const { admin } = await companyInThreeCities();

  const [state] = await csvRowsAt(admin, '/exports/property-subtotals?date=2025-01-01');

  expect(state).toMatchObject({
    'Subtotal of': 'State',
    State: 'WA',
    County: '',
    'Bought in 2024': '3600.00',
  });
});

test.each([
  '/tax/locations?year=2024&',
  '/tax/property/locations?date=2025-01-01&',
  '/tax/property/assets?date=2025-01-01&',
  '/use-tax-rates?',
])('%s finds a city in any spelling', async (path) => {
  const { admin } = await companyInThreeCities();

  expect(await admin.list(`${path}state=Wa&city=seatac`)).toHaveLength(2);
});

test('an empty state finds the locations that have none', async () => {
  const { admin } = await companyInThreeCities();

  expect(await admin.list('/tax/locations?year=2024&state=')).toMatchObject([{ state: null }]);
});

test('paying one state leaves the others due', async () => {
  const { admin } = await companyInThreeCities();

  expect(await payAll(admin, 2024, { state: 'WA' })).toMatchObject({ amountCents: 36_000 });
});
