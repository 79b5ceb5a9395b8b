import { z } from 'zod';
import { withoutZeroPoint } from '../distance.ts';
import {
  bothCoordinatesOrNone,
  calendarDate,
  chosenIdSchema,
  contactEmail,
  flag,
  id,
  latitude,
  longitude,
  numberBetween,
  optionalText,
  queryFlag,
  requiredText,
  text,
  version,
} from './fields.ts';
import { pageQuery } from './page.ts';
import { pinChangeSchema } from './pin.ts';
import { statusSchema } from './tracking.ts';

export const locationSchema = z.object({
  id: z.guid(),
  version: z.int(),
  /** Null for company storage. */
  accountId: z.guid().nullable(),
  name: z.string(),
  /** The street, or all of an address that was not given in parts. */
  address: z.string().nullable(),
  city: z.string().nullable(),
  county: z.string().nullable(),
  state: z.string().nullable(),
  postalCode: z.string().nullable(),
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  route: z.string().nullable(),
  notes: z.string().nullable(),
  isVehicle: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** Null when it never had a pin, or nothing is known of where its pin came from. */
  lastPinChange: pinChangeSchema.nullable(),
  /** The percentage in force today. Null when unset, and absent for all but administrators. */
  useTaxRate: z.number().nullable().optional(),
  active: z.boolean(),
});
export type Location = z.output<typeof locationSchema>;

/** Many accounts have a "Front counter", so screens show a location with its account's name. */
export const namedLocationSchema = locationSchema.extend({ accountName: z.string().nullable() });
export type NamedLocation = z.output<typeof namedLocationSchema>;

const useTaxRate = numberBetween(0, 100).refine(
  (rate) => Number(rate.toFixed(4)) === rate,
  'Use at most four decimals.',
);

/** Only a location's first rate may have no date. With one, it still stands for earlier time. */
export const datedRateSchema = z.object({ from: calendarDate.nullable(), useTaxRate });
export type DatedRate = z.output<typeof datedRateSchema>;

export const locationFieldsSchema = z.object({
  accountId: id.nullable().optional(),
  name: requiredText(200),
  address: optionalText(500).optional(),
  city: optionalText(100).optional(),
  county: optionalText(100).optional(),
  state: optionalText(100).optional(),
  postalCode: optionalText(20).optional(),
  contactName: optionalText(200).optional(),
  phone: optionalText(100).optional(),
  email: contactEmail.optional(),
  route: optionalText(100).optional(),
  notes: optionalText(2000).optional(),
  isVehicle: flag.optional(),
  lat: latitude.nullable().optional(),
  lng: longitude.nullable().optional(),
  useTaxRate: useTaxRate.nullable().optional(),
});
export type LocationFields = z.output<typeof locationFieldsSchema>;

export const newLocationSchema = locationFieldsSchema
  .extend(chosenIdSchema.shape)
  .check(bothCoordinatesOrNone)
  .overwrite(withoutZeroPoint);
export type NewLocation = z.output<typeof newLocationSchema>;

export const locationEditSchema = locationFieldsSchema
  .extend({
    active: flag,
    /** The day on which `useTaxRate` starts. Without it, the rate in force is corrected. */
    useTaxRateFrom: calendarDate,
  })
  .partial()
  .extend({ version })
  .check(bothCoordinatesOrNone)
  .refine((edit) => edit.useTaxRateFrom === undefined || typeof edit.useTaxRate === 'number', {
    path: ['useTaxRate'],
    error: 'Give the rate that starts on this date.',
  })
  .overwrite(withoutZeroPoint);
export type LocationEdit = z.output<typeof locationEditSchema>;

export const locationQuerySchema = pageQuery.extend({
  accountId: id.optional(),
  q: text(200).optional(),
  route: text(100).optional(),
  lacksRoute: queryFlag.optional(),
  active: queryFlag.optional(),
  storage: queryFlag.optional(),
  /** A vehicle needs no pin, so it is never missing one. */
  lacksPin: queryFlag.optional(),
});
export type LocationQuery = z.output<typeof locationQuerySchema>;

export const locationSortSchema = z.templateLiteral(
  [z.enum(['', '-']), z.enum(['name', 'account', 'route', 'assets', 'green', 'yellow', 'red'])],
  'Sort by name, account, route, assets, green, yellow or red. A minus in front reverses it.',
);
export type LocationSort = z.output<typeof locationSortSchema>;

export const countedLocationQuerySchema = locationQuerySchema.extend({
  /** Whether it holds an asset that is not green. */
  due: queryFlag.optional(),
  /** Whether anyone has scanned there within the scan interval. */
  visited: queryFlag.optional(),
  sort: locationSortSchema.default('account'),
});
export type CountedLocationQuery = z.output<typeof countedLocationQuerySchema>;

/** A location with the number of its assets that show each light. */
export const countedLocationSchema = namedLocationSchema.extend({
  counts: z.record(statusSchema, z.int()),
});
export type CountedLocation = z.output<typeof countedLocationSchema>;

export const routeNamesSchema = z.object({ routes: z.array(z.string()) });
export type RouteNames = z.output<typeof routeNamesSchema>;
