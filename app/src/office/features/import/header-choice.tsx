import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import type { Draft } from './use-draft.ts';

export function HeaderChoice({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  if (upload.topRows.length === 0) return null;

  return (
    <NativeSelect
      label="Header row"
      size="xs"
      mt="md"
      maw={480}
      data={upload.topRows.map(({ row, text }) => ({
        value: String(row),
        label: `Row ${row}: ${text}`,
      }))}
      value={choices.headerRow ?? upload.headerRow}
      disabled={choices.sheet !== upload.choices.sheet}
      // Other headers are matched afresh.
      onChange={({ target }) => change({ headerRow: Number(target.value), columns: null })}
    />
  );
}
