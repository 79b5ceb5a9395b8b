import { FIELD_LABELS } from '@tracking/domain/import/fields';
import type { ExtraField, ExtraValues } from '@tracking/domain/schemas/extra-field';
import { readLogPosition } from '../../../db/change-log.ts';
import { listVisibleFields } from '../../fields/read-fields.ts';
import { text, type Column, type ColumnType } from '../columns.ts';
import { hashOfPlace, writeStamp } from '../record-stamp.ts';
import type { ExportContext } from '../table.ts';

const COLUMN_TYPES: Record<ExtraField['type'], ColumnType> = {
  text: 'text',
  number: 'number',
  date: 'date',
  choice: 'text',
};

/** Each is headed by its field's name, which is how the import finds it again. */
export async function extraColumns(
  { db, member }: ExportContext,
  recordType: ExtraField['recordType'],
): Promise<Column<{ extra: ExtraValues }>[]> {
  const fields = await listVisibleFields(db, member);
  return fields
    .filter((field) => field.recordType === recordType)
    .map(({ id, name, type }) => ({
      header: name,
      type: COLUMN_TYPES[type],
      read: ({ extra }) => extra[id],
    }));
}

/** The id and version by which an import of this file leaves newer work alone. */
export async function stampColumns<
  Row extends { id: string; version: number; useTaxRate?: number | null },
>(
  { db, company }: ExportContext,
  placeNamesOf: (row: Row) => (string | null)[],
): Promise<Column<Row>[]> {
  const logPosition = await readLogPosition(db, company.id);
  return [
    text(FIELD_LABELS.recordId, ({ id }) => id),
    text(FIELD_LABELS.recordVersion, (row) => {
      const placeHash = hashOfPlace(placeNamesOf(row));
      return writeStamp({
        version: row.version,
        logPosition,
        placeHash,
        useTaxRate: row.useTaxRate,
      });
    }),
  ];
}
