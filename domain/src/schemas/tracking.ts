import { z } from 'zod';

const optionalInstant = z.iso.datetime().nullable();
const optionalScanId = z.guid().nullable();

/** The part of an asset that scans and service change. The light is worked out from it, and never stored. */
export const trackingSchema = z.object({
  locationId: z.guid(),
  /** Null while the asset has never been reassigned. */
  assignedAt: optionalInstant,
  assignedByScanId: optionalScanId,

  working: z.boolean(),
  workingSetAt: optionalInstant,
  /** The scan that said so, or the service record that made it work again. */
  workingSetByScanId: optionalScanId,
  lastMaintainedAt: optionalInstant,

  lastScanId: optionalScanId,
  lastScannedAt: optionalInstant,
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  lastAccuracyM: z.number().nullable(),
  /** Set when the last scan was made on a visit, be it to this location or to another. */
  lastVisitedLocationId: z.guid().nullable(),

  /** From the last scan to the pin of the location that the asset is assigned to now. */
  distanceM: z.number().nullable(),
  /** Only a reliable distance can show that the asset is in the wrong place. */
  distanceIsReliable: z.boolean(),

  /** Set while a visit has reported the asset not found since its last scan. */
  notFoundAt: optionalInstant,
  notFoundScanId: optionalScanId,
});
export type Tracking = z.output<typeof trackingSchema>;

export const statusSchema = z.enum(['green', 'yellow', 'red'], 'Choose green, yellow or red.');
export type Status = z.output<typeof statusSchema>;

export const lightSchema = z.object({
  status: statusSchema,
  reason: z.enum([
    'notFound',
    'neverScanned',
    'wrongPlace',
    'longOverdue',
    'overdue',
    'seenElsewhere',
    'noPosition',
    'inPlace',
    'notConfirmed',
    'lowAccuracy',
  ]),
  daysOverdue: z.int(),
});
export type Light = z.output<typeof lightSchema>;
export type LightReason = Light['reason'];
