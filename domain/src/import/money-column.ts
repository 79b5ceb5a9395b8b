import type { Question } from '../schemas/import.ts';
import { isNumberCell, roundTo15Digits, textOf, type Cell } from './cell.ts';
import { chooseFormat } from './choose-format.ts';
import { meansUnknown, type CellReader, type Column, type Reading } from './column.ts';
import { signsOf } from './currency-signs.ts';
import { currencyOfHeader, headerKey } from './header-text.ts';
import { currencySignsIn, decimalFormats, parseAmount, signsAmong } from './number-text.ts';

/** Anything smaller is floating-point noise from a spreadsheet's formula. */
const SMALLEST_PART_OF_A_CENT = 0.0001;

export function moneyReader(column: Column): CellReader {
  const centsPerUnit = headerKey(column.header).endsWith('cents') ? 1 : 100;
  const headerSign = currencyOfHeader(column.header);
  const refusedSigns = refusedCurrencySigns(column, headerSign);
  const readText = chooseFormat(column, {
    formats: decimalFormats(parseAmount),
    spell: (amount) => (Number.isInteger(amount) ? `${amount}` : `about ${amount.toFixed(2)}`),
    advice: 'Give an amount in plain digits, such as 1249.50.',
  });

  return (cell) => {
    if (meansUnknown(textOf(cell))) return null;
    const refused = refusedSigns.find(
      (sign) => sign === headerSign || signsIn(cell).includes(sign),
    );
    if (refused) return { problem: `This is in ${refused}. Give it in ${column.currency}.` };

    if (isNumberCell(cell)) {
      const cents = roundTo15Digits(cell.value * centsPerUnit);
      // A formula's 33.333… that is shown as 33.33 is 33.33 to whoever keeps the list.
      const isShownToTheCent = centsPerUnit === 100 && cell.shownDecimals === 2;
      return isShownToTheCent ? { value: Math.round(cents) } : wholeCents(cents);
    }
    const amount = readText(textOf(cell));
    return 'value' in amount ? wholeCents(roundTo15Digits(amount.value * centsPerUnit)) : amount;
  };
}

function wholeCents(cents: number): Reading {
  const value = Math.round(cents);
  if (Math.abs(cents - value) < SMALLEST_PART_OF_A_CENT) return { value };
  return { problem: 'This has a fraction of a cent. Round it to whole cents.' };
}

/** Asks what to do about the signs of currencies other than the company's. */
function refusedCurrencySigns(column: Column, headerSign: string | null): string[] {
  const { currency, label } = column;
  const ownSigns = signsOf(currency);
  const signs = new Set([...new Set(column.cells)].flatMap(signsIn));
  if (headerSign) signs.add(headerSign);
  const foreignSigns = [...signs].filter((sign) => !ownSigns.has(sign.toUpperCase()));
  if (foreignSigns.length === 0) return [];

  const answer = column.ask('currency', {
    message: `"${label}" has amounts in ${foreignSigns.join(' and ')}, but your company counts in ${currency}. Nothing is converted.`,
    options: otherCurrencyOptions(currency),
  });
  return answer === 'reject' ? foreignSigns : [];
}

export function otherCurrencyOptions(ownCurrency: string): Question['options'] {
  return [
    { value: 'keep', label: `Take the same figures as ${ownCurrency}` },
    { value: 'reject', label: 'Reject those rows' },
  ];
}

function signsIn(cell: Cell): string[] {
  if (typeof cell === 'string') return currencySignsIn(cell);
  return cell.type === 'number' ? signsAmong(cell.unit) : [];
}
