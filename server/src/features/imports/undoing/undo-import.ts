import { logAction } from '../../../db/change-log.ts';
import { writeCompany, type Write } from '../../../db/write.ts';
import type { Services } from '../../../services.ts';
import { undoRevenue } from '../revenue/undo-revenue.ts';
import { lockImport, updateImport, type ImportKey } from '../stored-imports.ts';
import { decideCreations } from './decide-creations.ts';
import { decideEdits } from './decide-edits.ts';
import type { EditDecision } from './edit-decision.ts';
import { removeCreations } from './remove-creations.ts';
import { restoreEdits } from './restore-edits.ts';
import { STEPS, type Step } from './steps.ts';
import { BEFORE_FIRST_ID, nothingSimulated } from './undo-context.ts';

/**
 * Takes back what is left of an import, and says whether it got to the end. It may be run again
 * after any failure, and any number of times at once: each write crosses off what it has done.
 */
export async function undoImport(
  services: Pick<Services, 'db' | 'clock' | 'jobs'>,
  key: ImportKey,
  pause: AbortSignal,
): Promise<boolean> {
  const stored = await lockImport(services.db, key);
  const { state, kind, undoneBy } = stored;
  if (state !== 'undoing') return true;
  const author = { companyId: key.companyId, id: undoneBy };

  if (kind === 'revenue' && !(await undoRevenue(services, stored, pause))) return false;
  for (const step of STEPS) {
    let lastId: string | undefined = BEFORE_FIRST_ID;
    while (lastId !== undefined) {
      if (pause.aborted) return false;
      const afterId: string = lastId;
      lastId = await writeCompany(services, author, (write) => undoSome(write, key, step, afterId));
    }
  }
  await writeCompany(services, author, (write) => finish(write, key));
  return true;
}

/** Returns the id of the last record that it dealt with, if there was any. */
async function undoSome(
  write: Write,
  key: ImportKey,
  step: Step,
  afterId: string,
): Promise<string | undefined> {
  const stored = await lockImport(write.db, key);
  if (stored.state !== 'undoing') return undefined;
  const context = { ...write, importId: key.id, simulated: nothingSimulated() };
  const slice = { afterId, limit: step.recordsPerWrite };

  if (step.action === 'remove') {
    const decisions = await decideCreations(context, step.recordType, slice);
    if (decisions.length === 0) return undefined;
    const count = await removeCreations(write, stored, step.recordType, decisions);
    await updateImport(write.db, key)
      .set({ removedRecords: stored.removedRecords + count })
      .execute();
    return decisions.at(-1)?.recordId;
  }

  const decisions = upToFirstPin(await decideEdits(context, step.recordType, slice));
  if (decisions.length === 0) return undefined;
  const count = await restoreEdits(write, stored, step.recordType, decisions);
  await updateImport(write.db, key)
    .set({ restoredRecords: stored.restoredRecords + count })
    .execute();
  return decisions.at(-1)?.recordId;
}

/** Changing a pin remeasures every asset at the location, so a write ends at its first. */
function upToFirstPin(decisions: EditDecision[]): EditDecision[] {
  const index = decisions.findIndex(({ restored }) => 'pin' in restored);
  return index === -1 ? decisions : decisions.slice(0, index + 1);
}

async function finish(write: Write, key: ImportKey): Promise<void> {
  const { state, fileName } = await lockImport(write.db, key);
  if (state !== 'undoing') return;
  await updateImport(write.db, key).set({ state: 'undone' }).execute();
  await logAction(write, 'undidImport', 'company', write.company, { undoneImport: fileName });
}
