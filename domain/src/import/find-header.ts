import { textOf, type Cell } from './cell.ts';
import type { ImportKind } from './fields.ts';
import { matchHeaders } from './match-headers.ts';

/** The header is among this many rows from the top, not counting empty ones. */
export const TOP_ROWS = 30;

export interface HeaderRow {
  index: number;
  /** How many of its cells are a field's usual name. */
  known: number;
  filled: number;
}

/** Tells the header from the titles above it. Null when there are no rows. */
export function findHeader(rows: { cells: Cell[] }[], kind: ImportKind): HeaderRow | null {
  const candidates = rows.slice(0, TOP_ROWS).map(({ cells }, index) => ({
    index,
    known: matchHeaders(cells.map(textOf), kind).filter((field) => field !== null).length,
    filled: cells.filter((cell) => cell !== '').length,
  }));
  const [likeliest] = [...candidates].sort(likeliestFirst);
  if (!likeliest) return null;
  if (likeliest.known > 1) return likeliest;

  // One known word may be a record's own, such as the category "Equipment".
  const isUnderTitles = candidates
    .slice(0, likeliest.index)
    .every(({ filled }) => filled === 1 || filled < likeliest.filled);
  if (likeliest.known === 1 && isUnderTitles) return likeliest;

  const widest = Math.max(...candidates.map(({ filled }) => filled));
  return candidates.find(({ filled }) => filled > widest / 2) ?? null;
}

export function likeliestFirst(a: HeaderRow, b: HeaderRow): number {
  return b.known - a.known || b.filled - a.filled;
}
