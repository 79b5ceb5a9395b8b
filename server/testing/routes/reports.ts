import { page, type RouteCase } from './fixture.ts';

export const reports: Record<string, RouteCase> = {
  'GET /kpis': { access: 'viewReports' },
  'GET /kpis/trends': { access: 'viewReports' },
  'GET /kpis/idle': {
    access: 'viewReports',
    query: () => ({ ...page, lacksCost: 'true', sort: '-days' }),
  },
  'GET /kpis/models': {
    access: 'serviceAssets',
    query: () => ({ ...page, from: '2020-01-01', to: '2999-12-31', sort: '-cost' }),
  },
  'GET /kpis/accounts': {
    access: 'member',
    query: () => ({ ...page, q: 'harbor', sort: '-red' }),
  },
  'GET /kpis/account-groups': { access: 'seeRevenue' },
  'GET /kpis/accounts/:id': { access: 'member', record: ({ account }) => account },
};
