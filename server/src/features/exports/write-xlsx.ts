import { Zip, ZipDeflate } from 'fflate';
import { workbookParts, pathOfSheet, type Sheet } from './xlsx-parts.ts';

/**
 * A workbook, zipped batch by batch. write-excel-file builds a whole sheet in one go,
 * which at 100,000 rows takes more memory than the server may, and holds up every scan.
 */
export async function* writeXlsx(sheets: Sheet[]): AsyncGenerator<Uint8Array> {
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

  for (const [path, xml] of Object.entries(workbookParts(sheets))) {
    addFile(path).push(Buffer.from(xml), true);
  }

  for (const [index, sheet] of sheets.entries()) {
    const file = addFile(pathOfSheet(index));
    for await (const xml of sheet.xml) {
      file.push(Buffer.from(xml));
      yield* zipped.splice(0);
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* zipped;
}
