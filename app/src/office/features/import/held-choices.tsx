import { Checkbox, Stack, Text } from '@mantine/core';
import type { Import } from '@tracking/domain/schemas/import';
import type { HoldReason } from '@tracking/domain/schemas/import-choices';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

const NAMED_ROWS = 8;

/** To follow "3 rows that". */
const WHAT_IT_WOULD_DO: Record<HoldReason, string> = {
  fieldMove: 'would undo a move made with a scan',
  fieldMark: 'would undo a working or non-working mark made with a scan',
  disposed: 'would add a machine that was sold or written off',
  newSticker: 'would add a machine that now has a new sticker',
  leadingZeros: 'would add a code that you have with other leading zeros',
  otherAddress: 'would put a machine at a location with another address',
  scannedSince: 'would write off a machine that has been scanned since',
  conflict: 'would overwrite a change made since the export',
  removed: 'would bring back a record that was merged or deleted',
};

export function HeldChoices({ draft }: { draft: Draft }): ReactNode {
  const { letThrough } = draft.choices;

  function setLetThrough(reason: HoldReason, isLetThrough: boolean): void {
    const others = letThrough.filter((other) => other !== reason);
    draft.change({ letThrough: isLetThrough ? [...others, reason] : others });
  }

  return (
    <Topic title="Held back">
      <Stack gap="sm">
        <Text size="sm" c="dimmed">
          Your records may know better than these rows, so they are not imported unless you check
          them, here or one by one below.
        </Text>
        {draft.upload.holds.map((hold) => (
          <Checkbox
            key={hold.reason}
            label={`Import ${countOf(hold.rowCount, 'row')} that ${WHAT_IT_WOULD_DO[hold.reason]}`}
            description={describeRows(hold)}
            checked={letThrough.includes(hold.reason)}
            onChange={({ target }) => setLetThrough(hold.reason, target.checked)}
          />
        ))}
      </Stack>
    </Topic>
  );
}

/** "Rows 3, 7 and 12 more" */
function describeRows({ rows, rowCount }: Import['holds'][number]): string {
  const named = `${rowCount === 1 ? 'Row' : 'Rows'} ${rows.slice(0, NAMED_ROWS).join(', ')}`;
  const more = rowCount - NAMED_ROWS;
  return more > 0 ? `${named} and ${more.toLocaleString()} more` : named;
}
