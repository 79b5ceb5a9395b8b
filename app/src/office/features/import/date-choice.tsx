import { TextInput } from '@mantine/core';
import { calendarDate } from '@tracking/domain/schemas/fields';
import { NOT_IN_THE_FUTURE, type CalendarDate } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';

interface DateChoiceProps {
  label: string;
  description?: string;
  value: CalendarDate;
  /** Today, where the date cannot be in the future. */
  max?: CalendarDate;
  onChoose: (date: CalendarDate) => void;
}

/** Each choice makes a new preview, so a date that is only half typed is not passed on. */
export function DateChoice({ value, max, onChoose, ...words }: DateChoiceProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);

  function isTooLate(date: string): boolean {
    return max !== undefined && date > max;
  }

  function type(date: string): void {
    const isUsable = calendarDate.safeParse(date).success && !isTooLate(date);
    setTyped(isUsable ? null : date);
    if (isUsable) onChoose(date);
  }

  return (
    <TextInput
      {...words}
      type="date"
      mt="md"
      maw={320}
      max={max}
      value={typed ?? value}
      error={typed !== null && isTooLate(typed) ? NOT_IN_THE_FUTURE : undefined}
      onChange={({ target }) => type(target.value)}
      onBlur={() => setTyped(null)}
    />
  );
}
