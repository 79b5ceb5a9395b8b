import { Text } from '@mantine/core';
import { extraFieldPath } from '@tracking/domain/extra-values';
import { describeExtra } from '@tracking/domain/extra-words';
import { ASSET_FIELDS, fieldsVisibleTo, type FieldKind } from '@tracking/domain/record-fields';
import type { AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { ExtraField } from '@tracking/domain/schemas/extra-field';
import type { Grants } from '@tracking/domain/schemas/member';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import type { Column } from '../../ui/data-table.tsx';
import { Money } from '../../ui/money.tsx';

/** A column that can be shown or hidden. The choice is remembered by its `id`. */
export interface OptionalColumn extends Column<AssetWithStatus> {
  id: string;
}

const FIELD_WIDTH = 128;

/** A column for each of an asset's own and extra fields that the member may see. */
export function fieldColumnsFor(member: Grants, extraFields: ExtraField[]): OptionalColumn[] {
  const own = fieldsVisibleTo(member, ASSET_FIELDS).map((name): OptionalColumn => {
    const { label, kind } = ASSET_FIELDS[name];
    const isFigure = kind === 'money' || kind === 'years';
    const cell = (asset: AssetWithStatus): ReactNode => cellOf(asset[name], kind);
    const width = name === 'notes' ? 2 * FIELD_WIDTH : FIELD_WIDTH;
    return { id: name, header: label, width, isFigure, cell };
  });
  return [...own, ...extraFields.map(extraColumnOf)];
}

function extraColumnOf(field: ExtraField): OptionalColumn {
  return {
    id: extraFieldPath(field.id),
    header: field.name,
    width: FIELD_WIDTH,
    isFigure: field.type === 'number',
    cell: (asset) => cellOf(describeExtra([field], asset)[0]?.words, 'text'),
  };
}

/** Null where the asset has no value. */
function cellOf(value: string | number | boolean | null | undefined, kind: FieldKind): ReactNode {
  if (value === null || value === undefined) return null;
  if (kind === 'money') return <Money cents={Number(value)} />;
  if (kind === 'date') return formatCalendarDate(String(value));
  if (kind === 'years') return countOf(Number(value), 'year');
  if (kind === 'yesNo') return value ? 'Yes' : 'No';
  return (
    <Text inherit lineClamp={2}>
      {value}
    </Text>
  );
}
