import {
  changeQuerySchema,
  changeSchema,
  stayQuerySchema,
  staySchema,
} from '@tracking/domain/schemas/history';
import { pageOf } from '@tracking/domain/schemas/page';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { listChanges } from './list-changes.ts';
import { listStays } from './list-stays.ts';

export function historyRoutes(api: Api, { db }: Services): void {
  api.get('/stays', {
    config: { access: 'member' },
    schema: {
      summary: 'List what stood where, and when',
      querystring: stayQuerySchema,
      response: { 200: pageOf(staySchema) },
    },
    handler: ({ caller, query }) => listStays(db, caller.company, query),
  });

  api.get('/changes', {
    config: { access: 'administer' },
    schema: {
      summary: 'List the change log',
      querystring: changeQuerySchema,
      response: { 200: pageOf(changeSchema) },
    },
    handler: ({ caller, query }) => listChanges(db, caller.company, query),
  });
}
