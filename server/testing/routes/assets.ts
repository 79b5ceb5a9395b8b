import { assetEditSchema, newAssetSchema } from '@tracking/domain/schemas/asset';
import { unique } from '../values.ts';
import { page, type Fixture, type RouteCase } from './fixture.ts';

function assetFilter({ account, location }: Fixture): Record<string, string> {
  return {
    q: 'brewer',
    code: 'BR-001',
    accountId: account.id,
    locationId: location.id,
    category: 'Urn',
    model: 'CBS-2131',
    route: 'North',
    lacksCategory: 'false',
    make: 'Bunn',
    lacksMake: 'false',
    lacksModel: 'false',
    lacksRoute: 'false',
    unsigned: 'true',
    working: 'true',
    placed: 'loaned',
    deleted: 'false',
    deletedSince: '2026-01-15T09:00:00.000Z',
  };
}

export const assets: Record<string, RouteCase> = {
  'GET /assets': {
    access: 'member',
    query: (fixture) => ({ ...page, ...assetFilter(fixture), status: 'green', sort: '-name' }),
  },
  'GET /assets/counts': { access: 'member', query: assetFilter },
  'GET /assets/value-counts': {
    access: 'member',
    query: (fixture) => ({ ...assetFilter(fixture), status: 'green', by: 'route' }),
  },
  'GET /assets/matching': {
    access: 'moveAssets',
    query: (fixture) => ({ ...assetFilter(fixture), status: 'green' }),
  },
  'GET /assets/former-owner': {
    access: 'member',
    query: () => ({ code: 'BR-001' }),
  },
  'GET /assets/:id': { access: 'member', record: ({ asset }) => asset },
  'GET /assets/:id/evidence': { access: 'member', record: ({ asset }) => asset },
  'POST /assets': {
    access: 'editAssets',
    body: ({ asset }) => ({
      ...newAssetSchema.parse(asset),
      code: unique('BR'),
      scanClientId: crypto.randomUUID(),
    }),
  },
  'POST /assets/move': {
    access: 'moveAssets',
    body: ({ asset, location }) => ({
      assetIds: [asset.id],
      locationId: location.id,
      movedOn: '2026-01-15',
    }),
  },
  'POST /assets/edit': {
    access: 'editAssets',
    body: ({ asset, field }) => ({
      assetIds: [asset.id],
      changes: { model: 'CBS-2131', costCents: 90_000, extra: { [field.id]: '110 V' } },
    }),
  },
  'POST /assets/edit/undo': {
    access: 'editAssets',
    body: ({ changeIds }) => ({ changeIds }),
  },
  'POST /assets/delete': {
    access: 'editAssets',
    body: ({ deletedAsset }) => ({
      assetIds: [deletedAsset.id],
      deleteReason: 'sold',
      disposedOn: '2026-01-15',
      proceedsCents: 5000,
      deleteNote: 'To the tenant',
    }),
  },
  'POST /assets/restore': {
    access: 'editAssets',
    body: ({ asset }) => ({ assetIds: [asset.id] }),
  },
  'PUT /assets/:id': {
    access: 'moveAssets',
    record: ({ asset }) => asset,
    body: ({ asset }) => ({ ...assetEditSchema.parse(asset), useTaxPaid: undefined }),
  },
  'DELETE /assets/:id': {
    access: 'editAssets',
    record: ({ asset }) => asset,
    body: () => ({
      deleteReason: 'sold',
      disposedOn: '2026-01-15',
      proceedsCents: 5000,
      deleteNote: 'To the tenant',
    }),
    usesUpFixture: true,
  },
  'PUT /assets/:id/disposal': {
    access: 'editAssets',
    record: ({ deletedAsset }) => deletedAsset,
    body: () => ({
      version: 3,
      deleteReason: 'sold',
      disposedOn: '2026-01-15',
      proceedsCents: 5000,
      deleteNote: 'To the tenant',
    }),
    usesUpFixture: true,
  },
  'POST /assets/:id/restore': {
    access: 'editAssets',
    record: ({ deletedAsset }) => deletedAsset,
    body: ({ location }) => ({ locationId: location.id }),
    usesUpFixture: true,
  },
  'POST /assets/:id/dismiss-find': {
    access: 'administer',
    record: ({ deletedAsset }) => deletedAsset,
    body: () => ({ seenAt: '2026-01-15T09:00:00.000Z' }),
  },
};
