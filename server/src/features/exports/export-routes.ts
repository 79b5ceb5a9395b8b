import { lightLimits } from '@tracking/domain/light';
import { assetQuerySchema } from '@tracking/domain/schemas/asset';
import { exportOptionsSchema, EXPORTS, type ExportName } from '@tracking/domain/schemas/export';
import { changeQuerySchema, historyQuerySchema } from '@tracking/domain/schemas/history';
import { accountKpisQuerySchema, idleQuerySchema } from '@tracking/domain/schemas/kpis';
import { countedLocationQuerySchema } from '@tracking/domain/schemas/location';
import { memberQuery } from '@tracking/domain/schemas/member';
import { pageQuery } from '@tracking/domain/schemas/page';
import { rateQuerySchema } from '@tracking/domain/schemas/use-tax-rates';
import type { ZodType } from 'zod';
import { errors, fieldErrorsOf } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { sendTable } from './send-table.ts';
import type { ExportContext, Table } from './table.ts';
import { assetTable, idleTable } from './tables/assets.ts';
import {
  missingTable,
  neverScannedTable,
  nonWorkingTable,
  unconfirmedTable,
  unknownTagTable,
  wrongPlaceTable,
} from './tables/attention.ts';
import { changeTable, scanTable, stayTable } from './tables/history.ts';
import { accountTable, locationTable, rateTable } from './tables/places.ts';
import { userTable } from './tables/users.ts';

/** Each export takes the filters and the sort of its list, and gives all of that list's pages. */
export function exportRoutes(api: Api, services: Services): void {
  function addExport<Query, Row>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    openTable: (context: ExportContext, query: Query) => Table<Row> | Promise<Table<Row>>,
  ): void {
    const querySchema = listQuerySchema.and(exportOptionsSchema);

    api.get(`/exports/${name}`, {
      config: { access: 'administer' },
      // To answer a HEAD, Fastify would write the whole file and throw it away.
      exposeHeadRoute: false,
      handler: async (request, reply) => {
        const { data: query, error } = querySchema.safeParse(request.query);
        if (error) throw errors.invalid(fieldErrorsOf(error, 'querystring'));

        const { member, company } = request.caller;
        const now = services.clock.now();
        const limits = lightLimits(company, now);
        const table = await openTable({ ...services, member, company, now, limits }, query);

        const { title } = EXPORTS[name];
        return sendTable(reply, table, {
          title,
          format: query.format,
          timeZone: company.timeZone,
          now,
        });
      },
    });
  }

  addExport('assets', assetQuerySchema, assetTable);
  addExport('idle-assets', idleQuerySchema, idleTable);
  addExport('accounts', accountKpisQuerySchema, accountTable);
  addExport('locations', countedLocationQuerySchema, locationTable);
  addExport('use-tax-rates', rateQuerySchema, rateTable);
  addExport('scans', historyQuerySchema, scanTable);
  addExport('stays', historyQuerySchema, stayTable);
  addExport('changes', changeQuerySchema, changeTable);
  addExport('users', memberQuery, userTable);
  addExport('wrong-place', pageQuery, wrongPlaceTable);
  addExport('missing', pageQuery, missingTable);
  addExport('unconfirmed', pageQuery, unconfirmedTable);
  addExport('never-scanned', pageQuery, neverScannedTable);
  addExport('non-working', pageQuery, nonWorkingTable);
  addExport('unknown-tags', pageQuery, unknownTagTable);
}
