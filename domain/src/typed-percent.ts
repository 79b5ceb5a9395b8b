import { marksOf, withLatinDigits } from './money.ts';

const WHOLE_AND_FRACTION = /^(\d*)(?:([.,])(\d*))?$/;

/**
 * Reads a percentage as a person types it, or gives null. `1,250` could be a thousand and more, so
 * it is taken only where the locale writes decimals that way.
 */
export function parsePercent(typed: string, locale?: string): number | null {
  const text = withLatinDigits(typed).trim().replace(/\s*%$/, '');
  const [, whole = '', mark, fraction = ''] = WHOLE_AND_FRACTION.exec(text) ?? [];
  if (whole + fraction === '') return null;
  if (fraction.length === 3 && mark !== marksOf(locale).decimal) return null;
  return Number(`${whole}.${fraction}`);
}

export function percentForEditing(percent: number, locale?: string): string {
  return String(percent).replace('.', marksOf(locale).decimal);
}
