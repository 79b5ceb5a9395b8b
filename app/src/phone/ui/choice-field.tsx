import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { FieldProps } from './field.tsx';
import { ListRow } from './list-row.tsx';
import { PickerField } from './picker-field.tsx';
import { Screen } from './screen.tsx';
import { Sheet } from './sheet.tsx';

interface Choice {
  value: string;
  label: string;
  subtitle?: string | null;
}

interface ChoiceFieldProps extends FieldProps {
  choices: Choice[];
  /** The words for the empty value, which is always on offer. */
  noneLabel: string;
  value: string;
  onChange: (value: string) => void;
}

/** A field that takes one of a short list of values, or none. */
export function ChoiceField({
  choices,
  noneLabel,
  value,
  onChange,
  ...field
}: ChoiceFieldProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen = choices.find((choice) => choice.value === value);
  const offered: Choice[] = [{ value: '', label: noneLabel }, ...choices];

  function choose(choice: Choice): void {
    setIsChoosing(false);
    onChange(choice.value);
  }

  return (
    <>
      <PickerField
        {...field}
        value={value === '' ? null : (chosen?.label ?? value)}
        placeholder={noneLabel}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <Sheet title={field.label} onCancel={() => setIsChoosing(false)}>
          <Screen>
            <FlatList
              keyboardShouldPersistTaps="handled"
              data={offered}
              keyExtractor={(choice) => choice.value}
              renderItem={({ item: choice }) => (
                <ListRow
                  title={choice.label}
                  subtitle={choice.subtitle}
                  detail={choice.value === value ? 'Chosen' : null}
                  onPress={() => choose(choice)}
                />
              )}
            />
          </Screen>
        </Sheet>
      )}
    </>
  );
}
