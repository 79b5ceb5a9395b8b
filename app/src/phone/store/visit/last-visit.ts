import { presentLocationId } from '../follow-merges.ts';
import { readChoice, saveChoice, type LastVisit } from '../member-choices.ts';
import { startOfStop } from '../receipts/read-handovers.ts';
import type { Session } from '../session.ts';
import type { SavedVisit } from './saved-visit.ts';

/** Keeps a visit that is being finished, so that the customer can still sign for it. */
export async function rememberLastVisit(
  session: Session,
  { locationId, startedAt }: SavedVisit,
): Promise<void> {
  const endedAt = session.device.clock.now();
  await saveChoice(session, 'lastVisit', { locationId, startedAt, endedAt });
}

export async function forgetLastVisit(session: Session): Promise<void> {
  await saveChoice(session, 'lastVisit', null);
  await session.showChanges();
}

/** The visit that was finished last, if that was within the hour. */
export async function findLastVisit(session: Session): Promise<LastVisit | null> {
  const last = await readChoice(session, 'lastVisit');
  if (last === null || last.endedAt < startOfStop(session.device.clock.now())) return null;
  return { ...last, locationId: await presentLocationId(session, last.locationId) };
}
