import { idParams } from '@tracking/domain/schemas/fields';
import {
  revenueNameEditSchema,
  revenueNameQuerySchema,
  revenueNameSchema,
} from '@tracking/domain/schemas/import-revenue';
import { pageOf } from '@tracking/domain/schemas/page';
import type { Api } from '../../../http/api.ts';
import type { Services } from '../../../services.ts';
import { changeRevenueName, forgetRevenueName, listRevenueNames } from './revenue-names.ts';

export function revenueNameRoutes(api: Api, { db }: Services): void {
  api.get('/revenue-names', {
    schema: {
      summary: 'List the names that revenue imports match or ignore',
      querystring: revenueNameQuerySchema,
      response: { 200: pageOf(revenueNameSchema) },
    },
    handler: ({ caller, query }) => listRevenueNames({ db, companyId: caller.company.id }, query),
  });

  api.put('/revenue-names/:id', {
    schema: {
      summary: 'Match a remembered name to another account, or ignore it',
      params: idParams,
      body: revenueNameEditSchema,
      response: { 200: revenueNameSchema },
    },
    handler: ({ caller, params, body }) =>
      changeRevenueName({ db, companyId: caller.company.id }, params.id, body.accountId),
  });

  api.delete('/revenue-names/:id', {
    schema: { summary: 'Forget a remembered name', params: idParams },
    async handler({ caller, params }, reply) {
      await forgetRevenueName({ db, companyId: caller.company.id }, params.id);
      return reply.status(204).send();
    },
  });
}
