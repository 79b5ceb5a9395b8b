import { Group } from '@mantine/core';
import { agreementNotice } from '@tracking/domain/agreement';
import type { CalendarDate } from '@tracking/domain/time';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useToday } from '../../store/use-today.ts';
import { Tag } from '../../ui/tag.tsx';

/** The last day, with a warning once it is near or past. */
export function AgreementEnd({ endsOn }: { endsOn: CalendarDate }): ReactNode {
  const notice = agreementNotice(endsOn, useToday());
  return (
    <Group gap="2px 8px">
      {formatCalendarDate(endsOn)}
      {notice && <Tag status={notice.hasEnded ? 'red' : 'yellow'}>{notice.words}</Tag>}
    </Group>
  );
}
