import { Box, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { formatCalendarDate } from '../../../common/calendar-date.ts';
import { useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { useToday } from '../../store/use-today.ts';
import { PART_NAMES, taxViewSchema } from './tax-view.ts';

/** Paper has no sidebar, tabs or filters to say what it shows. */
export function PrintHeading({ year, status }: { year: number; status: ReactNode }): ReactNode {
  const { company } = useIdentity();
  const { view } = useUrlState(taxViewSchema);
  const today = useToday();

  return (
    <Box data-print-only mb="md">
      <Title order={1}>
        {company.name} · Tax {year} · {PART_NAMES[view.part]}
      </Title>
      <Text size="sm" c="dimmed">
        Printed on {formatCalendarDate(today)}. Amounts in {company.currency}. {status}
      </Text>
      {view.q && (
        <Text size="sm" fw={600}>
          Only the rows that match “{view.q}”.
        </Text>
      )}
    </Box>
  );
}
