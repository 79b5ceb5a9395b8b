import { useQueryClient } from '@tanstack/react-query';
import {
  MAX_ASSETS_PER_BULK_CHANGE,
  type BulkEditResult,
  type NamedAsset,
} from '@tracking/domain/schemas/bulk-assets';
import { useRef, useState } from 'react';
import { failureOf } from '../../../common/api-failure.ts';
import { useSignedIn } from '../../store/signed-in.tsx';
import { useIsMounted } from '../../store/use-is-mounted.ts';

export type BulkRoute = '/assets/edit' | '/assets/edit/undo' | '/assets/delete' | '/assets/restore';

export interface BulkActionProps {
  assets: NamedAsset[];
  /** The dialog was left with nothing changed. */
  onClose: () => void;
  onDone: () => void;
}

export interface BulkOutcome extends BulkEditResult {
  /** Fewer than were chosen, if the member stopped the change or a call failed. */
  triedCount: number;
  problem?: string;
}

export interface BulkChange {
  /** Rejects only if the first call fails. A later failure is part of the outcome. */
  run: (body: object) => Promise<BulkOutcome>;
  isRunning: boolean;
  /** Empty unless several calls are under way. */
  progress: string;
  /** Takes effect after the present call. */
  stop: () => void;
}

/** Sends a change for any number of assets, in calls so small that scans get in between. */
export function useBulkChange(route: BulkRoute, ids: string[]): BulkChange {
  const { api } = useSignedIn();
  const cache = useQueryClient();
  const isOpen = useIsMounted();
  const isWanted = useRef(false);
  const [doneCount, setDoneCount] = useState<number | null>(null);

  async function sendNext(outcome: BulkOutcome, body: object): Promise<void> {
    const next = ids.slice(outcome.triedCount, outcome.triedCount + MAX_ASSETS_PER_BULK_CHANGE);
    const chosen = route === '/assets/edit/undo' ? { changeIds: next } : { assetIds: next };
    const reply = await api.post(route, { data: { ...body, ...chosen } });
    if ('changeIds' in reply) outcome.changeIds.push(...reply.changeIds);
    outcome.changedIds.push(...reply.changedIds);
    outcome.skipped.push(...reply.skipped);
    outcome.triedCount += next.length;
  }

  async function run(body: object): Promise<BulkOutcome> {
    const outcome: BulkOutcome = { changedIds: [], changeIds: [], skipped: [], triedCount: 0 };
    isWanted.current = true;
    try {
      do {
        setDoneCount(outcome.triedCount);
        await sendNext(outcome, body);
      } while (outcome.triedCount < ids.length && mayGoOn());
    } catch (error) {
      if (outcome.triedCount === 0) throw error;
      outcome.problem = failureOf(error).message;
    } finally {
      setDoneCount(null);
      // The member has gone to another page, which must show what was changed until then.
      if (!isOpen.current) void cache.invalidateQueries();
    }
    return outcome;
  }

  function mayGoOn(): boolean {
    return isWanted.current && isOpen.current;
  }

  function stop(): void {
    isWanted.current = false;
  }

  const progress = doneCount
    ? `${doneCount.toLocaleString()} of ${ids.length.toLocaleString()} done. Keep this page open.`
    : '';
  return { run, isRunning: doneCount !== null, progress, stop };
}

export function idsOf(assets: NamedAsset[]): string[] {
  return assets.map(({ id }) => id);
}

export function changedAmong(assets: NamedAsset[], outcome: BulkOutcome): NamedAsset[] {
  const changedIds = new Set(outcome.changedIds);
  return assets.filter(({ id }) => changedIds.has(id));
}
