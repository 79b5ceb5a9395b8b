import { calendarDate } from '@tracking/domain/schemas/fields';
import type { DateRange } from '@tracking/domain/schemas/history';
import { z } from 'zod';
import { useUrlState } from '../../store/use-url-state.ts';

export type HistorySubject = { accountId: string } | { locationId: string };

export const dateViewSchema = z.object({
  from: calendarDate.optional().catch(undefined),
  to: calendarDate.optional().catch(undefined),
});

/** The range of dates that the URL holds. */
export function useDates(): DateRange {
  return useUrlState(dateViewSchema).view;
}
