import type { DayCount } from '@tracking/domain/schemas/day';
import type { CalendarDate } from '@tracking/domain/time';
import { hrefOf } from '../../store/use-url-state.ts';

/** With no `memberId`, the reader's own days. */
export function daysHref(memberId: string | undefined): string {
  return hrefOf('/days', { memberId });
}

/** The day's stops or, with `only`, the scans behind that count. */
export function dayHref(memberId: string | undefined, date: CalendarDate, only?: DayCount): string {
  return hrefOf(`/days/${date}`, { memberId, only });
}
