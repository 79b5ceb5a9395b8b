import { page, type RouteCase } from './fixture.ts';

export const revenue: Record<string, RouteCase> = {
  'GET /accounts/:id/revenue': { access: 'seeRevenue', record: ({ account }) => account },
  'PUT /accounts/:id/revenue': {
    access: 'editAccounts',
    record: ({ unusedAccount }) => unusedAccount,
    body: () => ({ month: '2024-03', cents: 125_000 }),
  },
  'PUT /accounts/:id/keep': {
    access: 'editAccounts',
    record: ({ account }) => account,
    body: () => ({ until: '2999-01-01', note: 'Closed for renovation' }),
  },
  'DELETE /accounts/:id/keep': { access: 'editAccounts', record: ({ account }) => account },
  'GET /attention/stopped-buying': { access: 'administer', query: () => page },
  'GET /attention/below-minimum': { access: 'administer', query: () => page },
};
