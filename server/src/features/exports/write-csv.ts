import { protectCell } from '@tracking/domain/spreadsheet-text';
import { decimalOfCents, type Column } from './columns.ts';
import { csvFile, csvLines } from './csv.ts';
import type { Listing } from './table.ts';

const allDigits = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 21,
});

export async function* writeCsv<Row>({ columns, rows }: Listing<Row>): AsyncGenerator<string> {
  yield csvFile([columns.map(({ header }) => header)]);
  for await (const batch of rows.batches()) {
    yield csvLines(batch.map((row) => columns.map((column) => cellOf(column, row))));
  }
}

function cellOf<Row>({ type, read }: Column<Row>, row: Row): string {
  const value = read(row) ?? '';
  if (typeof value === 'string') return protectCell(value);
  return type === 'money' ? decimalOfCents(value) : unambiguousNumber(value);
}

/** In much of the world `8.875` is a number in the thousands. `8.8750` is not. */
function unambiguousNumber(value: number): string {
  if (Number.isSafeInteger(value)) return String(value);
  const digits = allDigits.format(value);
  return /\.\d{3}$/.test(digits) ? `${digits}0` : digits;
}
