import { page, type RouteCase } from './fixture.ts';

const ofImport: RouteCase = { access: 'administer', record: ({ preview }) => preview };
const ofFinishedImport: RouteCase = { access: 'administer', record: ({ imported }) => imported };
const ofRevenueName: RouteCase = { access: 'administer', record: ({ revenueName }) => revenueName };

export const importCases: Record<string, RouteCase> = {
  'POST /import': {
    access: 'administer',
    isMultipart: true,
    body: () => ({
      kind: 'assets',
      encoding: 'utf-8',
      file: new File(['Code,Name\nURN-1,Urn'], 'assets.csv'),
    }),
  },
  'PUT /import/:id': {
    ...ofImport,
    body: ({ account, location }) => ({
      sheet: null,
      headerRow: 1,
      columns: ['code', 'name'],
      answers: { question: 'answer' },
      defaults: { usefulLifeYears: 5, category: 'Brewers', purchaseDate: '2024-01-15' },
      addNew: true,
      updateExisting: true,
      clearEmpty: true,
      renameAccounts: true,
      locationChange: 'moved',
      movedOn: '2024-01-15',
      skipRows: [3],
      letThrough: ['fieldMove'],
      letThroughRows: [2],
      createPlaces: true,
      placeMatches: [
        { key: 'place', accountId: account.id, locationId: location.id, accountName: 'Inn' },
      ],
    }),
  },
  'POST /import/:id/commit': ofImport,
  'GET /import': { access: 'administer', query: () => page },
  'GET /import/template': { access: 'administer', query: () => ({ kind: 'assets' }) },
  'GET /import/:id': ofImport,
  'GET /import/:id/rows': { ...ofImport, query: () => ({ ...page, outcome: 'new' }) },
  'GET /import/:id/rejected': ofImport,
  'GET /revenue-names': { access: 'administer', query: () => ({ ...page, q: 'inn' }) },
  'PUT /revenue-names/:id': {
    ...ofRevenueName,
    body: ({ account }) => ({ accountId: account.id }),
  },
  'DELETE /revenue-names/:id': { ...ofRevenueName, usesUpFixture: true },
  'GET /import/:id/undo': ofFinishedImport,
  'POST /import/:id/undo': { ...ofFinishedImport, body: () => ({ again: false }) },
};
