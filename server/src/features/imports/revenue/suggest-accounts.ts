import { lookAlikeKey } from '@tracking/domain/look-alike';
import type { NamedAccount } from '../deciding/load-merges.ts';

/** Some programs put the customer's number before its name. */
const LEADING_NUMBER = /^\S*\d\S*\s+(?:-\s+)?/;
const MOST_WORDS = 8;

/** Gives the account that a name probably means: spelled alike, or with words added at the end. */
export function createSuggester(accounts: NamedAccount[]): (name: string) => NamedAccount | null {
  const byKey = Map.groupBy(accounts, ({ name }) => lookAlikeKey(name));
  const byStart = new Map<string, Set<NamedAccount>>();
  for (const account of accounts) {
    for (const start of startsOf(account.name)) {
      byStart.set(start, (byStart.get(start) ?? new Set()).add(account));
    }
  }

  return (name) => {
    const spellings = [name, name.replace(LEADING_NUMBER, '')];
    const [alike] = spellings.flatMap(startsOf).flatMap((key) => byKey.get(key) ?? []);
    if (alike) return alike;
    const [longer, another] = byStart.get(lookAlikeKey(name)) ?? [];
    return longer && !another ? longer : null;
  };
}

/** The keys of the name, and then of the name with ever more words taken off its end. */
function startsOf(name: string): string[] {
  const words = name.split(/\s+/).slice(0, MOST_WORDS);
  const starts = words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
  return [name, ...starts.slice(1)].map(lookAlikeKey);
}
