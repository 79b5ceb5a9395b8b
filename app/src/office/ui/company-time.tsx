import { dateIn, type Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../common/calendar-date.ts';
import { formatExactTime } from '../../common/format-time.ts';
import { useIdentity } from '../store/use-identity.ts';

interface CompanyTimeProps {
  instant: Instant;
  dateOnly?: boolean;
}

/** In the company's time zone, so that a row never seems to lie outside the dates asked for. */
export function CompanyTime({ instant, dateOnly = false }: CompanyTimeProps): ReactNode {
  const { timeZone } = useIdentity().company;
  const exactTime = formatExactTime(instant, timeZone);
  if (!dateOnly) return <time dateTime={instant}>{exactTime}</time>;

  return (
    <time dateTime={instant} title={exactTime}>
      {formatCalendarDate(dateIn(timeZone, instant))}
    </time>
  );
}
