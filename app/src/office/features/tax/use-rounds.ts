import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { Replies } from '@tracking/domain/schemas/replies';
import { countOf } from '@tracking/domain/text';
import { useState } from 'react';
import { useIsMounted } from '../../store/use-is-mounted.ts';
import { useSave } from '../../store/use-save.ts';

type BatchedRoute = '/tax/missing' | '/tax/payments' | '/tax/payments/undo';

interface Rounds<Reply> {
  /** `describe` gives the words that confirm it. */
  run: (body: object, describe: (changedCount: number, replies: Reply[]) => string) => void;
  isPending: boolean;
  failure: ErrorBody | undefined;
  /** How far a long job has come. Empty for one that takes a single call. */
  progress: string;
}

/** Repeats a bulk call until nothing is left. Closing the dialog stops it after the current call. */
export function useRounds<Route extends BatchedRoute>(
  route: Route,
  onSaved: () => void,
): Rounds<Replies['POST'][Route]> {
  type Reply = Replies['POST'][Route];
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
          const reply = await api.post(route, { data: body });
          replies.push(reply);
          changedCount += reply.changedCount;
          if (reply.hasMore) setProgress(`${countOf(changedCount, 'asset')} done so far.`);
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
