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

/** The return in the words that every screen shows, to one decimal. */
export function describeReturn(
  { returnPercent, lackingCostCount }: { returnPercent: number | null; lackingCostCount: number },
  targetPercent: number,
  locale?: string,
): string {
  if (returnPercent === null) return 'n/a';

  const tenths = returnPercent * 10;
  if (lackingCostCount > 0) return `at most ${formatPercent(Math.ceil(tenths) / 10, locale)}`;
  return formatPercent(roundShortOf(targetPercent, returnPercent), locale);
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
