import { syncPageSchema, syncQuerySchema } from '@tracking/domain/schemas/sync';
import { dateIn } from '@tracking/domain/time';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { readChanges } from './read-changes.ts';

export function syncRoutes(api: Api, { db, clock }: Services): void {
  api.get('/sync', {
    config: { access: 'member' },
    schema: {
      summary: 'Read the records that changed since a cursor',
      querystring: syncQuerySchema,
      response: { 200: syncPageSchema },
    },
    handler: async ({ caller: { member, company }, query }) => {
      const changes = await readChanges(db, member, query, dateIn(company.timeZone, clock.now()));
      return { ...changes, member, company, serverTime: clock.now() };
    },
  });
}
