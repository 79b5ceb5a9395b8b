import {
  exportOptionsSchema,
  EXPORTS,
  nameExport,
  type ExportName,
} from '@tracking/domain/schemas/export';
import { dateIn } from '@tracking/domain/time';
import type { ZodType } from 'zod';
import { errors, fieldErrorsOf } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { CSV_TYPE } from './csv.ts';
import type { Chunks } from './send-file.ts';
import { sendSnapshot } from './send-snapshot.ts';
import { exportContextOf, type ExportContext } from './table.ts';
import type { FileOptions } from './write-table.ts';
import { XLSX_TYPE } from './xlsx-parts.ts';

interface ExportRequest<Query> {
  context: ExportContext;
  query: Query;
  file: FileOptions;
}

export type Open<Query, Opened> = (
  context: ExportContext,
  query: Query,
) => Opened | Promise<Opened>;

export function addExportRoute<Query>(
  api: Api,
  services: Services,
  name: ExportName,
  listQuerySchema: ZodType<Query>,
  write: (asked: ExportRequest<Query>) => Promise<Chunks>,
): void {
  const querySchema = listQuerySchema.and(exportOptionsSchema);

  api.get(`/exports/${name}`, {
    config: { access: EXPORTS[name].access, checkedByHandler: { querystring: querySchema } },
    schema: {
      summary: `Export: ${EXPORTS[name].title}`,
      description: `The file holds all pages of GET ${EXPORTS[name].list}: limit and cursor are ignored.`,
      produces: [CSV_TYPE, XLSX_TYPE],
    },
    // To answer a HEAD, Fastify would write the whole file and throw it away.
    exposeHeadRoute: false,
    handler: async (request, reply) => {
      const { data: query, error } = querySchema.safeParse(request.query);
      if (error) throw errors.invalid(fieldErrorsOf(error, 'querystring'));

      const { caller } = request;
      const { timeZone } = caller.company;
      const names = nameExport(name, query, dateIn(timeZone, services.clock.now()));
      const file = { ...names, format: query.format, timeZone };
      return sendSnapshot(services, reply, file, (db) =>
        write({ context: exportContextOf({ ...services, db }, caller), query, file }),
      );
    },
  });
}
