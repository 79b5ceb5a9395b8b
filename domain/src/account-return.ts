import { formatPercent, roundShortOf } from './percent.ts';

export interface Earnings {
  annualRevenueCents: number | null;
  /** The sum of the costs that are known. */
  loanedValueCents: number;
}

/** Not rounded. Null is "n/a": the revenue is unknown, or there is no value to earn it on. */
export function returnPercentOf({ annualRevenueCents, loanedValueCents }: Earnings): number | null {
  if (annualRevenueCents === null || loanedValueCents === 0) return null;
  return (annualRevenueCents * 100) / loanedValueCents;
}

/**
 * The least further revenue that meets the target. An account that lacks any is under-performing.
 * Null where the return is.
 */
export function shortfallCentsOf(
  { annualRevenueCents, loanedValueCents }: Earnings,
  targetPercent: number,
): number | null {
  if (annualRevenueCents === null || loanedValueCents === 0) return null;

  // In integers, since floating point makes 1.1% of 30.00 a little more than 0.33.
  const { numerator, denominator } = fractionOf(targetPercent);
  const neededCents = divideRoundingUp(BigInt(loanedValueCents) * numerator, 100n * denominator);
  return Math.max(0, Number(neededCents) - annualRevenueCents);
}

interface ReturnFigures {
  returnPercent: number | null;
  lackingCostCount: number;
}

/** With a year's service cost taken off the revenue. A job with no cost makes it an upper limit. */
export function returnAfterService(
  {
    annualRevenueCents,
    loanedValueCents,
    lackingCostCount,
  }: Earnings & { lackingCostCount: number },
  service: { costCents: number; lackingCostCount: number },
): ReturnFigures {
  const netCents = annualRevenueCents === null ? null : annualRevenueCents - service.costCents;
  return {
    returnPercent: returnPercentOf({ annualRevenueCents: netCents, loanedValueCents }),
    lackingCostCount: lackingCostCount + service.lackingCostCount,
  };
}

/** To one decimal. Where costs are unknown it is an upper limit, and so is rounded up. */
export function shownReturnPercent(
  { returnPercent, lackingCostCount }: ReturnFigures,
  targetPercent: number,
): number | null {
  if (returnPercent === null) return null;
  if (lackingCostCount > 0) return Math.ceil(returnPercent * 10) / 10;
  return roundShortOf(targetPercent, returnPercent);
}

/** The return in the words that every screen shows. */
export function describeReturn(
  figures: ReturnFigures,
  targetPercent: number,
  locale?: string,
): string {
  const percent = shownReturnPercent(figures, targetPercent);
  if (percent === null) return 'n/a';

  const words = formatPercent(percent, locale);
  return figures.lackingCostCount > 0 ? `at most ${words}` : words;
}

/** The number as it is written in decimals: 12.3 is 123/10. */
function fractionOf(value: number): { numerator: bigint; denominator: bigint } {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const decimals = digits.length - 1 - Number(exponent);
  if (decimals < 0) return { numerator: BigInt(value), denominator: 1n };
  return { numerator: BigInt(digits), denominator: 10n ** BigInt(decimals) };
}

function divideRoundingUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}
