import type { Column, ColumnType } from './columns.ts';

/** In characters. A figure or a date that does not fit its column shows as ####. */
const LEAST_WIDTH_OF: Record<ColumnType, number> = {
  text: 12,
  number: 12,
  money: 16,
  date: 12,
  time: 18,
};
const WIDEST = 60;
const PADDING = 3;

/** Each column is as wide as its header and its text in these rows. */
export function widthsXml<Row>(columns: Column<Row>[], rows: Row[]): string {
  return fixedWidthsXml(columns.map((column) => widthOf(column, rows)));
}

export function fixedWidthsXml(widths: number[]): string {
  const elements = widths.map(
    (width, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" customWidth="1"/>`,
  );
  return elements.join('');
}

function widthOf<Row>({ header, type, read }: Column<Row>, rows: Row[]): number {
  const texts = type === 'text' ? rows.map((row) => String(read(row) ?? '')) : [];
  const longest = Math.max(header.length, ...texts.map((text) => text.length));
  return Math.min(WIDEST, Math.max(LEAST_WIDTH_OF[type], longest + PADDING));
}
