import type { RouteCase } from './fixture.ts';

export const maps: Record<string, RouteCase> = {
  'GET /map/settings': { access: 'member' },
  'GET /map/pins': { access: 'member' },
  'GET /map/sightings': { access: 'member' },
};
