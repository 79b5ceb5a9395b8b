import { calendarDate } from '@tracking/domain/schemas/fields';
import type { CalendarDate } from '@tracking/domain/time';
import { z } from 'zod';

/** The answer to whether a changed rate is a correction, as a form holds it. */
export const rateChangeSchema = z.object({ rateChange: z.string(), rateFrom: z.string() });
export type RateChangeValues = z.output<typeof rateChangeSchema>;

export const UNANSWERED: RateChangeValues = { rateChange: '', rateFrom: '' };

/** The day on which the rate starts, or undefined for a correction. Refuses an unfinished answer. */
export function startOfRate(
  { rateChange, rateFrom }: RateChangeValues,
  context: z.RefinementCtx,
): CalendarDate | undefined {
  if (rateChange === '') {
    context.addIssue({ code: 'custom', path: ['rateChange'], message: 'Choose one of the two.' });
  }
  if (rateChange !== 'new') return undefined;
  if (!calendarDate.safeParse(rateFrom).success) {
    const message = 'Give the day on which the rate starts.';
    context.addIssue({ code: 'custom', path: ['rateFrom'], message });
  }
  return rateFrom;
}
