import { Checkbox, NativeSelect, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { countOf } from '@tracking/domain/text';
import { useState, type ReactNode } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useIdentity } from '../../store/use-identity.ts';
import { nameOf } from '../assets/chosen-assets.tsx';
import { useExtraFields } from '../extra-fields/use-extra-fields.ts';
import { BulkDialog } from './bulk-dialog.tsx';
import { editableFieldsFor } from './editable-fields.ts';
import { OutcomeDialog } from './outcome-dialog.tsx';
import { UndoEditDialog } from './undo-edit-dialog.tsx';
import { changedAmong, idsOf, useBulkChange, type BulkActionProps } from './use-bulk-change.ts';
import { ValueInput } from './value-input.tsx';

interface Entry {
  fieldId: string;
  typed: string;
  /** A blank value never empties the field, since it may only have been forgotten. */
  isEmptied: boolean;
  error?: string;
}

const BLANK = { typed: '', isEmptied: false };

export function EditAssetsDialog({ assets, onClose, onDone }: BulkActionProps): ReactNode {
  const fields = editableFieldsFor(useIdentity(), useExtraFields('asset') ?? []);
  const [entry, setEntry] = useState<Entry>({ ...BLANK, fieldId: 'category' });
  const field = fields.find(({ id }) => id === entry.fieldId);
  const change = useBulkChange('/assets/edit', idsOf(assets));
  const [isUndoing, setIsUndoing] = useState(false);
  const { mutate, data: outcome, error } = useMutation({ mutationFn: change.run });

  function submit(): void {
    if (field === undefined) return;
    if (entry.isEmptied) return mutate({ changes: field.emptied });
    if (entry.typed.trim() === '') return setEntry({ ...entry, error: 'Fill this in.' });
    const read = field.schema.safeParse(entry.typed);
    if (read.success) mutate({ changes: read.data });
    else setEntry({ ...entry, error: read.error.issues[0]?.message });
  }

  if (outcome && isUndoing) {
    return (
      <UndoEditDialog
        assets={changedAmong(assets, outcome)}
        changeIds={outcome.changeIds}
        onClose={() => setIsUndoing(false)}
        onDone={onDone}
      />
    );
  }
  if (outcome) {
    return (
      <OutcomeDialog
        verb="Changed"
        chosenCount={assets.length}
        outcome={outcome}
        undoHint="The edit can be undone until you close this."
        onUndo={() => setIsUndoing(true)}
        onDone={onDone}
      />
    );
  }
  return (
    <BulkDialog
      title={`Edit ${nameOf(assets)}`}
      submitLabel={`Change ${countOf(assets.length, 'asset')}`}
      assets={assets}
      change={change}
      problem={error ? describeFailure(error) : undefined}
      onSubmit={submit}
      onClose={onClose}
    >
      <NativeSelect
        label="Field"
        data-autofocus
        data={fields.map(({ id, label }) => ({ value: id, label }))}
        value={entry.fieldId}
        onChange={({ target }) => setEntry({ ...BLANK, fieldId: target.value })}
      />
      {field && !entry.isEmptied && (
        <ValueInput
          field={field}
          value={entry.typed}
          error={entry.error}
          onChange={(typed) => setEntry({ ...entry, typed, error: undefined })}
        />
      )}
      {field?.emptied && (
        <Checkbox
          label="Leave it empty"
          checked={entry.isEmptied}
          onChange={({ target }) => setEntry({ ...entry, isEmptied: target.checked })}
        />
      )}
      <Text size="sm" c="dimmed">
        This replaces what each asset has now. The change log keeps the old values.
      </Text>
    </BulkDialog>
  );
}

function describeFailure(error: Error): string {
  const { fields = {}, message } = failureOf(error);
  return Object.values(fields)[0] ?? message;
}
