import { applyOwnScans } from './cache/apply-own-scans.ts';
import { positionOf } from './fixes.ts';
import { listUnsynced } from './queue/read-queue.ts';
import { closeTakenTags } from './queue/unknown-tags.ts';
import type { Session } from './session.ts';

const FAILURES_BEFORE_WARNING = 5;

/** Lays the queue over the cache, and tells the screens to read again. */
export async function showChanges({ device, owner, state, isClosed }: Session): Promise<void> {
  // A reply can come after a sign-out, when the cache may be someone else's.
  if (isClosed) return;

  const unsynced = await listUnsynced(device.queueDb, owner);
  const notRejected = unsynced.filter(({ stage }) => stage !== 'rejected');
  const unsent = notRejected.filter(({ stage }) => stage !== 'sent');
  // A position that may still give way to a better one must not turn a light green or red.
  const scans = notRejected.map(({ scan, stage }) =>
    stage === 'locating' ? { ...scan, ...positionOf(null) } : scan,
  );
  await applyOwnScans(device.cacheDb, scans);
  await closeTakenTags(device, owner);

  state.setState(({ revision }) => ({
    revision: revision + 1,
    unsentCount: unsent.length,
    isSendingStuck: unsent.some(({ attempts }) => attempts >= FAILURES_BEFORE_WARNING),
    rejected: unsynced.filter(({ stage }) => stage === 'rejected'),
  }));
}
