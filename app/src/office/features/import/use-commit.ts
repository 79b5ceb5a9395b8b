import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import { useSignedIn } from '../../store/signed-in.tsx';
import { refusalOf } from './refusal.ts';

const CHANGED = 'This preview was changed in another window. Check it, and then import.';

interface Commit {
  start: () => void;
  isPending: boolean;
  problem: string | undefined;
}

/** Commits the preview on screen, unless the server's is another by now. */
export function useCommit(shown: Import): Commit {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const { mutate, isPending, data, error } = useMutation({
    async mutationFn() {
      const latest = await api.get<Import>(`/import/${shown.id}`);
      if (JSON.stringify(latest.data.choices) !== JSON.stringify(shown.choices)) return 'changed';
      await api.post(`/import/${shown.id}/commit`, undefined, { timeout: 0 });
      return 'started';
    },
    onSettled: () => cache.invalidateQueries({ queryKey: ['import', shown.id] }),
  });

  return {
    start: () => mutate(),
    isPending,
    problem: data === 'changed' ? CHANGED : refusalOf(error),
  };
}
