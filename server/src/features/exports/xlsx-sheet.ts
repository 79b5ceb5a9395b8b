import type { Column, ColumnType } from './columns.ts';
import { decimalOfCents } from './decimal-of-cents.ts';
import type { Table } from './table.ts';
import { SPREADSHEET_NAMESPACE, STYLE_OF, XML_DECLARATION } from './xlsx-parts.ts';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAY_ZERO = Date.parse('1899-12-30');
/** Excel takes 1900 for a leap year, so spreadsheets count the days before this one differently. */
const FIRST_SURE_DATE = '1900-03-01';

/** In characters. A figure or a date that does not fit its column shows as ####. */
const WIDTH_OF: Record<ColumnType, number> = {
  text: 22,
  number: 12,
  money: 16,
  date: 12,
  time: 18,
};

// What XML cannot hold, or would change, and text that looks like the `_x000D_` written for it.
const NEEDS_CODE = /[^\P{Cc}\t\n]|[\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

/** The sheet's XML, piece by piece. Its header row stays in view. */
export async function* writeSheet<Row>({ columns, rows }: Table<Row>): AsyncGenerator<string> {
  const headers = columns.map(({ header }, index) =>
    textCell(`${lettersOf(index)}1`, STYLE_OF.header, header),
  );
  yield `${XML_DECLARATION}
    <worksheet xmlns="${SPREADSHEET_NAMESPACE}">
      <sheetViews><sheetView workbookViewId="0">
        <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
      </sheetView></sheetViews>
      <cols>${columns.map(widthXml).join('')}</cols>
      <sheetData><row r="1">${headers.join('')}</row>`;

  let nextRowNumber = 2;
  for await (const batch of rows.batches()) {
    yield batch.map((row, offset) => rowXml(columns, row, nextRowNumber + offset)).join('');
    nextRowNumber += batch.length;
  }
  yield '</sheetData></worksheet>';
}

function widthXml<Row>({ header, type }: Column<Row>, index: number): string {
  const width = Math.max(WIDTH_OF[type], header.length + 2);
  return `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`;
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
