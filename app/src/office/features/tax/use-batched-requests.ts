import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBody } from '@tracking/domain/schemas/error';
import type { Replies } from '@tracking/domain/schemas/replies';
import { countOf } from '@tracking/domain/text';
import { useState } from 'react';
import { useIsMounted } from '../../store/use-is-mounted.ts';
import { useSave } from '../../store/use-save.ts';

type BatchedRoute =
  | '/tax/missing'
  | '/tax/payments'
  | '/tax/payments/undo'
  | '/tax/settlements'
  | '/tax/settlements/undo';

interface BatchedRequests<Reply> {
  /** `describe` returns the confirmation message. */
  run: (body: object, describe: (changedCount: number, replies: Reply[]) => string) => void;
  isPending: boolean;
  failure: ErrorBody | undefined;
  /** A progress message. Empty if one request does the whole job. */
  progress: string;
}

/** Repeats a bulk call until nothing is left. Closing the dialog stops it after the current call. */
export function useBatchedRequests<Route extends BatchedRoute>(
  route: Route,
  onSaved: () => void,
): BatchedRequests<Replies['POST'][Route]> {
  type Reply = Replies['POST'][Route];
  const save = useSave(onSaved);
  const cache = useQueryClient();
  const isOpen = useIsMounted();
  const [progress, setProgress] = useState('');

  const run: BatchedRequests<Reply>['run'] = (body, describe) => {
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
        // The earlier batches were saved, so the page must show them.
        void cache.invalidateQueries();
        throw error;
      }
      return describe(changedCount, replies);
    });
  };

  return { run, isPending: save.isPending, failure: save.failure, progress };
}
