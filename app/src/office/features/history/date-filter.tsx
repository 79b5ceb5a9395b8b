import { Button, Group, Text, TextInput } from '@mantine/core';
import { dateFormat } from '@tracking/domain/formats';
import { calendarDate } from '@tracking/domain/schemas/fields';
import type { CalendarDate } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import { anyViewSchema, useUrlState } from '../../store/use-url-state.ts';
import { useIdentity } from '../../store/use-identity.ts';
import classes from '../../ui/filters.module.css';
import { Link } from '../../ui/link.tsx';
import { useDates } from './history-view.ts';

export function DateFilter(): ReactNode {
  const { company } = useIdentity();
  const { replace, hrefWith } = useUrlState(anyViewSchema);
  const { from, to } = useDates();

  return (
    <Group gap="sm" flex="1 1 auto">
      <DateField label="From" value={from} onChange={(date) => replace({ from: date })} />
      <DateField label="To" value={to} onChange={(date) => replace({ to: date })} />
      {(from ?? to) && (
        <Button
          component={Link}
          href={hrefWith({ from: undefined, to: undefined })}
          variant="subtle"
          size="xs"
        >
          Clear dates
        </Button>
      )}
      <Text size="xs" c="dimmed" ml={{ sm: 'auto' }}>
        Times in {zoneNameOf(company.timeZone)}
      </Text>
    </Group>
  );
}

/** "Pacific Time" for America/Los_Angeles. */
function zoneNameOf(timeZone: string): string {
  const parts = dateFormat(undefined, { timeZone, timeZoneName: 'longGeneric' }).formatToParts();
  return parts.find(({ type }) => type === 'timeZoneName')?.value ?? timeZone;
}

interface DateFieldProps {
  label: string;
  value: CalendarDate | undefined;
  onChange: (date: CalendarDate | undefined) => void;
}

function DateField({ label, value = '', onChange }: DateFieldProps): ReactNode {
  // Typing the year 2026 passes through 0002, 0020 and 0202, which the URL would refuse.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);

  function change(typed: string): void {
    setDraft(typed);
    if (typed === '') onChange(undefined);
    else if (calendarDate.safeParse(typed).success) onChange(typed);
  }

  return (
    <Group component="label" gap={6} wrap="nowrap">
      <Text span size="sm" c="dimmed">
        {label}
      </Text>
      <TextInput
        type="date"
        max="9999-12-31"
        size="xs"
        classNames={{ input: classes.searchInput }}
        value={draft ?? value}
        onChange={({ target }) => change(target.value)}
        onBlur={() => setDraft(null)}
      />
    </Group>
  );
}
