import { applyOwnWork } from './cache/apply-own-work.ts';
import { positionOf } from './fixes.ts';
import { followMerges } from './follow-merges.ts';
import { isUnsent } from './outbox/items.ts';
import { listUnsynced } from './outbox/read-outbox.ts';
import { listUnsyncedScans } from './outbox/scans.ts';
import { listUnsyncedService } from './outbox/service-records.ts';
import { closeMatchedTags } from './outbox/unknown-tags.ts';
import type { Session } from './session.ts';
import { applyTaskWork } from './tasks/apply-task-work.ts';

const FAILURES_BEFORE_WARNING = 5;

/** Applies the unsynced work to the cache, and tells the screens to read again. */
export async function showChanges(session: Session): Promise<void> {
  const { device, owner, state, isClosed } = session;
  // A reply can come after a sign-out, when the cache may be someone else's.
  if (isClosed) return;

  await followMerges(session);
  const ownScans = await listUnsyncedScans(device.outboxDb, owner);
  const notRejected = ownScans.filter(({ sendStatus }) => sendStatus !== 'rejected');
  // A position that may still be replaced by a better one must not turn a light green or red.
  const scans = notRejected.map(({ scan, sendStatus }) =>
    sendStatus === 'locating' ? { ...scan, ...positionOf(null) } : scan,
  );
  const serviceRecords = (await listUnsyncedService(device.outboxDb, owner))
    .filter(({ sendStatus }) => sendStatus !== 'rejected')
    .map(({ record }) => record);
  await applyOwnWork(device.cacheDb, { scans, serviceRecords, memberName: owner.memberName });
  await applyTaskWork(session, { scans, serviceRecords });
  await closeMatchedTags(device, owner);

  const unsynced = await listUnsynced(device.outboxDb, owner);
  const unsent = unsynced.filter(isUnsent);
  state.setState(({ revision }) => ({
    revision: revision + 1,
    unsentCount: unsent.length,
    isSendingStuck: unsent.some(({ attempts }) => attempts >= FAILURES_BEFORE_WARNING),
    rejected: unsynced.filter(({ sendStatus }) => sendStatus === 'rejected'),
  }));
}
