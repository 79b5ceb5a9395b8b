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

export function formatExactTime(instant: Instant): string {
  return new Date(instant).toLocaleString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}
