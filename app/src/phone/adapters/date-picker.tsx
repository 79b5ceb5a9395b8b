import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { calendarDateOf, localNoonOf } from '../../common/calendar-date.ts';
import type { DatePickerProps } from '../device/device.ts';
import { Button, ButtonRow } from '../ui/button.tsx';

export const DatePicker = Platform.OS === 'android' ? AndroidDialog : IosWheels;

/** Opened once, since opening it again on a later render would undo the user's choice. */
function AndroidDialog({ initial, min, max, onPick, onCancel }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: localNoonOf(initial),
      minimumDate: min ? localNoonOf(min) : undefined,
      maximumDate: max ? localNoonOf(max) : undefined,
      onValueChange: (_event, date) => onPick(calendarDateOf(date)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });
  useEffect(() => open(), []);
  return null;
}

/** The wheels report every turn and never the date they start on, so a button does the picking. */
function IosWheels({ initial, min, max, onPick, onCancel }: DatePickerProps): ReactNode {
  const [shown, setShown] = useState(initial);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="spinner"
        value={localNoonOf(shown)}
        minimumDate={min ? localNoonOf(min) : undefined}
        maximumDate={max ? localNoonOf(max) : undefined}
        onValueChange={(_event, date) => setShown(calendarDateOf(date))}
      />
      <ButtonRow>
        <Button label="Cancel" variant="plain" grows onPress={onCancel} />
        <Button label="Use this date" variant="secondary" grows onPress={() => onPick(shown)} />
      </ButtonRow>
    </>
  );
}
