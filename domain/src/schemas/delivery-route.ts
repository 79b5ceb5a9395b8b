import { z } from 'zod';

/** A route whose driver is an active member. `route` is spelt exactly as on its locations. */
export const routeDriverSchema = z.object({ route: z.string(), driverId: z.guid() });
export type RouteDriver = z.output<typeof routeDriverSchema>;
