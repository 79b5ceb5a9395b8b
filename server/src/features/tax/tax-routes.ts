import { pageOf } from '@tracking/domain/schemas/page';
import {
  propertyAssetSchema,
  propertyDateSchema,
  propertyLocationSchema,
  propertyQuerySchema,
  propertySubtotalsSchema,
  propertyTotalsSchema,
} from '@tracking/domain/schemas/property-tax';
import { taxAssetQuerySchema, taxAssetSchema, yearQuerySchema } from '@tracking/domain/schemas/tax';
import { differencePageSchema, differenceQuerySchema } from '@tracking/domain/schemas/tax-filing';
import {
  bookValueSchema,
  taxReportQuerySchema,
  taxReportSchema,
  taxYearsSchema,
} from '@tracking/domain/schemas/tax-report';
import {
  paymentQuerySchema,
  paymentSchema,
  taxLocationQuerySchema,
  taxLocationSchema,
  taxSubtotalsSchema,
} from '@tracking/domain/schemas/use-tax';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { todayFor } from '../../today.ts';
import { CSV_TYPE } from '../exports/csv.ts';
import { XLSX_TYPE } from '../exports/xlsx-parts.ts';
import { getBookValue } from './add-up-books.ts';
import { openBooks } from './books.ts';
import { sendTaxReport } from './exports/send-tax-report.ts';
import { listDifferences } from './list-differences.ts';
import { listPayments } from './list-payments.ts';
import { listPropertySubtotals } from './list-property-subtotals.ts';
import { getPropertyTotals, listPropertyAssets, listPropertyLocations } from './list-property.ts';
import { listTaxAssets } from './list-tax-assets.ts';
import { listTaxLocations, listTaxSubtotals } from './list-tax-locations.ts';
import { getTaxYears } from './read-filings.ts';
import { getTaxReport } from './tax-report.ts';

export function taxRoutes(api: Api, services: Services): void {
  api.get('/tax', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Read or download a year’s tax report',
      produces: [CSV_TYPE, XLSX_TYPE],
      querystring: taxReportQuerySchema,
      response: { 200: taxReportSchema },
    },
    // To answer a HEAD, Fastify would write the whole file and throw it away.
    exposeHeadRoute: false,
    handler: async ({ caller, query: { year, format, date } }, reply) => {
      if (format) return sendTaxReport(services, reply, caller, { year, format, date });
      return readReport(services, reply, async (db) =>
        getTaxReport(await openBooks(db, caller.company, year)),
      );
    },
  });

  api.get('/tax/years', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Read the first tax year and the filings',
      response: { 200: taxYearsSchema },
    },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) => getTaxYears(db, caller.company.id)),
  });

  api.get('/tax/book-value', {
    config: { access: 'viewReports' },
    schema: { summary: 'Read today’s book value', response: { 200: bookValueSchema } },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) =>
        getBookValue(db, caller.company, todayFor(caller, services)),
      ),
  });

  api.get('/tax/assets', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List each asset’s figures for a year',
      querystring: taxAssetQuerySchema,
      response: { 200: pageOf(taxAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) =>
        listTaxAssets(await openBooks(db, caller.company, query.year), query),
      ),
  });

  api.get('/tax/locations', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the locations where use tax is due',
      querystring: taxLocationQuerySchema,
      response: { 200: pageOf(taxLocationSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) =>
        listTaxLocations(await openBooks(db, caller.company, query.year), query),
      ),
  });

  api.get('/tax/subtotals', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Add up a year’s use tax by state, county and city',
      querystring: yearQuerySchema,
      response: { 200: taxSubtotalsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, async (db) =>
        listTaxSubtotals(await openBooks(db, caller.company, query.year)),
      ),
  });

  api.get('/tax/payments', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List a year’s use-tax payments',
      querystring: paymentQuerySchema,
      response: { 200: pageOf(paymentSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listPayments(db, caller.company.id, query)),
  });

  api.get('/tax/differences', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List what differs from a filed year',
      querystring: differenceQuerySchema,
      response: { 200: differencePageSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listDifferences(db, caller.company, query)),
  });

  api.get('/tax/property', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Total the property held on a date',
      querystring: propertyDateSchema,
      response: { 200: propertyTotalsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => getPropertyTotals(db, caller.company, query.date)),
  });

  api.get('/tax/property/subtotals', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Add up the property held on a date by state, county and city',
      querystring: propertyDateSchema,
      response: { 200: propertySubtotalsSchema },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listPropertySubtotals(db, caller.company, query.date)),
  });

  api.get('/tax/property/locations', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the property held on a date, by location',
      querystring: propertyQuerySchema,
      response: { 200: pageOf(propertyLocationSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listPropertyLocations(db, caller.company, query)),
  });

  api.get('/tax/property/assets', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the assets held on a date',
      querystring: propertyQuerySchema,
      response: { 200: pageOf(propertyAssetSchema) },
    },
    handler: ({ caller, query }, reply) =>
      readReport(services, reply, (db) => listPropertyAssets(db, caller.company, query)),
  });
}
