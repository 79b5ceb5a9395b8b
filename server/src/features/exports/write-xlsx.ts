import { Zip, ZipDeflate } from 'fflate';
import type { Listing } from './table.ts';
import { partsAroundSheet, SHEET_PATH } from './xlsx-parts.ts';
import { writeSheet } from './xlsx-sheet.ts';

/**
 * A workbook of one sheet, zipped batch by batch. write-excel-file builds a whole sheet in one go,
 * which at 100,000 rows takes more memory than the server may, and holds up every scan.
 */
export async function* writeXlsx<Row>(
  sheetName: string,
  table: Listing<Row>,
): AsyncGenerator<Uint8Array> {
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    zipped.push(chunk);
  });

  function addFile(path: string): ZipDeflate {
    const file = new ZipDeflate(path, { level: 1 });
    zip.add(file);
    return file;
  }

  for (const [path, xml] of Object.entries(partsAroundSheet(sheetName))) {
    addFile(path).push(Buffer.from(xml), true);
  }

  const sheet = addFile(SHEET_PATH);
  for await (const xml of writeSheet(table)) {
    sheet.push(Buffer.from(xml));
    yield* zipped.splice(0);
  }
  sheet.push(new Uint8Array(), true);
  zip.end();
  yield* zipped;
}
