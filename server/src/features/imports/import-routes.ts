import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import { idParams } from '@tracking/domain/schemas/fields';
import {
  importRowQuerySchema,
  importRowSchema,
  importSchema,
} from '@tracking/domain/schemas/import';
import { importChoicesSchema, importCommitSchema } from '@tracking/domain/schemas/import-choices';
import { importUploadSchema, templateQuerySchema } from '@tracking/domain/schemas/import-upload';
import { pageOf, pageQuery } from '@tracking/domain/schemas/page';
import { z } from 'zod';
import { readSnapshot } from '../../db/snapshot.ts';
import type { Caller } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { requesterOf } from '../../http/requester.ts';
import type { Services } from '../../services.ts';
import { CSV_TYPE } from '../exports/csv.ts';
import { sendSnapshot } from '../exports/send-snapshot.ts';
import type { ImportJobs } from './import-jobs.ts';
import { limitUploads } from './limit-uploads.ts';
import { loadListFields } from './list-fields.ts';
import { createPreviewer } from './previewer.ts';
import { receiveUpload, UPLOAD_LIMITS } from './receive-upload.ts';
import { rejectedFile } from './rejected-file.ts';
import { revenueNameRoutes } from './revenue/name-routes.ts';
import { getImport, listImports, type ImportKey } from './stored-imports.ts';
import { listRows } from './stored-rows.ts';
import { templateOf } from './template.ts';

export function importRoutes(api: Api, services: Services, jobs: ImportJobs): void {
  const { db, clock, config } = services;
  const withRoomForUpload = limitUploads();
  const previewer = createPreviewer(config.databaseUrl);
  api.addHook('onClose', () => previewer.stop());
  revenueNameRoutes(api, services);

  // In a scope of its own, so that no other route takes a form.
  api.register(async (forms: Api) => {
    await forms.register(multipart, { limits: UPLOAD_LIMITS });
    forms.post('/import', {
      config: { checkedByHandler: { body: importUploadSchema.extend({ file: z.file() }) } },
      schema: {
        summary: 'Upload a file and preview its import',
        consumes: ['multipart/form-data'],
        response: { 200: importSchema },
      },
      async handler(request, reply) {
        const key = keyOf(request.caller, { id: randomUUID() });
        const choices = importChoicesSchema.parse({});
        await withRoomForUpload(request, async () => {
          const upload = await receiveUpload(request);
          await previewer.preview(requesterOf(reply), { key, choices, upload, now: clock.now() });
        });
        return getImport(db, key);
      },
    });
  });

  api.put('/import/:id', {
    schema: {
      summary: 'Preview an import with other choices',
      params: idParams,
      body: importChoicesSchema,
      response: { 200: importSchema },
    },
    async handler({ caller, params, body }, reply) {
      const key = keyOf(caller, params);
      await previewer.preview(requesterOf(reply), { key, choices: body, now: clock.now() });
      return getImport(db, key);
    },
  });

  api.post('/import/:id/commit', {
    schema: {
      summary: 'Start a previewed import',
      params: idParams,
      body: importCommitSchema,
      response: { 200: importSchema },
    },
    async handler({ caller, params, body }) {
      const key = keyOf(caller, params);
      await jobs.commit(key, caller.member.id, body?.choices);
      return getImport(db, key);
    },
  });

  api.get('/import', {
    schema: {
      summary: 'List recent imports',
      querystring: pageQuery,
      response: { 200: pageOf(importSchema) },
    },
    handler: ({ caller, query }) => listImports(db, caller.company.id, query),
  });

  api.get('/import/template', {
    schema: {
      summary: 'Download the template for a kind of list',
      produces: [CSV_TYPE],
      querystring: templateQuerySchema,
    },
    async handler({ caller, query: { kind } }, reply) {
      const template = templateOf(await loadListFields(db, caller.company.id, kind));
      return reply
        .type(CSV_TYPE)
        .header('Content-Disposition', `attachment; filename="${kind}-template.csv"`)
        .send(template);
    },
  });

  api.get('/import/:id', {
    schema: {
      summary: 'Read an import’s preview and progress',
      params: idParams,
      response: { 200: importSchema },
    },
    handler: ({ caller, params }) => getImport(db, keyOf(caller, params)),
  });

  api.get('/import/:id/rows', {
    schema: {
      summary: 'List an import’s rows',
      params: idParams,
      querystring: importRowQuerySchema,
      response: { 200: pageOf(importRowSchema) },
    },
    handler: ({ caller, params, query }) =>
      readSnapshot(services.db, (db) => listRows(db, keyOf(caller, params), query)),
  });

  api.get('/import/:id/rejected', {
    schema: {
      summary: 'Download an import’s rejected rows',
      produces: [CSV_TYPE],
      params: idParams,
    },
    async handler({ caller, params }, reply) {
      const key = keyOf(caller, params);
      const { kind } = await getImport(db, key);
      const file = { fileName: `rejected-${kind}.csv`, format: 'csv' } as const;
      return sendSnapshot(services, reply, file, async (db) => {
        const { columns } = await getImport(db, key);
        return rejectedFile(db, key, columns);
      });
    },
  });
}

function keyOf({ company }: Caller, { id }: { id: string }): ImportKey {
  return { companyId: company.id, id };
}
