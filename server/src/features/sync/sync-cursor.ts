import { GRANTS } from '@tracking/domain/member-words';
import { id } from '@tracking/domain/schemas/fields';
import type { Member } from '@tracking/domain/schemas/member';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from '../../http/cursor.ts';

/** The last row sent from one table. One write can stamp many rows, so the id is part of it. */
const positionSchema = z.object({ changeSeq: z.int(), id });
export type Position = z.output<typeof positionSchema>;

const syncCursorSchema = z.object({
  /** The company's sync epoch and the member's permissions. A change in either forces a reset. */
  scope: z.string(),
  /** The company's counter when the client began its first download. */
  startedAt: z.int(),
  /** The company's counter when the client last finished a download. */
  completeAt: z.int().nullable(),
  accounts: positionSchema,
  locations: positionSchema,
  removedRecords: positionSchema,
  assets: positionSchema,
  tasks: positionSchema,
});
export type SyncCursor = z.output<typeof syncCursorSchema>;

const START: Position = { changeSeq: 0, id: '00000000-0000-0000-0000-000000000000' };
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Where to resume. `reset` means that the cursor is no longer valid, so the client starts over. */
export function resumeFrom(
  given: string | undefined,
  member: Member,
  counter: { syncEpoch: string; changeSeq: number },
): { cursor: SyncCursor; reset: boolean } {
  const grants = GRANTS.map(({ grant }) => member[grant]);
  const scope = [counter.syncEpoch, member.role, ...grants].join();
  const start = {
    scope,
    startedAt: counter.changeSeq,
    completeAt: null,
    accounts: START,
    locations: START,
    removedRecords: START,
    assets: START,
    tasks: START,
  };
  if (!given) return { cursor: start, reset: false };

  const cursor = decodeCursor(given, syncCursorSchema.nullable().catch(null));
  // A phone may have kept its cursor since a release that wrote another shape.
  if (cursor === null) return { cursor: start, reset: true };

  // A cursor can be ahead of the counter only if the database was restored to an earlier state.
  const { accounts, locations, removedRecords, assets, tasks } = cursor;
  const positions = [accounts, locations, removedRecords, assets, tasks];
  const latestSeen = Math.max(cursor.startedAt, ...positions.map(({ changeSeq }) => changeSeq));
  const isAhead = latestSeen > counter.changeSeq;
  const reset = cursor.scope !== scope || isAhead;
  return { cursor: reset ? start : cursor, reset };
}

export function changedAfter({ changeSeq, id }: Position): RawBuilder<boolean> {
  return sql`(change_seq, id) > (${changeSeq}, ${id})`;
}

/**
 * Where to resume in a table of which a first download leaves rows out. Once it is read to its end,
 * that is past them all, or every later sync would read past the same rows again.
 */
export function positionPast(
  { changeSeq, id }: Position,
  startedAt: number,
  isReadToEnd: boolean,
): Position {
  const hasPassedOlder = isReadToEnd && changeSeq <= startedAt;
  return hasPassedOlder ? { changeSeq: startedAt, id: LAST_ID } : { changeSeq, id };
}
