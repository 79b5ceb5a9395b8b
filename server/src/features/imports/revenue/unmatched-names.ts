import type { Ask } from '@tracking/domain/import/column';
import type { RevenuePreview, UnmatchedName } from '@tracking/domain/schemas/import-revenue';
import { countOf } from '@tracking/domain/text';
import type { NamedAccount } from '../deciding/load-merges.ts';
import { MAX_LISTED } from '../row-summary.ts';
import type { Customer } from './find-accounts.ts';
import { sumOf, type SalesLine } from './sales-line.ts';
import { createSuggester } from './suggest-accounts.ts';

export interface NameToRemember {
  key: string;
  name: string;
  accountId: string | null;
}

export interface UnmatchedNames extends Pick<RevenuePreview, 'names' | 'nameCount'> {
  /** Whether the user has yet to say what becomes of some. */
  isOpen: boolean;
  toRemember: NameToRemember[];
}

type Entry = Omit<UnmatchedName, 'suggestion'> & Pick<Customer, 'account' | 'isSettled'>;

/** Lists the names that are no account's, and asks once about all that have not been settled. */
export function settleNames(
  customers: Map<SalesLine, Customer>,
  accounts: NamedAccount[],
  ask: Ask,
): UnmatchedNames {
  const entries = entriesOf(customers);
  const open = entries.filter(({ isSettled }) => !isSettled);
  const answer = open[0] ? askAboutRest(open[0].name, open.length, ask) : 'skip';
  const remembered = answer === 'ignore' ? entries : entries.filter(({ isSettled }) => isSettled);

  return {
    names: entries.length > 0 ? listed(entries, accounts) : [],
    nameCount: entries.length,
    isOpen: answer === null,
    toRemember: remembered.map(({ key, name, account }) => ({
      key,
      name,
      accountId: account?.id ?? null,
    })),
  };
}

/** Nobody is asked about a name that has only zeros. */
function entriesOf(customers: Map<SalesLine, Customer>): Entry[] {
  const entries = new Map<string, Entry>();
  for (const [{ amounts }, { unknown, account, isSettled }] of customers) {
    if (!unknown || amounts.every(({ cents }) => cents === 0)) continue;
    const entry = entries.get(unknown.key) ?? { ...unknown, cents: 0, account, isSettled };
    entry.cents += sumOf(amounts);
    entries.set(unknown.key, entry);
  }
  return [...entries.values()].sort((one, other) => other.cents - one.cents);
}

function askAboutRest(example: string, count: number, ask: Ask): string | null {
  const names =
    count === 1
      ? `"${example}" matches`
      : `"${example}" and ${countOf(count - 1, 'more name')} match`;
  return ask('unmatched', {
    title: 'Unmatched names',
    message: `${names} none of your accounts. What about any that you do not match?`,
    options: [
      { value: 'ignore', label: 'Ignore them, in later files too' },
      { value: 'skip', label: 'Leave them out, and ask again next time' },
    ],
  });
}

/** Names with a suggestion come first. The order stays the same while the user settles them. */
function listed(entries: Entry[], accounts: NamedAccount[]): UnmatchedName[] {
  const suggest = createSuggester(accounts);
  const all = entries.map((entry) => ({ ...entry, like: suggest(entry.name) }));
  all.sort((one, other) => Number(other.like !== null) - Number(one.like !== null));
  const firstOpen = new Set(all.filter(({ isSettled }) => !isSettled).slice(0, MAX_LISTED));

  return all
    .filter((entry) => entry.isSettled || firstOpen.has(entry))
    .map(({ key, name, cents, like }) => ({
      key,
      name,
      cents,
      suggestion: like && { id: like.id, name: like.name },
    }));
}
