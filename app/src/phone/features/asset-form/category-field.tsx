import type { Category } from '@tracking/domain/schemas/category';
import { matchesSearch, searchTextOf } from '@tracking/domain/search';
import { nameKey } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AssetControl } from '../../../common/asset-form.ts';
import { Button, ButtonRow } from '../../ui/button.tsx';
import { FormField } from '../../ui/text-field.tsx';

const MOST_SUGGESTIONS = 3;

interface CategoryFieldProps {
  control: AssetControl;
  categories: Category[];
}

/** Suggests categories as one is typed, since any other name makes a new one. */
export function CategoryField({ control, categories }: CategoryFieldProps): ReactNode {
  const { field } = useController({ control, name: 'category' });
  const suggestions = suggest(categories, field.value ?? '');

  return (
    <>
      <FormField control={control} name="category" label="Category" placeholder="Optional" />
      {suggestions.length > 0 && (
        <ButtonRow>
          {suggestions.map(({ id, name }) => (
            <Button
              key={id}
              label={name}
              variant="secondary"
              onPress={() => field.onChange(name)}
            />
          ))}
        </ButtonRow>
      )}
    </>
  );
}

function suggest(categories: Category[], typed: string): Category[] {
  const isKnown = categories.some(({ name }) => nameKey(name) === nameKey(typed));
  if (isKnown || typed.trim() === '') return [];
  const matches = categories.filter(({ name }) => matchesSearch(searchTextOf([name]), typed));
  return matches.slice(0, MOST_SUGGESTIONS);
}
