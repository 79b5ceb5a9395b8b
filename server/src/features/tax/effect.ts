import type { Effect } from '@tracking/domain/schemas/tax-filing';
import { addUpBooks } from './add-up-books.ts';
import { addUpDisposals } from './add-up-disposals.ts';
import { addUpUseTax } from './add-up-use-tax.ts';
import type { Books } from './books.ts';

type Amounts = Record<keyof Effect, number | null>;

export async function addUpAmounts(books: Books): Promise<Amounts> {
  const [{ totals }, { gainCents }, { useTaxCents }] = await Promise.all([
    addUpBooks(books),
    addUpDisposals(books),
    addUpUseTax(books),
  ]);
  return { ...totals, gainCents, useTaxCents };
}

/** How much each amount has changed since the filing. An unknown one counts as 0, as in totals. */
export function effectOf(filed: Amounts | null, now: Amounts | null): Effect {
  function changeIn(amount: keyof Effect): number {
    return (now?.[amount] ?? 0) - (filed?.[amount] ?? 0);
  }
  return {
    depreciationCents: changeIn('depreciationCents'),
    bookValueCents: changeIn('bookValueCents'),
    gainCents: changeIn('gainCents'),
    useTaxCents: changeIn('useTaxCents'),
  };
}
