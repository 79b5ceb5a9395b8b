import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import { useSignedIn } from '../../store/signed-in.tsx';
import { refusalOf } from './refusal.ts';

interface Commit {
  start: () => void;
  isPending: boolean;
  problem: string | undefined;
}

/** Sends the choices on screen along, so that the server refuses if its preview is another. */
export function useCommit({ id, choices }: Import): Commit {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.post('/import/:id/commit', { id, data: { choices }, timeout: 0 }),
    onSettled: () => cache.invalidateQueries({ queryKey: ['import', id] }),
  });

  return { start: () => mutate(), isPending, problem: refusalOf(error) };
}
