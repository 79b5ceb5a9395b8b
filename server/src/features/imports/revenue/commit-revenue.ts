import { formatMonth, type Month } from '@tracking/domain/month';
import { describeMonths } from '@tracking/domain/month-words';
import { sql } from 'kysely';
import { logAction } from '../../../db/change-log.ts';
import type { Database } from '../../../db/database.ts';
import { writeCompany, type Write } from '../../../db/write.ts';
import { errors } from '../../../errors.ts';
import type { Services } from '../../../services.ts';
import { addUp } from '../../revenue/hand-over-figures.ts';
import { readImportedMonths } from '../../revenue/read-figures.ts';
import { refreshCompanyRevenue } from '../../revenue/revenue-job.ts';
import { removeFigures, storeFigures, storeImportedMonth } from '../../revenue/store-figures.ts';
import { lockImport, updateImport, type ImportKey, type StoredImport } from '../stored-imports.ts';
import { loadCurrentAccounts } from './current-accounts.ts';
import { byCurrentAccount } from './figures-by-account.ts';
import { readMonthState, selectMonths, type MonthPlan, type MonthState } from './planned-months.ts';
import { rememberRevenueNames } from './revenue-names.ts';

/** With fewer rows than this, even a bad query plan is quick. */
const MANY_ROWS = 500;

/** Without the rest of its month, a few customers' figures would make all the others 0. */
export async function checkMonthsToChange(db: Database, stored: StoredImport): Promise<void> {
  const toChange = (stored.preview.revenue?.months ?? []).filter(
    ({ action }) => action === 'change' || action === 'add',
  );
  if (toChange.length === 0) return;
  const imported = await readImportedMonths({ db, companyId: stored.companyId });
  const gone = toChange.find(({ month }) => !imported.includes(month));
  if (!gone) return;
  const name = formatMonth(gone.month, 'en-US');
  throw errors.conflict(
    'state',
    `${name} has been undone since the preview. Upload the file again.`,
  );
}

/** Stores the months that are left, each in one write, and says whether it got to the end. */
export async function commitRevenue(
  services: Pick<Services, 'db' | 'clock' | 'jobs'>,
  stored: StoredImport,
  pause: AbortSignal,
): Promise<boolean> {
  const author = { companyId: stored.companyId, id: stored.committedBy };
  const months = await selectMonths(services.db, stored).execute();

  for (const [index, { month }] of months.entries()) {
    if (pause.aborted) return false;
    const committedRows = Math.floor((stored.newRows * index) / months.length);
    await writeCompany(services, author, (write) =>
      commitMonth(write, stored, month, committedRows),
    );
    const isAnalyzeDue = index === 0 || index === months.length - 1;
    if (isAnalyzeDue && stored.newRows >= MANY_ROWS) await analyzeFigures(services.db);
  }
  await rememberRevenueNames(services.db, stored);
  await refreshCompanyRevenue(services, stored.companyId);
  await writeCompany(services, author, (write) => finish(write, stored));
  return true;
}

/** While its statistics say that a company has few figures, PostgreSQL reads them all to find one. */
async function analyzeFigures(db: Database): Promise<void> {
  await sql`analyze revenue_figures, revenue_refreshes`.execute(db);
}

async function commitMonth(
  write: Write,
  key: ImportKey,
  month: Month,
  committedRows: number,
): Promise<void> {
  const { state } = await lockImport(write.db, key);
  const planned = await selectMonths(write.db, key)
    .select(sql<MonthPlan>`plan`.as('plan'))
    .where('month', '=', month)
    .where('storedSeq', 'is', null)
    .executeTakeFirst();
  // Another job may have stored it, or given up on this import.
  if (state !== 'running' || !planned) return;

  const before = await readMonthState(write, month);
  await storeMonth(write, month, planned.plan, before);
  await write.db
    .updateTable('importMonths')
    .set({ storedSeq: write.seq, replaced: JSON.stringify(before) })
    .where('companyId', '=', key.companyId)
    .where('importId', '=', key.id)
    .where('month', '=', month)
    .execute();
  await updateImport(write.db, key).set({ committedRows }).execute();
}

async function storeMonth(
  write: Write,
  month: Month,
  { action, figures, keptIds, isUnfinished }: MonthPlan,
  before: MonthState,
): Promise<void> {
  const entry = { month, isTyped: false, enteredAt: write.now };
  const given = figures.map(([accountId, cents]) => ({ ...entry, accountId, cents }));
  const byAccount = byCurrentAccount(given, await loadCurrentAccounts(write));

  if (action === 'add') {
    for (const old of before.figures) {
      const added = byAccount.get(old.accountId);
      if (added) byAccount.set(old.accountId, { ...addUp(added, old), ...entry });
    }
  }
  if (action === 'replace') {
    const staying = new Set([...byAccount.keys(), ...keptIds]);
    const notInFile = before.figures.filter((old) => !old.isTyped && !staying.has(old.accountId));
    await removeFigures(write, notInFile);
  }
  await storeFigures(write, [...byAccount.values()]);
  if (action !== 'change' && !isUnfinished) await storeImportedMonth(write, month);
}

async function finish(write: Write, key: ImportKey): Promise<void> {
  const { state, fileName, newRows } = await lockImport(write.db, key);
  if (state !== 'running') return;
  await updateImport(write.db, key).set({ state: 'done', committedRows: newRows }).execute();
  const months = await selectMonths(write.db, key).execute();
  if (months.length === 0) return;
  await logAction(write, 'importedRevenue', 'company', write.company, {
    importedFile: fileName,
    importedMonths: describeMonths(
      months.map(({ month }) => month),
      'en-US',
    ),
  });
}
