import { pageOf } from '@tracking/domain/schemas/page';
import { yearQuerySchema } from '@tracking/domain/schemas/tax';
import {
  batchResultSchema,
  newSettlementsSchema,
  settlementBatchResultSchema,
  settlementUndoSchema,
} from '@tracking/domain/schemas/tax-actions';
import {
  paidAssetQuerySchema,
  paidAssetSchema,
  taxBalanceSchema,
} from '@tracking/domain/schemas/tax-balance';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { addUpBalance } from './add-up-balance.ts';
import { openBooks } from './books.ts';
import { listPaidAssets } from './list-paid-assets.ts';
import { recordSettlements, undoSettlements } from './settlements.ts';

export function taxBalanceRoutes(api: Api, services: Services): void {
  api.get('/tax/balance', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Read what use tax a year owed, what was paid and what is unpaid',
      querystring: yearQuerySchema,
      response: { 200: taxBalanceSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) =>
        addUpBalance(await openBooks(db, caller.company, query.year)),
      ),
  });

  api.get('/tax/paid-assets', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the payments behind a year’s balance, with shortfalls and overpayments',
      querystring: paidAssetQuerySchema,
      response: { 200: pageOf(paidAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) =>
        listPaidAssets(await openBooks(db, caller.company, query.year), query),
      ),
  });

  api.post('/tax/settlements', {
    config: { access: 'administer' },
    schema: {
      summary: 'Settle shortfalls and overpayments of use tax',
      body: newSettlementsSchema,
      response: { 200: settlementBatchResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => recordSettlements(write, body)),
  });

  api.post('/tax/settlements/undo', {
    config: { access: 'administer' },
    schema: {
      summary: 'Take back settlements of use tax',
      body: settlementUndoSchema,
      response: { 200: batchResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => undoSettlements(write, body)),
  });
}
