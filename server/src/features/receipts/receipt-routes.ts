import { idParams } from '@tracking/domain/schemas/fields';
import { pageOf } from '@tracking/domain/schemas/page';
import {
  listedReceiptSchema,
  MAX_RECEIPTS_PER_BATCH,
  newReceiptSchema,
  receiptBatchSchema,
  receiptQuerySchema,
  receiptSchema,
} from '@tracking/domain/schemas/receipt';
import { scanResultsSchema } from '@tracking/domain/schemas/scan';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { getReceipt, listReceipts } from './read-receipts.ts';
import { receiveReceipts } from './receive-receipts.ts';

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
      results: await writeCompany(services, member, (write) =>
        receiveReceipts(write, member, body),
      ),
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
}
