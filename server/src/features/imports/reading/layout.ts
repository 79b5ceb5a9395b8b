import { createHash } from 'node:crypto';
import { textOf } from '@tracking/domain/import/cell';
import {
  columnFieldsOf,
  type ColumnField,
  type ListFields,
} from '@tracking/domain/import/column-fields';
import { REASON_HEADER, TOP_ROWS } from '@tracking/domain/import/find-header';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { nameKey } from '@tracking/domain/text';
import type { FileRow } from './file-rows.ts';

/** How the user had a file read, for the next one with the same headers. */
export interface Layout extends Pick<ImportChoices, 'columns' | 'defaults'> {
  /** Of its headers. */
  key: string;
  isHeaderChosen: boolean;
  emptyColumns: number[];
  /** By field and topic, since the next file may hold the list on another sheet. */
  answers: Record<string, string>;
}

/** A file of rejected rows has the key of the file that they came from. */
export function layoutKeyOf({ cells }: FileRow): string {
  const texts = cells.map(textOf);
  const own = texts.includes(REASON_HEADER) ? texts.slice(0, texts.indexOf(REASON_HEADER)) : texts;
  const names = own.slice(0, own.findLastIndex((text) => text !== '') + 1).map(nameKey);
  return createHash('sha256').update(JSON.stringify(names)).digest('hex');
}

/** Finds the header row that the user picked by hand in an earlier file with the same headers. */
export function rememberedHeaderRow(rows: FileRow[], layouts: Layout[]): number | null {
  const keys = layouts.filter(({ isHeaderChosen }) => isHeaderChosen).map(({ key }) => key);
  if (keys.length === 0) return null;
  return rows.slice(0, TOP_ROWS).find((row) => keys.includes(layoutKeyOf(row)))?.row ?? null;
}

/** `matched` is what the headers alone say, and `emptyColumns` those of the new file. */
export function rememberedColumns(
  { columns, emptyColumns: wereEmpty }: Layout,
  list: ListFields,
  matched: (ColumnField | null)[],
  emptyColumns: number[],
): ImportChoices['columns'] {
  if (columns === null) return null;
  const possible = columnFieldsOf(list);

  return matched.map((guess, position) => {
    const field = columns[position] ?? null;
    if (field !== null) return possible.includes(field) ? field : null;
    // Leaving out a column that was empty says nothing about one that is filled in.
    const isNewlyFilled = wereEmpty.includes(position) && !emptyColumns.includes(position);
    return isNewlyFilled && !columns.includes(guess) ? guess : null;
  });
}
