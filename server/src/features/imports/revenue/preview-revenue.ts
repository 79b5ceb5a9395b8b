import { REASON_HEADER } from '@tracking/domain/import/find-header';
import { addMonths, monthOf, type Month } from '@tracking/domain/month';
import { MOST_REVENUE_CENTS } from '@tracking/domain/schemas/account';
import type { ImportChoices } from '@tracking/domain/schemas/import-choices';
import type { MonthAction, PreviewedMonth } from '@tracking/domain/schemas/import-revenue';
import type { Database } from '../../../db/database.ts';
import { errors } from '../../../errors.ts';
import type { PreviewedFile } from '../preview-rows.ts';
import { openList, type ReadOptions } from '../reading/open-list.ts';
import { emptySummary } from '../row-summary.ts';
import { noRows, type ImportKey, type RowCounts } from '../stored-imports.ts';
import { deleteRows, saveRows } from '../stored-rows.ts';
import { loadCurrentAccounts } from './current-accounts.ts';
import { decideLine, shareOf, type LineContext } from './decide-lines.ts';
import { buyerCountOf, decideMonths, type MonthFacts } from './decide-months.ts';
import { createCustomerFinder, type Customer, type FindCustomer } from './find-accounts.ts';
import { createPartialMonthCheck } from './partial-months.ts';
import { savePlans, type MonthPlan } from './planned-months.ts';
import { readSales, type Sales } from './read-sales.ts';
import { saveNamesToRemember } from './revenue-names.ts';
import { isRejected, type SalesLine } from './sales-line.ts';
import { loadStoredMonths, NOTHING_STORED } from './stored-months.ts';
import { mayTrustRows, TieOut } from './tie-out.ts';
import { settleNames } from './unmatched-names.ts';

const BATCH_SIZE = 2000;
const NO_PLACES = { unknownPlaces: [], unknownPlaceCount: 0, lookAlikes: [], lookAlikeCount: 0 };

/** Adds the file up by account and month, and saves what its commit will store. */
export async function previewRevenue(
  db: Database,
  key: ImportKey,
  file: Uint8Array,
  options: ReadOptions & { choices: ImportChoices },
): Promise<PreviewedFile> {
  const scope = { db, companyId: key.companyId };
  const list = await openList(file, options);
  const sales = readSales(list, options);
  const skipRows = new Set(options.choices.skipRows);

  const current = await loadCurrentAccounts(scope);
  const findCustomer = await createCustomerFinder(scope, current, options.choices.placeMatches);
  const customers = customersOf(sales, skipRows, findCustomer);
  const valid = new Map([...customers].filter(([line]) => !isRejected(line)));
  const { isOpen, toRemember, ...names } = settleNames(
    valid,
    current.accounts,
    list.questions.about('accountName'),
  );

  const figures = addUp(sales, valid);
  const around = [...figures.keys()].flatMap((month) =>
    [-1, 0, 1].map((step) => addMonths(month, step)),
  );
  const facts: MonthFacts = {
    figures,
    namedIds: accountIdsOf([...customers.values()]),
    stored: await loadStoredMonths(scope, around),
    currentMonth: monthOf(options.today),
    whyPartial: createPartialMonthCheck(sales),
    isFileOfRejectedRows: list.table.headers.includes(REASON_HEADER),
    isFileRead: list.questions.open.length === 0,
  };
  const actions = decideMonths(facts, list.questions.about('soldIn'));
  if (!mayTrustRows(sales.lines, options.currency, list.questions.about('amountCents'))) {
    for (const month of actions.keys()) actions.set(month, 'leaveOut');
  }

  const nameColumn = list.fields.indexOf('accountName');
  const context = { customers, actions, skipRows, areNamesSettled: !isOpen, nameColumn };
  const { counts, tie } = await saveLines(db, key, sales.lines, context);
  await savePlans(db, key, plansOf(facts, actions, customers));
  await saveNamesToRemember(db, key, toRemember);

  const months = [...actions].map(([month, action]) => describeMonth(facts, tie, month, action));
  const revenue = { problem: sales.problem, months, total: tie.total, ...names };
  const findings = { ...emptySummary(), ...NO_PLACES, revenue };
  // A report's other columns are no loss, and no extra field could hold them.
  return { list: { ...list.describe(), leftOutColumns: [] }, counts, findings };
}

