import { assetQuerySchema } from '@tracking/domain/schemas/asset';
import type { ExportName } from '@tracking/domain/schemas/export';
import {
  changeQuerySchema,
  historyQuerySchema,
  stayQuerySchema,
} from '@tracking/domain/schemas/history';
import { accountKpisQuerySchema, idleQuerySchema } from '@tracking/domain/schemas/kpis';
import { countedLocationQuerySchema } from '@tracking/domain/schemas/location';
import { memberQuery } from '@tracking/domain/schemas/member';
import { modelQuerySchema } from '@tracking/domain/schemas/model-report';
import { pageQuery } from '@tracking/domain/schemas/page';
import { serviceListQuerySchema, serviceRecordQuerySchema } from '@tracking/domain/schemas/service';
import { taskQuerySchema } from '@tracking/domain/schemas/task';
import { timelineQuerySchema } from '@tracking/domain/schemas/timeline';
import { rateQuerySchema } from '@tracking/domain/schemas/use-tax-rates';
import { z, type ZodType } from 'zod';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { addExportRoute, type Open } from './add-export-route.ts';
import type { Table } from './table.ts';
import { endingAgreementTable } from './tables/agreements.ts';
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
import { routeTable } from './tables/routes.ts';
import { revenueTable } from './tables/revenue.ts';
import { modelTable, serviceRecordTable } from './tables/service-history.ts';
import { serviceListTable } from './tables/service.ts';
import { taskTable } from './tables/tasks.ts';
import { timelineTable } from './tables/timeline.ts';
import { userTable } from './tables/users.ts';
import { writeTable } from './write-table.ts';

/** Each export takes the filters and the sort of its list, and gives all of that list's pages. */
export function exportRoutes(api: Api, services: Services): void {
  function addExport<Query, Row>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    openTable: Open<Query, Table<Row>>,
  ): void {
    addExportRoute(api, services, name, listQuerySchema, async ({ context, query, file }) =>
      writeTable(await openTable(context, query), file),
    );
  }

  addExport('assets', assetQuerySchema, assetTable);
  addExport('idle-assets', idleQuerySchema, idleTable);
  addExport('accounts', accountKpisQuerySchema, accountTable);
  addExport('revenue', accountKpisQuerySchema, revenueTable);
  addExport('locations', countedLocationQuerySchema, locationTable);
  addExport('use-tax-rates', rateQuerySchema, rateTable);
  addExport('scans', historyQuerySchema, scanTable);
  addExport('stays', stayQuerySchema, stayTable);
  addExport('changes', changeQuerySchema, changeTable);
  addExport('users', memberQuery, userTable);
  addExport('wrong-place', pageQuery, wrongPlaceTable);
  addExport('missing', pageQuery, missingTable);
  addExport('unconfirmed', pageQuery, unconfirmedTable);
  addExport('ending-agreements', pageQuery, endingAgreementTable);
  addExport('never-scanned', pageQuery, neverScannedTable);
  addExport('non-working', pageQuery, nonWorkingTable);
  addExport('service-list', serviceListQuerySchema, serviceListTable);
  addExport('service-records', serviceRecordQuerySchema, serviceRecordTable);
  addExport('tasks', taskQuerySchema, taskTable);
  addExport('failed-tasks', pageQuery, (context) => taskTable(context, { state: 'failed' }));
  addExport('late-tasks', pageQuery, (context) => taskTable(context, { late: true }));
  addExport('routes', z.object({}), routeTable);
  addExport('models', modelQuerySchema, modelTable);
  addExport('timeline', timelineQuerySchema, timelineTable);
  addExport('unknown-tags', pageQuery, unknownTagTable);
}
