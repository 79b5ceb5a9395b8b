import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import, ImportChoices } from '@tracking/domain/schemas/import';
import { useState } from 'react';
import { useSignedIn } from '../../store/signed-in.tsx';
import { refusalOf } from './refusal.ts';

/** A preview, and the means to change it. */
export interface Draft {
  upload: Import;
  /** As the user last set them. While `isChanging`, the preview has yet to follow. */
  choices: ImportChoices;
  isChanging: boolean;
  /** Why the last change was not made. */
  problem: string | undefined;
  change: (changes: Partial<ImportChoices>, onChanged?: () => void) => void;
}

export function useDraft(upload: Import): Draft {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const [wanted, setWanted] = useState<ImportChoices | null>(null);
  const { mutate, error } = useMutation({
    // Changes go out one after another, so the last one made is the one that stands.
    scope: { id: upload.id },
    // Each reads the whole file again, which can take longer than other calls are given.
    mutationFn: (next: ImportChoices) => api.put(`/import/${upload.id}`, next, { timeout: 0 }),
    onSettled: () => cache.invalidateQueries({ queryKey: ['import', upload.id] }),
  });
  const choices = wanted ?? upload.choices;

  function change(changes: Partial<ImportChoices>, onChanged?: () => void): void {
    const next = { ...choices, ...changes };
    setWanted(next);
    // These two are called only for the last of several changes.
    mutate(next, { onSuccess: onChanged, onSettled: () => setWanted(null) });
  }

  return { upload, choices, isChanging: wanted !== null, problem: refusalOf(error), change };
}
