import { Group, Input, Text } from '@mantine/core';
import { calendarDate } from '@tracking/domain/schemas/fields';
import type { CalendarDate } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { useUrlState } from '../../store/use-url-state.ts';
import { taxViewSchema } from './tax-view.ts';

export function ListingDateField({ date }: { date: CalendarDate }): ReactNode {
  const { replace } = useUrlState(taxViewSchema);
  // A half-typed date stays in the field, and out of the URL.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === date) setDraft(null);

  function change(typed: string): void {
    setDraft(typed);
    if (calendarDate.safeParse(typed).success) replace({ date: typed });
  }

  return (
    <Group component="label" gap="sm" w="fit-content" data-screen-only>
      <Text span size="sm" fw={500}>
        Assessment date
      </Text>
      <Input
        type="date"
        size="xs"
        value={draft ?? date}
        onChange={({ target }) => change(target.value)}
        onBlur={() => setDraft(null)}
      />
    </Group>
  );
}
