import { z } from 'zod';
import { usefulLife } from './asset.ts';
import { requiredText, version, wholeNumber } from './fields.ts';

export const CATEGORY_ICONS = [
  'box',
  'coffee',
  'grinder',
  'cooler',
  'freezer',
  'drink',
  'water',
  'heater',
  'oven',
  'vending',
  'screen',
  'tool',
] as const;

const icon = z.enum(CATEGORY_ICONS, `Choose one of ${CATEGORY_ICONS.join(', ')}.`);
export type CategoryIcon = z.output<typeof icon>;

export const categorySchema = z.object({
  id: z.guid(),
  version: z.int(),
  name: z.string(),
  icon,
  /** What a new asset of this category gets when it is given none. */
  usefulLifeYears: z.int().nullable(),
  /** How often its machines on loan need maintenance. */
  serviceIntervalDays: z.int().nullable(),
  /** Since when it has had an interval, of whatever length. */
  serviceIntervalSetAt: z.iso.datetime().nullable(),
});
export type Category = z.output<typeof categorySchema>;

export const categoryListSchema = z.object({ items: z.array(categorySchema) });

export const categoryEditSchema = z
  .object({
    name: requiredText(100),
    icon,
    usefulLifeYears: usefulLife.nullable(),
    serviceIntervalDays: wholeNumber(1, 3650).nullable(),
  })
  .partial()
  .extend({ version });
export type CategoryEdit = z.output<typeof categoryEditSchema>;
