import { lightLimits } from '@tracking/domain/light';
import {
  deliveryRouteSchema,
  routeChangedSchema,
  routeChangeSchema,
  routeEditSchema,
  routeReportSchema,
} from '@tracking/domain/schemas/delivery-route';
import { idParams } from '@tracking/domain/schemas/fields';
import { writeCompany } from '../../db/write.ts';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { editRoute } from './edit-route.ts';
import { getRoute } from './read-routes.ts';
import { readRouteReport } from './route-report.ts';
import { setRoute } from './set-route.ts';

/** Nothing creates or deletes a route: it is there while it has a location or a driver. */
export function deliveryRouteRoutes(api: Api, services: Services): void {
  api.get('/routes', {
    config: { access: 'administer' },
    schema: {
      summary: 'List delivery routes with their drivers, stops and share of machines scanned',
      response: { 200: routeReportSchema },
    },
    handler: ({ caller: { company } }, reply) => {
      const limits = lightLimits(company, services.clock.now());
      return readReport(services, reply, (db) => readRouteReport(db, company.id, limits));
    },
  });

  api.get('/routes/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Read a delivery route',
      params: idParams,
      response: { 200: deliveryRouteSchema },
    },
    handler: ({ caller, params }) =>
      getRoute({ db: services.db, companyId: caller.company.id }, params.id),
  });

  api.put('/routes/:id', {
    config: { access: 'administer' },
    schema: {
      summary: 'Rename a delivery route, or change its driver',
      params: idParams,
      body: routeEditSchema,
      response: { 200: deliveryRouteSchema },
    },
    handler: ({ caller, params, body }) =>
      writeCompany(services, caller.member, async (write) => {
        await editRoute(write, params.id, body);
        return getRoute(write, params.id);
      }),
  });

  api.post('/locations/set-route', {
    config: { access: 'editLocations' },
    schema: {
      summary: 'Put many locations on one delivery route, or on none',
      body: routeChangeSchema,
      response: { 200: routeChangedSchema },
    },
    handler: ({ caller, body }) =>
      writeCompany(services, caller.member, async (write) => ({
        changed: await setRoute(write, body),
      })),
  });
}
