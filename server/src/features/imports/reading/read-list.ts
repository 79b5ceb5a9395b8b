import { looksLikeRevenue } from '../revenue/looks-like-revenue.ts';
import { openList, type ListDescription, type ReadOptions } from './open-list.ts';
import { prepareRecords } from './prepare-records.ts';
import { readRecord, type ParsedRow } from './read-record.ts';

export type { ParsedRow, ReadOptions };

export interface List extends ListDescription {
  looksLikeRevenue?: true;
  rowCount: number;
  /** Like `slice`, so that a long list can be read one batch at a time. */
  readRows: (start: number, end: number) => ParsedRow[];
}

/** Turns a CSV, TSV or xlsx file into values, each checked by its field's schema. */
export async function readList(file: Uint8Array, options: ReadOptions): Promise<List> {
  const { table, fields, defaults, questions, describe } = await openList(file, options);
  const { headers, records } = table;
  const usedColumns = prepareRecords(table, fields, questions, options);

  return {
    ...describe(),
    ...(options.kind === 'accounts' && looksLikeRevenue(table) && { looksLikeRevenue: true }),
    rowCount: records.length,
    readRows: (start, end) =>
      records
        .slice(start, end)
        .map((record) => readRecord(record, headers.length, usedColumns, defaults)),
  };
}
