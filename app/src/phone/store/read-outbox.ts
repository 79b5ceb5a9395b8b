import { listUnsynced } from './queue/read-queue.ts';
import { readOutcomes, type ScanOutcome } from './scan-outcomes.ts';
import type { Session } from './session.ts';

interface Outbox {
  rejected: ScanOutcome[];
  waiting: ScanOutcome[];
}

/** The member's scans that the server does not have, newest first. */
export async function readOutbox(session: Session): Promise<Outbox> {
  const unsynced = await listUnsynced(session.device.queueDb, session.owner);
  const ids = unsynced.map(({ scan }) => scan.clientId);
  const outcomes = await readOutcomes(session, ids);
  return {
    rejected: outcomes.filter(({ stage }) => stage === 'rejected'),
    waiting: outcomes.filter(({ stage }) => stage === 'waiting' || stage === 'locating'),
  };
}
