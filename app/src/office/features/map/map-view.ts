import { id } from '@tracking/domain/schemas/fields';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { z } from 'zod';

const LAT_LNG_ZOOM = /^-?\d{1,2}\.\d+,-?\d{1,3}\.\d+,\d{1,2}$/;

export const mapViewSchema = z.object({
  status: statusSchema.optional().catch(undefined),
  locationId: id.optional().catch(undefined),
  assetId: id.optional().catch(undefined),
  /** The centre and zoom. Without it, the map fits the chosen record, or else every pin. */
  at: z.string().regex(LAT_LNG_ZOOM).optional().catch(undefined),
});
export type MapView = z.output<typeof mapViewSchema>;

export const NOTHING_CHOSEN = { locationId: undefined, assetId: undefined };
