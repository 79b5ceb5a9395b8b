import { idParams } from '@tracking/domain/schemas/fields';
import { importSchema } from '@tracking/domain/schemas/import';
import { undoPreviewSchema, undoRequestSchema } from '@tracking/domain/schemas/import-undo';
import type { Api } from '../../../http/api.ts';
import { readReport } from '../../../http/read-report.ts';
import type { Services } from '../../../services.ts';
import type { ImportJobs } from '../import-jobs.ts';
import { getImport } from '../stored-imports.ts';
import { previewUndo } from './preview-undo.ts';

export function undoRoutes(api: Api, services: Services, jobs: ImportJobs): void {
  api.get('/import/:id/undo', {
    schema: {
      summary: 'Preview what undoing an import would do',
      params: idParams,
      response: { 200: undoPreviewSchema },
    },
    handler({ caller, params }, reply) {
      const key = { companyId: caller.company.id, id: params.id };
      return readReport(services, reply, (db) => previewUndo(db, key));
    },
  });

  api.post('/import/:id/undo', {
    schema: {
      summary: 'Start undoing an import',
      params: idParams,
      body: undoRequestSchema,
      response: { 200: importSchema },
    },
    async handler({ caller, params, body }) {
      const key = { companyId: caller.company.id, id: params.id };
      await jobs.undo(key, { memberId: caller.member.id, again: body?.again ?? false });
      return getImport(services.db, key);
    },
  });
}
