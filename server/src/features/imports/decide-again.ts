import { createExtraValueCheck } from '@tracking/domain/extra-values';
import { dateIn } from '@tracking/domain/time';
import { getCompany } from '../../db/read-company.ts';
import type { Write } from '../../db/write.ts';
import { noEarlierRows, type ImportContext } from './deciding/context.ts';
import type { DecidedRow, Decision } from './deciding/decision.ts';
import { surveyCustomers } from './deciding/survey-customers.ts';
import { loadListFields } from './list-fields.ts';
import { listKindOf } from './list-kinds.ts';
import type { StoredImport } from './stored-imports.ts';
import type { StoredRow } from './stored-rows.ts';

const CHANGED_SINCE =
  'This record has changed since the preview. Check the row and import it again.';
const FIELD_CHANGED_SINCE =
  'An extra field has changed since the preview. Check the row and import it again.';

/** A row of the preview, and what has been decided for it now. */
export type CommitDecision = Decision<unknown> & { previewed: StoredRow };

/**
 * Records may have changed since the preview. Only the rows that it showed as new or updated are
 * stored, and one that would now do more than it showed is rejected: the commit writes nothing
 * that the user did not expect it to.
 */
export async function decideAgain(
  write: Write,
  stored: StoredImport,
  rows: StoredRow[],
): Promise<CommitDecision[]> {
  const toStore = rows
    .filter(({ content }) => content.outcome === 'new' || content.outcome === 'updated')
    .map(({ content: { outcome, oldValues, mergedValues, ...row } }) => row);
  const context = await contextOf(write, stored);
  const decisions = await listKindOf(stored.kind).decide(context, toStore);

  const byRowNumber = new Map(decisions.map((decision) => [decision.row.row, decision]));
  const isStillValid = createExtraValueCheck(context.extraFields);
  return rows.map((previewed) => {
    const { content } = previewed;
    const decision = byRowNumber.get(content.row);
    if (!decision) return { previewed, row: content };
    const extraValues = Object.entries(content.values.extra ?? {});
    if (!extraValues.every(([id, value]) => isStillValid(id, value))) {
      return { previewed, row: rejected(content, FIELD_CHANGED_SINCE) };
    }
    if (decision.plan !== undefined && exceedsPreview(content, decision.row)) {
      return { previewed, row: rejected(content, CHANGED_SINCE) };
    }
    return { previewed, ...decision };
  });
}

async function contextOf(write: Write, { kind, preview }: StoredImport): Promise<ImportContext> {
  const { db, companyId, now } = write;
  const { timeZone } = await getCompany(db, companyId);
  const { extraFields } = await loadListFields(db, companyId, kind);
  return {
    db,
    companyId,
    kind,
    extraFields,
    timeZone,
    today: dateIn(timeZone, now),
    choices: preview.choices,
    columns: preview.columns,
    // The preview has written each row's account and location into it.
    customers: surveyCustomers([]),
    isPreview: false,
    ...noEarlierRows(),
  };
}

/** Whether it adds a record, or overwrites a value, that the preview did not show. */
function exceedsPreview(previewed: DecidedRow, decided: DecidedRow): boolean {
  if (decided.outcome !== previewed.outcome) return true;
  const shown = new Map(Object.entries(previewed.oldValues ?? {}));
  const replaced = Object.entries(decided.oldValues ?? {});
  return replaced.some(([field, value]) => shown.get(field) !== value);
}

function rejected({ row, cells, values }: DecidedRow, message: string): DecidedRow {
  return { row, cells, values, outcome: 'rejected', errors: { row: { cell: '', message } } };
}
