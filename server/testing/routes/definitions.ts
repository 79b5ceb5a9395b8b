import { unique } from '../values.ts';
import type { RouteCase } from './fixture.ts';

export const definitions: Record<string, RouteCase> = {
  'GET /categories': { access: 'member' },
  'GET /categories/:id': { access: 'member', record: ({ category }) => category },
  'PUT /categories/:id': {
    access: 'administer',
    record: ({ category }) => category,
    body: ({ category }) => ({
      ...category,
      name: unique('Urn'),
      usefulLifeYears: 5,
      serviceIntervalDays: 90,
    }),
  },
  'POST /categories/:id/merge': {
    access: 'administer',
    record: ({ unusedCategory }) => unusedCategory,
    body: ({ category }) => ({ intoId: category.id }),
    usesUpFixture: true,
  },
  'DELETE /categories/:id': {
    access: 'administer',
    record: ({ unusedCategory }) => unusedCategory,
    usesUpFixture: true,
  },

  'GET /fields': { access: 'member' },
  'GET /fields/:id': { access: 'administer', record: ({ field }) => field },
  'POST /fields': {
    access: 'administer',
    body: ({ field }) => ({ ...field, name: unique('Voltage') }),
    // There can be only so many.
    usesUpFixture: true,
  },
  'PUT /fields/:id': {
    access: 'administer',
    record: ({ field }) => field,
    body: ({ field }) => ({ ...field, name: unique('Voltage') }),
  },
  'DELETE /fields/:id': { access: 'administer', record: ({ field }) => field, usesUpFixture: true },
};
