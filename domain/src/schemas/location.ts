import { z } from 'zod';
import {
  bothCoordinatesOrNone,
  flag,
  id,
  latitude,
  longitude,
  numberBetween,
  optionalText,
  requiredText,
  text,
  version,
} from './fields.ts';
import { pageQuery } from './page.ts';

export const locationSchema = z.object({
  id: z.guid(),
  version: z.int(),
  /** Null for company storage. */
  accountId: z.guid().nullable(),
  name: z.string(),
  address: z.string().nullable(),
  route: z.string().nullable(),
  notes: z.string().nullable(),
  isVehicle: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** A percentage. Null when unset, and absent for all but administrators. */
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

const locationFields = z.object({
  accountId: id.nullable().optional(),
  name: requiredText(200),
  address: optionalText(500).optional(),
  route: optionalText(100).optional(),
  notes: optionalText(2000).optional(),
  isVehicle: flag.optional(),
  lat: latitude.nullable().optional(),
  lng: longitude.nullable().optional(),
  useTaxRate: useTaxRate.nullable().optional(),
});

export const newLocationSchema = locationFields.check(bothCoordinatesOrNone);
export type NewLocation = z.output<typeof newLocationSchema>;

export const locationEditSchema = locationFields
  .extend({ active: flag })
  .partial()
  .extend({ version })
  .check(bothCoordinatesOrNone);
export type LocationEdit = z.output<typeof locationEditSchema>;

export const locationQuerySchema = pageQuery.extend({
  accountId: id.optional(),
  q: text(200).optional(),
});
export type LocationQuery = z.output<typeof locationQuerySchema>;
