import { IMPORT_FIELDS, type ImportField } from '@tracking/domain/import/fields';
import type { ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';

interface FieldValueProps {
  field: ImportField;
  value: ImportRow['values'][ImportField];
}

export function isMoney(field: ImportField): boolean {
  return IMPORT_FIELDS[field].kind === 'money';
}

/** A date's month is in words, so that a day read as a month shows at a glance. */
export function FieldValue({ field, value }: FieldValueProps): ReactNode {
  if (value === undefined || value === null) return <Muted>–</Muted>;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string')
    return IMPORT_FIELDS[field].kind === 'date' ? formatCalendarDate(value) : value;
  if (isMoney(field)) return <Money cents={value} />;
  return value.toLocaleString(undefined, { maximumFractionDigits: 20 });
}
