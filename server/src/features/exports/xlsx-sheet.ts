import { errors } from '../../errors.ts';
import type { Column } from './columns.ts';
import type { Listing } from './table.ts';
import { cellsOf, headerCells, rowXml, type Cell } from './xlsx-cells.ts';
import { SPREADSHEET_NAMESPACE, XML_DECLARATION, type Sheet } from './xlsx-parts.ts';
import { fixedWidthsXml, widthsXml } from './xlsx-widths.ts';

/** Excel opens 1,048,576 rows of a sheet, and the first is the header. */
const MOST_ROWS = 1_048_575;

// A sheet prints in landscape, one page wide, with its name (&A) and page numbers at the foot.
const SHEET_START = `${XML_DECLARATION}
  <worksheet xmlns="${SPREADSHEET_NAMESPACE}"><sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>`;
const SHEET_END = `<pageSetup orientation="landscape" fitToHeight="0"/>
  <headerFooter><oddFooter>&amp;L&amp;A&amp;RPage &amp;P of &amp;N</oddFooter></headerFooter>
  </worksheet>`;

/** Its header row stays in view. */
export function listingSheet<Row>(name: string, listing: Listing<Row>): Sheet {
  return { name, hasHeaderRow: true, xml: listingXml(listing) };
}

/** For a few rows that are laid out by hand. */
export function laidOutSheet(name: string, widths: number[], rows: Cell[][]): Sheet {
  const data = rows.map((cells, index) => rowXml(cells, index + 1)).join('');
  const body = `<cols>${fixedWidthsXml(widths)}</cols><sheetData>${data}</sheetData>`;
  return { name, hasHeaderRow: false, xml: [SHEET_START, body, SHEET_END] };
}

async function* listingXml<Row>({ columns, rows }: Listing<Row>): AsyncGenerator<string> {
  // The widths come before any row, so they go by the first batch.
  const batches = rows.batches();
  const first = await batches.next();
  const firstRows = first.done ? [] : first.value;
  yield `${SHEET_START}
    <sheetViews><sheetView workbookViewId="0">
      <pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>
    </sheetView></sheetViews>
    <cols>${widthsXml(columns, firstRows)}</cols>
    <sheetData>${rowXml(headerCells(columns), 1)}`;
  yield rowsXml(columns, firstRows, 0);

  let rowCount = firstRows.length;
  for await (const batch of batches) {
    if (rowCount + batch.length > MOST_ROWS) throw errors.tooManyForExcel(MOST_ROWS);
    yield rowsXml(columns, batch, rowCount);
    rowCount += batch.length;
  }
  yield `</sheetData>${SHEET_END}`;
}

function rowsXml<Row>(columns: Column<Row>[], rows: Row[], rowsBefore: number): string {
  const firstRowNumber = rowsBefore + 2;
  return rows.map((row, index) => rowXml(cellsOf(columns, row), firstRowNumber + index)).join('');
}
