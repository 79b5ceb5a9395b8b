import { countOf } from './text.ts';
import { wholeDaysBetween, type CalendarDate } from './time.ts';

export const AGREEMENT_FIELDS = [
  'agreementNumber',
  'agreementStartsOn',
  'agreementEndsOn',
  'monthlyMinimumCents',
] as const;
export type AgreementField = (typeof AGREEMENT_FIELDS)[number];

/** An agreement needs attention from this many days before its last day. */
export const AGREEMENT_NOTICE_DAYS = 30;

export const ENDS_BEFORE_START = 'The agreement cannot end before it starts.';

interface AgreementDates {
  agreementStartsOn?: CalendarDate | null;
  agreementEndsOn?: CalendarDate | null;
}

export function endsBeforeStart({ agreementStartsOn, agreementEndsOn }: AgreementDates): boolean {
  if (!agreementStartsOn || !agreementEndsOn) return false;
  return agreementEndsOn < agreementStartsOn;
}

/** Null while the end is further off than the notice. An agreement still holds on its last day. */
export function agreementNotice(
  endsOn: CalendarDate,
  today: CalendarDate,
): { hasEnded: boolean; words: string } | null {
  const daysLeft = wholeDaysBetween(today, endsOn);
  if (daysLeft > AGREEMENT_NOTICE_DAYS) return null;
  if (daysLeft < 0) return { hasEnded: true, words: `Ended ${countOf(-daysLeft, 'day')} ago` };
  const when = daysLeft === 0 ? 'today' : `in ${countOf(daysLeft, 'day')}`;
  return { hasEnded: false, words: `Ends ${when}` };
}
