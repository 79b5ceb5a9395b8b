import { lightLimits, type LightLimits } from '@tracking/domain/light';
import {
  assetDeletionSchema,
  assetEditSchema,
  assetEvidenceSchema,
  assetRestorationSchema,
  disposalEditSchema,
  findDismissalSchema,
  formerOwnerQuerySchema,
  formerOwnerSchema,
  assetWithStatusSchema,
  newAssetSchema,
} from '@tracking/domain/schemas/asset';
import { assetMoveSchema, moveResultSchema } from '@tracking/domain/schemas/move';
import { idParams } from '@tracking/domain/schemas/fields';
import { writeCompany } from '../../db/write.ts';
import type { Caller } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { mailFaults } from '../faults/mail-faults.ts';
import { createAsset } from './create-asset.ts';
import { dismissFind } from './decide-finds.ts';
import { deleteAsset, editDisposal, restoreAsset } from './delete-asset.ts';
import { editAsset } from './edit-asset.ts';
import { findFormerOwner } from './former-owners.ts';
import { moveAssets } from './move-assets.ts';
import { getAsset } from './read-assets.ts';
import { getEvidence } from './read-evidence.ts';

export function assetRoutes(api: Api, services: Services): void {
  const { db, clock } = services;

  function limitsFor(caller: Caller): LightLimits {
    return lightLimits(caller.company, clock.now());
  }

  api.get('/assets/former-owner', {
    config: { access: 'member' },
    schema: {
      summary: 'Find the asset that a free code was last on',
      querystring: formerOwnerQuerySchema,
      response: { 200: formerOwnerSchema },
    },
    handler: async ({ caller, query }) => ({
      asset: await findFormerOwner(db, caller.member, limitsFor(caller), query.code),
    }),
  });

  api.get('/assets/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Read an asset',
      params: idParams,
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, params }) => getAsset(db, caller.member, limitsFor(caller), params.id),
  });

  api.get('/assets/:id/evidence', {
    config: { access: 'member' },
    schema: {
      summary: 'Read who reported each of an asset’s facts',
      params: idParams,
      response: { 200: assetEvidenceSchema },
    },
    handler: ({ caller, params }) => getEvidence(db, caller.company.id, params.id),
  });

  api.post('/assets', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Create an asset',
      body: newAssetSchema,
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const id = await createAsset(write, caller, body);
        return getAsset(write.db, caller.member, limitsFor(caller), id);
      }),
  });

  api.post('/assets/move', {
    config: { access: 'moveAssets' },
    schema: {
      summary: 'Move assets to a location',
      body: assetMoveSchema,
      response: { 200: moveResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => moveAssets(write, caller.company, body)),
  });

  api.put('/assets/:id', {
    config: { access: 'moveAssets' },
    schema: {
      summary: 'Edit an asset',
      description: 'Changing more than `locationId` needs `canModifyAssets`.',
      params: idParams,
      body: assetEditSchema,
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        const { working } = await editAsset(write, caller, params.id, body);
        if (working === false) await mailFaults(services, write, [params.id]);
        return getAsset(write.db, caller.member, limitsFor(caller), params.id);
      }),
  });

  api.delete('/assets/:id', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Delete an asset',
      params: idParams,
      body: assetDeletionSchema.nullish(),
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await deleteAsset(write, caller.company, params.id, body ?? {});
        return getAsset(write.db, caller.member, limitsFor(caller), params.id);
      }),
  });

  api.put('/assets/:id/disposal', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Correct a deleted asset’s disposal',
      params: idParams,
      body: disposalEditSchema,
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editDisposal(write, caller.company, params.id, body);
        return getAsset(write.db, caller.member, limitsFor(caller), params.id);
      }),
  });

  api.post('/assets/:id/restore', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Restore a deleted asset',
      params: idParams,
      body: assetRestorationSchema.nullish(),
      response: { 200: assetWithStatusSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await restoreAsset(write, params.id, body?.locationId);
        return getAsset(write.db, caller.member, limitsFor(caller), params.id);
      }),
  });

  api.post('/assets/:id/dismiss-find', {
    config: { access: 'administer' },
    schema: {
      summary: 'Keep a lost or stolen asset written off, though it was scanned again',
      params: idParams,
      body: findDismissalSchema,
    },
    handler: async ({ caller, params, body }, reply) => {
      await writeCompany(services, caller.member, (write) =>
        dismissFind(write, params.id, body.seenAt),
      );
      return reply.status(204).send();
    },
  });
}
