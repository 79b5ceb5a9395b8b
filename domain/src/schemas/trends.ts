import { z } from 'zod';

const dailySnapshotSchema = z.object({
  day: z.iso.date(),
  assetCount: z.int(),
  greenCount: z.int(),
  workingCount: z.int(),
  loanedValueCents: z.int(),
});
export type DailySnapshot = z.output<typeof dailySnapshotSchema>;

export const trendsSchema = z.object({
  /** Of the last year, oldest first. A day with no record is left out. */
  days: z.array(dailySnapshotSchema),
});
export type Trends = z.output<typeof trendsSchema>;