function customersOf(
  { lines, problem }: Sales,
  skipRows: Set<number>,
  findCustomer: FindCustomer,
): Map<SalesLine, Customer> {
  const customers = new Map<SalesLine, Customer>();
  for (const line of lines) {
    if (line.role !== 'sale' || line.whyIgnored || skipRows.has(line.record.row)) continue;
    const isUnnamed = line.name === '' && !line.customerNumber && !line.parentName;
    if (problem) line.errors = { row: { cell: '', message: problem } };
    else if (isUnnamed && line.amounts.length > 0) {
      line.errors.accountName ??= { cell: '', message: 'Fill this in.' };
    }
    customers.set(line, findCustomer(line));
  }
  return customers;
}

/** By month and account. Every month that the file speaks of is there, if only with no figures. */
function addUp(
  { lines, columnPeriods, problem }: Sales,
  customers: Map<SalesLine, Customer>,
): MonthFacts['figures'] {
  if (problem) return new Map();
  const months = [
    ...columnPeriods.map(({ from }) => monthOf(from)),
    ...lines.flatMap(({ role, soldIn, whyIgnored }) =>
      role === 'sale' && soldIn && !whyIgnored ? monthOf(soldIn) : [],
    ),
  ];
  const figures = new Map([...new Set(months)].map((month) => [month, new Map<string, number>()]));

  for (const [{ amounts }, { account }] of customers) {
    if (!account) continue;
    for (const { month, cents } of amounts) {
      const ofMonth = figures.get(month ?? '');
      const sum = (ofMonth?.get(account.id) ?? 0) + cents;
      if (Math.abs(sum) > MOST_REVENUE_CENTS) {
        throw errors.invalid({ file: `The amounts of "${account.name}" add up to too much.` });
      }
      ofMonth?.set(account.id, sum);
    }
  }
  return figures;
}

function accountIdsOf(customers: Customer[]): Set<string> {
  return new Set(customers.flatMap(({ account }) => account?.id ?? []));
}

async function saveLines(
  db: Database,
  key: ImportKey,
  lines: SalesLine[],
  context: LineContext,
): Promise<{ counts: RowCounts; tie: TieOut }> {
  const counts = noRows();
  const tie = new TieOut(lines);
  await deleteRows(db, key);

  for (let start = 0; start < lines.length; start += BATCH_SIZE) {
    const rows = lines.slice(start, start + BATCH_SIZE).map((line, index) => {
      const content = decideLine(line, context);
      counts[`${content.outcome}Rows`] += 1;
      const amounts = line.role === 'sale' ? line.amounts : [];
      for (const amount of amounts) tie.add(shareOf(content.outcome, amount, context), amount);
      return { position: start + index + 1, content };
    });
    await saveRows(db, key, rows);
  }
  return { counts, tie };
}

function plansOf(
  { figures, currentMonth }: MonthFacts,
  actions: Map<Month, MonthAction>,
  customers: Map<SalesLine, Customer>,
): Map<Month, MonthPlan> {
  const rejected = [...customers].filter(([line]) => isRejected(line));
  const keptIds = [...accountIdsOf(rejected.map(([, customer]) => customer))];
  const plans = new Map<Month, MonthPlan>();
  for (const [month, action] of actions) {
    if (action === 'leaveOut') continue;
    const isUnfinished = month === currentMonth;
    plans.set(month, { action, figures: [...(figures.get(month) ?? [])], keptIds, isUnfinished });
  }
  return plans;
}

function describeMonth(
  facts: MonthFacts,
  tie: TieOut,
  month: Month,
  action: MonthAction,
): PreviewedMonth {
  const { isImported, importedCents, typedIds } = facts.stored.get(month) ?? NOTHING_STORED;
  const replacesTyped = action === 'replace' || action === 'change';
  const replacedIds = typedIds.filter((id) => facts.figures.get(month)?.has(id));
  return {
    month,
    action,
    ...tie.of(month),
    accountCount: buyerCountOf(facts, month),
    storedCents: isImported ? importedCents : null,
    typedCount: replacesTyped ? replacedIds.length : 0,
  };
}
