import { z } from 'zod';
import { id, optionalText, requiredText, version } from './fields.ts';

export const MAX_LOCATIONS_PER_ROUTE_CHANGE = 1000;

export const deliveryRouteSchema = z.object({
  id: z.guid(),
  version: z.int(),
  name: z.string(),
  /** A deactivated member stays here until replaced, but drives nothing. */
  driverId: z.guid().nullable(),
});
export type DeliveryRoute = z.output<typeof deliveryRouteSchema>;

export const routeFieldsSchema = z.object({ name: requiredText(100), driverId: id.nullable() });

export const routeEditSchema = routeFieldsSchema.partial().extend({ version });
export type RouteEdit = z.output<typeof routeEditSchema>;

/** A route whose driver is an active member. `route` is spelt exactly as on its locations. */
export const routeDriverSchema = z.object({ route: z.string(), driverId: z.guid() });
export type RouteDriver = z.output<typeof routeDriverSchema>;

export const routeChangeSchema = z.object({
  locationIds: z
    .array(id, 'Give a list of locations.')
    .min(1, 'Choose at least one location.')
    .max(
      MAX_LOCATIONS_PER_ROUTE_CHANGE,
      `Choose at most ${MAX_LOCATIONS_PER_ROUTE_CHANGE} locations at a time.`,
    ),
  /** Null takes them off their routes. */
  route: optionalText(100),
});
export type RouteChange = z.output<typeof routeChangeSchema>;

export const routeChangedSchema = z.object({ changed: z.int() });

const routeFiguresSchema = deliveryRouteSchema.extend({
  /** Its active locations. */
  stopCount: z.int(),
  /** Those with an asset that is not green, as in the phone's due list. */
  dueCount: z.int(),
  /** Those at which anyone has scanned within the scan interval. One may still be due. */
  visitedCount: z.int(),
  assetCount: z.int(),
  /** The assets that were scanned within the scan interval. */
  inTimeCount: z.int(),
});
export type RouteFigures = z.output<typeof routeFiguresSchema>;

const personSchema = z.object({
  id: z.guid(),
  /** The e-mail address of someone who has not accepted their invite yet. */
  name: z.string(),
  active: z.boolean(),
  lastScannedAt: z.iso.datetime().nullable(),
});
export type RoutePerson = z.output<typeof personSchema>;

export const routeReportSchema = z.object({
  items: z.array(routeFiguresSchema),
  /** Every member, by name. */
  people: z.array(personSchema),
  /** The active locations of customers that are on no route. */
  unroutedCount: z.int(),
  /** When the scan interval that ends now began. */
  inTimeSince: z.iso.datetime(),
});
export type RouteReport = z.output<typeof routeReportSchema>;
