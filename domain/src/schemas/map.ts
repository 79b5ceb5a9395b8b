import { z } from 'zod';
import { statusSchema } from './tracking.ts';

/** Without a token, a client asks Mapbox for nothing. */
export const mapSettingsSchema = z.object({ mapboxToken: z.string().nullable() });

const pinSchema = z.object({
  id: z.guid(),
  name: z.string(),
  accountName: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  /** The worst light of the location's assets. Null when it holds none. */
  status: statusSchema.nullable(),
});
export type Pin = z.output<typeof pinSchema>;

export const mapPinsSchema = z.object({ pins: z.array(pinSchema), unpinnedCount: z.int() });
export type MapPins = z.output<typeof mapPinsSchema>;

/** An asset in the wrong place, at the point where it was seen. */
const sightingSchema = z.object({
  id: z.guid(),
  name: z.string(),
  code: z.string(),
  locationId: z.guid(),
  lat: z.number(),
  lng: z.number(),
});
export type Sighting = z.output<typeof sightingSchema>;

export const mapSightingsSchema = z.object({ sightings: z.array(sightingSchema) });
export type MapSightings = z.output<typeof mapSightingsSchema>;
