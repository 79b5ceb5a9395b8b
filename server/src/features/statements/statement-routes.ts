import { statementFileName } from '@tracking/domain/receipts';
import { idParams } from '@tracking/domain/schemas/fields';
import { statementQuerySchema } from '@tracking/domain/schemas/receipt';
import { requirePermission } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import { PDF_TYPE } from '../../pdf/pdf-thread.ts';
import type { Services } from '../../services.ts';
import { sendDocument } from '../receipts/pdf/make-document.ts';
import { readStatement } from './read-statement.ts';

export function statementRoutes(api: Api, services: Services): void {
  api.get('/accounts/:id/statement', {
    config: { access: 'member' },
    schema: {
      summary: 'Print the equipment that an account had on loan on a date',
      description: 'With `cost`, it needs a member who may see cost.',
      produces: [PDF_TYPE],
      params: idParams,
      querystring: statementQuerySchema,
    },
    handler: async ({ caller, params, query }, reply) => {
      if (query.cost) requirePermission(caller.member, 'seeCost');
      const statement = await readReport(services, reply, (db) =>
        readStatement(db, caller, services.clock.now(), { ...query, accountId: params.id }),
      );
      const fileName = statementFileName(statement.accountName, statement.date);
      return sendDocument(reply, fileName, { statement });
    },
  });
}
