import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { UndoPreview } from '@tracking/domain/schemas/import-undo';
import { useSignedIn } from '../../../store/signed-in.tsx';

/** It has no timeout, since a large import's is slow, and no cache, since an old one misleads. */
export function useUndoPreview(id: string): UseQueryResult<UndoPreview> {
  const { api } = useSignedIn();
  return useQuery({
    queryKey: ['import', id, 'undo'],
    queryFn: ({ signal }) => api.get('/import/:id/undo', { id, signal, timeout: 0 }),
    gcTime: 0,
  });
}
