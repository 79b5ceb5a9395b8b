import { labelOf, type ColumnField } from '@tracking/domain/import/column-fields';
import type { ImportKind } from '@tracking/domain/import/fields';
import type { Hold } from '@tracking/domain/schemas/import';
import { fieldNames } from '@tracking/domain/record-fields';
import { sql } from 'kysely';
import { readStamp } from '../../exports/record-stamp.ts';
import { isSameValue } from './changes.ts';
import type { ImportContext } from './context.ts';
import type { ListRow, RowValues } from './decision.ts';

const NAME_COLUMNS: Record<ImportKind, ColumnField> = {
  assets: 'name',
  accounts: 'accountName',
  locations: 'locationName',
  revenue: 'accountName',
};

/** What became of an exported row's record after the export. */
export interface SinceExport {
  placeHash: string;
  /** What each field that has changed held at the export. */
  exportedValues: RowValues;
  hasMoved: boolean;
}

/** The changes that someone made in the file, apart from its stale cells. */
export interface IntendedChanges {
  changes: RowValues;
  /** Changed in the records only. They stay as they are now. */
  kept: ColumnField[];
  /** Changed in the file and in the records too. */
  conflicts: ColumnField[];
}

interface LoggedFields {
  row: number;
  fields: Record<string, { from: RowValues[ColumnField] }>;
}

/** By row number, for the rows with the id of one of these records and a version that we wrote. */
export async function loadSinceExport(
  { db, companyId, kind }: ImportContext,
  rows: ListRow[],
  records: Map<string, { version: number; useTaxRate?: number | null }>,
): Promise<Map<number, SinceExport>> {
  const stamped = rows.flatMap(({ row, values: { recordId = '', recordVersion = '' } }) => {
    const record = records.get(recordId);
    const stamp = record && readStamp(recordVersion);
    return stamp ? { row, recordId, ...stamp, isStale: stamp.version !== record.version } : [];
  });
  const stale = stamped.filter(({ isStale }) => isStale);
  const query = sql<LoggedFields>`
    select exported.row, fields
    from json_to_recordset(${JSON.stringify(stale)})
      as exported ("row" integer, "recordId" uuid, "logPosition" bigint)
    join changes on company_id = ${companyId} and record_id = "recordId" and id > "logPosition"
    order by id desc
  `;
  const logged = stale.length > 0 ? (await query.execute(db)).rows : [];
  const logByRow = Map.groupBy(logged, ({ row }) => row);

  const since = new Map<number, SinceExport>();
  for (const { row, recordId, placeHash, useTaxRate, isStale } of stamped) {
    const log = logByRow.get(row) ?? [];
    // After a restore from a backup, the log cannot say what changed.
    if (isStale && log.length === 0) continue;
    const hasMoved = log.some(({ fields }) => 'locationId' in fields);
    const exportedValues = earliestValues(kind, log);
    if (useTaxRate !== undefined && useTaxRate !== records.get(recordId)?.useTaxRate) {
      exportedValues.useTaxRate = useTaxRate;
    }
    since.set(row, { placeHash, hasMoved, exportedValues });
  }
  return since;
}

/** The log comes newest first, so the oldest value of each field is the last to be set. */
function earliestValues(kind: ImportKind, log: LoggedFields[]): RowValues {
  const entries = log.flatMap(({ fields }) => Object.entries(fields));
  return Object.fromEntries(
    entries.map(([field, { from }]) => [field === 'name' ? NAME_COLUMNS[kind] : field, from]),
  );
}

export function intendedChanges(
  differences: RowValues,
  since: SinceExport | undefined,
): IntendedChanges {
  const intended: IntendedChanges = { changes: {}, kept: [], conflicts: [] };
  for (const field of fieldNames<ColumnField>(differences as Record<ColumnField, unknown>)) {
    const exported = since?.exportedValues[field];
    if (exported !== undefined && isSameValue(field, differences[field], exported)) {
      intended.kept.push(field);
    } else {
      intended.changes[field] = differences[field];
      if (exported !== undefined) intended.conflicts.push(field);
    }
  }
  return intended;
}

export function noteOfKept(context: ImportContext, kept: ColumnField[]): string | undefined {
  if (kept.length === 0) return undefined;
  return `Changed since the export, and kept as it is now: ${labelsOf(context, kept)}.`;
}

export function holdsOfConflicts(context: ImportContext, conflicts: ColumnField[]): Hold[] {
  if (conflicts.length === 0) return [];
  const message = `Changed in the file, and also here since the export: ${labelsOf(context, conflicts)}.`;
  return [{ reason: 'conflict', message }];
}

function labelsOf(context: ImportContext, fields: ColumnField[]): string {
  return fields.map((field) => labelOf(context, field)).join(', ');
}
