import { pointOf, type Point, type ScanPosition } from '@tracking/domain/distance';
import { isNearAnyPin, missingPinFrom } from '@tracking/domain/pins';
import type { NamedLocation } from '@tracking/domain/schemas/location';
import { listLocationsAt } from '../../store/cache/read-locations.ts';
import type { Decision } from '../../store/record-scan.ts';
import type { Session } from '../../store/session.ts';
import { confirmIfFar } from '../locations/confirm-if-far.ts';
import { placeName } from '../locations/site-words.ts';

export interface MoveOrigin {
  /** Where the sticker was read. */
  position: ScanPosition;
  /** A visit already says where the member stands. */
  isOnVisit: boolean;
}

/** Asks what the position leaves in doubt, and gives the move. Null when the user backs out. */
export async function askAboutMove(
  session: Session,
  { position, isOnVisit }: MoveOrigin,
  target: NamedLocation,
): Promise<Decision | null> {
  if (!(await confirmIfFar(session, position, target))) return null;

  const move: Decision = { kind: 'move', movedToLocationId: target.id };
  const pin = isOnVisit ? null : missingPinFrom(position, target);
  if (pin === null || !(await standsAt(session, pin, target))) return move;
  return { ...move, visitedLocationId: target.id };
}

async function standsAt(session: Session, point: Point, target: NamedLocation): Promise<boolean> {
  const nearby = await listLocationsAt(session, point);
  const pins = nearby.flatMap((location) => pointOf(location) ?? []);
  const isPickup = target.accountId === null && isNearAnyPin(point, pins);
  if (isPickup) return false;

  return session.device.confirm({
    title: `Did you scan it at ${placeName(target.accountName, target.name)}?`,
    message: 'That location has no pin yet. The asset is moved either way.',
    confirmLabel: 'Yes, set its pin',
    declineLabel: 'No, somewhere else',
  });
}
