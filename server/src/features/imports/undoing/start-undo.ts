import { UNDO_DAYS } from '@tracking/domain/schemas/import-undo';
import { addDays, type Instant } from '@tracking/domain/time';
import type { Database } from '../../../db/database.ts';
import { errors } from '../../../errors.ts';
import { lockImport, updateImport, type ImportKey } from '../stored-imports.ts';

export interface UndoRequest {
  memberId: string;
  /** Tries once more what an earlier undo kept or left. */
  again: boolean;
}

/** Marks the import as being undone, and says whether there is anything for a job to do. */
export async function startUndo(
  db: Database,
  key: ImportKey,
  { memberId, again }: UndoRequest,
  now: Instant,
): Promise<boolean> {
  const { state, committedAt } = await lockImport(db, key);
  if (state === 'undoing' || (state === 'undone' && !again)) return false;
  if (state === 'preview') throw refusal('Nothing of this file has been imported.');
  if (state === 'running') {
    throw refusal('This import is still running. Undo it when it has ended.');
  }
  if (committedAt === null) throw refusal('This import was made before imports could be undone.');
  if (now > addDays(committedAt, UNDO_DAYS)) {
    throw refusal(`An import can be undone for ${UNDO_DAYS} days, and this one is older.`);
  }

  await updateImport(db, key).set({ state: 'undoing', undoneBy: memberId }).execute();
  return true;
}

function refusal(message: string): Error {
  return errors.conflict('state', message);
}
