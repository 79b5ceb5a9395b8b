import { Text, VisuallyHidden } from '@mantine/core';
import {
  FIELD_LABELS,
  FIELDS_OF,
  type ImportField,
  type ImportKind,
} from '@tracking/domain/import/fields';
import type { ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import type { Column, TableLayout } from '../../ui/data-table.tsx';
import { Fact, Facts } from '../../ui/facts.tsx';
import { Muted } from '../../ui/muted.tsx';
import { Tag } from '../../ui/tag.tsx';
import { FieldValue, isMoney } from './field-value.tsx';
import classes from './row-table.module.css';
import type { Outcome } from './upload-facts.ts';

export const OUTCOME_NAMES: Record<Outcome, string> = {
  new: 'New',
  updated: 'Updated',
  unchanged: 'Unchanged',
  rejected: 'Rejected',
};

const ROW_NUMBER: Column<ImportRow> = {
  header: 'Row',
  width: 56,
  cell: ({ row }) => <Muted>{row}</Muted>,
};

/** With a column for each field that any of these rows has something to say about. */
export function rowTableFor(kind: ImportKind, rows: ImportRow[]): TableLayout<ImportRow> {
  const fields = FIELDS_OF[kind].filter((field) => rows.some((row) => mentions(row, field)));
  const fieldColumns = fields.map((field) => ({
    header: FIELD_LABELS[field],
    isFigure: isMoney(field) || rows.some(({ values }) => typeof values[field] === 'number'),
    cell: (row: ImportRow) => <Cell row={row} field={field} />,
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
      { header: 'Values', cell: (row) => <StackedCells row={row} fields={fields} /> },
    ],
  };
}

function mentions({ values, errors }: ImportRow, field: ImportField): boolean {
  return (values[field] ?? null) !== null || field in errors;
}

/** With any error that is of the row as a whole, and so has no cell of its own. */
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

function StackedCells({ row, fields }: { row: ImportRow; fields: ImportField[] }): ReactNode {
  return (
    <Facts>
      <Fact label="Outcome">
        <OutcomeCell row={row} />
      </Fact>
      {fields
        .filter((field) => mentions(row, field))
        .map((field) => (
          <Fact key={field} label={FIELD_LABELS[field]}>
            <Cell row={row} field={field} />
          </Fact>
        ))}
    </Facts>
  );
}

function Cell({ row, field }: { row: ImportRow; field: ImportField }): ReactNode {
  const error = row.errors[field];
  if (error) {
    return (
      <div className={classes.error}>
        {error.cell}
        <p>{error.message}</p>
      </div>
    );
  }

  const value = <FieldValue field={field} value={row.values[field]} />;
  if (!(field in row.oldValues)) return <div className={classes.value}>{value}</div>;
  return (
    <div className={classes.value}>
      <del>
        <VisuallyHidden>was </VisuallyHidden>
        <FieldValue field={field} value={row.oldValues[field]} />
      </del>{' '}
      <ins>
        <VisuallyHidden>becomes </VisuallyHidden>
        {value}
      </ins>
    </div>
  );
}
