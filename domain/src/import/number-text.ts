import { parseMoney, withLatinDigits } from '../money.ts';
import type { Format } from './choose-format.ts';
import { isCurrencySign } from './currency-signs.ts';

export type DecimalMark = '.' | ',';

const PLAIN_NUMBER = { '.': /^[-+]?(?:\d+|\d*\.\d+)$/, ',': /^[-+]?(?:\d+|\d*,\d+)$/ };
const SIGN_OR_WORD = /[\p{L}\p{Sc}]*\p{Sc}|\p{L}+\.?/gu;
const NEGATIVE = /^[-−]\s*(.+)$|^\((.+)\)$/;
// As in the Swiss 1'250.– and the German 1.250,-.
const DASH_FOR_NO_CENTS = /([.,])[-–—]{1,2}$/;
const LONGEST_AMOUNT = 60;

export function decimalFormats(
  parse: (text: string, mark: DecimalMark) => number | null,
): Format<number>[] {
  return [
    { id: 'decimal-point', label: 'Decimal point', parse: (text) => parse(text, '.') },
    { id: 'decimal-comma', label: 'Decimal comma', parse: (text) => parse(text, ',') },
  ];
}

/** A number with no thousands marks. */
export function parsePlainNumber(text: string, mark: DecimalMark): number | null {
  const plain = withLatinDigits(text).replace('−', '-');
  return PLAIN_NUMBER[mark].test(plain) ? Number(plain.replace(',', '.')) : null;
}

/** An amount of money, in whatever currency it names. */
export function parseAmount(text: string, mark: DecimalMark): number | null {
  if (text.length > LONGEST_AMOUNT) return null;
  if (PLAIN_NUMBER[mark].test(text)) return Number(text.replace(',', '.'));

  const figure = withLatinDigits(text)
    .replace(SIGN_OR_WORD, (word) => (isCurrencySign(word) ? ' ' : word))
    .trim();
  // The accounting format shows zero as "$ -". A dash alone is no amount.
  if (figure === '-') return text === '-' ? null : 0;

  const [, afterMinus, inBrackets] = NEGATIVE.exec(figure) ?? [];
  const negated = afterMinus ?? inBrackets;
  const amount = parseGroupedNumber(negated?.trim() ?? figure, mark);
  return amount && negated ? -amount : amount;
}

/** Of an amount. In any other text, such as "ASK BOB", a word is only a word. */
export function currencySignsIn(text: string): string[] {
  if (text.length > LONGEST_AMOUNT) return [];
  const signs = signsAmong(text);
  return signs.length > 0 && isAmount(text) ? signs : [];
}

export function signsAmong(words: string): string[] {
  return words.match(SIGN_OR_WORD)?.filter(isCurrencySign) ?? [];
}

function isAmount(text: string): boolean {
  return (parseAmount(text, '.') ?? parseAmount(text, ',')) !== null;
}

function parseGroupedNumber(text: string, mark: DecimalMark): number | null {
  const [whole = '', fraction = '', ...more] = text.replace(DASH_FOR_NO_CENTS, '$1').split(mark);
  if (more.length > 0 || /\D/.test(fraction) || whole + fraction === '') return null;
  if (!/\D/.test(whole)) return Number(`${whole}.${fraction}`);

  // With the decimals spelt out, thousands marks have one meaning in every locale.
  const grouped = parseMoney(`${whole}${mark}00`);
  return 'cents' in grouped ? Number(`${grouped.cents / 100}.${fraction}`) : null;
}
