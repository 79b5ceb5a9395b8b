import type { RouteCase } from './fixture.ts';

export const settings: Record<string, RouteCase> = {
  'GET /settings': { access: 'administer' },
  'PUT /settings': {
    access: 'administer',
    body: ({ admin }) => ({ ...admin.company, radiusMeters: 100 }),
  },
};
