import { repairOf } from '../service.ts';
import { page, type RouteCase } from './fixture.ts';

const dates = { from: '2020-01-01', to: '2999-12-31' };

export const service: Record<string, RouteCase> = {
  'GET /me/fault-mail': { access: 'member' },
  'PUT /me/fault-mail': { access: 'member', body: () => ({ wantsFaultMail: true }) },
  'GET /service-list': {
    access: 'serviceAssets',
    query: () => ({ ...page, only: 'broken', route: 'North' }),
  },
  'GET /service-records': {
    access: 'member',
    query: ({ account, asset }) => ({
      ...page,
      ...dates,
      assetId: asset.id,
      accountId: account.id,
    }),
  },
  'GET /service-records/cost': {
    access: 'seeServiceCost',
    query: ({ account, asset }) => ({ ...dates, assetId: asset.id, accountId: account.id }),
  },
  'POST /service-records': {
    access: 'serviceAssets',
    body: ({ asset }) => [repairOf(asset, { note: 'New pump', costCents: 8500 })],
  },
  'GET /service-records/:id': { access: 'member', record: ({ serviceRecord }) => serviceRecord },
  'PUT /service-records/:id': {
    access: 'serviceAssets',
    record: ({ serviceRecord }) => serviceRecord,
    body: ({ serviceRecord }) => ({ ...serviceRecord, note: 'New filter', costCents: 1200 }),
  },
  'DELETE /service-records/:id': {
    access: 'serviceAssets',
    record: ({ serviceRecord }) => serviceRecord,
    usesUpFixture: true,
  },
};
