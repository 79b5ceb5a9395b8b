import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import { useState } from 'react';
import { useSignedIn } from '../../store/signed-in.tsx';
import { errorMessageOf } from './error-message.ts';

/** An import's preview, and functions to change its choices. */
export interface Draft {
  upload: Import;
  /** The user's latest choices. While `isChanging`, the preview does not reflect them yet. */
  choices: ImportChoices;
  isChanging: boolean;
  /** Why the last change was not made. */
  problem: string | undefined;
  change: (changes: Partial<ImportChoices>, onChanged?: () => void) => void;
  setDefaults: (defaults: ImportChoices['defaults'], onChanged?: () => void) => void;
}

export function useDraft(upload: Import): Draft {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const [wanted, setWanted] = useState<ImportChoices | null>(null);
  const { mutate, error } = useMutation({
    // Changes go out one after another, so the last one made is the one that stands.
    scope: { id: upload.id },
    // Each reads the whole file again, which can take longer than other calls are given.
    mutationFn: (next: ImportChoices) =>
      api.put('/import/:id', { id: upload.id, data: next, timeout: 0 }),
    onSettled: () => cache.invalidateQueries({ queryKey: ['import', upload.id] }),
  });
  const choices = wanted ?? upload.choices;

  function change(changes: Partial<ImportChoices>, onChanged?: () => void): void {
    const next = { ...choices, ...changes };
    setWanted(next);
    // These two are called only for the last of several changes.
    mutate(next, { onSuccess: onChanged, onSettled: () => setWanted(null) });
  }

  /** A default applies only to a field with no column, so any empty column for it is unassigned. */
  function setDefaults(defaults: ImportChoices['defaults'], onChanged?: () => void): void {
    const emptyFields = upload.columns
      .filter(({ field, examples }) => field && examples.length === 0 && field in defaults)
      .map(({ field }) => field);
    if (emptyFields.length === 0) return change({ defaults }, onChanged);

    const fields = choices.columns ?? upload.columns.map(({ field }) => field);
    const columns = fields.map((field) => (emptyFields.includes(field) ? null : field));
    change({ defaults, columns }, onChanged);
  }

  return {
    upload,
    choices,
    isChanging: wanted !== null,
    problem: errorMessageOf(error),
    change,
    setDefaults,
  };
}
