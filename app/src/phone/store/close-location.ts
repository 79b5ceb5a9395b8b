import type { Location } from '@tracking/domain/schemas/location';
import { cacheLocation } from './cache-replies.ts';
import type { Session } from './session.ts';

/** Deactivates a location. Rejects when the server cannot be reached, or has assets there. */
export async function closeLocation(session: Session, id: string): Promise<void> {
  // The pickups that emptied it may still be in the outbox.
  await session.refresh();
  // Only `active` is sent, so using the latest version overwrites nobody's edit.
  const { data: latest } = await session.api.get<Location>(`/locations/${id}`);
  const closing = { version: latest.version, active: false };
  const { data } = await session.api.put<Location>(`/locations/${id}`, closing);
  await cacheLocation(session, data);
}
