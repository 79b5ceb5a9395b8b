import { DAY_MS } from '@tracking/domain/time';
import { decimalOfCents, type Column, type ColumnType } from './columns.ts';
import { STYLE_OF } from './xlsx-parts.ts';

export interface Cell {
  type: ColumnType;
  value: string | number | null | undefined;
  /** Its type's own, unless given. */
  style?: keyof typeof STYLE_OF;
}

const DAY_ZERO = Date.parse('1899-12-30');
/** Excel takes 1900 for a leap year, so spreadsheets count the days before this one differently. */
const FIRST_SURE_DATE = '1900-03-01';

// What XML cannot hold, or would change, and text that looks like the `_x000D_` written for it.
const NEEDS_CODE = /[^\P{Cc}\t\n]|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

export function headerCells<Row>(columns: Column<Row>[]): Cell[] {
  return columns.map(({ header, type }) => ({
    type: 'text',
    value: header,
    style: type === 'text' ? 'header' : 'figureHeader',
  }));
}

export function cellsOf<Row>(columns: Column<Row>[], row: Row): Cell[] {
  return columns.map(({ type, read }) => ({ type, value: read(row) }));
}

export function rowXml(cells: Cell[], rowNumber: number): string {
  const elements = cells.map((cell, index) => cellXml(`${lettersOf(index)}${rowNumber}`, cell));
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function cellXml(address: string, { type, value, style = type }: Cell): string {
  if (typeof value === 'number') {
    return numberCell(address, STYLE_OF[style], type === 'money' ? decimalOfCents(value) : value);
  }
  if (!value) return '';
  if (type === 'text') return textCell(address, STYLE_OF[style], value);
  if (value < FIRST_SURE_DATE) return textCell(address, STYLE_OF.text, value);

  const asIfInUtc = type === 'time' ? `${value.replace(' ', 'T')}Z` : value;
  return numberCell(address, STYLE_OF[style], (Date.parse(asIfInUtc) - DAY_ZERO) / DAY_MS);
}

function numberCell(address: string, style: number, digits: string | number): string {
  return `<c r="${address}" s="${style}"><v>${digits}</v></c>`;
}

/** A spreadsheet never runs a string cell, whatever it starts with. */
function textCell(address: string, style: number, text: string): string {
  const escaped = text
    .replace(NEEDS_CODE, codeOf)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
  const space = text.trim() === text ? '' : ' xml:space="preserve"';
  return `<c r="${address}" s="${style}" t="inlineStr"><is><t${space}>${escaped}</t></is></c>`;
}

function codeOf(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Column 0 is A, and column 26 is AA. */
function lettersOf(index: number): string {
  const last = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? last : lettersOf(Math.floor(index / 26) - 1) + last;
}
