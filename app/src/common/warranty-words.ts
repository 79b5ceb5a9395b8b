import type { Asset } from '@tracking/domain/schemas/asset';
import { isUnderWarranty } from '@tracking/domain/service';
import type { CalendarDate } from '@tracking/domain/time';
import { formatCalendarDate } from './calendar-date.ts';

export function describeWarranty(asset: Asset, today: CalendarDate): string {
  if (asset.warrantyEndsOn === null) return 'No warranty on record';
  const end = formatCalendarDate(asset.warrantyEndsOn);
  return isUnderWarranty(asset, today) ? `Under warranty until ${end}` : `Warranty ended ${end}`;
}
