import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { Round } from '@tracking/domain/schemas/tax-actions';
import { countOf } from '@tracking/domain/text';
import { useState } from 'react';
import { useIsMounted } from '../../store/use-is-mounted.ts';
import { useSave } from '../../store/use-save.ts';

interface Rounds<Reply> {
  /** `describe` gives the words that confirm it. */
  run: (body: object, describe: (changedCount: number, replies: Reply[]) => string) => void;
  isPending: boolean;
  failure: ErrorBody | undefined;
  /** How far a long job has come. Empty for one that takes a single call. */
  progress: string;
}

/** Repeats a bulk call until nothing is left. Closing the dialog stops it after the current call. */
export function useRounds<Reply extends Round>(path: string, onSaved: () => void): Rounds<Reply> {
  const save = useSave(onSaved);
  const cache = useQueryClient();
  const isOpen = useIsMounted();
  const [progress, setProgress] = useState('');

  const run: Rounds<Reply>['run'] = (body, describe) => {
    save.run(async (api) => {
      const replies: Reply[] = [];
      let changedCount = 0;
      try {
        do {
          const { data } = await api.post<Reply>(path, body);
          replies.push(data);
          changedCount += data.changedCount;
          if (data.hasMore) setProgress(`${countOf(changedCount, 'asset')} done so far.`);
        } while (replies.at(-1)?.hasMore && isOpen.current);
      } catch (error) {
        // The earlier calls stand, so the page must show them.
        void cache.invalidateQueries();
        throw error;
      }
      return describe(changedCount, replies);
    });
  };

  return { run, isPending: save.isPending, failure: save.failure, progress };
}
