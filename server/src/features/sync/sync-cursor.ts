import { id } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import { z } from 'zod';
import { decodeCursor } from '../../http/cursor.ts';

/** The last row sent from one table. One write can stamp many rows, so the id is part of it. */
const positionSchema = z.object({ changeSeq: z.int(), id });
export type Position = z.output<typeof positionSchema>;

const syncCursorSchema = z.object({
  /** Whose copy this is. A copy made for anyone or anything else is void. */
  scope: z.string(),
  /** The company's counter when the copy was started. It never held what was deleted by then. */
  startedAt: z.int(),
  /** The company's counter when the copy was last complete. */
  completeAt: z.int().nullable(),
  accounts: positionSchema,
  locations: positionSchema,
  assets: positionSchema,
});
export type SyncCursor = z.output<typeof syncCursorSchema>;

const START: Position = { changeSeq: 0, id: '00000000-0000-0000-0000-000000000000' };

/** Where to go on from. `reset` says that the client's cursor was void, and this is the start. */
export function resumeFrom(
  given: string | undefined,
  member: Member,
  counter: { syncEpoch: string; changeSeq: number },
): { cursor: SyncCursor; reset: boolean } {
  const { role, canEdit, canAddLocations, canModifyAssets } = member;
  const scope = [counter.syncEpoch, role, canEdit, canAddLocations, canModifyAssets].join();
  const start = {
    scope,
    startedAt: counter.changeSeq,
    completeAt: null,
    accounts: START,
    locations: START,
    assets: START,
  };
  if (!given) return { cursor: start, reset: false };

  const cursor = decodeCursor(given, syncCursorSchema.nullable().catch(null));
  // A phone may have kept its cursor since a release that wrote another shape.
  if (cursor === null) return { cursor: start, reset: true };

  // Only a database put back to an earlier state is behind a cursor that it gave out.
  const { startedAt, accounts, locations, assets } = cursor;
  const latestSeen = Math.max(startedAt, accounts.changeSeq, locations.changeSeq, assets.changeSeq);
  const isAhead = latestSeen > counter.changeSeq;
  const reset = cursor.scope !== scope || isAhead;
  return { cursor: reset ? start : cursor, reset };
}
