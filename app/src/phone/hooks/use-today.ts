import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { useSession, useSessionState } from './use-session.ts';

/** Today's date in the company's time zone. */
export function useToday(): CalendarDate {
  const { clock } = useSession().device;
  return useSessionState(({ company }) => dateIn(company.timeZone, clock.now()));
}
