import { textOf, type Cell } from './cell.ts';
import type { ImportKind } from './fields.ts';
import { matchHeaders } from './match-headers.ts';

/** The header is among this many rows from the top, not counting empty ones. */
export const TOP_ROWS = 30;

/** The column that a file of rejected rows has after its list's own. */
export const REASON_HEADER = 'Why rejected';

const FIGURE = /^[^\p{L}]*\d[^\p{L}]*$/u;

export interface HeaderRow {
  index: number;
  /** How many of its cells are a field's usual name. */
  known: number;
  filled: number;
}

/** Tells the header from the titles above it. Null when there are no rows. */
export function findHeader(rows: { cells: Cell[] }[], kind: ImportKind): HeaderRow | null {
  const top = rows.slice(0, TOP_ROWS).map(({ cells }, index) => {
    const texts = cells.map(textOf);
    return { texts, header: describeRow(texts, index, kind) };
  });
  // A row of only figures is a row of sums above the header, unless they are months, as 2026-10.
  const withWords = top.filter(
    ({ texts, header }) =>
      header.known > 1 || !texts.every((text) => text === '' || FIGURE.test(text)),
  );
  const candidates = (withWords.length > 0 ? withWords : top).map(({ header }) => header);

  const [likeliest] = [...candidates].sort(likeliestFirst);
  if (!likeliest) return null;
  if (likeliest.known > 1) return likeliest;

  // A single known word may be a value in a record, such as the category "Equipment".
  const isUnderTitles = candidates
    .filter(({ index }) => index < likeliest.index)
    .every(({ filled }) => filled === 1 || filled < likeliest.filled);
  if (likeliest.known === 1 && isUnderTitles) return likeliest;

  const widest = Math.max(...candidates.map(({ filled }) => filled));
  return candidates.find(({ filled }) => filled > widest / 2) ?? null;
}

function describeRow(texts: string[], index: number, kind: ImportKind): HeaderRow {
  const matched = matchHeaders(texts, kind).filter((field) => field !== null).length;
  return {
    index,
    known: texts.includes(REASON_HEADER) ? matched + 1 : matched,
    filled: texts.filter((text) => text !== '').length,
  };
}

export function likeliestFirst(a: HeaderRow, b: HeaderRow): number {
  return b.known - a.known || b.filled - a.filled;
}
