import type { Instant } from '@tracking/domain/time';
import { presentLocationId } from '../follow-merges.ts';
import { readChoice, saveChoice, type LastVisit } from '../member-choices.ts';
import { SAME_STOP_MS } from '../receipts/read-handovers.ts';
import type { Session } from '../session.ts';

/** Keeps a visit that is being finished, so that the customer can still sign for it. */
export async function rememberLastVisit(
  session: Session,
  { locationId, handoversSince }: Omit<LastVisit, 'endedAt'>,
): Promise<void> {
  const endedAt = session.device.clock.now();
  await saveChoice(session, 'lastVisit', { locationId, handoversSince, endedAt });
}

export async function forgetLastVisit(session: Session): Promise<void> {
  await saveChoice(session, 'lastVisit', null);
  await session.showChanges();
}

/** The visit that was finished in the hour before this time, if any. */
export async function findLastVisit(session: Session, at: Instant): Promise<LastVisit | null> {
  const last = await readChoice(session, 'lastVisit');
  if (last === null || Date.parse(at) - Date.parse(last.endedAt) > SAME_STOP_MS) return null;
  return { ...last, locationId: await presentLocationId(session, last.locationId) };
}
