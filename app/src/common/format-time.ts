import { dateFormat } from '@tracking/domain/formats';
import { countOf } from '@tracking/domain/text';
import type { Instant } from '@tracking/domain/time';

/** Written out because the phone has no `Intl.RelativeTimeFormat`. */
export function formatTimeAgo(instant: Instant, now: Instant): string {
  const minutes = Math.floor((Date.parse(now) - Date.parse(instant)) / 60_000);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'just now';
  if (hours < 1) return `${minutes} min ago`;
  if (hours < 24) return `${hours} h ago`;
  return `${countOf(Math.floor(hours / 24), 'day')} ago`;
}

export function formatExactTime(instant: Instant, timeZone: string): string {
  const format = dateFormat(undefined, { timeZone, dateStyle: 'medium', timeStyle: 'short' });
  return format.format(new Date(instant));
}
