import { Text, VisuallyHidden } from '@mantine/core';
import { columnFieldsOf, labelOf, type ColumnField } from '@tracking/domain/import/column-fields';
import { RECORD_STAMP } from '@tracking/domain/import/fields';
import type { Import, ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Muted } from '../../ui/muted.tsx';
import { isMoney } from './field-value.tsx';
import { IncludeBox } from './include-box.tsx';
import { MatchAccountButton } from './match-account-button.tsx';
import { OutcomeCell } from './outcome-cell.tsx';
import { RowCell } from './row-cell.tsx';
import { isColumnMissing } from './upload-facts.ts';
import type { Draft } from './use-draft.ts';

const ROW_NUMBER: Column<ImportRow> = {
  header: 'Row',
  width: 56,
  cell: ({ row }) => <Muted>{row}</Muted>,
};

/** With a draft, the rows can still be left out or matched. */
export function rowTableFor(
  upload: Import,
  rows: ImportRow[],
  draft?: Draft,
): TableLayout<ImportRow> {
  const fields = columnFieldsOf(upload).filter((field) => hasColumn(upload, rows, field));
  const fieldColumns = fields.map((field) => ({
    header: labelOf(upload, field),
    isFigure: isMoney(field) || rows.some(({ values }) => typeof values[field] === 'number'),
    cell: (row: ImportRow) => <RowCell upload={upload} row={row} field={field} />,
  }));

  const leading = draft ? [includeColumn(draft), ROW_NUMBER] : [ROW_NUMBER];
  const trailing = draft && rows.some(({ placeKey }) => placeKey) ? [matchColumn(draft)] : [];

  return {
    label: 'Rows',
    columns: [
      ...leading,
      {
        header: 'Outcome',
        width: 96,
        cell: (row) => (
          <>
            <OutcomeCell row={row} />
            <FaultyColumns upload={upload} row={row} fields={fields} />
          </>
        ),
      },
      ...fieldColumns,
      ...trailing,
    ],
    narrowColumns: [
      ...leading,
      {
        header: 'Values',
        cell: (row) => <StackedCells upload={upload} row={row} fields={fields} />,
      },
      ...trailing,
    ],
  };
}

/** A field is shown if the file has it, or if a row gets it from elsewhere, such as a default. */
function hasColumn(upload: Import, rows: ImportRow[], field: ColumnField): boolean {
  if (RECORD_STAMP.some((stamp) => stamp === field)) return false;
  if (!upload.revenue && !isColumnMissing(upload, field)) return true;
  return rows.some((row) => showsField(row, field));
}

function includeColumn(draft: Draft): Column<ImportRow> {
  return {
    header: 'Include',
    width: 32,
    headerContent: <VisuallyHidden>Include</VisuallyHidden>,
    cell: (row) => <IncludeBox row={row} draft={draft} />,
  };
}

function matchColumn(draft: Draft): Column<ImportRow> {
  return {
    header: 'Match to an existing account',
    width: 88,
    headerContent: <VisuallyHidden>Match to an existing account</VisuallyHidden>,
    cell: ({ placeKey, values }) =>
      placeKey && (
        <MatchAccountButton draft={draft} placeKey={placeKey} name={String(values.accountName)} />
      ),
  };
}

/** For an existing record, only the changed fields and the account's name are shown. */
function showsField(row: ImportRow, field: ColumnField): boolean {
  const isExisting = row.outcome === 'unchanged' || Object.keys(row.oldValues).length > 0;
  return isExisting && field !== 'accountName'
    ? field in row.oldValues
    : hasValueOrError(row, field);
}

function hasValueOrError({ values, errors }: ImportRow, field: ColumnField): boolean {
  return (values[field] ?? null) !== null || field in errors;
}

interface RowProps {
  upload: Import;
  row: ImportRow;
  fields: ColumnField[];
}

/** In a wide file, the cell at fault can be far out of view. */
function FaultyColumns({ upload, row, fields }: RowProps): ReactNode {
  const faulty = fields.filter((field) => field in row.errors);
  if (faulty.length === 0) return null;
  return (
    <Text size="xs" c="var(--red)" mt="xs" miw={110}>
      See {faulty.map((field) => labelOf(upload, field)).join(', ')}
    </Text>
  );
}

function StackedCells({ upload, row, fields }: RowProps): ReactNode {
  return (
    <Facts>
      <Fact label="Outcome">
        <OutcomeCell row={row} />
      </Fact>
      {fields
        .filter((field) => hasValueOrError(row, field))
        .map((field) => (
          <Fact key={field} label={labelOf(upload, field)}>
            <RowCell upload={upload} row={row} field={field} />
          </Fact>
        ))}
    </Facts>
  );
}
