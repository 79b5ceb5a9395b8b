import {
  accountEditSchema,
  accountQuerySchema,
  accountSchema,
  newAccountSchema,
} from '@tracking/domain/schemas/account';
import { idParams } from '@tracking/domain/schemas/fields';
import { accountLookAlikeQuerySchema, lookAlikesSchema } from '@tracking/domain/schemas/look-alike';
import { pageOf } from '@tracking/domain/schemas/page';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { findLookAlikeAccounts } from './look-alike-accounts.ts';
import { getAccount, listAccounts } from './read-accounts.ts';
import { checkTypedRevenue } from './revenue-in-force.ts';
import { createAccount, editAccount } from './save-account.ts';

export function accountRoutes(api: Api, services: Services): void {
  api.get('/accounts', {
    config: { access: 'member' },
    schema: {
      summary: 'List accounts',
      querystring: accountQuerySchema,
      response: { 200: pageOf(accountSchema) },
    },
    handler: ({ caller, query }) => listAccounts(services.db, caller.member, query),
  });

  api.get('/accounts/look-alikes', {
    config: { access: 'member' },
    schema: {
      summary: 'List the accounts whose name looks like this one',
      querystring: accountLookAlikeQuerySchema,
      response: { 200: lookAlikesSchema },
    },
    handler: async ({ caller, query }) => {
      const scope = { db: services.db, companyId: caller.company.id };
      const [items = []] = await findLookAlikeAccounts(scope, [query.name]);
      return { items };
    },
  });

  api.get('/accounts/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read an account', params: idParams, response: { 200: accountSchema } },
    handler: ({ caller, params }) => getAccount(services.db, caller.member, params.id),
  });

  api.post('/accounts', {
    config: { access: 'editAccounts' },
    schema: {
      summary: 'Create an account',
      body: newAccountSchema,
      response: { 200: accountSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const id = await createAccount(write, body);
        return getAccount(write.db, caller.member, id);
      }),
  });

  api.put('/accounts/:id', {
    config: { access: 'editAccounts' },
    schema: {
      summary: 'Edit an account',
      params: idParams,
      body: accountEditSchema,
      response: { 200: accountSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editAccount(write, params.id, await checkTypedRevenue(write, params.id, body));
        return getAccount(write.db, caller.member, params.id);
      }),
  });
}
