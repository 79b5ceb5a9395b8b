import { textOf } from '@tracking/domain/import/cell';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { Import, ImportColumn } from '@tracking/domain/schemas/import';
import { storableText } from '@tracking/domain/text';
import type { FileRow } from './file-rows.ts';
import type { Table } from './table.ts';

const EXAMPLE_COUNT = 3;
const LONGEST_EXAMPLE = 100;

export function describeColumns(
  { headers, records }: Table,
  fields: (ColumnField | null)[],
): ImportColumn[] {
  return headers.map((header, index) => ({
    header: storableText(header),
    field: fields[index] ?? null,
    examples: examplesOf(records, index),
  }));
}

/** Enough of each row to tell which one is the header. */
export function describeTopRows(rows: FileRow[]): Import['topRows'] {
  return rows.map(({ row, cells }) => {
    const texts = cells.map(textOf).filter((text) => text !== '');
    return { row, text: shortened(texts.join(' · ')) };
  });
}

function examplesOf(records: FileRow[], index: number): string[] {
  const examples = new Set<string>();
  for (const record of records) {
    const cell = record.cells[index];
    if (cell) examples.add(textOf(cell));
    if (examples.size === EXAMPLE_COUNT) break;
  }
  return [...examples].map(shortened);
}

function shortened(text: string): string {
  return storableText(text.slice(0, LONGEST_EXAMPLE));
}
