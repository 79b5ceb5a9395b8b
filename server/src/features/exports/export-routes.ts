import { assetQuerySchema } from '@tracking/domain/schemas/asset';
import {
  exportOptionsSchema,
  EXPORTS,
  nameExport,
  type ExportName,
} from '@tracking/domain/schemas/export';
import {
  changeQuerySchema,
  historyQuerySchema,
  stayQuerySchema,
} from '@tracking/domain/schemas/history';
import { accountKpisQuerySchema, idleQuerySchema } from '@tracking/domain/schemas/kpis';
import { countedLocationQuerySchema } from '@tracking/domain/schemas/location';
import { memberQuery } from '@tracking/domain/schemas/member';
import { pageQuery } from '@tracking/domain/schemas/page';
import { propertyQuerySchema } from '@tracking/domain/schemas/property-tax';
import { taxAssetQuerySchema, yearQuerySchema } from '@tracking/domain/schemas/tax';
import { differenceQuerySchema } from '@tracking/domain/schemas/tax-filing';
import { paymentQuerySchema, taxLocationQuerySchema } from '@tracking/domain/schemas/use-tax';
import { rateQuerySchema } from '@tracking/domain/schemas/use-tax-rates';
import { dateIn } from '@tracking/domain/time';
import type { FastifyReply } from 'fastify';
import type { ZodType } from 'zod';
import { errors, fieldErrorsOf } from '../../errors.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { CSV_TYPE } from './csv.ts';
import { sendSnapshot } from './send-snapshot.ts';
import { sendTable, writeListing, type FileOptions } from './send-table.ts';
import { exportContextOf, type ExportContext, type Listing, type Table } from './table.ts';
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
import { taxAssetListing } from './tax/assets.ts';
import { differenceListing } from './tax/differences.ts';
import { propertyAssetListing, propertyLocationListing } from './tax/property.ts';
import { rollForwardListing } from './tax/roll-forward.ts';
import { paymentListing, taxLocationListing } from './tax/use-tax.ts';
import { XLSX_TYPE } from './xlsx-parts.ts';

interface ExportRequest<Query> {
  context: ExportContext;
  query: Query;
  file: FileOptions;
}

type Open<Query, Opened> = (context: ExportContext, query: Query) => Opened | Promise<Opened>;

/** Each export takes the filters and the sort of its list, and gives all of that list's pages. */
export function exportRoutes(api: Api, services: Services): void {
  function addRoute<Query>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    send: (reply: FastifyReply, asked: ExportRequest<Query>) => Promise<FastifyReply>,
  ): void {
    const querySchema = listQuerySchema.and(exportOptionsSchema);

    api.get(`/exports/${name}`, {
      config: { access: 'administer', checkedByHandler: { querystring: querySchema } },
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

        const context = exportContextOf(services, request.caller);
        const { timeZone } = context.company;
        const names = nameExport(name, query, dateIn(timeZone, context.now));
        return send(reply, { context, query, file: { ...names, format: query.format, timeZone } });
      },
    });
  }

  function addExport<Query, Row>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    openTable: Open<Query, Table<Row>>,
  ): void {
    addRoute(name, listQuerySchema, async (reply, { context, query, file }) =>
      sendTable(reply, await openTable(context, query), file),
    );
  }

  function addTaxExport<Query, Row>(
    name: ExportName,
    listQuerySchema: ZodType<Query>,
    openListing: Open<Query, Listing<Row>>,
  ): void {
    addRoute(name, listQuerySchema, (reply, { context, query, file }) =>
      sendSnapshot(reply, context, file, async (snapshot) =>
        writeListing(await openListing(snapshot, query), file),
      ),
    );
  }

  addExport('assets', assetQuerySchema, assetTable);
  addExport('idle-assets', idleQuerySchema, idleTable);
  addExport('accounts', accountKpisQuerySchema, accountTable);
  addExport('locations', countedLocationQuerySchema, locationTable);
  addExport('use-tax-rates', rateQuerySchema, rateTable);
  addExport('scans', historyQuerySchema, scanTable);
  addExport('stays', stayQuerySchema, stayTable);
  addExport('changes', changeQuerySchema, changeTable);
  addExport('users', memberQuery, userTable);
  addExport('wrong-place', pageQuery, wrongPlaceTable);
  addExport('missing', pageQuery, missingTable);
  addExport('unconfirmed', pageQuery, unconfirmedTable);
  addExport('never-scanned', pageQuery, neverScannedTable);
  addExport('non-working', pageQuery, nonWorkingTable);
  addExport('unknown-tags', pageQuery, unknownTagTable);

  addTaxExport('tax-assets', taxAssetQuerySchema, taxAssetListing);
  addTaxExport('tax-roll-forward', yearQuerySchema, rollForwardListing);
  addTaxExport('tax-locations', taxLocationQuerySchema, taxLocationListing);
  addTaxExport('tax-payments', paymentQuerySchema, paymentListing);
  addTaxExport('tax-differences', differenceQuerySchema, differenceListing);
  addTaxExport('property-locations', propertyQuerySchema, propertyLocationListing);
  addTaxExport('property-assets', propertyQuerySchema, propertyAssetListing);
}
