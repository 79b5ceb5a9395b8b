import { Box, Combobox, Kbd, TextInput, useCombobox } from '@mantine/core';
import { useDebouncedValue, useHotkeys } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import ScanBarcode from 'lucide-react/icons/scan-barcode';
import { useRef, useState, type ReactNode, type SyntheticEvent } from 'react';
import { openPage } from '../../store/open-page.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { hrefOf } from '../../store/use-url-state.ts';
import { MAX_SEARCH_LENGTH, SEARCH_DEBOUNCE_MS } from '../../ui/search-field.tsx';
import { ASSET_LIST_PATH, assetPath } from '../../ui/paths.ts';
import { FindResults } from './find-results.tsx';

/**
 * Offers matching records as one types. On Enter, a code opens its asset and other text searches
 * the assets. USB scanners send Enter too.
 */
export function FindBox(): ReactNode {
  const { api } = useSignedIn();
  const [text, setText] = useState('');
  const [pausedOn] = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  const combobox = useCombobox({ onDropdownClose: () => combobox.resetSelectedOption() });
  const input = useRef<HTMLInputElement>(null);

  // Many keyboards, such as the German one, type a slash with Shift.
  useHotkeys([
    ['/', () => input.current?.focus()],
    ['shift+/', () => input.current?.focus()],
  ]);

  // Of several calls in a row, a mutation reports on the last only, so the last scan wins.
  const lookUp = useMutation({
    mutationFn: async (code: string) => {
      const reply = await api.get('/assets', { params: { code } });
      return reply.items[0];
    },
  });

  function type(newText: string): void {
    setText(newText);
    // Enter must not open a match of what was typed before.
    combobox.resetSelectedOption();
    if (newText.trim() === '') combobox.closeDropdown();
    else combobox.openDropdown();
  }

  function openMatch(href: string): void {
    type('');
    openPage(href);
  }

  function find(event: SyntheticEvent): void {
    event.preventDefault();
    const q = text.trim();
    if (q === '') return;
    // Emptied at once, or the next scan would be typed onto the end of this one.
    type('');
    lookUp.mutate(q, {
      onSettled: (asset) => openPage(asset ? assetPath(asset.id) : hrefOf(ASSET_LIST_PATH, { q })),
    });
  }

  return (
    <Box component="form" role="search" flex="0 1 20rem" onSubmit={find}>
      <Combobox store={combobox} onOptionSubmit={openMatch} shadow="md" keepMounted={false}>
        <Combobox.Target withExpandedAttribute>
          <TextInput
            ref={input}
            aria-label="Search or scan"
            aria-keyshortcuts="/"
            placeholder="Search or scan"
            variant="filled"
            autoComplete="off"
            enterKeyHint="search"
            maxLength={MAX_SEARCH_LENGTH}
            leftSection={<ScanBarcode size={16} />}
            rightSection={
              <Kbd size="xs" visibleFrom="sm" aria-hidden>
                /
              </Kbd>
            }
            value={text}
            onChange={({ target }) => type(target.value)}
            onBlur={() => combobox.closeDropdown()}
          />
        </Combobox.Target>
        <Combobox.Dropdown hidden={pausedOn === ''} mah="80vh" style={{ overflowY: 'auto' }}>
          {pausedOn !== '' && <FindResults q={pausedOn} />}
        </Combobox.Dropdown>
      </Combobox>
    </Box>
  );
}
