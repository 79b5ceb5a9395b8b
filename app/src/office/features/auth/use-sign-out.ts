import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { forgetSession } from '../../store/session.ts';
import { useSignedIn } from '../../store/signed-in.tsx';

export function useSignOut(): UseMutationResult<unknown, Error, void> {
  const { api } = useSignedIn();
  return useMutation({
    mutationFn: () => api.post('/auth/logout'),
    // Even if the server was out of reach: whoever sits down next must find nobody signed in.
    onSettled: forgetSession,
  });
}
