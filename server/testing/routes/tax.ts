import { FILED_YEAR, page, type Fixture, type RouteCase } from './fixture.ts';

const year = '2025';
const filedYear = { year: String(FILED_YEAR) };

function propertyQuery({ location }: Fixture): Record<string, string> {
  return { ...page, date: '2026-01-01', q: 'front', locationId: location.id };
}

export const tax: Record<string, RouteCase> = {
  'GET /tax': { access: 'administer', query: () => ({ year }) },
  'GET /tax/years': { access: 'administer' },
  'GET /tax/book-value': { access: 'administer' },
  'GET /tax/assets': {
    access: 'administer',
    query: ({ location }) => ({
      ...page,
      year,
      q: 'brewer',
      category: '',
      locationId: location.id,
      only: 'unpaid',
      sort: '-cost',
    }),
  },
  'GET /tax/locations': {
    access: 'administer',
    query: ({ location }) => ({
      ...page,
      year,
      q: 'front',
      locationId: location.id,
      lacksRate: 'true',
    }),
  },
  'GET /tax/payments': {
    access: 'administer',
    query: () => ({ ...page, year, q: 'brewer', paidOn: '2026-01-15' }),
  },
  'GET /tax/differences': { access: 'administer', query: () => ({ ...page, ...filedYear }) },
  'GET /tax/property': { access: 'administer', query: () => ({ date: '2026-01-01' }) },
  'GET /tax/property/locations': { access: 'administer', query: propertyQuery },
  'GET /tax/property/assets': { access: 'administer', query: propertyQuery },

  'POST /tax/payments': {
    access: 'administer',
    body: ({ location }) => ({
      year: 2025,
      locationIds: [location.id],
      q: 'front',
      toVendor: true,
    }),
  },
  'POST /tax/payments/undo': {
    access: 'administer',
    body: ({ asset }) => ({ year: 2025, assetIds: [asset.id], q: 'brewer', paidOn: '2026-01-15' }),
  },
  'POST /tax/missing': {
    access: 'administer',
    body: () => ({
      year: 2025,
      all: true,
      q: 'brewer',
      only: 'lacking',
      figures: {
        costCents: 120_000,
        purchaseDate: '2021-10-15',
        usefulLifeYears: 5,
        proceedsCents: 0,
      },
    }),
  },
  'POST /tax/filings': { access: 'administer', body: () => ({ year: 2025 }), usesUpFixture: true },
  'DELETE /tax/filings': { access: 'administer', query: () => filedYear, usesUpFixture: true },
};
