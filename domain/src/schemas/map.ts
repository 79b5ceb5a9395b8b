import { z } from 'zod';

/** Without a token, a client shows no map and asks Mapbox for nothing. */
export const mapSettingsSchema = z.object({ mapboxToken: z.string().nullable() });
export type MapSettings = z.output<typeof mapSettingsSchema>;
