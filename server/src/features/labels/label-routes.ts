import { labelCode } from '@tracking/domain/label-code';
import { idParams } from '@tracking/domain/schemas/fields';
import {
  assetLabelsSchema,
  labelRunSchema,
  newLabelRunSchema,
  runLabelsSchema,
} from '@tracking/domain/schemas/label';
import { pageOf, pageQuery } from '@tracking/domain/schemas/page';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { requesterOf } from '../../http/requester.ts';
import { PDF_TYPE } from '../../pdf/pdf-thread.ts';
import type { Services } from '../../services.ts';
import { issueRun } from './issue-run.ts';
import { makePdf } from './pdf/make-pdf.ts';
import { readAssetLabels } from './read-asset-labels.ts';
import { getRun, listRuns, readRunLabels } from './read-runs.ts';
import { findUnusedNumbers } from './unused-numbers.ts';

const PDF_HEADERS = {
  'Content-Type': PDF_TYPE,
  'Content-Disposition': 'attachment; filename="labels.pdf"',
};

export function labelRoutes(api: Api, services: Services): void {
  const { db } = services;

  // It changes nothing, but a thousand ids are too long for an address.
  api.post('/labels', {
    config: { access: 'editAssets' },
    schema: { summary: 'Print labels for assets', produces: [PDF_TYPE], body: assetLabelsSchema },
    handler: async ({ caller: { company }, body }, reply) => {
      const labels = await readSnapshot(db, (db) => readAssetLabels(db, company.id, body));
      const pdf = await makePdf(requesterOf(reply), { owner: company.name, labels, options: body });
      return reply.headers(PDF_HEADERS).send(pdf);
    },
  });

  api.post('/labels/runs', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Issue a run of new codes',
      body: newLabelRunSchema,
      response: { 200: labelRunSchema },
    },
    handler: async (
      { caller: { company, member }, body: { prefix, count, ...choices } },
      reply,
    ) => {
      // All codes of a run take the same room, so one proof shows that it can be printed.
      const { first } = await findUnusedNumbers(db, company.id, prefix);
      const proof = [{ code: labelCode(prefix, first) }];
      const options = { ...choices, firstPosition: 1 };
      await makePdf(requesterOf(reply), { owner: company.name, labels: proof, options });

      const id = await writeCompany(services, member, (write) => issueRun(write, prefix, count));
      return getRun(db, company.id, id);
    },
  });

  api.get('/labels/runs', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'List the runs of codes',
      querystring: pageQuery,
      response: { 200: pageOf(labelRunSchema) },
    },
    handler: ({ caller, query }) => listRuns(db, caller.company.id, query),
  });

  api.get('/labels/runs/:id/pdf', {
    config: { access: 'editAssets' },
    schema: {
      summary: 'Print a run’s labels',
      produces: [PDF_TYPE],
      params: idParams,
      querystring: runLabelsSchema,
    },
    handler: async ({ caller: { company }, params, query }, reply) => {
      const labels = await readSnapshot(db, (db) =>
        readRunLabels(db, company.id, params.id, query.fromCode),
      );
      const pdf = await makePdf(requesterOf(reply), {
        owner: company.name,
        labels,
        options: query,
      });
      return reply.headers(PDF_HEADERS).send(pdf);
    },
  });
}
