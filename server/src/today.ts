import type { Identity } from '@tracking/domain/schemas/auth';
import { dateIn, type CalendarDate } from '@tracking/domain/time';
import type { Services } from './services.ts';

/** The date in the caller's company's time zone. */
export function todayFor({ company }: Identity, { clock }: Pick<Services, 'clock'>): CalendarDate {
  return dateIn(company.timeZone, clock.now());
}
