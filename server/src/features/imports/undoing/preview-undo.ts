import { wordsFor } from '@tracking/domain/field-words';
import { extraFieldIdIn } from '@tracking/domain/extra-values';
import {
  MAX_LISTED_LEFTOVERS,
  type Leftover,
  type UndoPreview,
} from '@tracking/domain/schemas/import-undo';
import type { Database } from '../../../db/database.ts';
import { findRecordNames } from '../../../db/record-names.ts';
import { errors } from '../../../errors.ts';
import { decideUndoneMonths } from '../revenue/undo-revenue.ts';
import type { ImportKey } from '../stored-imports.ts';
import { decideCreations, type CreationDecision } from './decide-creations.ts';
import { decideEdits } from './decide-edits.ts';
import { restoresAnything, type EditDecision } from './edit-decision.ts';
import type { CreatedType } from './fingerprints.ts';
import { isPlacement, placementsIn } from './grouped-values.ts';
import type { EditedType } from './record-values.ts';
import { STEPS } from './steps.ts';
import { BEFORE_FIRST_ID, nothingSimulated, type Simulated, type Slice } from './undo-context.ts';

const RECORDS_PER_QUERY = 2000;

interface Tally extends Pick<UndoPreview, 'removed' | 'restored'> {
  simulated: Simulated;
  leftovers: Omit<Leftover, 'name' | 'fieldLabel'>[];
}

/** What an undo would do now. Of an import that has been undone, it lists what is still there. */
export async function previewUndo(db: Database, key: ImportKey): Promise<UndoPreview> {
  const laterImportCount = await countLaterImports(db, key);
  const tally: Tally = {
    removed: { asset: 0, location: 0, account: 0, category: 0 },
    restored: { asset: 0, location: 0, account: 0 },
    simulated: nothingSimulated(),
    leftovers: [],
  };
  const context = { db, companyId: key.companyId, importId: key.id, simulated: tally.simulated };

  for (const { action, recordType } of STEPS) {
    if (action === 'remove') {
      const decisions = readAll((slice) => decideCreations(context, recordType, slice));
      for await (const decision of decisions) addCreation(tally, recordType, decision);
    } else {
      const decisions = readAll((slice) => decideEdits(context, recordType, slice));
      for await (const decision of decisions) addEdit(tally, recordType, decision);
    }
  }

  const months = await decideUndoneMonths(db, key);
  const { removed, restored, leftovers } = tally;
  const keptRecordCount = leftovers.filter(({ field }) => field === null).length;
  return {
    removed,
    restored,
    keptRecordCount,
    leftFieldCount: leftovers.length - keptRecordCount,
    leftovers: await withNames(db, key, leftovers.slice(0, MAX_LISTED_LEFTOVERS)),
    ...(months.undone.length + months.kept.length > 0 && { months }),
    laterImportCount,
  };
}

async function* readAll<Decision extends { recordId: string }>(
  read: (slice: Slice) => Promise<Decision[]>,
): AsyncGenerator<Decision> {
  let afterId: string | undefined = BEFORE_FIRST_ID;
  while (afterId !== undefined) {
    const decisions = await read({ afterId, limit: RECORDS_PER_QUERY });
    yield* decisions;
    afterId = decisions.at(RECORDS_PER_QUERY - 1)?.recordId;
  }
}

function addCreation(tally: Tally, recordType: CreatedType, decision: CreationDecision): void {
  const { recordId, outcome } = decision;
  if (outcome === 'remove') {
    tally.removed[recordType] += 1;
    tally.simulated.removedIds.push(recordId);
  } else if (outcome !== 'gone') {
    tally.leftovers.push({ recordType, recordId, field: null, reason: outcome });
  }
}

function addEdit(tally: Tally, recordType: EditedType, decision: EditDecision): void {
  const { recordId, restored, left } = decision;
  const { simulated } = tally;
  if (restoresAnything(decision)) tally.restored[recordType] += 1;
  simulated.placementIds.push(...placementsIn(restored).map(({ id }) => id));
  if ('category' in restored) simulated.recategorizedIds.push(recordId);
  if (restored.active === true) simulated.reactivatedIds.push(recordId);

  // To the reader, an asset's placements are all its location.
  const shown = new Map(
    left.entries().map(([field, reason]) => [isPlacement(field) ? 'locationId' : field, reason]),
  );
  for (const [field, reason] of shown) {
    tally.leftovers.push({ recordType, recordId, field, reason });
  }
}

async function withNames(
  db: Database,
  { companyId }: ImportKey,
  leftovers: Tally['leftovers'],
): Promise<Leftover[]> {
  const ids = leftovers.flatMap(({ recordId, field }) => [
    recordId,
    extraFieldIdIn(field ?? '') ?? recordId,
  ]);
  const names = Object.fromEntries(await findRecordNames(db, companyId, ids));
  return leftovers.map((leftover) => ({
    ...leftover,
    name: names[leftover.recordId] ?? '',
    fieldLabel: leftover.field && wordsFor(leftover.field, names).label,
  }));
}

async function countLaterImports(db: Database, { companyId, id }: ImportKey): Promise<number> {
  const imports = db.selectFrom('imports').where('companyId', '=', companyId);
  const { committedAt } = await imports
    .select('committedAt')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('import'));
  const later = await imports
    .select('id')
    .where('committedAt', '>', committedAt)
    .where('state', '!=', 'undone')
    .execute();
  return later.length;
}
