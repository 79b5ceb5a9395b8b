import { Text, VisuallyHidden } from '@mantine/core';
import { columnFieldsOf, labelOf, type ColumnField } from '@tracking/domain/import/column-fields';
import { RECORD_STAMP } from '@tracking/domain/import/fields';
import type { Import, ImportRow, RowOutcome } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { FieldValue, isMoney } from './field-value.tsx';
import classes from './row-table.module.css';
import { isColumnMissing } from './upload-facts.ts';

export const OUTCOME_NAMES: Record<RowOutcome, string> = {
  new: 'New',
  updated: 'Updated',
  unchanged: 'Unchanged',
  held: 'Held back',
  skipped: 'Left out',
  rejected: 'Rejected',
};

const ROW_NUMBER: Column<ImportRow> = {
  header: 'Row',
  width: 56,
  cell: ({ row }) => <Muted>{row}</Muted>,
};

export function rowTableFor(upload: Import, rows: ImportRow[]): TableLayout<ImportRow> {
  const fields = columnFieldsOf(upload)
    .filter((field) => !RECORD_STAMP.some((stamp) => stamp === field))
    .filter(
      (field) => !isColumnMissing(upload, field) || rows.some((row) => showsField(row, field)),
    );
  const fieldColumns = fields.map((field) => ({
    header: labelOf(upload, field),
    isFigure: isMoney(field) || rows.some(({ values }) => typeof values[field] === 'number'),
    cell: (row: ImportRow) => <Cell upload={upload} row={row} field={field} />,
  }));

  return {
    label: 'Rows',
    columns: [
      ROW_NUMBER,
      { header: 'Outcome', width: 96, cell: (row) => <OutcomeCell row={row} /> },
      ...fieldColumns,
    ],
    narrowColumns: [
      ROW_NUMBER,
      {
        header: 'Values',
        cell: (row) => <StackedCells upload={upload} row={row} fields={fields} />,
      },
    ],
  };
}

/** For an existing record, only the changed fields and the account's name are shown. */
function showsField(row: ImportRow, field: ColumnField): boolean {
  const isExisting = row.outcome === 'updated' || row.outcome === 'unchanged';
  return isExisting && field !== 'accountName'
    ? field in row.oldValues
    : hasValueOrError(row, field);
}

function hasValueOrError({ values, errors }: ImportRow, field: ColumnField): boolean {
  return (values[field] ?? null) !== null || field in errors;
}

/** Also shows the errors that belong to the whole row and not to one cell. */
function OutcomeCell({ row }: { row: ImportRow }): ReactNode {
  const { outcome, errors } = row;
  return (
    <>
      <Tag status={outcome === 'rejected' ? 'red' : undefined}>{OUTCOME_NAMES[outcome]}</Tag>
      {errors.row && (
        <Text size="xs" c="var(--red)" mt="xs" miw={160}>
          {errors.row.message}
        </Text>
      )}
    </>
  );
}

interface RowProps {
  upload: Import;
  row: ImportRow;
}

function StackedCells({ upload, row, fields }: RowProps & { fields: ColumnField[] }): ReactNode {
  return (
    <Facts>
      <Fact label="Outcome">
        <OutcomeCell row={row} />
      </Fact>
      {fields
        .filter((field) => hasValueOrError(row, field))
        .map((field) => (
          <Fact key={field} label={labelOf(upload, field)}>
            <Cell upload={upload} row={row} field={field} />
          </Fact>
        ))}
    </Facts>
  );
}

function Cell({ upload, row, field }: RowProps & { field: ColumnField }): ReactNode {
  const error = row.errors[field];
  if (error) {
    return (
      <div className={classes.error}>
        {error.cell}
        <p>{error.message}</p>
      </div>
    );
  }

  const value = <FieldValue list={upload} field={field} value={row.values[field]} />;
  if (!(field in row.oldValues))
    return (
      <div className={classes.value} data-field={field}>
        {value}
      </div>
    );
  return (
    <div className={classes.value} data-field={field}>
      <del>
        <VisuallyHidden>was </VisuallyHidden>
        <FieldValue list={upload} field={field} value={row.oldValues[field]} />
      </del>{' '}
      <ins>
        <VisuallyHidden>becomes </VisuallyHidden>
        {value}
      </ins>
    </div>
  );
}
