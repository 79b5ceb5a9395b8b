import { companyEditSchema, settingsSchema } from '@tracking/domain/schemas/company';
import { idParams } from '@tracking/domain/schemas/fields';
import { jurisdictionListSchema } from '@tracking/domain/schemas/jurisdiction';
import { pageOf } from '@tracking/domain/schemas/page';
import { phoneSetupQuery, phoneSetupSchema } from '@tracking/domain/schemas/phone-setup';
import {
  locationIdsSchema,
  locationRateSchema,
  rateCountsSchema,
  rateEditSchema,
  rateFilterSchema,
  rateHistoryEditSchema,
  rateHistorySchema,
  rateQuerySchema,
  ratesChangedSchema,
} from '@tracking/domain/schemas/use-tax-rates';
import { getSettings } from '../../db/read-company.ts';
import { readSnapshot } from '../../db/snapshot.ts';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import type { Services } from '../../services.ts';
import { todayFor } from '../../today.ts';
import { editLocation } from '../locations/edit-location.ts';
import { getRateHistory } from '../locations/rate-history.ts';
import { editSettings } from './edit-settings.ts';
import { readPhoneSetup } from './read-phone-setup.ts';
import { countRates, listMatchingIds, listRateJurisdictions, listRates } from './read-rates.ts';
import { setRates } from './set-rates.ts';

export function settingsRoutes(api: Api, services: Services): void {
  const { db } = services;

  api.get('/settings', {
    config: { access: 'administer' },
    schema: { summary: 'Read the company’s settings', response: { 200: settingsSchema } },
    handler: ({ caller }) => readSnapshot(services.db, (db) => getSettings(db, caller.company.id)),
  });

  api.put('/settings', {
    config: { access: 'administer' },
    schema: {
      summary: 'Edit the company’s settings',
      body: companyEditSchema,
      response: { 200: settingsSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => editSettings(write, body)),
  });

  api.get('/phone-setup', {
    config: { access: 'member' },
    schema: {
      summary: 'Read where to get the phone app, and the caller’s code for its sign-in screen',
      querystring: phoneSetupQuery,
      response: { 200: phoneSetupSchema },
    },
    handler: ({ caller, query }) => readPhoneSetup(services, caller.member, query),
  });

  api.get('/use-tax-rates', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List locations with their use-tax rates',
      querystring: rateQuerySchema,
      response: { 200: pageOf(locationRateSchema) },
    },
    handler: ({ caller, query }) =>
      readSnapshot(db, (snapshot) =>
        listRates(snapshot, caller.company.id, query, todayFor(caller, services)),
      ),
  });

  api.get('/use-tax-rates/counts', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Count locations, and those with no use-tax rate',
      querystring: rateFilterSchema,
      response: { 200: rateCountsSchema },
    },
    handler: ({ caller, query }) =>
      readSnapshot(db, (snapshot) => countRates(snapshot, caller.company.id, query)),
  });

  api.get('/use-tax-rates/ids', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the ids of all locations that match',
      querystring: rateFilterSchema,
      response: { 200: locationIdsSchema },
    },
    handler: ({ caller, query }) =>
      readSnapshot(db, (snapshot) => listMatchingIds(snapshot, caller.company.id, query)),
  });

  api.get('/use-tax-rates/jurisdictions', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'List the states, counties and cities that locations are in',
      response: { 200: jurisdictionListSchema },
    },
    handler: ({ caller }) => listRateJurisdictions(db, caller.company.id),
  });

  api.get('/locations/:id/use-tax-rates', {
    config: { access: 'viewReports' },
    schema: {
      summary: 'Read all of a location’s use-tax rates',
      params: idParams,
      response: { 200: rateHistorySchema },
    },
    handler: ({ caller, params }) => getRateHistory(db, caller.company.id, params.id),
  });

  api.put('/locations/:id/use-tax-rates', {
    config: { access: 'administer' },
    schema: {
      summary: 'Replace all of a location’s use-tax rates',
      params: idParams,
      body: rateHistoryEditSchema,
      response: { 200: rateHistorySchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editLocation(write, params.id, body);
        return getRateHistory(write.db, caller.company.id, params.id);
      }),
  });

  api.put('/use-tax-rates', {
    config: { access: 'administer' },
    schema: {
      summary: 'Set the use-tax rate of locations',
      description:
        'With `from`, the rate starts on that day. Without it, the rate in force is corrected.',
      body: rateEditSchema,
      response: { 200: ratesChangedSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, (write) => setRates(write, body)),
  });
}
