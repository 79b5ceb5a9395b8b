import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useSignedIn } from './signed-in.tsx';

interface ApiQueryOptions<Reply> extends Omit<UseQueryOptions<Reply>, 'queryKey' | 'queryFn'> {
  params?: object;
}

/** A cached `GET`. Its key is the parts of its path, so `['assets']` covers all under `/assets`. */
export function useApiQuery<Reply>(
  path: string,
  { params, ...options }: ApiQueryOptions<Reply> = {},
): UseQueryResult<Reply> {
  const { api } = useSignedIn();
  return useQuery({
    ...options,
    queryKey: [...path.slice(1).split('/'), params],
    queryFn: async ({ signal }) => {
      const reply = await api.get<Reply>(path, { params, signal });
      return reply.data;
    },
  });
}
