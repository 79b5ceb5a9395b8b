import { AGREEMENT_FIELDS, endsBeforeStart } from './agreement.ts';
import { describeRates, hasDates } from './dated-rates.ts';
import { ACCOUNT_FIELDS, fieldNames, LOCATION_FIELDS } from './record-fields.ts';
import { MOST_REVENUE_CENTS, type Account } from './schemas/account.ts';
import type { DatedRate, Location } from './schemas/location.ts';
import { nameKey } from './text.ts';

const LONGEST_NOTES = 2000;

/** What becomes of two records' details when one is merged into the other. */
export interface MergedDetails<Fields> {
  /** The survivor's new values. */
  changes: Partial<Fields>;
  /** The survivor's values that stay, although the merged record had others. */
  kept: Partial<Fields>;
}

type AccountDetails = Pick<Account, keyof typeof ACCOUNT_FIELDS | 'extra'>;
type LocationDetails = Pick<Location, keyof typeof LOCATION_FIELDS> & { useTaxRates?: DatedRate[] };

/** The survivor's gaps are filled, the notes are joined, and the revenues are added up. */
export function mergeAccountDetails(
  survivor: AccountDetails,
  merged: AccountDetails,
): MergedDetails<AccountDetails> {
  const { annualRevenueCents, ...fields } = ACCOUNT_FIELDS;
  const groups = groupsOf(fieldNames(fields), [
    ['contactName', 'phone', 'email'],
    [...AGREEMENT_FIELDS],
  ]);
  const details = withJoinedNotes(fillGaps(survivor, merged, groups), survivor, merged);
  if (endsBeforeStart({ ...survivor, ...details.changes })) keepAgreement(details, survivor);

  const extraIds = Object.keys(merged.extra);
  const extra = fillGaps(survivor.extra, merged.extra, groupsOf(extraIds, []));
  details.changes.extra = definedValues(extra.changes);
  details.kept.extra = definedValues(extra.kept);

  if (typeof merged.annualRevenueCents === 'number') {
    const sum = (survivor.annualRevenueCents ?? 0) + merged.annualRevenueCents;
    details.changes.annualRevenueCents = Math.min(sum, MOST_REVENUE_CENTS);
  }
  return details;
}

/** One's start and the other's earlier end belong to two agreements. */
function keepAgreement(details: MergedDetails<AccountDetails>, survivor: AccountDetails): void {
  for (const field of AGREEMENT_FIELDS) {
    if (details.changes[field] === undefined) continue;
    details.changes[field] = undefined;
    Object.assign(details.kept, { [field]: survivor[field] });
  }
}

/** The survivor's gaps are filled, and the notes are joined. A vehicle takes no pin. */
export function mergeLocationDetails(
  survivor: LocationDetails,
  merged: LocationDetails,
): MergedDetails<LocationDetails> {
  const groups = groupsOf(fieldNames(LOCATION_FIELDS), [
    ['address', 'city', 'county', 'state', 'postalCode'],
    ['contactName', 'phone', 'email'],
    // Two locations that differ in being a vehicle clash here, so the pin stays behind.
    survivor.isVehicle ? ['isVehicle', 'lat', 'lng'] : ['lat', 'lng'],
  ]);
  const details = withJoinedNotes(fillGaps(survivor, merged, groups), survivor, merged);
  return withDatedRates(details, survivor, merged);
}

/** Rates are never mixed: the survivor takes all the other's if it has none, and else keeps its own. */
function withDatedRates(
  { changes, kept }: MergedDetails<LocationDetails>,
  { useTaxRates: own = [] }: LocationDetails,
  { useTaxRates: others = [] }: LocationDetails,
): MergedDetails<LocationDetails> {
  const differ = others.length > 0 && describeRates(own) !== describeRates(others);
  if (!differ || !hasDates([...own, ...others])) return { changes, kept };
  if (own.length === 0) return { changes: { ...changes, useTaxRates: others }, kept };
  return { changes, kept: { ...kept, useTaxRates: own } };
}

/** Each field that is in none of the given groups makes a group by itself. */
function groupsOf<Field>(fields: Field[], together: NoInfer<Field>[][]): Field[][] {
  const single = fields.filter((field) => !together.flat().includes(field));
  return [...together, ...single.map((field) => [field])];
}

/** A group is filled only if none of it clashes, or one contact would get another's phone. */
function fillGaps<Fields>(
  survivor: Fields,
  merged: Fields,
  groups: (keyof Fields)[][],
): MergedDetails<Fields> {
  const details: MergedDetails<Fields> = { changes: {}, kept: {} };
  for (const group of groups) {
    const differing = group.filter(
      (field) => isSet(merged[field]) && !isSame(merged[field], survivor[field]),
    );
    const clashes = differing.some((field) => isSet(survivor[field]));
    for (const field of differing) {
      if (clashes) details.kept[field] = survivor[field];
      else details.changes[field] = merged[field];
    }
  }
  return details;
}

/** Notes that are too long to be joined clash like any other value. */
function withJoinedNotes<Fields extends { notes: string | null }>(
  details: MergedDetails<Fields>,
  survivor: Fields,
  merged: Fields,
): MergedDetails<Fields> {
  const notes = `${survivor.notes}\n\n${merged.notes}`;
  if (details.kept.notes === undefined || notes.length > LONGEST_NOTES) return details;
  return { changes: { ...details.changes, notes }, kept: { ...details.kept, notes: undefined } };
}

function definedValues(values: Partial<Account['extra']>): Account['extra'] {
  const defined: Account['extra'] = {};
  for (const [id, value] of Object.entries(values)) {
    if (value !== undefined) defined[id] = value;
  }
  return defined;
}

function isSet(value: unknown): boolean {
  return value !== null && value !== undefined;
}

function isSame(value: unknown, other: unknown): boolean {
  if (typeof value !== 'string' || typeof other !== 'string') return value === other;
  return nameKey(value) === nameKey(other);
}
