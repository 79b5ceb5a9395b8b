import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import Search from 'lucide-react/icons/search';
import { useState, type ReactNode } from 'react';
import classes from './filters.module.css';

export const SEARCH_DEBOUNCE_MS = 150;
export const MAX_SEARCH_LENGTH = 200;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string | undefined;
  onSearch: (text: string | undefined) => void;
}

/** Searches a list at each pause in the typing. */
export function SearchField({
  label,
  placeholder,
  value = '',
  onSearch,
}: SearchFieldProps): ReactNode {
  // What was typed, until `value` has caught up. From then on Back and links may change it.
  const [draft, setDraft] = useState<string | null>(null);
  if (draft === value) setDraft(null);

  const search = useDebouncedCallback(
    (text: string) => onSearch(text || undefined),
    SEARCH_DEBOUNCE_MS,
  );

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={placeholder}
      maxLength={MAX_SEARCH_LENGTH}
      size="xs"
      classNames={{ root: classes.search, input: classes.searchInput }}
      leftSection={<Search size={14} />}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value);
        search(target.value);
      }}
      onBlur={() => search.flush()}
    />
  );
}
