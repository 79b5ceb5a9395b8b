import { lightLimits } from '@tracking/domain/light';
import { mapPinsSchema, mapSettingsSchema, mapSightingsSchema } from '@tracking/domain/schemas/map';
import type { Api } from '../../http/api.ts';
import { readReport } from '../../http/read-report.ts';
import type { Services } from '../../services.ts';
import { readPins } from './read-pins.ts';
import { readSightings } from './read-sightings.ts';

export function mapRoutes(api: Api, services: Services): void {
  const { clock, config } = services;

  api.get('/map/settings', {
    config: { access: 'member' },
    schema: { summary: 'Read the map’s Mapbox token', response: { 200: mapSettingsSchema } },
    handler: () => ({ mapboxToken: config.mapboxToken }),
  });

  api.get('/map/pins', {
    config: { access: 'member' },
    schema: { summary: 'List every pin with its worst light', response: { 200: mapPinsSchema } },
    handler: ({ caller: { company } }, reply) =>
      readReport(services, reply, (db) =>
        readPins(db, company.id, lightLimits(company, clock.now())),
      ),
  });

  api.get('/map/sightings', {
    config: { access: 'member' },
    schema: {
      summary: 'List where misplaced assets were seen',
      response: { 200: mapSightingsSchema },
    },
    handler: ({ caller }, reply) =>
      readReport(services, reply, (db) => readSightings(db, caller.company)),
  });
}
