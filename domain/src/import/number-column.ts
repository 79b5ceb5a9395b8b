import { isNumberCell, roundTo15Digits, textOf } from './cell.ts';
import { chooseFormat, type TextReader } from './choose-format.ts';
import { meansUnknown, UNANSWERED, type CellReader, type Column, type Reading } from './column.ts';
import { decimalFormats, parseAmount, parsePlainNumber } from './number-text.ts';

/** No tax is as high as 30%, so a column with a figure above this does not hold fractions. */
const HIGHEST_RATE_AS_FRACTION = 0.3;

export function degreesReader(column: Column): CellReader {
  return numberReader(column, /°$/, 'Give degrees as a number, such as -73.9857.');
}

export function yearsReader(column: Column): CellReader {
  if (!/month/i.test(column.header)) {
    return numberReader(column, /(?:years?|yrs?|y)$/i, 'Give a number of years, such as 5.');
  }
  const readMonths = numberReader(column, /months?$/i, 'Give a number of months, such as 60.');
  return (cell) => scaled(readMonths(cell), 1 / 12);
}

export function rateReader(column: Column): CellReader {
  const read = numberReader(column, /%$/, 'Give a percentage, such as 8.875.');
  const saysPercent = [column.header, ...column.cells].some((cell) => textOf(cell).includes('%'));
  if (saysPercent) return read;

  const highest = column.cells.reduce((most, cell) => Math.max(most, numberIn(read(cell)) ?? 0), 0);
  if (highest === 0 || highest > HIGHEST_RATE_AS_FRACTION) return read;

  const answer = column.ask('scale', {
    message: `What does a use-tax rate of ${highest} mean? The whole column will be read that way.`,
    options: [
      { value: 'fraction', label: `${roundTo15Digits(highest * 100)}%` },
      { value: 'percent', label: `${highest}%` },
    ],
  });
  if (answer === null) return (cell) => (numberIn(read(cell)) ? UNANSWERED : read(cell));
  return answer === 'fraction' ? (cell) => scaled(read(cell), 100) : read;
}

/** Of an extra field, which may count anything, money too. */
export function quantityReader(column: Column): CellReader {
  const readText = chooseFormat(column, {
    formats: decimalFormats(parseAmount),
    spell: String,
    advice: 'Give a number in plain digits, such as 1249.5.',
  });
  return readingNumbersWith(readText);
}

/** None of these figures reaches a thousand, so `8.875` and `8,875` each have one meaning. */
function numberReader(column: Column, unit: RegExp, advice: string): CellReader {
  const readText = chooseFormat(column, {
    formats: decimalFormats((text, mark) => parsePlainNumber(text.replace(unit, '').trim(), mark)),
    spell: String,
    advice,
  });
  return readingNumbersWith(readText);
}

function readingNumbersWith(readText: TextReader<number>): CellReader {
  return (cell) => {
    if (isNumberCell(cell)) return { value: cell.value };
    const text = textOf(cell);
    return meansUnknown(text) ? null : readText(text);
  };
}

function numberIn(reading: Reading): number | null {
  return reading && 'value' in reading ? Number(reading.value) : null;
}

function scaled(reading: Reading, factor: number): Reading {
  const number = numberIn(reading);
  return number === null ? reading : { value: roundTo15Digits(number * factor) };
}
