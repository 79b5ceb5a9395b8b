import { marksOf, moneyForEditing, parseMoney, withLatinDigits } from '@tracking/domain/money';
import { z } from 'zod';

/** A typed amount as cents. A blank one is unknown, which is not 0. */
export function typedMoney(locale?: string): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const amount = parseMoney(text, locale);
    if ('cents' in amount) return amount.cents;
    context.addIssue({ code: 'custom', message: amount.problem });
    return z.NEVER;
  });
}

/** Like `typedMoney`, for an amount that credits can make negative. */
export function typedSignedMoney(locale?: string): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const unsigned = text.trim().replace(/^[-−]/, '');
    const amount = parseMoney(unsigned, locale);
    if ('cents' in amount) return unsigned === text.trim() ? amount.cents : -amount.cents;
    context.addIssue({ code: 'custom', message: amount.problem });
    return z.NEVER;
  });
}

export function moneyText(cents: number | null | undefined, locale?: string): string {
  if (typeof cents !== 'number') return '';
  return (cents < 0 ? '-' : '') + moneyForEditing(Math.abs(cents), locale);
}

/** Anything but digits becomes NaN, for the field's own rule to refuse in its own words. */
export const typedWholeNumber = z.string().transform((typed) => {
  const text = typed.trim();
  if (text === '') return null;
  return /^\d+$/.test(text) ? Number(text) : NaN;
});

/** With the locale's decimal mark and no thousands marks. Anything else becomes NaN. */
export function typedNumber(typed: string, locale?: string): number | null {
  const text = withLatinDigits(typed)
    .trim()
    .replace(/^\u200e?[-−]/, '-');
  if (text === '') return null;
  const [whole = '', fraction = '', ...more] = text.split(marksOf(locale).decimal);
  const isNumber = more.length === 0 && /^-?\d+$/.test(whole + fraction) && !fraction.includes('-');
  return isNumber ? Number(`${whole}.${fraction}`) : NaN;
}
