import { z } from 'zod';
import { withoutZeroPoint } from '../distance.ts';
import { storableText } from '../text.ts';
import { errorSchema } from './error.ts';
import {
  bothCoordinatesOrNone,
  flag,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
} from './fields.ts';

export const MAX_SCANS_PER_BATCH = 500;

const scanKind = z.enum(
  ['confirm', 'quick', 'move', 'unknown', 'missing'],
  'Choose confirm, quick, move, unknown or missing.',
);
export type ScanKind = z.output<typeof scanKind>;

/** Takes whatever a barcode can hold: the fullest QR code has 7,089 characters. */
export const scannedCode = z
  .string('Give the code that was scanned.')
  .max(8000, 'This is longer than any barcode.')
  .overwrite(storableText);

export const newScanSchema = z
  .object({
    clientId: id,
    rawCode: scannedCode,
    kind: scanKind,
    scannedAt: instant,
    assetId: id.nullable().default(null),
    lat: latitude.nullable().default(null),
    lng: longitude.nullable().default(null),
    accuracyM: z.number('Give a number of metres.').nullable().default(null),
    /** The phone flagged the position as made up by an app. It is kept, and counts as none. */
    mocked: flag.default(false),
    /** A move's target, or the location being visited. */
    locationId: id.nullable().default(null),
    /** For a move, the location at which the member stands. */
    visitedLocationId: id.nullable().default(null),
    /** Where the phone showed the asset as assigned. A Confirm pins no other location. */
    shownLocationId: id.optional(),
    working: flag.nullable().default(null),
    note: optionalText(500).default(null),
    typed: flag.default(false),
  })
  .check(bothCoordinatesOrNone)
  .overwrite(withoutZeroPoint)
  .refine((scan) => scan.locationId !== null || !['move', 'missing'].includes(scan.kind), {
    path: ['locationId'],
    error: 'A move or a not-found report must name its location.',
  });
/** A scan as a client may send it, with the optional fields left out. */
export type ScanInput = z.input<typeof newScanSchema>;
export type NewScan = z.output<typeof newScanSchema>;

/** Each scan is checked by itself, so that a bad one blocks no other. */
export const scanBatchSchema = z
  .array(z.unknown(), 'Send an array of scans.')
  .max(MAX_SCANS_PER_BATCH, `Send at most ${MAX_SCANS_PER_BATCH} scans at a time.`);

const scanResultSchema = z.object({
  /** As it was sent. Null when the scan had none. */
  clientId: z.string().nullable(),
  outcome: z.enum(['saved', 'duplicate', 'rejected']),
  error: errorSchema.optional(),
});
export type ScanResult = z.output<typeof scanResultSchema>;

export const scanResultsSchema = z.object({ results: z.array(scanResultSchema) });

/** Where a scan was made, if that was not at its asset's location. It goes by today's pins. */
export const whereaboutsSchema = z.object({
  /** The other known location at which it was made. */
  seenAt: z
    .object({
      locationId: z.guid(),
      locationName: z.string(),
      accountId: z.guid().nullable(),
      accountName: z.string().nullable(),
    })
    .nullable(),
  /** How far from the asset's location it was made, if that is outside the radius. */
  offSiteM: z.number().nullable(),
});
export type Whereabouts = z.output<typeof whereaboutsSchema>;

/** What a move was in a swap, and the asset that it was swapped with. */
const swapPartSchema = z.object({
  part: z.enum(['takenOut', 'putIn']),
  /** Null, like the name, once that asset has been erased. */
  otherAssetId: z.guid().nullable(),
  otherAssetName: z.string().nullable(),
  otherAssetCode: z.string(),
});
export type SwapPart = z.output<typeof swapPartSchema>;

export const scanSchema = z.object({
  /** The same as `clientId`: a scan keeps the id that the phone gave it. */
  id: z.guid(),
  clientId: z.guid(),
  assetId: z.guid().nullable(),
  assetName: z.string().nullable(),
  rawCode: z.string(),
  kind: scanKind,
  scannedAt: z.iso.datetime(),
  memberId: z.guid(),
  memberName: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  accuracyM: z.number().nullable(),
  lowAccuracy: z.boolean(),
  mocked: z.boolean(),
  distanceM: z.number().nullable(),
  /** It put the asset at its location, as a move or a new tag does. Its `distanceM` is then 0. */
  placedAsset: z.boolean(),
  ...whereaboutsSchema.shape,
  /** Where the asset was assigned at `scannedAt`. */
  locationId: z.guid().nullable(),
  locationName: z.string().nullable(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  visitedLocationId: z.guid().nullable(),
  visitedLocationName: z.string().nullable(),
  visitedAccountName: z.string().nullable(),
  working: z.boolean().nullable(),
  note: z.string().nullable(),
  typed: z.boolean(),
  swap: swapPartSchema.nullable(),
});
export type Scan = z.output<typeof scanSchema>;
