import type { ImportColumn } from '@tracking/domain/schemas/import';
import { NOT_IN_THE_FUTURE } from '@tracking/domain/time';
import { errors } from '../../errors.ts';
import { noEarlierRows, type ImportContext } from './deciding/context.ts';
import { skip, type DecidedRow } from './deciding/decision.ts';
import { findLookAlikeNames } from './deciding/look-alikes.ts';
import { followMergedPlaces } from './deciding/merged-places.ts';
import { replacesRate } from './deciding/rate-question.ts';
import { surveyCustomers } from './deciding/survey-customers.ts';
import { listKindOf } from './list-kinds.ts';
import type { ListDescription } from './reading/open-list.ts';
import type { List, ParsedRow } from './reading/read-list.ts';
import { addToSummary, emptySummary, MAX_LISTED, type RowSummary } from './row-summary.ts';
import { noRows, type ImportKey, type Preview, type RowCounts } from './stored-imports.ts';
import { deleteRows, saveRows } from './stored-rows.ts';

const BATCH_SIZE = 2000;
const SURVEYED_FIELDS: ImportColumn['field'][] = [
  'customerNumber',
  'address',
  'city',
  'postalCode',
];

type Settings = Omit<
  ImportContext,
  'customers' | 'isPreview' | keyof ReturnType<typeof noEarlierRows>
>;
type Rows = Pick<List, 'rowCount' | 'readRows'>;

interface PreviewedRows {
  counts: RowCounts;
  replacedRateCount: number;
  findings: RowSummary &
    Pick<
      Preview,
      'unknownPlaces' | 'unknownPlaceCount' | 'lookAlikes' | 'lookAlikeCount' | 'revenue'
    >;
}

export interface PreviewedFile extends Pick<PreviewedRows, 'counts' | 'findings'> {
  list: ListDescription;
}

/** Decides each row of the list, and saves them in place of the import's earlier rows. */
export async function previewRows(
  settings: Settings,
  key: ImportKey,
  list: Rows,
): Promise<PreviewedRows> {
  const { db, kind, columns, choices, today } = settings;
  if (choices.movedOn !== null && choices.movedOn > today) {
    throw errors.invalid({ movedOn: NOT_IN_THE_FUTURE });
  }
  const skipped = new Set(choices.skipRows);
  const needsSurvey =
    kind === 'assets' && columns.some(({ field }) => SURVEYED_FIELDS.includes(field));
  const wantedRows = batchesOf(list).flatMap((rows) => rows.filter(({ row }) => !skipped.has(row)));
  const customers = surveyCustomers(needsSurvey ? wantedRows : []);
  const context = { ...settings, customers, isPreview: true, ...noEarlierRows() };

  await deleteRows(db, key);
  const counts = noRows();
  const summary = emptySummary();
  let position = 0;
  let replacedRateCount = 0;
  for (const batch of batchesOf(list)) {
    const rows = await decideBatch(context, batch, skipped);
    for (const row of rows) {
      counts[`${row.outcome}Rows`] += 1;
      addToSummary(summary, row);
      if (replacesRate(row)) replacedRateCount += 1;
    }
    const stored = rows.map((content, index) => ({ position: position + index + 1, content }));
    await saveRows(db, key, stored);
    position += rows.length;
  }

  const lookAlikes = await findLookAlikeNames(context);
  const findings = {
    ...summary,
    unknownPlaces: context.unknownPlaces.values().take(MAX_LISTED).toArray(),
    unknownPlaceCount: context.unknownPlaces.size,
    lookAlikes: lookAlikes.slice(0, MAX_LISTED),
    lookAlikeCount: lookAlikes.length,
  };
  return { counts, replacedRateCount, findings };
}

/** A row that the user leaves out plays no part: it makes no place, and is nobody's duplicate. */
async function decideBatch(
  context: ImportContext,
  batch: ParsedRow[],
  skipped: Set<number>,
): Promise<DecidedRow[]> {
  const wanted = batch.filter(({ row, isNoRecord }) => !isNoRecord && !skipped.has(row));
  const rows = await followMergedPlaces(context, wanted);
  const decisions = await listKindOf(context.kind).decide(context, rows);
  const byRowNumber = new Map(decisions.map(({ row }) => [row.row, row]));
  return batch.map((row) => byRowNumber.get(row.row) ?? skip(row, whyNoRecord(row)).row);
}

function whyNoRecord({ isNoRecord, errors }: ParsedRow): string | undefined {
  return isNoRecord ? errors.row?.message : undefined;
}

function* batchesOf({ rowCount, readRows }: Rows): Generator<ParsedRow[]> {
  for (let start = 0; start < rowCount; start += BATCH_SIZE) {
    yield readRows(start, start + BATCH_SIZE);
  }
}
