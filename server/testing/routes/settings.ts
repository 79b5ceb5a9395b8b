import { page, type RouteCase } from './fixture.ts';

const rateFilter = { q: 'front', unset: 'true', state: 'WA', county: 'King', city: 'Seattle' };

export const settings: Record<string, RouteCase> = {
  'GET /settings': { access: 'administer' },
  'PUT /settings': {
    access: 'administer',
    body: ({ admin }) => ({
      ...admin.company,
      radiusMeters: 100,
      distanceUnit: 'mi',
      iosInstallUrl: 'https://apps.example.com/assets',
    }),
  },
  'GET /phone-setup': {
    access: 'member',
    query: () => ({ serverUrl: 'https://assets.example.com' }),
  },

  'GET /backups': { access: 'administer' },
  'GET /restore-notice': { access: 'administer' },
  'DELETE /restore-notice': { access: 'administer' },

  'GET /use-tax-rates': { access: 'viewReports', query: () => ({ ...page, ...rateFilter }) },
  'GET /use-tax-rates/counts': { access: 'viewReports', query: () => rateFilter },
  'GET /use-tax-rates/ids': { access: 'viewReports', query: () => rateFilter },
  'PUT /use-tax-rates': {
    access: 'administer',
    body: ({ location }) => ({ locationIds: [location.id], useTaxRate: 8.875, from: '2025-07-01' }),
  },
  'GET /use-tax-rates/jurisdictions': { access: 'viewReports' },
  'GET /locations/:id/use-tax-rates': { access: 'viewReports', record: ({ location }) => location },
  'PUT /locations/:id/use-tax-rates': {
    access: 'administer',
    record: ({ location }) => location,
    body: ({ location }) => ({
      version: location.version,
      rates: [{ from: '2025-07-01', useTaxRate: 9 }],
    }),
    usesUpFixture: true,
  },
};
