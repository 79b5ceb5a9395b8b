import {
  changeQuerySchema,
  changeSchema,
  stayQuerySchema,
  staySchema,
} from '@tracking/domain/schemas/history';
import { deskMoveParams, moveDateSchema } from '@tracking/domain/schemas/move';
import { pageOf } from '@tracking/domain/schemas/page';
import { timelineEntrySchema, timelineQuerySchema } from '@tracking/domain/schemas/timeline';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { redateMove, removeMove } from './correct-move.ts';
import { listChanges } from './list-changes.ts';
import { listStays } from './list-stays.ts';
import { listTimeline } from './list-timeline.ts';

export function historyRoutes(api: Api, services: Services): void {
  api.get('/stays', {
    config: { access: 'member' },
    schema: {
      summary: 'List what stood where, and when',
      querystring: stayQuerySchema,
      response: { 200: pageOf(staySchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listStays(db, caller.company, query)),
  });

  api.get('/timeline', {
    config: { access: 'member' },
    schema: {
      summary: 'List an asset’s scans, moves, faults, service and photos, the latest first',
      querystring: timelineQuerySchema,
      response: { 200: pageOf(timelineEntrySchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listTimeline(db, caller, query)),
  });

  api.put('/moves/:id', {
    config: { access: 'moveAssets' },
    schema: {
      summary: 'Change the date of a move that was entered at a desk',
      params: deskMoveParams,
      body: moveDateSchema,
      response: { 200: moveDateSchema },
    },
    handler: async ({ caller, params, body }) => {
      await writeCompany(services, caller.member, (write) =>
        redateMove(write, caller.company, Number(params.id), body.movedOn),
      );
      return { movedOn: body.movedOn };
    },
  });

  api.delete('/moves/:id', {
    config: { access: 'moveAssets' },
    schema: { summary: 'Remove a move that was entered at a desk', params: deskMoveParams },
    handler: async ({ caller, params }, reply) => {
      await writeCompany(services, caller.member, (write) =>
        removeMove(write, caller.company, Number(params.id)),
      );
      return reply.status(204).send();
    },
  });

  api.get('/changes', {
    config: { access: 'administer' },
    schema: {
      summary: 'List the change log',
      querystring: changeQuerySchema,
      response: { 200: pageOf(changeSchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listChanges(db, caller.company, query)),
  });
}
