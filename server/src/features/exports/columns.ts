import type { CalendarDate, Instant } from '@tracking/domain/time';

/** Null and undefined stand for "unknown", which is an empty cell. */
type ValueOf<Row, Value> = (row: Row) => Value | null | undefined;

export type ColumnType = 'text' | 'number' | 'money' | 'date' | 'time';

export interface Column<Row> {
  header: string;
  type: ColumnType;
  read: ValueOf<Row, string | number>;
}

export function text<Row>(header: string, read: ValueOf<Row, string>): Column<Row> {
  return { header, type: 'text', read };
}

export function yesOrNo<Row>(header: string, read: ValueOf<Row, boolean>): Column<Row> {
  return text(header, (row) => {
    const value = read(row) ?? null;
    if (value === null) return null;
    return value ? 'Yes' : 'No';
  });
}

export function number<Row>(header: string, read: ValueOf<Row, number>): Column<Row> {
  return { header, type: 'number', read };
}

export function money<Row>(header: string, readCents: ValueOf<Row, number>): Column<Row> {
  return { header, type: 'money', read: readCents };
}

export function date<Row>(header: string, read: ValueOf<Row, CalendarDate>): Column<Row> {
  return { header, type: 'date', read };
}

export function time<Row>(header: string, read: ValueOf<Row, Instant>): Column<Row> {
  return { header, type: 'time', read };
}

/** A cell has no time zone, so each time becomes the clock's reading there, and its header says so. */
export function inTimeZone<Row>(timeZone: string, columns: Column<Row>[]): Column<Row>[] {
  // Swedish writes `2025-01-31 17:05:00`, which spreadsheets read in any locale.
  const clock = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });

  return columns.map((column) => {
    if (column.type !== 'time') return column;
    return time(`${column.header} (${timeZone.replaceAll('_', ' ')})`, (row) => {
      const instant = column.read(row);
      return instant ? clock.format(new Date(instant)) : null;
    });
  });
}

/** 124950 gives `1249.50`. The point is put between the digits, so nothing can be rounded. */
export function decimalOfCents(cents: number): string {
  const sign = cents < 0 ? '-' : '';
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${sign}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}
