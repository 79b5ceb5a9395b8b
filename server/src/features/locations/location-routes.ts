import { pointOf } from '@tracking/domain/distance';
import { lightLimits } from '@tracking/domain/light';
import { idParams } from '@tracking/domain/schemas/fields';
import {
  countedLocationQuerySchema,
  countedLocationSchema,
  locationEditSchema,
  locationQuerySchema,
  namedLocationSchema,
  newLocationSchema,
  routeNamesSchema,
} from '@tracking/domain/schemas/location';
import {
  locationLookAlikeQuerySchema,
  lookAlikesSchema,
} from '@tracking/domain/schemas/look-alike';
import { pageOf } from '@tracking/domain/schemas/page';
import {
  pinPreviewQuerySchema,
  pinPreviewSchema,
  pinUndoSchema,
} from '@tracking/domain/schemas/pin';
import { writeCompany } from '../../db/write.ts';
import { requirePermission } from '../../http/access.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { todayFor } from '../../today.ts';
import { createLocation } from './create-location.ts';
import { editLocation } from './edit-location.ts';
import { listCountedLocations } from './list-counted-locations.ts';
import { findLookAlikeLocations } from './look-alike-locations.ts';
import { previewPin } from './preview-pin.ts';
import { getLocation, listLocations, listRouteNames } from './read-locations.ts';
import { undoPinChange } from './undo-pin-change.ts';

export function locationRoutes(api: Api, services: Services): void {
  api.get('/locations', {
    config: { access: 'member' },
    schema: {
      summary: 'List locations',
      querystring: locationQuerySchema,
      response: { 200: pageOf(namedLocationSchema) },
    },
    handler: ({ caller, query }) =>
      listLocations(services.db, caller.member, query, todayFor(caller, services)),
  });

  api.get('/locations/counts', {
    config: { access: 'member' },
    schema: {
      summary: 'List locations with their counts of each light',
      querystring: countedLocationQuerySchema,
      response: { 200: pageOf(countedLocationSchema) },
    },
    handler: ({ caller, query }, reply) => {
      const limits = lightLimits(caller.company, services.clock.now());
      return readReport(services, reply, (db) =>
        listCountedLocations(db, caller.member, limits, query, todayFor(caller, services)),
      );
    },
  });

  api.get('/locations/routes', {
    config: { access: 'member' },
    schema: { summary: 'List the names of delivery routes', response: { 200: routeNamesSchema } },
    handler: ({ caller }) => listRouteNames(services.db, caller.company.id),
  });

  api.get('/locations/look-alikes', {
    config: { access: 'member' },
    schema: {
      summary: "List an account's locations whose name looks like this one",
      querystring: locationLookAlikeQuerySchema,
      response: { 200: lookAlikesSchema },
    },
    handler: async ({ caller, query: { name, accountId = null } }) => {
      const scope = { db: services.db, companyId: caller.company.id };
      const [items = []] = await findLookAlikeLocations(scope, [{ name, accountId }]);
      return { items };
    },
  });

  api.get('/locations/:id', {
    config: { access: 'member' },
    schema: {
      summary: 'Read a location',
      params: idParams,
      response: { 200: namedLocationSchema },
    },
    handler: ({ caller, params }) =>
      getLocation(services.db, caller.member, params.id, todayFor(caller, services)),
  });

  api.post('/locations', {
    config: { access: 'addLocations' },
    schema: {
      summary: 'Create a location',
      description: 'Only administrators may set `useTaxRate`.',
      body: newLocationSchema,
      response: { 200: namedLocationSchema },
    },
    handler: ({ caller, body }) => {
      if (typeof body.useTaxRate === 'number') requirePermission(caller.member, 'administer');
      return writeCompany(services, caller.member, async (write) => {
        const id = await createLocation(write, body);
        return getLocation(write.db, caller.member, id, todayFor(caller, services));
      });
    },
  });

  api.put('/locations/:id', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'Edit a location',
      description:
        'Null for `lat` and `lng` removes the pin. Only administrators may set `useTaxRate`, which corrects the rate in force unless `useTaxRateFrom` says when it starts.',
      params: idParams,
      body: locationEditSchema,
      response: { 200: namedLocationSchema },
    },
    handler: ({ caller, params, body }) => {
      if (body.useTaxRate !== undefined) requirePermission(caller.member, 'administer');
      return writeCompany(services, caller.member, async (write) => {
        await editLocation(write, params.id, body);
        return getLocation(write.db, caller.member, params.id, todayFor(caller, services));
      });
    },
  });

  api.get('/locations/:id/pin/preview', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'See which lights another pin, or none, would change',
      params: idParams,
      querystring: pinPreviewQuerySchema,
      response: { 200: pinPreviewSchema },
    },
    handler: ({ caller: { member, company }, params, query }, reply) => {
      const limits = lightLimits(company, services.clock.now());
      const pin = pointOf({ lat: query.lat ?? null, lng: query.lng ?? null });
      return readReport(services, reply, (db) =>
        previewPin({ db, member, limits }, params.id, pin),
      );
    },
  });

  api.post('/locations/:id/pin/undo', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'Bring back the pin that was last moved or removed',
      params: idParams,
      body: pinUndoSchema,
      response: { 200: namedLocationSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await undoPinChange(write, params.id, body.version);
        return getLocation(write.db, caller.member, params.id, todayFor(caller, services));
      }),
  });
}
