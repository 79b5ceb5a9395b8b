import { VisuallyHidden } from '@mantine/core';
import type { ColumnField } from '@tracking/domain/import/column-fields';
import type { Import, ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { FieldValue } from './field-value.tsx';
import classes from './row-table.module.css';

interface RowCellProps {
  upload: Import;
  row: ImportRow;
  field: ColumnField;
}

export function RowCell({ upload, row, field }: RowCellProps): ReactNode {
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
  const warning = row.warnings[field];
  return (
    <div className={classes.value} data-field={field}>
      {field in row.oldValues ? (
        <>
          <OldValue upload={upload} row={row} field={field} />{' '}
          <ins>
            <VisuallyHidden>becomes </VisuallyHidden>
            {value}
          </ins>
        </>
      ) : (
        value
      )}
      {warning && <p className={classes.warning}>{warning}</p>}
    </div>
  );
}

/** A dash for an empty value would read as a minus before the new amount. */
function OldValue({ upload, row, field }: RowCellProps): ReactNode {
  const value = row.oldValues[field];
  if (value === null) return <VisuallyHidden>was empty</VisuallyHidden>;
  return (
    <del>
      <VisuallyHidden>was </VisuallyHidden>
      <FieldValue list={upload} field={field} value={value} />
    </del>
  );
}
