import { receiptFileName } from '@tracking/domain/receipts';
import { idParams } from '@tracking/domain/schemas/fields';
import { pageOf } from '@tracking/domain/schemas/page';
import {
  listedReceiptSchema,
  MAX_RECEIPTS_PER_BATCH,
  newReceiptSchema,
  receiptBatchSchema,
  receiptQuerySchema,
  receiptSchema,
  voidReceiptSchema,
} from '@tracking/domain/schemas/receipt';
import { scanResultsSchema } from '@tracking/domain/schemas/scan';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { PDF_TYPE } from '../../pdf/pdf-thread.ts';
import type { Services } from '../../services.ts';
import { sendDocument } from './pdf/make-document.ts';
import { mailStoredReceipt } from './queue-mail.ts';
import { getListedReceipt, getReceipt, listReceipts } from './read-receipts.ts';
import { receiveReceipts } from './receive-receipts.ts';
import { voidReceipt } from './void-receipt.ts';

// Room for one receipt at all of its limits.
const MAX_BATCH_BYTES = 4 * 1024 * 1024;

export function receiptRoutes(api: Api, services: Services): void {
  api.post('/receipts', {
    bodyLimit: MAX_BATCH_BYTES,
    config: {
      access: 'member',
      checkedByHandler: { body: newReceiptSchema.array().max(MAX_RECEIPTS_PER_BATCH) },
    },
    schema: {
      summary: 'Send a batch of signed receipts',
      description: 'Each receipt is saved or rejected by itself, and sending one again is safe.',
      body: receiptBatchSchema,
      response: { 200: scanResultsSchema },
    },
    handler: async ({ caller: { member }, body }) => ({
      results: await receiveReceipts(services, member, body),
    }),
  });

  api.get('/receipts', {
    config: { access: 'member' },
    schema: {
      summary: 'List receipts, the latest first',
      querystring: receiptQuerySchema,
      response: { 200: pageOf(listedReceiptSchema) },
    },
    handler: ({ caller, query }) => listReceipts(services.db, caller.company.id, query),
  });

  api.get('/receipts/:id', {
    config: { access: 'member' },
    schema: { summary: 'Read a receipt', params: idParams, response: { 200: receiptSchema } },
    handler: ({ caller, params }) =>
      readSnapshot(services.db, (db) => getReceipt(db, caller.company.id, params.id)),
  });

  api.get('/receipts/:id/pdf', {
    config: { access: 'member' },
    schema: { summary: 'Print a receipt', produces: [PDF_TYPE], params: idParams },
    handler: async ({ caller: { company }, params: { id } }, reply) => {
      const receipt = await readSnapshot(services.db, (db) => getReceipt(db, company.id, id));
      return sendDocument(reply, receiptFileName(id), {
        receipt,
        distanceUnit: company.distanceUnit,
      });
    },
  });

  api.post('/receipts/:id/void', {
    config: { access: 'administer' },
    schema: {
      summary: 'Void a receipt, for good',
      params: idParams,
      body: voidReceiptSchema,
      response: { 200: listedReceiptSchema },
    },
    handler: ({ caller: { member }, params, body }) =>
      writeCompany(services, member, async (write) => {
        await voidReceipt(write, member, params.id, body.reason);
        return getListedReceipt(write.db, write.companyId, params.id);
      }),
  });

  api.post('/receipts/:id/mail', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'Mail a receipt to its site’s contact',
      params: idParams,
      response: { 200: listedReceiptSchema },
    },
    handler: ({ caller: { member }, params }) =>
      writeCompany(services, member, async (write) => {
        await mailStoredReceipt(services, write, params.id);
        return getListedReceipt(write.db, write.companyId, params.id);
      }),
  });
}
