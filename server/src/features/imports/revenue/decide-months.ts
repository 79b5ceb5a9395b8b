// An imported month with no figure for an account counts as 0. So a file that holds only a part of
// a month would make customers look as if they had stopped buying, and the user is asked first.
import type { Ask } from '@tracking/domain/import/column';
import { addMonths, formatMonth, type Month } from '@tracking/domain/month';
import { describeMonths } from '@tracking/domain/month-words';
import type { Question } from '@tracking/domain/schemas/import';
import type { MonthAction } from '@tracking/domain/schemas/import-revenue';
import { countOf } from '@tracking/domain/text';
import { NOTHING_STORED, type StoredMonth } from './stored-months.ts';

/** In a very small company, one or two customers fewer than last month is no sign of anything. */
const FEWEST_MISSING = 3;

export interface MonthFacts {
  /** By month and account. */
  figures: Map<Month, Map<string, number>>;
  /** The accounts that the file has any row for. */
  namedIds: Set<string>;
  stored: Map<Month, StoredMonth>;
  currentMonth: Month;
  whyPartial: (month: Month) => string | null;
  isFileOfRejectedRows: boolean;
  /** Until its other questions are answered, the file's customers cannot be counted. */
  isFileRead: boolean;
}

interface Doubt {
  topic: 'unfinished' | 'days' | 'customers';
  reason: string;
}

interface Run extends Doubt {
  first: Month;
  months: Month[];
  isImported: boolean;
}

/** What to do with each month, oldest first. One with an open question is left out meanwhile. */
export function decideMonths(facts: MonthFacts, ask: Ask): Map<Month, MonthAction> {
  const actions = new Map<Month, MonthAction>();
  const runs: Run[] = [];

  for (const month of [...facts.figures.keys()].sort()) {
    const hasNoSalesYet = month === facts.currentMonth && buyerCountOf(facts, month) === 0;
    const isToCome = month > facts.currentMonth || hasNoSalesYet;
    actions.set(month, isToCome ? 'leaveOut' : 'replace');
    const doubt = isToCome ? null : doubtAbout(facts, month);
    if (doubt) addToRuns(runs, month, doubt, storedIn(facts, month).isImported);
  }

  for (const run of runs) {
    const title = describeMonths(run.months, 'en-US');
    const options = optionsFor(run);
    const answer = ask(`${run.topic}-${run.first}`, { title, message: messageOf(run), options });
    const action = options.find(({ value }) => value === answer)?.value ?? 'leaveOut';
    for (const month of run.months) actions.set(month, action);
  }
  return actions;
}

export function buyerCountOf({ figures }: Pick<MonthFacts, 'figures'>, month: Month): number {
  const amounts = [...(figures.get(month)?.values() ?? [])];
  return amounts.filter((cents) => cents !== 0).length;
}

function storedIn({ stored }: MonthFacts, month: Month): StoredMonth {
  return stored.get(month) ?? NOTHING_STORED;
}

function doubtAbout(facts: MonthFacts, month: Month): Doubt | null {
  if (month === facts.currentMonth) return { topic: 'unfinished', reason: 'It is not over yet.' };
  const whyPartial = facts.whyPartial(month);
  if (whyPartial) return { topic: 'days', reason: whyPartial };
  const whyFew = facts.isFileRead ? whyFewCustomers(facts, month) : null;
  return whyFew ? { topic: 'customers', reason: whyFew } : null;
}

function whyFewCustomers(facts: MonthFacts, month: Month): string | null {
  if (facts.isFileOfRejectedRows) return 'It holds the rejected rows of an earlier import.';
  const count = buyerCountOf(facts, month);
  const has = `It has sales to ${countOf(count, 'account')} in ${nameOf(month)}`;

  const { buyerIds } = storedIn(facts, month);
  const missingCount = buyerIds.filter((id) => !facts.namedIds.has(id)).length;
  if (missingCount > buyerIds.length / 2) {
    return `${has}, and is missing ${missingCount.toLocaleString()} of the ${buyerIds.length.toLocaleString()} that you have for it.`;
  }
  if (count === 0) return `${has}.`;

  for (const other of [addMonths(month, -1), addMonths(month, 1), month]) {
    const isInFile = other !== month && facts.figures.has(other);
    const usual = isInFile ? buyerCountOf(facts, other) : storedIn(facts, other).buyerIds.length;
    if (count < usual / 2 && usual - count >= FEWEST_MISSING) {
      const when = other === month ? 'now stored for it' : `in ${nameOf(other)}`;
      return `${has}, against ${usual.toLocaleString()} ${when}.`;
    }
  }
  return null;
}

/** Months in a row that lack customers share one question. */
function addToRuns(runs: Run[], month: Month, doubt: Doubt, isImported: boolean): void {
  const last = runs.at(-1);
  const goesOn =
    last?.topic === 'customers' &&
    doubt.topic === 'customers' &&
    last.isImported === isImported &&
    last.months.at(-1) === addMonths(month, -1);
  if (goesOn) last.months.push(month);
  else runs.push({ ...doubt, first: month, months: [month], isImported });
}

function messageOf({ topic, reason, months }: Run): string {
  const span = describeMonths(months, 'en-US');
  const what = topic === 'customers' ? 'only some of your customers for' : 'only a part of';
  return `The file seems to hold ${what} ${span}. ${reason} In an imported month, a customer with no figure has bought nothing.`;
}

function optionsFor(run: Run): (Question['options'][number] & { value: MonthAction })[] {
  const { topic, isImported, months } = run;
  const it = months.length === 1 ? 'it' : 'them';
  const leaveOut = { value: 'leaveOut', label: `Leave ${it} out` } as const;
  if (topic === 'unfinished') {
    return [
      leaveOut,
      { value: 'replace', label: 'Show it now, and count it once I import it whole' },
    ];
  }
  if (!isImported) {
    return [leaveOut, { value: 'replace', label: `Nothing is missing: import ${it}` }];
  }

  const change = { value: 'change', label: 'Change only these customers' } as const;
  return [
    ...(topic === 'customers' ? [change] : []),
    leaveOut,
    { value: 'add', label: 'Add these amounts to the stored ones' },
    { value: 'replace', label: `Nothing is missing: replace ${it}` },
  ];
}

function nameOf(month: Month): string {
  return formatMonth(month, 'en-US');
}
