import { z } from 'zod';
import { assetWithStatusSchema } from './asset.ts';
import { id, version } from './fields.ts';
import { pinChangeSchema } from './pin.ts';
import { reviewTallySchema } from './revenue.ts';
import { scannedCode } from './scan.ts';
import { openTaskSchema } from './task.ts';

const tallySchema = z.object({
  count: z.int(),
  /** The sum of the costs that are known. */
  valueCents: z.int(),
  unknownCostCount: z.int(),
});
export type Tally = z.output<typeof tallySchema>;

const progressSchema = z.object({
  assetCount: z.int(),
  /** How many of them have been scanned at least once. */
  scannedCount: z.int(),
});
export type RollOutProgress = z.output<typeof progressSchema>;

/** An asset can be in several groups, so their figures do not add up to a total. */
export const attentionSummarySchema = progressSchema.extend({
  wrongPlace: tallySchema,
  missing: tallySchema,
  unconfirmed: tallySchema,
  neverScanned: tallySchema,
  nonWorking: tallySchema,
  unknownTags: z.object({ count: z.int() }),
  failedTasks: z.object({ count: z.int() }),
  lateTasks: z.object({ count: z.int() }),
  endingAgreements: z.object({ count: z.int() }),
  stoppedBuying: reviewTallySchema,
  belowMinimum: reviewTallySchema,
});
export type AttentionSummary = z.output<typeof attentionSummarySchema>;
export type AttentionGroup = Exclude<keyof AttentionSummary, keyof RollOutProgress>;

const placeSchema = assetWithStatusSchema.pick({
  locationId: true,
  locationName: true,
  accountId: true,
  accountName: true,
});

const nearbyPlaceSchema = placeSchema.extend({
  /** From the scan. Null when it had no position, or the location has no pin. */
  distanceM: z.number().nullable(),
  /** The scan was made on a visit to this location. */
  visited: z.boolean(),
});
export type NearbyPlace = z.output<typeof nearbyPlaceSchema>;

/** A scan, told by the names of places. */
const sightingSchema = z.object({
  scanId: z.guid(),
  scannedAt: z.iso.datetime(),
  memberName: z.string().nullable(),
  lowAccuracy: z.boolean(),
  /** The known location at which it was made, if any. */
  place: nearbyPlaceSchema.nullable(),
  /** Its position. Null when it had none, or one that was mocked or too vague. */
  spot: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** How far it was from where its asset was assigned, if that is outside the radius. */
  offSiteM: z.number().nullable(),
  /** The active locations within the radius of a good fix, and a visited `place`. Nearest first. */
  candidates: z.array(nearbyPlaceSchema),
});
export type Sighting = z.output<typeof sightingSchema>;

export const sightedAssetSchema = assetWithStatusSchema.extend({
  /** The last scan or, for an unconfirmed asset, the last with a good fix. Null without one. */
  sighting: sightingSchema.nullable(),
});
export type SightedAsset = z.output<typeof sightedAssetSchema>;

const pinCorrectionSchema = z.object({
  /** With `lat` and `lng`, what `PUT /locations/:id` takes. */
  version: z.int(),
  lat: z.number(),
  lng: z.number(),
  /** How many of the location's assets were seen there. */
  assetCount: z.int(),
  /** Set when the present pin came from a scan, and no visit or other asset has confirmed it. */
  unconfirmedPin: pinChangeSchema.nullable(),
});
export type PinCorrection = z.output<typeof pinCorrectionSchema>;

export const misplacedAssetSchema = sightedAssetSchema.extend({
  pinCorrection: pinCorrectionSchema.nullable(),
});
export type MisplacedAsset = z.output<typeof misplacedAssetSchema>;

/** The asset's `version` and `lastScanId`, as the person who answers saw them. */
export const visitDismissalSchema = z.object({ version, scanId: id });
export type VisitDismissal = z.output<typeof visitDismissalSchema>;

export const missingAssetSchema = sightedAssetSchema.extend({
  /** Null for an asset that is only long overdue. */
  notFoundReport: z
    .object({ memberName: z.string().nullable(), note: z.string().nullable() })
    .nullable(),
  /** An unfinished search for it. */
  task: openTaskSchema.nullable(),
});
export type MissingAsset = z.output<typeof missingAssetSchema>;

export const nonWorkingAssetSchema = assetWithStatusSchema.extend({
  since: z.iso.datetime(),
  /** Null, like the note, when it was marked in a form and not by a scan. */
  reportedBy: z.string().nullable(),
  note: z.string().nullable(),
  /** The oldest unfinished task to service it, swap it or pick it up. */
  task: openTaskSchema.nullable(),
});
export type NonWorkingAsset = z.output<typeof nonWorkingAssetSchema>;

/** A location, with a tally of its assets that were never scanned. */
export const unscannedLocationSchema = z.object({
  id: z.guid(),
  route: z.string().nullable(),
  ...placeSchema.shape,
  ...tallySchema.shape,
  ...progressSchema.shape,
});
export type UnscannedLocation = z.output<typeof unscannedLocationSchema>;

export const unknownTagSchema = z.object({
  /** The id of its first scan. */
  id: z.guid(),
  /** As it was last read. It is an outsider's text, and may be anything. */
  code: z.string(),
  scanCount: z.int(),
  sighting: sightingSchema.nullable(),
  /** The deleted asset that last had this code. */
  deletedAsset: assetWithStatusSchema.extend({ locationIsActive: z.boolean() }).nullable(),
  /** That asset was lost or stolen, and stays listed until it is restored or kept written off. */
  isFind: z.boolean(),
  /** The live asset that last had this code, and gave it up for another. */
  relabeledAsset: assetWithStatusSchema.nullable(),
  /** For a find, the live asset that has been given the code since. */
  currentAsset: assetWithStatusSchema.nullable(),
});
export type UnknownTag = z.output<typeof unknownTagSchema>;

export const tagDismissalSchema = z.object({ code: scannedCode });
