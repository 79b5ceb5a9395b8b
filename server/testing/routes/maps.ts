import type { RouteCase } from './fixture.ts';

export const maps: Record<string, RouteCase> = {
  'GET /map/settings': { access: 'member' },
};
