import { Radio, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { RATE_CHANGE_EFFECTS } from './rate-change-words.ts';
import type { RateChangeValues } from './rate-change.ts';

/** Asks whether a changed rate is a correction or a new one. It needs a `FormProvider` around it. */
export function RateChangeFields(): ReactNode {
  const { control } = useFormContext<RateChangeValues>();
  const kind = useController({ control, name: 'rateChange' });
  const from = useController({ control, name: 'rateFrom' });
  const { ref, value, onChange } = kind.field;

  return (
    <>
      <Radio.Group
        label="What kind of change is it?"
        value={value}
        error={kind.fieldState.error?.message}
        onChange={onChange}
      >
        <Stack gap="sm" my="xs">
          <Radio
            ref={ref}
            value="new"
            label="A new rate from a date"
            description={RATE_CHANGE_EFFECTS.new}
          />
          <Radio
            value="correction"
            label="A correction"
            description={RATE_CHANGE_EFFECTS.correction}
          />
        </Stack>
      </Radio.Group>
      {value === 'new' && (
        <TextInput
          type="date"
          label="Starts on"
          error={from.fieldState.error?.message}
          {...from.field}
        />
      )}
    </>
  );
}
