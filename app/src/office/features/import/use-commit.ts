import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import { useSignedIn } from '../../store/signed-in.tsx';
import { errorMessageOf } from './error-message.ts';

interface Commit {
  start: () => void;
  isPending: boolean;
  problem: string | undefined;
}

/** Sends the choices on screen too, so the server can refuse if the preview has changed since. */
export function useCommit({ id, choices }: Import): Commit {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.post('/import/:id/commit', { id, data: { choices }, timeout: 0 }),
    onSettled: () => cache.invalidateQueries({ queryKey: ['import', id] }),
  });

  return { start: () => mutate(), isPending, problem: errorMessageOf(error) };
}
