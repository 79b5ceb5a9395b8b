import { errorSchema } from '@tracking/domain/schemas/error';
import { idParams } from '@tracking/domain/schemas/fields';
import { historyQuerySchema } from '@tracking/domain/schemas/history';
import { pageOf } from '@tracking/domain/schemas/page';
import {
  MAX_SCANS_PER_BATCH,
  newScanSchema,
  scanBatchSchema,
  scanResultsSchema,
  scanSchema,
  whereaboutsSchema,
} from '@tracking/domain/schemas/scan';
import { MAX_SWAPS_PER_BATCH, newSwapSchema, swapBatchSchema } from '@tracking/domain/schemas/swap';
import { readSnapshot } from '../../db/snapshot.ts';
import { errors } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { areAllForbidden } from './batches.ts';
import { listScans } from './list-scans.ts';
import { getLastSeen } from './read-last-seen.ts';
import { receiveScans } from './receive-scans.ts';
import { receiveSwaps } from './receive-swaps.ts';

export function scanRoutes(api: Api, services: Services): void {
  api.get('/scans', {
    config: { access: 'member' },
    schema: {
      summary: 'List scans, newest first',
      querystring: historyQuerySchema,
      response: { 200: pageOf(scanSchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listScans(db, caller.company, query)),
  });

  api.get('/assets/:id/last-seen', {
    config: { access: 'member' },
    schema: {
      summary: 'Read where an asset was last seen, if not where it is assigned',
      params: idParams,
      response: { 200: whereaboutsSchema },
    },
    handler: ({ caller, params }) =>
      readSnapshot(services.db, (db) => getLastSeen(db, caller.company, params.id)),
  });

  api.post('/scans', {
    config: {
      access: 'member',
      checkedByHandler: { body: newScanSchema.array().max(MAX_SCANS_PER_BATCH) },
    },
    schema: {
      summary: 'Send a batch of scans',
      description: 'Each scan is saved or rejected by itself, and sending one again is safe.',
      body: scanBatchSchema,
      response: {
        200: scanResultsSchema,
        403: errorSchema.extend(scanResultsSchema.shape),
      },
    },
    handler: async ({ caller, body }, reply) => {
      const results = await receiveScans(services, caller, body);
      if (!areAllForbidden(results)) return { results };
      return reply.status(403).send({ ...errors.forbidden().body, results });
    },
  });

  api.post('/swaps', {
    // The handler checks the permission, so that a phone is told which of its swaps are stored.
    config: {
      access: 'member',
      checkedByHandler: { body: newSwapSchema.array().max(MAX_SWAPS_PER_BATCH) },
    },
    schema: {
      summary: 'Send a batch of swaps',
      description:
        'Needs the permission to move assets. Both moves of a swap are saved or neither is, and sending one again is safe.',
      body: swapBatchSchema,
      response: { 200: scanResultsSchema, 403: errorSchema.extend(scanResultsSchema.shape) },
    },
    handler: async ({ caller, body }, reply) => {
      const results = await receiveSwaps(services, caller.member, body);
      if (!areAllForbidden(results)) return { results };
      return reply.status(403).send({ ...errors.forbidden().body, results });
    },
  });
}
