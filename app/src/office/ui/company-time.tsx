import type { Instant } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { useIdentity } from '../store/use-identity.ts';

interface CompanyTimeProps {
  instant: Instant;
  dateOnly?: boolean;
}

/** In the company's time zone, so that a row never seems to lie outside the dates asked for. */
export function CompanyTime({ instant, dateOnly = false }: CompanyTimeProps): ReactNode {
  const { timeZone } = useIdentity().company;
  const time = new Date(instant);
  const date = time.toLocaleString(undefined, { timeZone, dateStyle: 'medium' });
  const exact = time.toLocaleString(undefined, {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });

  return (
    <time dateTime={instant} title={dateOnly ? exact : undefined}>
      {dateOnly ? date : exact}
    </time>
  );
}
