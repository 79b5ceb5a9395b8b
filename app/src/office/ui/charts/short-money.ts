import { numberFormat } from '@tracking/domain/formats';

/** For a chart's axis: "$1.25K". */
export function formatShortMoney(cents: number, currency: string): string {
  const format = numberFormat(undefined, {
    style: 'currency',
    currency,
    notation: 'compact',
    maximumSignificantDigits: 3,
  });
  return format.format(cents / 100);
}
