import { swapOf } from '../swaps.ts';
import { scanOf } from '../values.ts';
import { page, type RouteCase } from './fixture.ts';

export const scans: Record<string, RouteCase> = {
  'GET /scans': {
    access: 'member',
    query: ({ account, asset, location }) => ({
      ...page,
      assetId: asset.id,
      accountId: account.id,
      locationId: location.id,
      from: '2020-01-01',
      to: '2999-12-31',
    }),
  },
  'POST /scans': {
    access: 'member',
    body: ({ asset, location }) => [
      scanOf(asset, { locationId: location.id, working: false, note: 'Leaks', typed: true }),
    ],
  },
  'POST /swaps': {
    access: 'moveAssets',
    body: ({ asset, spareAsset, locationWithMovedPin }) => [
      swapOf({ broken: asset, replacement: spareAsset, van: locationWithMovedPin }),
    ],
  },

  'GET /sync': { access: 'member', query: () => page },
};
