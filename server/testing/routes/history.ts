import { page, type RouteCase } from './fixture.ts';

const dates = { from: '2020-01-01', to: '2999-12-31' };

export const history: Record<string, RouteCase> = {
  'GET /stays': {
    access: 'member',
    query: ({ account, asset, location }) => ({
      ...page,
      ...dates,
      assetId: asset.id,
      accountId: account.id,
      locationId: location.id,
      assumed: 'false',
    }),
  },
  'GET /timeline': {
    access: 'member',
    query: ({ asset }) => ({ ...page, ...dates, assetId: asset.id, show: 'service' }),
  },
  'GET /assets/:id/last-seen': { access: 'member', record: ({ asset }) => asset },
  'PUT /moves/:id': {
    access: 'moveAssets',
    record: ({ deskMove }) => deskMove,
    body: () => ({ movedOn: '2026-03-01' }),
  },
  'DELETE /moves/:id': {
    access: 'moveAssets',
    record: ({ deskMove }) => deskMove,
    usesUpFixture: true,
  },
  'GET /changes': {
    access: 'administer',
    query: ({ admin, asset }) => ({
      ...page,
      ...dates,
      recordId: asset.id,
      recordType: 'asset',
      memberId: admin.member.id,
    }),
  },
};
