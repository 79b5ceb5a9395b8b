import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { pathOfSheet } from '../src/features/exports/xlsx-parts.ts';
import type { Person } from './person.ts';

/** The rows of a CSV export, each with its cells by header. */
export async function csvRowsAt(admin: Person, path: string): Promise<Record<string, string>[]> {
  const file = await admin.get<string>(path);
  return Papa.parse<Record<string, string>>(file, { header: true, skipEmptyLines: true }).data;
}

/** The same of a workbook, as a library that did not write it reads them. */
export async function xlsxRowsAt(admin: Person, path: string): Promise<Record<string, unknown>[]> {
  return rowsOfSheet(await admin.get<Buffer>(path), 1);
}

/** A sheet is given by its name, or by its place, from 1. */
export async function rowsOfSheet(
  workbook: Buffer,
  sheet: string | number,
): Promise<Record<string, unknown>[]> {
  const [headers = [], ...rows] = await readSheet(workbook, sheet);
  return rows.map((cells) =>
    Object.fromEntries(headers.map((header, index) => [String(header), cells[index]])),
  );
}

/** The rows under the header of a CSV with no line break in a cell, or of a workbook. No cell is read. */
export function countRows(file: string | Buffer, sheetIndex = 0): number {
  if (typeof file === 'string') return [...file.matchAll(/\r\n/g)].length - 1;
  const path = pathOfSheet(sheetIndex);
  const parts = unzipSync(file, { filter: ({ name }) => name === path });
  const sheet = strFromU8(parts[path] ?? new Uint8Array());
  return [...sheet.matchAll(/<\/row>/g)].length - 1;
}
