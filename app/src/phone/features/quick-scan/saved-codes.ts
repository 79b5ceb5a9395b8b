import type { Session } from '../../store/session.ts';
import type { SavedVisit } from '../../store/visit/saved-visit.ts';
import { createIgnoredCodes, type IgnoredCodes } from '../scanner/ignored-codes.ts';

// Kept outside the screens, so that closing and reopening the camera does not forget them.
const bySession = new WeakMap<Session, Map<string, IgnoredCodes>>();

/**
 * The codes that were just saved. Each visit has its own, since a sticker that was quick-scanned a
 * moment before the visit must still tick off on it.
 */
export function savedCodesOf(session: Session, visit?: SavedVisit): IgnoredCodes {
  const byVisit = bySession.get(session) ?? new Map<string, IgnoredCodes>();
  bySession.set(session, byVisit);

  const key = visit ? `${visit.locationId} ${visit.startedAt}` : 'no visit';
  const codes = byVisit.get(key) ?? createIgnoredCodes(session.device.clock);
  byVisit.set(key, codes);
  return codes;
}
