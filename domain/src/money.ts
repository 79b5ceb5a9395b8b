import { dinero, toDecimal } from 'dinero.js';
import * as currencies from 'dinero.js/currencies';
import { numberFormat } from './formats.ts';

/** Money is whole cents, so a company's currency is one that has hundredths. */
export const CURRENCY_CODES: string[] = Object.values(currencies)
  .filter((currency) => currency.base === 10 && currency.exponent === 2)
  .map((currency) => currency.code);

/** Without a locale, the device's own is used. */
export function formatMoney(cents: number, currencyCode: string, locale?: string): string {
  const amount = dinero({ amount: cents, currency: { code: currencyCode, base: 10, exponent: 2 } });
  const format = numberFormat(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: 2,
  });
  return format.format(Number(toDecimal(amount)));
}

/** For a headline sum: "$1,250". */
export function formatWholeMoney(cents: number, currency: string, locale?: string): string {
  const format = numberFormat(locale, { style: 'currency', currency, maximumFractionDigits: 0 });
  return format.format(cents / 100);
}

export type ParsedMoney = { cents: number } | { problem: string };

const CURRENCY_SIGN = /^(?!¢)\p{Sc}|(?!¢)\p{Sc}$/u;
const WHOLE_AND_FRACTION = /^(.*?)(?:([.,])(\d{0,2}))?$/;
// One kind of mark, between threes or, as in India, between twos and a last three.
const GROUPED_DIGITS = /^[1-9]\d{0,2}([.,'’\s])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;
const THOUSANDS_OR_DECIMALS = /^\d+([.,])\d{3}$/;

/**
 * Reads an amount as a person types it. `1.249,50` and `1,249.50` each have one meaning anywhere.
 * `1,249` is taken only where the locale separates thousands that way: nothing is guessed or rounded.
 */
export function parseMoney(typed: string, locale?: string): ParsedMoney {
  const text = withLatinDigits(typed).trim().replace(CURRENCY_SIGN, '').trim();
  if (/^[-−]/.test(text)) return { problem: 'The amount cannot be negative.' };

  const [, whole = '', decimalMark, fraction = ''] = WHOLE_AND_FRACTION.exec(text) ?? [];
  const groupMark = GROUPED_DIGITS.exec(whole)?.[1];
  const isGrouped = groupMark !== undefined && groupMark !== decimalMark;
  if (!isGrouped && !/^\d+$/.test(whole + fraction)) {
    return { problem: `Enter an amount such as ${moneyForEditing(124_950, locale)}.` };
  }

  const digits = whole.replace(/\D/g, '');
  if (THOUSANDS_OR_DECIMALS.test(text) && groupMark !== marksOf(locale).group) {
    return { problem: `This can be read two ways. Type ${digits}, or use at most two decimals.` };
  }

  const cents = Number(digits + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents) ? { cents } : { problem: 'This amount is too large.' };
}

/** With no thousands marks, which adding or deleting a digit would leave in the wrong place. */
export function moneyForEditing(cents: number, locale?: string): string {
  const digits = String(cents).padStart(3, '0');
  return digits.slice(0, -2) + marksOf(locale).decimal + digits.slice(-2);
}

/** Read off a sample, since the phone has no `formatToParts`. */
export function marksOf(locale: string | undefined): { group: string; decimal: string } {
  const sample = withLatinDigits((12_345.6).toLocaleString(locale));
  const [, group = ',', decimal = '.'] = /12(\D?)345(\D)6/.exec(sample) ?? [];
  return { group, decimal };
}

/** The full-width forms of `, - . /` and of the ten digits. */
const FULL_WIDTH_DIGITS_AND_MARKS = /[\uff0c-\uff19]/g;

/** Arabic, Persian, Japanese and Chinese keyboards type digits and marks of their own. */
export function withLatinDigits(text: string): string {
  // Both Arabic runs of ten digits start at a multiple of 16.
  return text
    .replace(FULL_WIDTH_DIGITS_AND_MARKS, (character) => character.normalize('NFKC'))
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',');
}
