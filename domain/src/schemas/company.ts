import { z } from 'zod';
import { CURRENCY_CODES } from '../money.ts';
import { isTimeZone } from '../time.ts';
import { numberBetween, optionalText, requiredText, text, version, wholeNumber } from './fields.ts';

export const MAX_TERMS_LENGTH = 20_000;
const LONGEST_LINK = 2000;
const NOT_A_LINK = 'Enter a link that starts with https://, with no space or login in it.';

const distanceUnit = z.enum(['km', 'mi'], 'Choose km or mi.');

export const companySchema = z.object({
  id: z.guid(),
  version: z.int(),
  name: z.string(),
  scanIntervalDays: z.int(),
  radiusMeters: z.int(),
  distanceUnit,
  currency: z.string(),
  timeZone: z.string(),
  targetReturnPercent: z.number(),
  /** Plain text, which a customer reads before signing a receipt. */
  loanTerms: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type Company = z.output<typeof companySchema>;

/** Where the company's members get the phone app. */
export const installLinksSchema = z.object({
  iosInstallUrl: z.string().nullable(),
  androidInstallUrl: z.string().nullable(),
});

export const settingsSchema = companySchema.extend({
  ...installLinksSchema.shape,
  currencyIsFixed: z.boolean(),
});
export type Settings = z.output<typeof settingsSchema>;

export const companyFields = z.object({
  name: requiredText(200),
  scanIntervalDays: wholeNumber(1, 3650),
  radiusMeters: wholeNumber(1, 100_000),
  distanceUnit,
  currency: z.enum(CURRENCY_CODES, 'Choose a currency that has cents, such as USD or EUR.'),
  timeZone: requiredText(100).refine(isTimeZone, 'Choose a time zone such as America/Chicago.'),
  targetReturnPercent: numberBetween(0, 100_000),
});

const installLink = optionalText(LONGEST_LINK).pipe(webLink(LONGEST_LINK).nullable());

export const settingsFields = companyFields.extend({
  iosInstallUrl: installLink,
  androidInstallUrl: installLink,
  loanTerms: optionalText(MAX_TERMS_LENGTH),
});

export const companyEditSchema = settingsFields.partial().extend({ version });
export type CompanyEdit = z.output<typeof companyEditSchema>;

/** Safe to put in a page: it runs no script, and no login before its host disguises where it leads. */
export function webLink(maxLength: number): z.ZodType<string, string> {
  return text(maxLength)
    .regex(/^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i, NOT_A_LINK)
    .pipe(z.url(NOT_A_LINK));
}
