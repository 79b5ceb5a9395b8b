import { dateIn, type CalendarDate } from '@tracking/domain/time';
import { useState } from 'react';
import { useIdentity } from './use-identity.ts';

/** Today in the company's time zone, not the browser's. It is fixed when the component mounts. */
export function useToday(): CalendarDate {
  const { company } = useIdentity();
  const [now] = useState(() => new Date().toISOString());
  return dateIn(company.timeZone, now);
}
