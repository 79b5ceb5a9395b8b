import type { CalendarDate } from '@tracking/domain/time';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { formatCalendarDate } from '../../common/calendar-date.ts';
import { useDevice } from '../device/device-context.ts';
import { useToday } from '../hooks/use-today.ts';
import { Button } from './button.tsx';
import type { FieldProps } from './field.tsx';
import { PickerField } from './picker-field.tsx';

interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  /** Stands for no date. */
  placeholder?: string;
  min?: CalendarDate | null;
  /** While there is no value, the picker starts here, or else at today. */
  max?: CalendarDate;
  onChange: (date: CalendarDate) => void;
  /** For a date that may be unknown. */
  onClear?: () => void;
}

export function DateField({
  value,
  placeholder = 'Unknown',
  min,
  max,
  onChange,
  onClear,
  ...field
}: DateFieldProps): ReactNode {
  const { DatePicker } = useDevice();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);

  function pick(date: CalendarDate): void {
    setIsPicking(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...field}
        value={value && formatCalendarDate(value)}
        placeholder={placeholder}
        icon={Calendar}
        action={
          value !== null && onClear && <Button label="Clear" variant="plain" onPress={onClear} />
        }
        onPress={() => setIsPicking(!isPicking)}
      />
      {isPicking && (
        <DatePicker
          initial={value ?? max ?? today}
          min={min}
          max={max}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
