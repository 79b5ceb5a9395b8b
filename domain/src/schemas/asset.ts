import { z } from 'zod';
import { codeKey, plainCode } from '../code.ts';
import { assetSortSchema } from './asset-sort.ts';
import { extraChangesSchema, extraValuesSchema } from './extra-field.ts';
import {
  calendarDate,
  cents,
  chosenIdSchema,
  flag,
  id,
  instant,
  optionalText,
  queryFlag,
  requiredText,
  text,
  version,
  wholeNumber,
} from './fields.ts';
import { pageQuery } from './page.ts';
import { scannedCode } from './scan.ts';
import { lightSchema, statusSchema, trackingSchema } from './tracking.ts';

// Low enough that the total of 900,000 such assets is still an exact JavaScript number.
export const assetCents = cents(1e10);

export const usefulLife = wholeNumber(1, 40);

const deleteReason = z.enum(
  ['mistake', 'sold', 'scrapped', 'lost', 'stolen', 'other'],
  'Choose mistake, sold, scrapped, lost, stolen or other.',
);

/** A code that the asset had before, as `codeKey` gives it. */
const formerCodeSchema = z.object({ codeKey: z.string(), replacedAt: z.iso.datetime() });
export type FormerCode = z.output<typeof formerCodeSchema>;

/** An asset as it is stored, and as the phone keeps it. */
export const assetSchema = trackingSchema.extend({
  id: z.guid(),
  version: z.int(),
  code: z.string(),
  /** Oldest first. */
  formerCodes: z.array(formerCodeSchema),
  name: z.string(),
  category: z.string().nullable(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  serial: z.string().nullable(),
  warrantyEndsOn: z.iso.date().nullable(),
  /** The day on which its first stay began. */
  installedOn: z.iso.date().nullable(),
  /** When a move began its present stay. A move to where it already is begins none. */
  arrivedAt: z.iso.datetime().nullable(),
  /** Of the scan that marked it non-working. Null while it works, and for a mark made in a form. */
  fault: z
    .object({
      reportedBy: z.string().nullable(),
      note: z.string().nullable(),
      /** Oldest first. */
      photoIds: z.array(z.guid()),
    })
    .nullable(),
  notes: z.string().nullable(),
  /** The attachment that is its first photo. */
  pictureId: z.guid().nullable(),
  /** Only the fields that the member may see. */
  extra: extraValuesSchema,
  purchaseDate: z.iso.date().nullable(),
  usefulLifeYears: z.int().nullable(),
  /** Null when unknown. Absent, like salvage value and proceeds, for a member who may not see cost. */
  costCents: z.int().nullable().optional(),
  salvageCents: z.int().optional(),
  /** Absent for all but administrators. */
  useTaxPaid: z.boolean().optional(),
  createdAt: z.iso.datetime(),
  deletedAt: z.iso.datetime().nullable(),
  deleteReason: deleteReason.nullable(),
  disposedOn: z.iso.date().nullable(),
  /** What its disposal brought in. Null when nobody said. */
  proceedsCents: z.int().nullable().optional(),
  /** It may name a price, so it is absent wherever the proceeds are. */
  deleteNote: z.string().nullable().optional(),
});
export type Asset = z.output<typeof assetSchema>;

/** An asset as screens show it: with its light, and the names of where it is assigned. */
export const assetWithStatusSchema = assetSchema.extend({
  ...lightSchema.shape,
  locationName: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  /** The name of the location being visited at its last scan, if that was not its own. */
  seenOnVisitTo: z.string().nullable(),
  /** When maintenance is next due. Null in storage, and without an interval. */
  serviceDueOn: z.iso.date().nullable(),
});
export type AssetWithStatus = z.output<typeof assetWithStatusSchema>;

export const formerOwnerQuerySchema = z.object({ code: scannedCode });

export const formerOwnerSchema = z.object({ asset: assetWithStatusSchema.nullable() });
export type FormerOwner = z.output<typeof formerOwnerSchema>;

const reporterSchema = z.object({
  memberName: z.string().nullable(),
  note: z.string().nullable(),
});

/** The scan behind each of an asset's facts. Null where no scan set it. */
export const assetEvidenceSchema = z.object({
  lastSeen: reporterSchema.nullable(),
  notFound: reporterSchema.nullable(),
  working: reporterSchema.nullable(),
});
export type AssetEvidence = z.output<typeof assetEvidenceSchema>;

export const assetFieldsSchema = z.object({
  code: text(64)
    .overwrite(plainCode)
    .refine((code) => codeKey(code).length >= 3, 'Use at least 3 characters.'),
  name: requiredText(200),
  locationId: z.guid('Choose a location.').toLowerCase(),
  category: optionalText(100).optional(),
  make: optionalText(100).optional(),
  model: optionalText(100).optional(),
  serial: optionalText(100).optional(),
  warrantyEndsOn: calendarDate.nullable().optional(),
  notes: optionalText(2000).optional(),
  extra: extraChangesSchema.optional(),
  purchaseDate: calendarDate.nullable().optional(),
  usefulLifeYears: usefulLife.nullable().optional(),
  costCents: assetCents.nullable().optional(),
  salvageCents: assetCents.optional(),
  working: flag.optional(),
  useTaxPaid: flag.optional(),
});
export type AssetFields = z.output<typeof assetFieldsSchema>;

/** A scan of an unknown tag. The asset takes that tag's scans, even if its own code is another. */
const unknownScanId = id.optional();

export const newAssetSchema = assetFieldsSchema.extend({
  ...chosenIdSchema.shape,
  /** The member's own scan of the new tag, which places the asset. The scan may arrive later. */
  scanClientId: id.optional(),
  unknownScanId,
});
export type NewAsset = z.output<typeof newAssetSchema>;

export const assetEditSchema = assetFieldsSchema.partial().extend({ version, unknownScanId });
export type AssetEdit = z.output<typeof assetEditSchema>;

// Strict, because a misspelt reason would otherwise become a disposal in the tax report.
export const assetDeletionSchema = z.strictObject({
  deleteReason: deleteReason.optional(),
  disposedOn: calendarDate.optional(),
  proceedsCents: assetCents.nullable().optional(),
  deleteNote: optionalText(500).optional(),
});
export type AssetDeletion = z.output<typeof assetDeletionSchema>;

export const disposalEditSchema = assetDeletionSchema.extend({ version });
export type DisposalEdit = z.output<typeof disposalEditSchema>;

export const assetRestorationSchema = assetFieldsSchema.pick({ locationId: true }).partial();

export const findDismissalSchema = z.object({
  /** When the last scan that is being dismissed was made. */
  seenAt: instant,
});

export const assetFilterSchema = z.object({
  q: text(200).optional(),
  code: scannedCode.optional(),
  accountId: id.optional(),
  locationId: id.optional(),
  /** Its name, in any case or spacing. */
  category: text(100).optional(),
  /** In any case, like the model. */
  make: text(100).optional(),
  model: text(100).optional(),
  /** The route of the location that it is assigned to. */
  route: text(100).optional(),
  lacksCategory: queryFlag.optional(),
  lacksMake: queryFlag.optional(),
  lacksModel: queryFlag.optional(),
  lacksRoute: queryFlag.optional(),
  working: queryFlag.optional(),
  placed: z.enum(['loaned', 'storage'], 'Choose loaned or storage.').optional(),
  lacksCost: queryFlag.optional(),
  scanned: queryFlag.optional(),
  /** Among the assets on loan, those whose present stay no receipt is for. */
  unsigned: queryFlag.optional(),
  scannedSince: instant.optional(),
  /** Also gives the assets that were never scanned. */
  notScannedSince: instant.optional(),
  /** True gives the deleted assets in place of the live ones. */
  deleted: queryFlag.optional(),
  deletedSince: instant.optional(),
});
export type AssetFilter = z.output<typeof assetFilterSchema>;

/** Every filter of the list. */
export const listFilterSchema = assetFilterSchema.extend({ status: statusSchema.optional() });
export type ListFilter = z.output<typeof listFilterSchema>;

export const assetQuerySchema = pageQuery.extend({
  ...listFilterSchema.shape,
  sort: assetSortSchema.default('code'),
});
export type AssetQuery = z.output<typeof assetQuerySchema>;

export const statusCountsSchema = z.record(statusSchema, z.int());
export type StatusCounts = z.output<typeof statusCountsSchema>;
