import { z } from 'zod';
import { assetSchema } from './asset.ts';
import { calendarDate, id, queryFlag } from './fields.ts';
import { pageQuery, type PageQuery } from './page.ts';

/** Days in the company's time zone. Both ends count, and either may be open. */
export const dateRange = z.object({ from: calendarDate.optional(), to: calendarDate.optional() });
export type DateRange = z.output<typeof dateRange>;

export const REVERSED_DATES = 'The last day is before the first.';

export function isReversed({ from, to }: DateRange): boolean {
  return from !== undefined && to !== undefined && to < from;
}

export const datesInOrder = z.refine<DateRange>((dates) => !isReversed(dates), {
  path: ['to'],
  error: REVERSED_DATES,
});

export const historyQuerySchema = pageQuery
  .extend({
    ...dateRange.shape,
    assetId: id.optional(),
    accountId: id.optional(),
    locationId: id.optional(),
  })
  .check(datesInOrder);
export type HistoryQuery = z.output<typeof historyQuerySchema>;
export type HistoryFilter = Omit<HistoryQuery, keyof PageQuery>;

export const stayQuerySchema = historyQuerySchema.safeExtend({ assumed: queryFlag.optional() });
export type StayQuery = z.output<typeof stayQuerySchema>;
export type StayFilter = Omit<StayQuery, keyof PageQuery>;

/** The unbroken time for which an asset was assigned to one location. */
export const staySchema = z.object({
  id: z.string(),
  assetId: z.guid(),
  assetName: z.string(),
  assetCode: z.string(),
  assetAddedAt: z.iso.datetime(),
  locationId: z.guid(),
  locationName: z.string(),
  accountId: z.guid().nullable(),
  accountName: z.string().nullable(),
  /** Null for a first stay with no install date. That is assumed before the asset was added. */
  movedInAt: z.iso.datetime().nullable(),
  /** It is the asset's first stay, and began on its install date. */
  beganWithInstall: z.boolean(),
  /** The move that began it, if that was entered at a desk and so can be redated or removed. */
  deskMoveId: z.string().nullable(),
  /** Nothing on record puts the asset there on the dates asked for, as it was added after them. */
  assumed: z.boolean(),
  /** A move ends a stay, or else a disposal does. With neither, the asset is still there. */
  movedOutAt: z.iso.datetime().nullable(),
  nextLocationId: z.guid().nullable(),
  nextLocationName: z.string().nullable(),
  nextAccountName: z.string().nullable(),
  disposedOn: assetSchema.shape.disposedOn,
  deleteReason: assetSchema.shape.deleteReason,
});
export type Stay = z.output<typeof staySchema>;

export const recordTypeSchema = z.enum(
  ['asset', 'account', 'location', 'route', 'category', 'field', 'member', 'company'],
  'Choose asset, account, location, route, category, field, member or company.',
);
export type RecordType = z.output<typeof recordTypeSchema>;

export const changeQuerySchema = pageQuery
  .extend({
    ...dateRange.shape,
    recordId: id.optional(),
    recordType: recordTypeSchema.optional(),
    memberId: id.optional(),
  })
  .check(datesInOrder);
export type ChangeQuery = z.output<typeof changeQuerySchema>;

const changeActionSchema = z.enum([
  'created',
  'edited',
  'deleted',
  'restored',
  'merged',
  'typedRevenue',
  'acceptedInvite',
  'renewedInvite',
  'setPassword',
  'dismissedTag',
  'voidedReceipt',
  'dismissedFind',
  'dismissedVisit',
  'issuedCodes',
  'filedYear',
  'reopenedYear',
  'backdatedMove',
  'redatedMove',
  'removedMove',
  'undidImport',
  'importedRevenue',
  'correctedLocation',
  'loggedService',
  'correctedService',
  'removedService',
  'removedFile',
  'addedTask',
  'changedTask',
  'closedTask',
  'cancelledTask',
  'reopenedTask',
  'failedTask',
]);
export type ChangeAction = z.output<typeof changeActionSchema>;

export const changeSchema = z.object({
  id: z.string(),
  changedAt: z.iso.datetime(),
  /** Null, like the name, when the server's operator made the change with a command. */
  memberId: z.guid().nullable(),
  memberName: z.string().nullable(),
  recordType: recordTypeSchema,
  recordId: z.guid(),
  action: changeActionSchema,
  /** The fields that changed, by their API names, or the action's details. An unset value is null. */
  fields: z.record(z.string(), z.object({ from: z.unknown(), to: z.unknown() })),
  /** The present name of the record, and of each record that a field points to, by id. */
  names: z.record(z.string(), z.string()),
});
export type LoggedChange = z.output<typeof changeSchema>;
