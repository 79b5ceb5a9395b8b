import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import { failureOf } from '../../common/api-failure.ts';
import type { Api } from './api.ts';
import { showConfirmation } from './confirmation.ts';
import { useSignedIn } from './signed-in.tsx';

/** Sends a change, and returns the confirmation message, such as "Moved 3 assets". */
export type Change = (api: Api) => Promise<string>;

interface Save {
  run: (change: Change) => void;
  isPending: boolean;
  failure: ErrorBody | undefined;
}

/** To be called after any save. One change shows in many figures, so everything is read again. */
export function useAnnounceSaved(): (message: string) => Promise<void> {
  const cache = useQueryClient();
  return async (message) => {
    showConfirmation(message);
    await cache.invalidateQueries();
  };
}

/** For a button or a small dialog. A record's form has `useRecordForm`. */
export function useSave(onSaved?: () => void): Save {
  const { api } = useSignedIn();
  const announceSaved = useAnnounceSaved();
  const { mutate, isPending, error } = useMutation({
    async mutationFn(change: Change) {
      await announceSaved(await change(api));
      onSaved?.();
    },
  });
  return { run: mutate, isPending, failure: error ? failureOf(error) : undefined };
}
