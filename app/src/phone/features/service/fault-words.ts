import type { Asset } from '@tracking/domain/schemas/asset';
import { brokenSince, isUnderWarranty } from '@tracking/domain/service';
import type { CalendarDate, Instant } from '@tracking/domain/time';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { formatTimeAgo } from '../../../common/format-time.ts';

/** A mark that was made in a form names nobody. */
export function describeReport(asset: Asset, now: Instant): string {
  const when = formatTimeAgo(brokenSince(asset), now);
  const reporter = asset.fault?.reportedBy;
  return reporter ? `Reported by ${reporter}, ${when}` : `Marked ${when}`;
}

export function describeWarranty(asset: Asset, today: CalendarDate): string {
  if (!asset.warrantyEndsOn) return 'Warranty not known';
  const end = formatCalendarDate(asset.warrantyEndsOn);
  return isUnderWarranty(asset, today) ? `Under warranty until ${end}` : `Warranty ended ${end}`;
}
