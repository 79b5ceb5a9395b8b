import { lightLimits } from '@tracking/domain/light';
import { accountSchema } from '@tracking/domain/schemas/account';
import { idParams } from '@tracking/domain/schemas/fields';
import { namedLocationSchema } from '@tracking/domain/schemas/location';
import type { Member } from '@tracking/domain/schemas/member';
import {
  accountMergePreviewSchema,
  locationMergePreviewSchema,
  mergeSchema,
} from '@tracking/domain/schemas/merge';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { todayFor } from '../../today.ts';
import { getAccount } from '../accounts/read-accounts.ts';
import { getLocation } from '../locations/read-locations.ts';
import { takeDeleteStep } from './delete-places.ts';
import { getAccountPair, getLocationPair } from './merge-pairs.ts';
import { previewAccountMerge, previewLocationMerge } from './preview-merge.ts';
import { mergeAccounts, mergeLocations } from './start-merge.ts';

const MERGE_DESCRIPTION = 'Replies with the survivor. A large merge goes on in the background.';
const DELETE_DESCRIPTION = 'Assets that were entered there by mistake are erased with it.';

export function mergeRoutes(api: Api, services: Services): void {
  api.get('/accounts/:id/merge/preview', {
    config: { access: 'administer' },
    schema: {
      summary: 'See what merging an account into another would do',
      params: idParams,
      querystring: mergeSchema,
      response: { 200: accountMergePreviewSchema },
    },
    handler: ({ caller: { member }, params, query }, reply) =>
      readReport(services, reply, async (db) => {
        const pair = await getAccountPair(db, member, params.id, query.intoId);
        return previewAccountMerge({ db, companyId: member.companyId }, pair);
      }),
  });

  api.post('/accounts/:id/merge', {
    config: { access: 'administer' },
    schema: {
      summary: 'Merge an account into another',
      description: MERGE_DESCRIPTION,
      params: idParams,
      body: mergeSchema,
      response: { 200: accountSchema },
    },
    handler: ({ caller: { member }, params, body }) =>
      writeCompany(services, member, async (write) => {
        await mergeAccounts(write, await getAccountPair(write.db, member, params.id, body.intoId));
        return getAccount(write.db, member, body.intoId);
      }),
  });

  api.get('/locations/:id/merge/preview', {
    config: { access: 'administer' },
    schema: {
      summary: 'See what merging a location into another would do',
      params: idParams,
      querystring: mergeSchema,
      response: { 200: locationMergePreviewSchema },
    },
    handler: ({ caller, params, query }, reply) =>
      readReport(services, reply, async (db) => {
        const { member, company } = caller;
        const today = todayFor(caller, services);
        const pair = await getLocationPair(db, member, params.id, query.intoId, today);
        const limits = lightLimits(company, services.clock.now());
        return previewLocationMerge({ db, companyId: company.id }, pair, limits);
      }),
  });

  api.post('/locations/:id/merge', {
    config: { access: 'administer' },
    schema: {
      summary: 'Merge a location into another of the same account',
      description: MERGE_DESCRIPTION,
      params: idParams,
      body: mergeSchema,
      response: { 200: namedLocationSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const today = todayFor(caller, services);
        const pair = await getLocationPair(write.db, caller.member, params.id, body.intoId, today);
        await mergeLocations(write, pair);
        return getLocation(write.db, caller.member, body.intoId, today);
      }),
  });

  api.delete('/accounts/:id', {
    config: { access: 'editAccounts' },
    schema: {
      summary: 'Delete an account that never held an asset, with its locations',
      description: DELETE_DESCRIPTION,
      params: idParams,
    },
    handler: async ({ caller, params }, reply) => {
      await deleteInSteps(caller.member, 'account', params.id);
      return reply.status(204).send();
    },
  });

  api.delete('/locations/:id', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'Delete a location that never held an asset',
      description: DELETE_DESCRIPTION,
      params: idParams,
    },
    handler: async ({ caller, params }, reply) => {
      await deleteInSteps(caller.member, 'location', params.id);
      return reply.status(204).send();
    },
  });

  /** Each step is a write of its own, so that scans get in between. */
  async function deleteInSteps(
    member: Member,
    kind: 'account' | 'location',
    id: string,
  ): Promise<void> {
    let isGone = false;
    while (!isGone) {
      isGone = await writeCompany(services, member, (write) => takeDeleteStep(write, kind, id));
    }
  }
}
