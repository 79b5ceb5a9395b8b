import type { ImportKind } from '@tracking/domain/import/fields';
import { MAX_IMPORT_BYTES } from '@tracking/domain/schemas/import-upload';
import { errors } from '../../../errors.ts';
import { sheetWithTheList } from './choose-sheet.ts';
import type { FileRow } from './file-rows.ts';
import { readSheet } from './read-sheet.ts';
import { readTextFile } from './read-text-file.ts';
import { openWorkbook } from './workbook.ts';

const ZIP_START = 'PK\x03\x04';

/** By their first bytes, since a file's name often says something else. */
const OTHER_FILES = [
  { starts: ['\xd0\xcf\x11\xe0'], what: 'an old Excel workbook (.xls), or one with a password' },
  { starts: ['%PDF-'], what: 'a PDF' },
  { starts: ['\x89PNG', '\xff\xd8\xff', 'GIF8'], what: 'a picture' },
  { starts: ['\x1f\x8b', 'PK\x05\x06'], what: 'a compressed archive' },
  { starts: ['<?xml', '<html', '<HTML', '<!DOC', '<!doc', '<table'], what: 'a web page or XML' },
  { starts: ['{"', '[{', '{\n', '[\n', '{\r', '[\r'], what: 'JSON' },
];

export interface FileContent {
  sheets: string[];
  sheet: string | null;
  rows: FileRow[];
  /** Of a text file. */
  delimiter?: string;
}

export async function readFile(
  file: Uint8Array,
  {
    kind,
    encoding,
    sheet: sheetName,
  }: { kind: ImportKind; encoding: string; sheet: string | null },
): Promise<FileContent> {
  if (file.length > MAX_IMPORT_BYTES) {
    const megabytes = MAX_IMPORT_BYTES / 1024 / 1024;
    throw errors.invalid({ file: `This is over ${megabytes} MB. Split it into smaller files.` });
  }

  const start = String.fromCharCode(...file.subarray(0, 8));
  const other = OTHER_FILES.find(({ starts }) => starts.some((bytes) => start.startsWith(bytes)));
  if (other) {
    throw errors.invalid({ file: `This is ${other.what}. Save the list as .xlsx or CSV.` });
  }
  if (!start.startsWith(ZIP_START)) {
    return { sheets: [], sheet: null, ...(await readTextFile(file, encoding, kind)) };
  }

  const workbook = await openWorkbook(file);
  const sheet =
    sheetName === null
      ? await sheetWithTheList(workbook, kind)
      : workbook.sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw errors.invalid({ sheet: 'The workbook has no such sheet.' });

  const sheets = workbook.sheets.map(({ name }) => name);
  return { sheets, sheet: sheet.name, rows: await readSheet(workbook, sheet) };
}
