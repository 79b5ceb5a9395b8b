import { idParams } from '@tracking/domain/schemas/fields';
import {
  accountRevenueSchema,
  keepSchema,
  typedMonthSchema,
} from '@tracking/domain/schemas/revenue';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { keepAccount, stopKeeping } from './keep-account.ts';
import { getAccountRevenue } from './read-revenue.ts';
import { typeMonth } from './type-month.ts';

export function revenueRoutes(api: Api, services: Services): void {
  api.get('/accounts/:id/revenue', {
    config: { access: 'seeRevenue' },
    schema: {
      summary: 'Read an account’s revenue by month',
      params: idParams,
      response: { 200: accountRevenueSchema },
    },
    handler: ({ caller, params }) =>
      readSnapshot(services.db, (db) =>
        getAccountRevenue(db, caller.company, services.clock.now(), params.id),
      ),
  });

  api.put('/accounts/:id/revenue', {
    config: { access: 'editAccounts' },
    schema: {
      summary: 'Type, correct or clear one month of an account’s revenue',
      params: idParams,
      body: typedMonthSchema,
      response: { 200: accountRevenueSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await typeMonth(write, params.id, body);
        return getAccountRevenue(write.db, write.company, write.now, params.id);
      }),
  });

  api.put('/accounts/:id/keep', {
    config: { access: 'editAccounts' },
    schema: {
      summary: 'Keep an account out of the owner’s review until a date',
      params: idParams,
      body: keepSchema,
    },
    handler: async ({ caller, params, body }, reply) => {
      await writeCompany(services, caller.member, (write) => keepAccount(write, params.id, body));
      return reply.status(204).send();
    },
  });

  api.delete('/accounts/:id/keep', {
    config: { access: 'editAccounts' },
    schema: { summary: 'Bring a kept account back into the owner’s review', params: idParams },
    handler: async ({ caller, params }, reply) => {
      await writeCompany(services, caller.member, (write) => stopKeeping(write, params.id));
      return reply.status(204).send();
    },
  });
}
