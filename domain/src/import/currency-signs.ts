import * as currencies from 'dinero.js/currencies';

const CODES = new Set<string>(Object.values(currencies).map((currency) => currency.code));
/** Codes that are also words or names, and so count only in capitals. */
const WORDS = new Set('all bam bob cop cup gel kgs mad mop pen ron rub sos top try'.split(' '));
const SIGN =
  /^(?:(?!¢)\p{Sc}|(?:[acrs]|us|ca|au|nz|hk|sg|mx|nt|usd|cad|aud)\$|(?:kr|s?fr|rs?|zł|kč|ft|lei)\.?)$/iu;

/** `$`, `US$`, `USD` or `kr.`, but not `k€` or `¢`, which change the amount. */
export function isCurrencySign(word: string): boolean {
  if (WORDS.has(word.toLowerCase())) return CODES.has(word);
  return SIGN.test(word) || CODES.has(word.toUpperCase());
}

/** The ways to write a currency, in capitals: `CAD`, `$`, `C$` and `CA$`. */
export function signsOf(currency: string): Set<string> {
  const sign = (0)
    .toLocaleString('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
    .replace(/[\d.\s]/g, '')
    .toUpperCase();
  const withCountry = [1, 2, 3].map((letters) => currency.slice(0, letters) + sign);
  return new Set([currency, sign, `${sign}.`, ...withCountry]);
}
