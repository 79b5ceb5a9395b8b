import { useLayoutEffect } from 'react';
import type { DatePickerProps, Device } from '../../src/phone/device/device.ts';
import type { World } from './world.ts';

export function standInDatePicker(world: World): Device['DatePicker'] {
  return function DatePicker(props: DatePickerProps): null {
    useLayoutEffect(() => {
      world.setState({ openDatePicker: props });
      return () => world.setState({ openDatePicker: null });
    }, [props]);
    return null;
  };
}
