import { yearQuerySchema } from '@tracking/domain/schemas/tax';
import {
  gapFillSchema,
  newPaymentsSchema,
  paymentBatchResultSchema,
  paymentUndoSchema,
  batchResultSchema,
} from '@tracking/domain/schemas/tax-actions';
import { filingSchema, newFilingSchema } from '@tracking/domain/schemas/tax-filing';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { queueLongWork } from '../../http/read-report.ts';
import { requesterOf } from '../../http/requester.ts';
import type { Services } from '../../services.ts';
import { fileYear, reopenYear } from './file-year.ts';
import { fillGaps } from './fill-gaps.ts';
import { recordPayments } from './record-payments.ts';
import { undoPayments } from './undo-payments.ts';

export function taxActionRoutes(api: Api, services: Services): void {
  api.post('/tax/payments', {
    config: { access: 'administer' },
    schema: {
      summary: 'Mark use tax as paid',
      body: newPaymentsSchema,
      response: { 200: paymentBatchResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => recordPayments(write, caller.company, body)),
  });

  api.post('/tax/payments/undo', {
    config: { access: 'administer' },
    schema: {
      summary: 'Make paid use tax due again',
      body: paymentUndoSchema,
      response: { 200: batchResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => undoPayments(write, body)),
  });

  api.post('/tax/missing', {
    config: { access: 'administer' },
    schema: {
      summary: 'Give figures to the assets that lack them',
      body: gapFillSchema,
      response: { 200: batchResultSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => fillGaps(write, caller.company, body)),
  });

  api.post('/tax/filings', {
    config: { access: 'administer' },
    schema: {
      summary: 'Mark a year as filed',
      body: newFilingSchema,
      response: { 200: filingSchema },
    },
    handler: ({ caller, body }, reply) =>
      queueLongWork(requesterOf(reply), () => fileYear(services, caller, body.year)),
  });

  api.delete('/tax/filings', {
    config: { access: 'administer' },
    schema: { summary: 'Reopen a filed year', querystring: yearQuerySchema },
    handler: async ({ caller, query }, reply) => {
      await writeCompany(services, caller.member, (write) =>
        reopenYear(write, caller.company, query.year),
      );
      return reply.status(204).send();
    },
  });
}
