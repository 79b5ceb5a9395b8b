import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { SHEET_PATH } from '../src/features/exports/xlsx-parts.ts';
import type { Person } from './person.ts';

/** The rows of a CSV export, each with its cells by header. */
export async function csvRowsAt(admin: Person, path: string): Promise<Record<string, string>[]> {
  const file = await admin.get<string>(path);
  return Papa.parse<Record<string, string>>(file, { header: true, skipEmptyLines: true }).data;
}

/** The same of a workbook, as a library that did not write it reads them. */
export async function xlsxRowsAt(admin: Person, path: string): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readSheet(await admin.get<Buffer>(path));
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [String(header), cells[index]])),
  );
}

/** The rows under the header of a CSV with no line break in a cell, or of a workbook. No cell is read. */
export function countRows(file: string | Buffer): number {
  if (typeof file === 'string') return [...file.matchAll(/\r\n/g)].length - 1;
  const sheet = strFromU8(unzipSync(file)[SHEET_PATH] ?? new Uint8Array());
  return [...sheet.matchAll(/<\/row>/g)].length - 1;
}
