import { z } from 'zod';
import { extraChangesSchema, extraValuesSchema } from './extra-field.ts';
import {
  calendarDate,
  cents,
  chosenIdSchema,
  contactEmail,
  flag,
  optionalText,
  queryFlag,
  requiredText,
  text,
  version,
} from './fields.ts';
import { pageQuery } from './page.ts';

export const accountSchema = z.object({
  id: z.guid(),
  version: z.int(),
  name: z.string(),
  customerNumber: z.string().nullable(),
  contactName: z.string().nullable(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  notes: z.string().nullable(),
  /** Only the fields that the member may see. */
  extra: extraValuesSchema,
  /** The figure in force. Null when unknown, and absent for a member who may not see revenue. */
  annualRevenueCents: z.int().nullable().optional(),
  /** How many months that comes from: under 12 makes it an estimate. Null when it was typed. */
  revenueMonthCount: z.int().nullable().optional(),
  agreementNumber: z.string().nullable(),
  agreementStartsOn: z.iso.date().nullable(),
  /** The last day on which the agreement holds. */
  agreementEndsOn: z.iso.date().nullable(),
  /** What the customer agreed to buy each month. Absent for a member who may not see revenue. */
  monthlyMinimumCents: z.int().nullable().optional(),
  active: z.boolean(),
});
export type Account = z.output<typeof accountSchema>;

export const MOST_REVENUE_CENTS = 1e13;

/** Credits can make it negative. */
export const revenueCents = z
  .int('Enter an amount in whole cents.')
  .min(-MOST_REVENUE_CENTS, 'This amount is too large.')
  .max(MOST_REVENUE_CENTS, 'This amount is too large.');

export const accountFieldsSchema = z.object({
  name: requiredText(200),
  customerNumber: optionalText(64).optional(),
  contactName: optionalText(200).optional(),
  phone: optionalText(100).optional(),
  email: contactEmail.optional(),
  notes: optionalText(2000).optional(),
  extra: extraChangesSchema.optional(),
  annualRevenueCents: cents(MOST_REVENUE_CENTS).nullable().optional(),
  agreementNumber: optionalText(64).optional(),
  agreementStartsOn: calendarDate.nullable().optional(),
  agreementEndsOn: calendarDate.nullable().optional(),
  monthlyMinimumCents: cents(MOST_REVENUE_CENTS).nullable().optional(),
});
export type AccountFields = z.output<typeof accountFieldsSchema>;

export const newAccountSchema = accountFieldsSchema.extend(chosenIdSchema.shape);
export type NewAccount = z.output<typeof newAccountSchema>;

export const accountEditSchema = accountFieldsSchema
  // A copy of an account may repeat a negative figure that came from its months.
  .extend({ active: flag, annualRevenueCents: revenueCents.nullable() })
  .partial()
  .extend({ version });
export type AccountEdit = z.output<typeof accountEditSchema>;

export const accountQuerySchema = pageQuery.extend({
  q: text(200).optional(),
  active: queryFlag.optional(),
});
export type AccountQuery = z.output<typeof accountQuerySchema>;
