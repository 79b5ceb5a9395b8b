import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { Import } from '@tracking/domain/schemas/import';
import { useSignedIn } from '../../../store/signed-in.tsx';
import { errorMessageOf } from '../error-message.ts';

interface Undo {
  start: () => void;
  isPending: boolean;
  problem: string | undefined;
}

export function useUndo({ id, state }: Import, onStarted?: () => void): Undo {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await api.post('/import/:id/undo', { id, data: { again: state === 'undone' } });
      onStarted?.();
      await cache.invalidateQueries({ queryKey: ['import', id] });
    },
  });

  return { start: () => mutate(), isPending, problem: errorMessageOf(error) };
}
