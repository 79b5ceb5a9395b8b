import { calendarDate } from '@tracking/domain/schemas/fields';
import {
  taxAssetFilterSchema,
  taxAssetSortSchema,
  yearQuerySchema,
} from '@tracking/domain/schemas/tax';
import { paidAssetFilterSchema } from '@tracking/domain/schemas/tax-balance';
import { yearOf, type CalendarDate } from '@tracking/domain/time';
import { z } from 'zod';
import { hrefOf, useUrlState } from '../../store/use-url-state.ts';
import { useToday } from '../../store/use-today.ts';
import { MAX_SEARCH_LENGTH } from '../../ui/search-field.tsx';

export const PART_NAMES = {
  'roll-forward': 'Roll-forward',
  depreciation: 'Depreciation',
  disposals: 'Disposals',
  'use-tax': 'Use tax',
  payments: 'Payments',
  property: 'Property tax',
  rates: 'Rates',
  differences: 'Since filing',
  missing: 'What is missing',
};
export type Part = keyof typeof PART_NAMES;

export const gapSchema = z.enum([
  'lacksCost',
  'lacksDate',
  'lacksLife',
  'lacksProceeds',
  'locationsWithoutRate',
]);
export type Gap = z.output<typeof gapSchema>;
export type AssetGap = Exclude<Gap, 'locationsWithoutRate'>;

const placeParam = z.string().max(100).optional().catch(undefined);

export const taxViewSchema = z.object({
  year: z
    .string()
    .refine((year) => yearQuerySchema.safeParse({ year }).success)
    .optional()
    .catch(undefined),
  part: z.enum(Object.keys(PART_NAMES) as Part[]).catch('roll-forward'),
  /** The date of the property-tax listing. */
  date: calendarDate.optional().catch(undefined),
  gap: gapSchema.optional().catch(undefined),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  category: taxAssetFilterSchema.shape.category.catch(undefined),
  locationId: z.guid().optional().catch(undefined),
  /** Use tax and property are listed by location, unless this asks for their subtotals. */
  by: z.literal('jurisdiction').optional().catch(undefined),
  state: placeParam,
  county: placeParam,
  city: placeParam,
  only: paidAssetFilterSchema.shape.only.catch(undefined),
  sort: taxAssetSortSchema.optional().catch(undefined),
});
export type TaxView = z.output<typeof taxViewSchema>;

/** The URL of a part of the same report, without this part's search, filter and sort. */
export function usePartHref(): (part: Part, filter?: Partial<TaxView>) => string {
  const { year, date } = useUrlState(taxViewSchema).view;
  return (part, filter) => hrefOf('/tax', { year, part, date, ...filter });
}

/** The chosen date. By default the year's last day, or today for the current year. */
export function useListingDate(year: number): CalendarDate {
  const { view } = useUrlState(taxViewSchema);
  const today = useToday();
  return view.date ?? (year === yearOf(today) ? today : `${year}-12-31`);
}
