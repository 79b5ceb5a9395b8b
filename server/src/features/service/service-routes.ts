import { errorSchema } from '@tracking/domain/schemas/error';
import { idParams } from '@tracking/domain/schemas/fields';
import { pageOf } from '@tracking/domain/schemas/page';
import { scanResultsSchema } from '@tracking/domain/schemas/scan';
import {
  listedServiceRecordSchema,
  MAX_SERVICE_RECORDS_PER_BATCH,
  newServiceRecordSchema,
  serviceBatchSchema,
  serviceCostSchema,
  serviceListQuerySchema,
  serviceRecordEditSchema,
  serviceRecordFilterSchema,
  serviceRecordQuerySchema,
  serviceRecordSchema,
  waitingAssetSchema,
} from '@tracking/domain/schemas/service';
import { lightLimits } from '@tracking/domain/light';
import { dateIn } from '@tracking/domain/time';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { FileServices } from '../../services.ts';
import { areAllForbidden } from '../scans/batches.ts';
import { deleteFiles, markRemoved } from '../attachments/remove-attachment.ts';
import { addUpCost } from './add-up-cost.ts';
import { correctRecord, removeRecord } from './correct-record.ts';
import { listWaiting } from './list-waiting.ts';
import { getRecord, listRecords } from './read-records.ts';
import { receiveRecords } from './receive-records.ts';

export function serviceRoutes(api: Api, services: FileServices): void {
  api.get('/service-list', {
    config: { access: 'serviceAssets' },
    schema: {
      summary: 'List the machines that are broken or due for maintenance, site by site',
      querystring: serviceListQuerySchema,
      response: { 200: pageOf(waitingAssetSchema) },
    },
    handler: ({ caller: { member, company }, query }, reply) => {
      const now = services.clock.now();
      const limits = lightLimits(company, now);
      const today = dateIn(company.timeZone, now);
      return readReport(services, reply, (db) =>
        listWaiting({ db, member, company, limits, today }, query),
      );
    },
  });

  api.get('/service-records', {
    config: { access: 'member' },
    schema: {
      summary: 'List repairs and maintenance, newest first',
      querystring: serviceRecordQuerySchema,
      response: { 200: pageOf(listedServiceRecordSchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(services.db, (db) => listRecords(db, caller, query)),
  });

  api.get('/service-records/cost', {
    config: { access: 'seeServiceCost' },
    schema: {
      summary: 'Add up what repairs and maintenance cost',
      querystring: serviceRecordFilterSchema,
      response: { 200: serviceCostSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => addUpCost(db, caller.company, query)),
  });

  api.post('/service-records', {
    // The handler checks the permission, so that a phone is told which of its records are stored.
    config: {
      access: 'member',
      checkedByHandler: { body: newServiceRecordSchema.array().max(MAX_SERVICE_RECORDS_PER_BATCH) },
    },
    schema: {
      summary: 'Send a batch of service records',
      description:
        'Needs `canService` or `canModifyAssets`. Each record is saved or rejected by itself, and sending one again is safe.',
      body: serviceBatchSchema,
      response: { 200: scanResultsSchema, 403: errorSchema.extend(scanResultsSchema.shape) },
    },
    handler: async ({ caller: { member }, body }, reply) => {
      const results = await writeCompany(services, member, (write) =>
        receiveRecords(write, member, body),
      );
      if (!areAllForbidden(results)) return { results };
      return reply.status(403).send({ ...errors.forbidden().body, results });
    },
  });

  api.get('/service-records/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Read a service record',
      params: idParams,
      response: { 200: serviceRecordSchema },
    },
    handler: ({ caller, params }) => getRecord(services.db, caller.member, params.id),
  });

  api.put('/service-records/:id', {
    config: { access: 'serviceAssets' },
    schema: {
      summary: 'Correct a service record',
      params: idParams,
      body: serviceRecordEditSchema,
      response: { 200: serviceRecordSchema },
    },
    handler: ({ caller: { member }, params, body }) =>
      writeCompany(services, member, async (write) => {
        await correctRecord(write, params.id, body);
        return getRecord(write.db, member, params.id);
      }),
  });

  api.delete('/service-records/:id', {
    config: { access: 'serviceAssets' },
    schema: { summary: 'Remove a service record, with its photos', params: idParams },
    handler: async ({ caller, params }, reply) => {
      const attachments = await writeCompany(services, caller.member, async (write) => {
        await removeRecord(write, params.id);
        return markRemoved(write, { serviceRecordId: params.id });
      });
      await deleteFiles(services.files, attachments);
      return reply.status(204).send();
    },
  });
}
