import type { CalendarDate } from '@tracking/domain/time';
import { useState, type ReactNode } from 'react';
import type { DatePickerProps } from '../../src/phone/device/device.ts';

/** The browser's date field. As with the system's picker, only a date in range can be chosen. */
export function DrawnDatePicker({
  initial,
  min,
  max,
  onPick,
  onCancel,
}: DatePickerProps): ReactNode {
  const [date, setDate] = useState<CalendarDate>(initial);

  return (
    <form
      className="drawn-date-picker"
      onSubmit={(event) => {
        event.preventDefault();
        onPick(date);
      }}
    >
      <label>
        Stands in for the phone's date picker
        <input
          type="date"
          required
          autoFocus
          min={min ?? undefined}
          max={max}
          value={date}
          onChange={(event) => setDate(event.target.value)}
        />
      </label>
      <button type="button" onClick={onCancel}>
        Cancel
      </button>
      <button>Use this date</button>
    </form>
  );
}
