import { z } from 'zod';
import { dateRange, datesInOrder } from './history.ts';
import { pageQuery } from './page.ts';
import { serviceCostSchema } from './service.ts';

/** How the machines of one make and model fared in a period. */
export const modelFiguresSchema = serviceCostSchema.extend({
  id: z.string(),
  /** Spellings that differ only in case are one, named by the commonest. */
  make: z.string().nullable(),
  model: z.string().nullable(),
  /** Those that the company held at any time in the period. */
  machineCount: z.int(),
  /** How many of them have been sold or written off by now. */
  goneCount: z.int(),
  /** The faults that began in the period. */
  faultCount: z.int(),
  faultsPerMachine: z.number(),
  /** The part of any fault that lies in the period, in days of 24 hours, to one decimal. */
  daysOutOfOrder: z.number(),
});
export type ModelFigures = z.output<typeof modelFiguresSchema>;

const modelColumn = z.enum(['faultsPerMachine', 'faults', 'days', 'cost', 'machines']);
export type ModelColumn = z.output<typeof modelColumn>;

export const modelSortSchema = z.templateLiteral(
  [z.enum(['', '-']), modelColumn],
  `Sort by one of ${modelColumn.options.join(', ')}.`,
);

export const modelQuerySchema = pageQuery
  .extend({ ...dateRange.shape, sort: modelSortSchema.default('-faultsPerMachine') })
  .check(datesInOrder);
export type ModelQuery = z.output<typeof modelQuerySchema>;
