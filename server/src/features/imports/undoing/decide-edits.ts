import { isDeepStrictEqual } from 'node:util';
import { createExtraValueCheck, extraFieldPath } from '@tracking/domain/extra-values';
import { listFieldsOf } from '../../fields/read-fields.ts';
import { findSurvivors } from '../../tracking/follow-merges.ts';
import { checkAssets } from './check-assets.ts';
import { checkAccounts, checkLocations } from './check-places.ts';
import { loadCurrentNames } from './current-names.ts';
import { leave, type EditDecision } from './edit-decision.ts';
import { extrasIn } from './grouped-values.ts';
import {
  LOAD_VALUES,
  type AccountValues,
  type AssetValues,
  type EditedType,
  type LocationValues,
  type Values,
} from './record-values.ts';
import type { Slice, UndoContext } from './undo-context.ts';

interface Edit {
  recordId: string;
  before: Values;
  after: Values;
}

/** The one path that says what becomes of a changed record, in the preview and in the undo. */
export async function decideEdits(
  context: UndoContext,
  recordType: EditedType,
  slice: Slice,
): Promise<EditDecision[]> {
  const edits = await loadEdits(context, recordType, slice);
  const ids = edits.map(({ recordId }) => recordId);
  const records = await LOAD_VALUES[recordType](context, ids);
  // A large merge takes some seconds to erase the record that it replaces.
  for (const id of (await findSurvivors(context, ids)).keys()) records.delete(id);

  const recorded = edits.flatMap(({ before, after }) => [before, after]);
  const withCurrentNames = await loadCurrentNames(context, [...recorded, ...records.values()]);
  const decisions = edits.map(({ recordId, before, after }): EditDecision => {
    const current = records.get(recordId);
    if (current === undefined) return { recordId, current: {}, restored: {}, left: new Map() };
    return compare(
      { recordId, before: withCurrentNames(before), after: withCurrentNames(after) },
      withCurrentNames(current),
    );
  });

  await check(context, recordType, decisions);
  return decisions;
}

function loadEdits(
  { db, companyId, importId }: UndoContext,
  recordType: EditedType,
  { afterId, limit }: Slice,
): Promise<Edit[]> {
  return db
    .selectFrom('importEdits')
    .select(['recordId', 'before', 'after'])
    .where('companyId', '=', companyId)
    .where('importId', '=', importId)
    .where('recordType', '=', recordType)
    .where('recordId', '>', afterId)
    .orderBy('recordId')
    .limit(limit)
    .$castTo<Edit>()
    .execute();
}

/** A value comes back if it is still what the import made it. */
function compare({ recordId, before, after }: Edit, current: Values): EditDecision {
  const decision: EditDecision = { recordId, current, restored: {}, left: new Map() };
  for (const [field, earlier] of Object.entries(before)) {
    const present = current[field] ?? null;
    if (isDeepStrictEqual(present, earlier)) continue;
    if (isDeepStrictEqual(present, after[field])) decision.restored[field] = earlier;
    else decision.left.set(field, 'changed');
  }
  return decision;
}

/** Leaves each value that would now break one of its record's rules. */
async function check(
  context: UndoContext,
  recordType: EditedType,
  decisions: EditDecision[],
): Promise<void> {
  if (recordType === 'location') {
    return checkLocations(context, decisions as EditDecision<LocationValues>[]);
  }
  await checkExtras(context, recordType, decisions);
  if (recordType === 'asset') return checkAssets(context, decisions as EditDecision<AssetValues>[]);
  return checkAccounts(context, decisions as EditDecision<AccountValues>[]);
}

async function checkExtras(
  context: UndoContext,
  recordType: 'asset' | 'account',
  decisions: EditDecision[],
): Promise<void> {
  const isStillValid = createExtraValueCheck(await listFieldsOf(context, recordType));
  for (const decision of decisions) {
    for (const [id, value] of Object.entries(extrasIn(decision.restored))) {
      if (!isStillValid(id, value)) leave(decision, [extraFieldPath(id)], 'deleted');
    }
  }
}
