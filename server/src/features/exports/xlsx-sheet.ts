import type { Column, ColumnType } from './columns.ts';
import { decimalOfCents } from './decimal-of-cents.ts';
import type { Listing } from './table.ts';
import { SPREADSHEET_NAMESPACE, STYLE_OF, XML_DECLARATION } from './xlsx-parts.ts';
import { widthsXml } from './xlsx-widths.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAY_ZERO = Date.parse('1899-12-30');
/** Excel takes 1900 for a leap year, so spreadsheets count the days before this one differently. */
const FIRST_SURE_DATE = '1900-03-01';

// What XML cannot hold, or would change, and text that looks like the `_x000D_` written for it.
const NEEDS_CODE = /[^\P{Cc}\t\n]|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

/** The sheet's XML, piece by piece. Its header row stays in view. */
export async function* writeSheet<Row>({ columns, rows }: Listing<Row>): AsyncGenerator<string> {
  // The widths come before any row, so they go by the first batch.
  const batches = rows.batches();
  const first = await batches.next();
  const firstRows = first.done ? [] : first.value;
  yield `${XML_DECLARATION}
    <worksheet xmlns="${SPREADSHEET_NAMESPACE}">
      <sheetViews><sheetView workbookViewId="0">
        <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
      </sheetView></sheetViews>
      <cols>${widthsXml(columns, firstRows)}</cols>
      <sheetData><row r="1">${columns.map(headerCell).join('')}</row>`;
  yield rowsXml(columns, firstRows, 2);

  let nextRowNumber = 2 + firstRows.length;
  for await (const batch of batches) {
    yield rowsXml(columns, batch, nextRowNumber);
    nextRowNumber += batch.length;
  }
  yield '</sheetData></worksheet>';
}

function headerCell<Row>({ header, type }: Column<Row>, index: number): string {
  const style = type === 'text' ? STYLE_OF.header : STYLE_OF.figureHeader;
  return textCell(`${lettersOf(index)}1`, style, header);
}

function rowsXml<Row>(columns: Column<Row>[], rows: Row[], firstRowNumber: number): string {
  return rows.map((row, offset) => rowXml(columns, row, firstRowNumber + offset)).join('');
}

function rowXml<Row>(columns: Column<Row>[], row: Row, rowNumber: number): string {
  const cells = columns.map(({ type, read }, index) => {
    const value = read(row) ?? '';
    return value === '' ? '' : cellXml(`${lettersOf(index)}${rowNumber}`, type, value);
  });
  return `<row r="${rowNumber}">${cells.join('')}</row>`;
}

function cellXml(address: string, type: ColumnType, value: string | number): string {
  if (typeof value === 'number') {
    return numberCell(address, STYLE_OF[type], type === 'money' ? decimalOfCents(value) : value);
  }
  if (type === 'text' || value < FIRST_SURE_DATE) return textCell(address, STYLE_OF.text, value);

  const asIfInUtc = type === 'time' ? `${value.replace(' ', 'T')}Z` : value;
  return numberCell(address, STYLE_OF[type], (Date.parse(asIfInUtc) - DAY_ZERO) / DAY_MS);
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
