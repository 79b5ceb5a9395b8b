import { DELETE_REASONS } from '@tracking/domain/delete-reasons';
import {
  extraFieldOf,
  isOwnField,
  type ColumnField,
  type ListFields,
} from '@tracking/domain/import/column-fields';
import { IMPORT_FIELDS } from '@tracking/domain/import/fields';
import { formatMonth, monthOf } from '@tracking/domain/month';
import type { ImportRow } from '@tracking/domain/schemas/import';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Money } from '../../ui/money.tsx';
import { Muted } from '../../ui/muted.tsx';

interface FieldValueProps {
  list: ListFields;
  field: ColumnField;
  value: ImportRow['values'][ColumnField];
}

export function isMoney(field: ColumnField): boolean {
  return isOwnField(field) && IMPORT_FIELDS[field].kind === 'money';
}

function isDate(list: ListFields, field: ColumnField): boolean {
  const kind = isOwnField(field) ? IMPORT_FIELDS[field].kind : extraFieldOf(list, field)?.type;
  return kind === 'date';
}

/** A date's month is in words, so that a day read as a month shows at a glance. */
export function FieldValue({ list, field, value }: FieldValueProps): ReactNode {
  if (value === undefined || value === null) return <Muted>–</Muted>;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'deleteReason')
    return DELETE_REASONS.find((reason) => reason.value === value)?.label;
  if (field === 'soldIn') return formatMonthOrDate(String(value));
  if (typeof value === 'string') return isDate(list, field) ? formatCalendarDate(value) : value;
  if (isMoney(field)) return <Money cents={value} />;
  return value.toLocaleString(undefined, { maximumFractionDigits: 20 });
}

function formatMonthOrDate(value: string): string {
  return monthOf(value) === value ? formatMonth(value) : formatCalendarDate(value);
}
