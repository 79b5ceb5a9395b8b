import { z } from 'zod';
import { CURRENCY_CODES } from '../money.ts';
import { isTimeZone } from '../time.ts';
import { numberBetween, requiredText, version, wholeNumber } from './fields.ts';

export const companySchema = z.object({
  id: z.guid(),
  version: z.int(),
  name: z.string(),
  scanIntervalDays: z.int(),
  radiusMeters: z.int(),
  currency: z.string(),
  timeZone: z.string(),
  targetReturnPercent: z.number(),
  createdAt: z.iso.datetime(),
});
export type Company = z.output<typeof companySchema>;

export const settingsSchema = companySchema.extend({ currencyIsFixed: z.boolean() });
export type Settings = z.output<typeof settingsSchema>;

export const companyFields = z.object({
  name: requiredText(200),
  scanIntervalDays: wholeNumber(1, 3650),
  radiusMeters: wholeNumber(1, 100_000),
  currency: z.enum(CURRENCY_CODES, 'Choose a currency that has cents, such as USD or EUR.'),
  timeZone: requiredText(100).refine(isTimeZone, 'Choose a time zone such as America/Chicago.'),
  targetReturnPercent: numberBetween(0, 100_000),
});

export const companyEditSchema = companyFields.partial().extend({ version });
export type CompanyEdit = z.output<typeof companyEditSchema>;
