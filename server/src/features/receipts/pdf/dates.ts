import type { Instant } from '@tracking/domain/time';

/** The documents are in English, whatever the server's own locale is. */
export const LOCALE = 'en-US';

export interface Dates {
  day: (instant: Instant) => string;
  /** With its zone, since the reader may be in another. */
  time: (instant: Instant) => string;
}

export function datesIn(timeZone: string): Dates {
  const day = new Intl.DateTimeFormat(LOCALE, { timeZone, dateStyle: 'medium' });
  const clock = { hour: 'numeric', minute: '2-digit', timeZoneName: 'short' } as const;
  const time = new Intl.DateTimeFormat(LOCALE, { timeZone, ...clock });
  return {
    day: (instant) => day.format(new Date(instant)),
    time: (instant) => time.format(new Date(instant)),
  };
}
