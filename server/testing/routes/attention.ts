import { page, type RouteCase } from './fixture.ts';

export const attention: Record<string, RouteCase> = {
  'GET /attention': { access: 'administer' },
  'GET /attention/wrong-place': { access: 'administer', query: () => page },
  'POST /attention/wrong-place/:id/dismiss-visit': {
    access: 'administer',
    record: ({ asset }) => asset,
    body: ({ asset, scanId }) => ({ version: asset.version, scanId }),
  },
  'GET /attention/ending-agreements': { access: 'administer', query: () => page },
  'GET /attention/missing': { access: 'administer', query: () => page },
  'GET /attention/unconfirmed': { access: 'administer', query: () => page },
  'GET /attention/never-scanned': { access: 'administer', query: () => page },
  'GET /attention/non-working': { access: 'administer', query: () => page },
  'GET /attention/unknown-tags': { access: 'administer', query: () => page },
  'POST /attention/unknown-tags/dismiss': {
    access: 'administer',
    body: () => ({ code: 'NEW-01' }),
  },
};
