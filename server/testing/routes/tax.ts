import { randomUUID } from 'node:crypto';
import { FILED_YEAR, page, type Fixture, type RouteCase } from './fixture.ts';

const year = '2025';
const filedYear = { year: String(FILED_YEAR) };

function propertyQuery({ location }: Fixture): Record<string, string> {
  return { ...page, date: '2026-01-01', q: 'front', locationId: location.id, city: '' };
}

export const tax: Record<string, RouteCase> = {
  'GET /tax': { access: 'viewReports', query: () => ({ year }) },
  'GET /tax/years': { access: 'viewReports' },
  'GET /tax/book-value': { access: 'viewReports' },
  'GET /tax/assets': {
    access: 'viewReports',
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
    access: 'viewReports',
    query: ({ location }) => ({
      ...page,
      year,
      q: 'front',
      locationId: location.id,
      lacksRate: 'true',
      state: 'WA',
    }),
  },
  'GET /tax/subtotals': { access: 'viewReports', query: () => ({ year }) },
  'GET /tax/payments': {
    access: 'viewReports',
    query: () => ({ ...page, year, q: 'brewer', paidOn: '2026-01-15' }),
  },
  'GET /tax/balance': { access: 'viewReports', query: () => ({ year }) },
  'GET /tax/paid-assets': {
    access: 'viewReports',
    query: () => ({ ...page, year, q: 'brewer', only: 'shortfall' }),
  },
  'GET /tax/differences': { access: 'viewReports', query: () => ({ ...page, ...filedYear }) },
  'GET /tax/property': { access: 'viewReports', query: () => ({ date: '2026-01-01' }) },
  'GET /tax/property/subtotals': { access: 'viewReports', query: () => ({ date: '2026-01-01' }) },
  'GET /tax/property/locations': { access: 'viewReports', query: propertyQuery },
  'GET /tax/property/assets': { access: 'viewReports', query: propertyQuery },

  'POST /tax/payments': {
    access: 'administer',
    body: ({ location }) => ({
      year: 2025,
      locationIds: [location.id],
      q: 'front',
      county: '',
      toVendor: true,
    }),
  },
  'POST /tax/payments/undo': {
    access: 'administer',
    body: ({ asset }) => ({ year: 2025, assetIds: [asset.id], q: 'brewer', paidOn: '2026-01-15' }),
  },
  'POST /tax/settlements': {
    access: 'administer',
    body: ({ asset }) => ({
      year: 2025,
      assetIds: [asset.id],
      q: 'brewer',
      only: 'shortfall',
      paidOn: '2026-01-15',
    }),
  },
  'POST /tax/settlements/undo': {
    access: 'administer',
    body: ({ asset }) => ({ year: 2025, assetIds: [asset.id], settlementId: randomUUID() }),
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
