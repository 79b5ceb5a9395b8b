import { changeLineText, describeChange } from './change-words.ts';
import type { Reader } from './field-words.ts';
import type { Difference } from './schemas/tax-filing.ts';
import type { TaxAsset } from './schemas/tax.ts';

const FACTS = [
  'category',
  'purchaseDate',
  'costCents',
  'salvageCents',
  'usefulLifeYears',
  'disposedOn',
  'deleteReason',
  'proceedsCents',
  'useTaxPaid',
] as const;

/** These change a figure only where the year owed use tax. */
const PLACE_FACTS = ['locationId', 'useTaxRate'] as const;

/** A line for each fact that is not as it was filed, such as "Cost: $1,200.00 → $1,350.00". */
export function describeDifference(
  { filed, now }: Pick<Difference, 'filed' | 'now'>,
  reader: Reader,
): string[] {
  if (filed === null) return ['Added to this year since it was filed'];
  if (now === null) return ['No longer in this year'];

  const owedUseTax = !filed.useTaxPaid || !now.useTaxPaid;
  const facts = owedUseTax ? [...FACTS, ...PLACE_FACTS] : FACTS;
  const fields = Object.fromEntries(
    facts
      .filter((fact) => filed[fact] !== now[fact])
      .map((fact) => [fact, { from: filed[fact], to: now[fact] }]),
  );
  const names = { [filed.locationId]: placeOf(filed), [now.locationId]: placeOf(now) };
  const lines = describeChange({ action: 'edited', fields, names }, reader).map(changeLineText);

  // Proceeds of 0, typed in for a scrapped asset, are what the filing had already taken them to be.
  return lines.length > 0 ? lines : ['Edited, but no figure changed'];
}

function placeOf({ accountName, locationName }: TaxAsset): string {
  return accountName === null ? locationName : `${accountName}, ${locationName}`;
}
