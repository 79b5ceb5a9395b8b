import type { CalendarDate } from './time.ts';

export const AGREEMENT_FIELDS = [
  'agreementNumber',
  'agreementStartsOn',
  'agreementEndsOn',
  'monthlyMinimumCents',
] as const;

export const ENDS_BEFORE_START = 'The agreement cannot end before it starts.';

interface AgreementDates {
  agreementStartsOn?: CalendarDate | null;
  agreementEndsOn?: CalendarDate | null;
}

export function endsBeforeStart({ agreementStartsOn, agreementEndsOn }: AgreementDates): boolean {
  if (!agreementStartsOn || !agreementEndsOn) return false;
  return agreementEndsOn < agreementStartsOn;
}
