import { z } from 'zod';
import { assetCents, assetWithStatusSchema } from './asset.ts';
import { flag, id, instant, optionalText, text, version } from './fields.ts';
import { dateRange, datesInOrder } from './history.ts';
import { pageQuery } from './page.ts';
import { openTaskSchema } from './task.ts';

export const MAX_SERVICE_RECORDS_PER_BATCH = 500;

const serviceKind = z.enum(['repair', 'maintenance'], 'Choose repair or maintenance.');
export type ServiceKind = z.output<typeof serviceKind>;

export const serviceFieldsSchema = z.object({
  kind: serviceKind,
  doneAt: instant,
  note: optionalText(2000),
  costCents: assetCents.nullable(),
  workingAgain: flag,
});
export type ServiceFields = z.output<typeof serviceFieldsSchema>;

export const newServiceRecordSchema = serviceFieldsSchema.extend({
  clientId: id,
  assetId: id,
  note: serviceFieldsSchema.shape.note.default(null),
  costCents: serviceFieldsSchema.shape.costCents.default(null),
  workingAgain: flag.default(false),
});
/** A record as a client may send it, with the optional fields left out. */
export type ServiceRecordInput = z.input<typeof newServiceRecordSchema>;
export type NewServiceRecord = z.output<typeof newServiceRecordSchema>;

/** Each record is checked by itself, so that a bad one blocks no other. */
export const serviceBatchSchema = z
  .array(z.unknown(), 'Send an array of service records.')
  .max(
    MAX_SERVICE_RECORDS_PER_BATCH,
    `Send at most ${MAX_SERVICE_RECORDS_PER_BATCH} service records at a time.`,
  );

export const serviceRecordEditSchema = serviceFieldsSchema.partial().extend({ version });
export type ServiceRecordEdit = z.output<typeof serviceRecordEditSchema>;

export const serviceRecordSchema = z.object({
  /** The same as `clientId`: a record keeps the id that its sender gave it. */
  id: z.guid(),
  clientId: z.guid(),
  version: z.int(),
  assetId: z.guid(),
  kind: serviceKind,
  doneAt: z.iso.datetime(),
  note: z.string().nullable(),
  /** Null when nobody said. Absent for a member who may not see what service costs. */
  costCents: z.int().nullable().optional(),
  workingAgain: z.boolean(),
  /** It is the "last serviced" date of an imported row. Its member imported the file. */
  imported: z.boolean(),
  memberId: z.guid().nullable(),
  memberName: z.string().nullable(),
});
export type ServiceRecord = z.output<typeof serviceRecordSchema>;

/** With its machine, and the place to which that was assigned when the work was done. */
export const listedServiceRecordSchema = serviceRecordSchema.extend({
  assetName: z.string(),
  assetCode: z.string(),
  make: z.string().nullable(),
  model: z.string().nullable(),
  locationId: z.guid(),
  locationName: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
});
export type ListedServiceRecord = z.output<typeof listedServiceRecordSchema>;

/** An account's records are those of work done while the machine was at one of its locations. */
export const serviceRecordFilterSchema = dateRange
  .extend({ assetId: id.optional(), accountId: id.optional() })
  .check(datesInOrder);
export type ServiceRecordFilter = z.output<typeof serviceRecordFilterSchema>;

export const serviceCostSchema = z.object({
  recordCount: z.int(),
  /** How many of the records name no cost, and so are not in the sum. */
  lackingCostCount: z.int(),
  costCents: z.int(),
});
export type ServiceCost = z.output<typeof serviceCostSchema>;

export const serviceRecordQuerySchema = serviceRecordFilterSchema.safeExtend(pageQuery.shape);
export type ServiceRecordQuery = z.output<typeof serviceRecordQuerySchema>;

export const serviceListFilterSchema = z.object({
  only: z.enum(['broken', 'due'], 'Choose broken or due.').optional(),
  route: text(100).optional(),
});
export type ServiceListFilter = z.output<typeof serviceListFilterSchema>;

export const serviceListQuerySchema = pageQuery.extend(serviceListFilterSchema.shape);
export type ServiceListQuery = z.output<typeof serviceListQuerySchema>;

/** A machine that is broken, due for maintenance, or both. */
export const waitingAssetSchema = assetWithStatusSchema.extend({
  isDue: z.boolean(),
  /** Calendar days since its fault was reported or, if it works, since it fell due. */
  daysWaiting: z.int(),
  /** The oldest unfinished task that names it. */
  task: openTaskSchema.nullable(),
});
export type WaitingAsset = z.output<typeof waitingAssetSchema>;

export const faultMailChoiceSchema = z.object({ wantsFaultMail: flag });

export const faultMailSettingsSchema = faultMailChoiceSchema.extend({ hasMailServer: z.boolean() });
