import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchFile } from '../../store/download-file.ts';
import { useSignedIn } from '../../store/signed-in.tsx';

/** An `img` cannot send the token, so the picture is fetched. Show it with `BlobImage`. */
export function usePicture(id: string, size: 'file' | 'thumbnail'): UseQueryResult<Blob> {
  const { api } = useSignedIn();
  return useQuery({
    queryKey: ['attachments', id, size],
    queryFn: ({ signal }) => fetchFile(api, { url: `/attachments/${id}/${size}`, signal }),

    // A file never changes, so no save makes it load again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
