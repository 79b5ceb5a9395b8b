import { Checkbox, Stack, Switch } from '@mantine/core';
import type { ImportKind } from '@tracking/domain/import/fields';
import { countOf } from '@tracking/domain/text';
import type { ReactNode } from 'react';
import { Topic } from './topic.tsx';
import type { Draft } from './use-draft.ts';

const MATCHED_BY: Partial<Record<ImportKind, string>> = {
  assets: 'code',
  accounts: 'customer number, or else by name',
  locations: 'account and location name',
};

/** Whether to add, update or both. What only an update needs shows once that is on. */
export function UpdateChoices({ draft }: { draft: Draft }): ReactNode {
  const { upload, choices, change } = draft;
  const { kind, otherNameCount } = upload;
  const isExport = upload.columns.some(({ field }) => field === 'recordId');
  const whenOn = isExport
    ? 'What has changed here since the export stays as it is.'
    : `Matched by ${MATCHED_BY[kind]}.`;
  const whenOff = `While this is off, rows for ${kind} that you already have are rejected.`;

  return (
    <Topic title={`Existing ${kind}`}>
      <Stack gap="sm">
        <Switch
          label="Update existing"
          description={choices.updateExisting ? whenOn : whenOff}
          checked={choices.updateExisting}
          onChange={({ target }) =>
            change({ updateExisting: target.checked, addNew: true, clearEmpty: false })
          }
        />
        {choices.updateExisting && (
          <>
            <Checkbox
              label={`Add new ${kind} too`}
              checked={choices.addNew}
              onChange={({ target }) => change({ addNew: target.checked })}
            />
            <Checkbox
              label="An empty cell clears the stored value"
              checked={choices.clearEmpty}
              onChange={({ target }) => change({ clearEmpty: target.checked })}
            />
          </>
        )}
        {otherNameCount > 0 && (
          <Checkbox
            label={`Rename ${countOf(otherNameCount, 'account')} as in the file`}
            checked={choices.renameAccounts}
            onChange={({ target }) => change({ renameAccounts: target.checked })}
          />
        )}
      </Stack>
    </Topic>
  );
}
