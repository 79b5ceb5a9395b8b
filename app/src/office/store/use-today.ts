import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { useState } from 'react';
import { useIdentity } from './use-identity.ts';

/** The date in the company's time zone, which the browser's may not be, when the form opened. */
export function useToday(): CalendarDate {
  const { company } = useIdentity();
  const [now] = useState(() => new Date().toISOString());
  return dateIn(company.timeZone, now);
}
