import type { RouteCase } from './fixture.ts';

export const merges: Record<string, RouteCase> = {
  'GET /accounts/look-alikes': { access: 'member', query: () => ({ name: 'Harbor Cafe' }) },
  'GET /accounts/:id/merge/preview': {
    access: 'administer',
    record: ({ unusedAccount }) => unusedAccount,
    query: ({ account }) => ({ intoId: account.id }),
  },
  'POST /accounts/:id/merge': {
    access: 'administer',
    record: ({ unusedAccount }) => unusedAccount,
    body: ({ account }) => ({ intoId: account.id }),
    usesUpFixture: true,
  },
  'DELETE /accounts/:id': {
    access: 'editAccounts',
    record: ({ unusedAccount }) => unusedAccount,
    usesUpFixture: true,
  },

  'GET /locations/look-alikes': {
    access: 'member',
    query: ({ account }) => ({ name: 'Front-counter', accountId: account.id }),
  },
  'GET /locations/:id/merge/preview': {
    access: 'administer',
    record: ({ unusedLocation }) => unusedLocation,
    query: ({ location }) => ({ intoId: location.id }),
  },
  'POST /locations/:id/merge': {
    access: 'administer',
    record: ({ unusedLocation }) => unusedLocation,
    body: ({ location }) => ({ intoId: location.id }),
    usesUpFixture: true,
  },
  'DELETE /locations/:id': {
    access: 'editLocations',
    record: ({ unusedLocation }) => unusedLocation,
    usesUpFixture: true,
  },
};
