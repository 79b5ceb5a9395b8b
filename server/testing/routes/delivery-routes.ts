import { unique } from '../values.ts';
import { page, type RouteCase } from './fixture.ts';

const ownDay = { ...page, date: '2026-03-02' };

export const deliveryRoutes: Record<string, RouteCase> = {
  'GET /routes': { access: 'administer' },
  'GET /routes/:id': { access: 'administer', record: ({ deliveryRoute }) => deliveryRoute },
  'PUT /routes/:id': {
    access: 'administer',
    record: ({ deliveryRoute }) => deliveryRoute,
    body: ({ deliveryRoute, scanner }) => ({
      version: deliveryRoute.version,
      name: unique('North'),
      driverId: scanner.member.id,
    }),
  },
  'POST /locations/set-route': {
    access: 'editLocations',
    body: ({ unusedLocation }) => ({ locationIds: [unusedLocation.id], route: 'South' }),
  },

  // Without `memberId`, which only an administrator may set to another person's.
  'GET /days': {
    access: 'member',
    query: () => ({ ...page, from: '2020-01-01', to: '2999-12-31' }),
  },
  'GET /days/stops': { access: 'member', query: () => ownDay },
  'GET /days/scans': { access: 'member', query: () => ({ ...ownDay, only: 'scanned' }) },
};
