import { unique } from '../values.ts';
import { page, type RouteCase } from './fixture.ts';

const locationFilter = {
  q: 'front',
  route: '',
  lacksRoute: 'true',
  active: 'true',
  storage: 'false',
  lacksPin: 'false',
};

export const places: Record<string, RouteCase> = {
  'GET /accounts': { access: 'member', query: () => ({ ...page, q: 'harbor', active: 'true' }) },
  'GET /accounts/:id': { access: 'member', record: ({ account }) => account },
  'POST /accounts': {
    access: 'editAccounts',
    body: ({ account }) => ({ ...account, name: unique('Diner') }),
  },
  'PUT /accounts/:id': {
    access: 'editAccounts',
    record: ({ account }) => account,
    body: ({ account }) => ({ ...account, name: unique('Diner') }),
  },

  'GET /locations': {
    access: 'member',
    query: ({ account }) => ({ ...page, ...locationFilter, accountId: account.id }),
  },
  'GET /locations/counts': {
    access: 'member',
    query: ({ account }) => ({
      ...page,
      ...locationFilter,
      accountId: account.id,
      due: 'false',
      visited: 'true',
      sort: '-red',
    }),
  },
  'GET /locations/routes': { access: 'member' },
  'GET /locations/:id': { access: 'member', record: ({ location }) => location },
  'POST /locations': {
    access: 'addLocations',
    body: ({ location }) => ({ ...location, name: unique('Kitchen'), useTaxRate: null }),
  },
  'PUT /locations/:id': {
    access: 'editLocations',
    record: ({ location }) => location,
    body: ({ location }) => ({ ...location, name: unique('Kitchen'), useTaxRate: undefined }),
  },
  'GET /locations/:id/pin/preview': {
    access: 'editLocations',
    record: ({ location }) => location,
    query: () => ({ lat: '47.7', lng: '-122.3' }),
  },
  'POST /locations/:id/pin/undo': {
    access: 'editLocations',
    record: ({ locationWithMovedPin }) => locationWithMovedPin,
    body: ({ locationWithMovedPin }) => ({ version: locationWithMovedPin.version }),
    usesUpFixture: true,
  },
};
