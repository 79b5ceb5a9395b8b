import type { Month } from '@tracking/domain/month';
import type { UndoPreview } from '@tracking/domain/schemas/import-undo';
import { sql } from 'kysely';
import type { Database } from '../../../db/database.ts';
import { writeCompany, type Write } from '../../../db/write.ts';
import type { Services } from '../../../services.ts';
import { refreshCompanyRevenue } from '../../revenue/revenue-job.ts';
import { removeFigures, removeImportedMonth, storeFigures } from '../../revenue/store-figures.ts';
import { lockImport, updateImport, type ImportKey, type StoredImport } from '../stored-imports.ts';
import { loadCurrentAccounts } from './current-accounts.ts';
import { byCurrentAccount } from './figures-by-account.ts';
import { readMonthState, selectMonths, type MonthState } from './planned-months.ts';
import { forgetNamesOf } from './revenue-names.ts';

/** The one path that says which months are taken back, in the preview and in the undo. */
export async function decideUndoneMonths(
  db: Database,
  key: ImportKey,
): Promise<NonNullable<UndoPreview['months']>> {
  const isImportedAgain = sql<boolean>`exists (
    select from import_months as later
    where (later.company_id, later.month) = (import_months.company_id, import_months.month)
      and later.stored_seq > import_months.stored_seq
  )`;
  const rows = await selectMonths(db, key)
    .select(isImportedAgain.as('isImportedAgain'))
    .where('storedSeq', 'is not', null)
    .execute();
  return {
    undone: rows.filter((row) => !row.isImportedAgain).map(({ month }) => month),
    kept: rows.filter((row) => row.isImportedAgain).map(({ month }) => month),
  };
}

/** Takes back the months that are left, each in one write, and says whether it got to the end. */
export async function undoRevenue(
  services: Pick<Services, 'db' | 'clock' | 'jobs'>,
  stored: StoredImport,
  pause: AbortSignal,
): Promise<boolean> {
  const author = { companyId: stored.companyId, id: stored.undoneBy };
  let hasMore = true;
  while (hasMore) {
    if (pause.aborted) return false;
    hasMore = await writeCompany(services, author, (write) => undoLatestMonth(write, stored));
  }
  await forgetNamesOf(services.db, stored);
  await refreshCompanyRevenue(services, stored.companyId);
  return true;
}

/** False when there was none. */
async function undoLatestMonth(write: Write, key: ImportKey): Promise<boolean> {
  const { state, restoredRecords } = await lockImport(write.db, key);
  const month = (await decideUndoneMonths(write.db, key)).undone.at(-1);
  if (state !== 'undoing' || month === undefined) return false;

  const { replaced } = await write.db
    .deleteFrom('importMonths')
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .where('month', '=', month)
    .returning(sql<MonthState>`replaced`.as('replaced'))
    .executeTakeFirstOrThrow();
  await restoreMonth(write, month, replaced);
  await updateImport(write.db, key)
    .set({ restoredRecords: restoredRecords + 1 })
    .execute();
  return true;
}

/** A typed figure that is there now stays, and one that has been cleared since does not return. */
async function restoreMonth(write: Write, month: Month, before: MonthState): Promise<void> {
  const earlier = byCurrentAccount(before.figures, await loadCurrentAccounts(write));
  const { figures } = await readMonthState(write, month);
  const present = new Map(figures.map((figure) => [figure.accountId, figure]));

  const returning = [...earlier.values()].filter(({ accountId, isTyped }) => {
    const figure = present.get(accountId);
    return figure ? !figure.isTyped : !isTyped;
  });
  const added = figures.filter(({ accountId, isTyped }) => !isTyped && !earlier.has(accountId));
  await removeFigures(write, added);
  await storeFigures(write, returning);

  if (!before.isImported) await removeImportedMonth(write, month);
}
