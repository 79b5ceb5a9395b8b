import { roundTo15Digits, type Cell } from '@tracking/domain/import/cell';
import { isCurrencySign } from '@tracking/domain/import/currency-signs';
import { DAY_MS } from '@tracking/domain/time';
import { format, getFormatFromId, getFormatInfo, isValidFormat, round } from 'numfmt';
import type { Archive } from './archive.ts';
import { SmallNumberCell } from './small-cells.ts';

/** A workbook stores a date, an amount and a code alike as a number. Its format tells them apart. */
export type NumberStyle = (stored: number) => Cell;

const GENERAL = 'General';
const DAY_ZERO = { from1900: Date.UTC(1899, 11, 30), from1904: Date.UTC(1904, 0, 1) };
/** Up to here a "date" is an empty formula, a time, or a bare year in a column of dates. */
const HIGHEST_NON_DATE = 2100;
const HIGHEST_DATE = 2_900_000;
/** As in Excel. */
const LONGEST_PATTERN = 255;

export const generalStyle: NumberStyle = numberStyle(GENERAL);

/** In the order that cells refer to them. */
export async function readNumberStyles(
  archive: Archive,
  path: string,
  countsFrom1904: boolean,
): Promise<NumberStyle[]> {
  const patterns = new Map<number, string>();
  const formatIds: number[] = [];
  // Other sections hold elements of the same names, which cells do not refer to.
  let section = '';
  await archive.readXml(path, {
    open: (element, { numFmtId = '0', formatCode = GENERAL }) => {
      if (element === 'numFmts' || element === 'cellXfs') section = element;
      if (section === 'numFmts' && element === 'numFmt') patterns.set(Number(numFmtId), formatCode);
      if (section === 'cellXfs' && element === 'xf') formatIds.push(Number(numFmtId));
    },
    close: (element) => {
      if (element === section) section = '';
    },
  });

  const dayZero = countsFrom1904 ? DAY_ZERO.from1904 : DAY_ZERO.from1900;
  const styles = new Map<number, NumberStyle>();
  for (const id of new Set(formatIds)) {
    styles.set(id, styleOf(patterns.get(id) ?? getFormatFromId(id), dayZero));
  }
  return formatIds.map((id) => styles.get(id) ?? generalStyle);
}

function styleOf(pattern: string, dayZero: number): NumberStyle {
  if (!pattern || pattern === GENERAL || pattern.length > LONGEST_PATTERN) return generalStyle;
  if (!isValidFormat(pattern)) return generalStyle;
  if (getFormatInfo(pattern).isDate) return dateStyle(dayZero);
  // "BR-"General shows the code BR-420, but would shorten a long one to BR-1.2E+11.
  return numberStyle(pattern.replace(/General/gi, '0'));
}

function dateStyle(dayZero: number): NumberStyle {
  return (days) => {
    if (days <= HIGHEST_NON_DATE || days > HIGHEST_DATE) return generalStyle(days);
    const midnight = new Date(dayZero + Math.floor(roundTo15Digits(days)) * DAY_MS);
    return { type: 'date', text: midnight.toISOString().slice(0, 10) };
  };
}

function numberStyle(pattern: string): NumberStyle {
  const { type, grouped, scale, isPercent, maxDecimals } = getFormatInfo(pattern);
  const isBare = ['general', 'text', 'scientific', 'fraction'].includes(type);
  const unit = isBare ? '' : format(pattern, 1).replace(/[\d\s.,]/g, '');
  const mayBeCode = !isBare && !grouped && scale === 1;
  const isMoney = isCurrencySign(unit);
  const isSignFirst = isMoney && format(pattern, 1).trim().startsWith(unit);

  /** So that a spreadsheet, and the import, read the rejected rows as the same amounts. */
  function showMoney(value: number): string {
    const figure = maxDecimals === 2 ? round(value, 2).toFixed(2) : `${value}`;
    return isSignFirst ? figure.replace(/^-?/, (minus) => minus + unit) : `${figure} ${unit}`;
  }

  function show(value: number): string {
    const isShownWhole = mayBeCode && value >= 0 && round(value, maxDecimals) === value;
    if (isShownWhole) return format(pattern, value).trim();
    return isMoney ? showMoney(value) : `${value} ${unit}`.trim();
  }

  const numberFormat = { unit, shownDecimals: maxDecimals, show };
  return (stored) => {
    const value = roundTo15Digits(isPercent ? stored * 100 : stored);
    return new SmallNumberCell(value, numberFormat);
  };
}
