import { z } from 'zod';
import { withoutZeroPoint } from '../distance.ts';
import { assetWithStatusSchema } from './asset.ts';
import { bothCoordinatesOrNone, latitude, longitude, version } from './fields.ts';
import { lightSchema, statusSchema } from './tracking.ts';

/** How a location got its present pin, or lost its last one. */
export const pinChangeSchema = z.object({
  /** `unknown` is for an old pin that was either entered or imported. */
  source: z.enum(['scan', 'entered', 'imported', 'unknown']),
  changedAt: z.iso.datetime(),
  memberName: z.string().nullable(),
  scan: z
    .object({ id: z.guid(), assetId: z.guid(), assetName: z.string(), assetCode: z.string() })
    .nullable(),
  /** What an undo brings back. Null when there was no pin before, and so nothing to undo. */
  earlierPin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
});
export type PinChange = z.output<typeof pinChangeSchema>;

export const pinUndoSchema = z.object({ version });

const queryNumber = z.coerce.number<number>('Give a number.');

/** With no coordinates, it asks about removing the pin. */
export const pinPreviewQuerySchema = z
  .object({
    lat: queryNumber.pipe(latitude).optional(),
    lng: queryNumber.pipe(longitude).optional(),
  })
  .check(bothCoordinatesOrNone)
  .overwrite(withoutZeroPoint);

/** What another pin would do to the lights of a location's assets. */
export const pinPreviewSchema = z.object({
  /** From the present pin. Null when there is none, or no new one. */
  distanceM: z.number().nullable(),
  /** How many assets would turn from one colour to another. */
  lightChanges: z.array(z.object({ from: statusSchema, to: statusSchema, count: z.int() })),
  /** The first few of those assets, by code. */
  assets: z.array(
    assetWithStatusSchema.extend({
      after: lightSchema.extend({ distanceM: z.number().nullable() }),
    }),
  ),
  /** The nearest other location that has the new pin within its radius. */
  otherLocation: z.object({ name: z.string(), distanceM: z.number() }).nullable(),
});
export type PinPreview = z.output<typeof pinPreviewSchema>;
