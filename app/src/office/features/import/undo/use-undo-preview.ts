import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UndoPreview } from '@tracking/domain/schemas/import-undo';
import { useSignedIn } from '../../../store/signed-in.tsx';

/** That of a large import can take longer than the usual timeout, and an old one would mislead. */
export function useUndoPreview(id: string): UseQueryResult<UndoPreview> {
  const { api } = useSignedIn();
  return useQuery({
    queryKey: ['import', id, 'undo'],
    queryFn: ({ signal }) => api.get('/import/:id/undo', { id, signal, timeout: 0 }),
    gcTime: 0,
  });
}
