import { dinero, toDecimal } from 'dinero.js';
import * as currencies from 'dinero.js/currencies';

/** Money is whole cents, so a company's currency is one that has hundredths. */
export const CURRENCY_CODES: string[] = Object.values(currencies)
  .filter((currency) => currency.base === 10 && currency.exponent === 2)
  .map((currency) => currency.code);

/** Without a locale, the device's own is used. */
export function formatMoney(cents: number, currencyCode: string, locale?: string): string {
  const amount = dinero({ amount: cents, currency: { code: currencyCode, base: 10, exponent: 2 } });
  return Number(toDecimal(amount)).toLocaleString(locale, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: 2,
  });
}
