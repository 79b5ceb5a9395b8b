import { Text } from '@mantine/core';
import type { ImportRow, RowOutcome } from '@tracking/domain/schemas/import';
import type { Status } from '@tracking/domain/schemas/tracking';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { Tag } from '../../ui/tag.tsx';
import { OUTCOME_NAMES } from './upload-facts.ts';

const COLORS: Partial<Record<RowOutcome, Status>> = { held: 'yellow', rejected: 'red' };

/** Also says what belongs to the whole row and not to one cell. */
export function OutcomeCell({ row }: { row: ImportRow }): ReactNode {
  const { outcome, errors, holds, note, movedOn } = row;
  const remarks = [
    ...holds.map(({ message }) => message),
    note,
    movedOn && `Moved on ${formatCalendarDate(movedOn)}.`,
  ].filter((remark) => remark !== null);

  return (
    <>
      <Tag status={COLORS[outcome]}>{OUTCOME_NAMES[outcome]}</Tag>
      {errors.row && (
        <Text size="xs" c="var(--red)" mt="xs" miw={160}>
          {errors.row.message}
        </Text>
      )}
      {remarks.map((remark) => (
        <Text key={remark} size="xs" c="dimmed" mt="xs" miw={160}>
          {remark}
        </Text>
      ))}
    </>
  );
}
