import { randomUUID } from 'node:crypto';
import { checkLocation } from './check-location.ts';
import type { ImportContext } from './context.ts';
import { decideLocationUpdate, type LocationUpdatePlan } from './decide-location-update.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  hasProblems,
  reject,
  unlessHeld,
  type Decision,
  type ListRow,
} from './decision.ts';
import {
  loadLocationRecords,
  siblingKey,
  type LocationRecords,
  type RowFields,
} from './load-locations.ts';
import { loadPlaces, type KnownPlaces, type MatchedAccount } from './load-places.ts';
import { matchAccount } from './match-account.ts';
import { loadRemovalHolds } from './removal-holds.ts';
import { noteUnknownLocation } from './unknown-places.ts';

export interface NewLocationPlan {
  action: 'create';
  id: string;
  account: MatchedAccount | null;
  fields: RowFields;
}

export type LocationPlan = NewLocationPlan | LocationUpdatePlan;

/**
 * A row is matched by an export's id, or else by name among its account's locations. One that
 * names no account is storage.
 */
export async function decideLocations(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<LocationPlan>[]> {
  const places = await loadPlaces(context, rows);
  const accountIds = [...places.accounts.values()].map(({ id }) => id);
  const records = await loadLocationRecords(context, rows, accountIds);
  const removalHoldsOf = await loadRemovalHolds(context, rows);

  return rows.map((row) => {
    const decision = decideRow(context, places, records, withoutZeroPin(row));
    return unlessHeld(context, decision, removalHoldsOf(row));
  });
}

/** Spreadsheets hold 0,0 for coordinates that nobody has, so it gives no pin. */
function withoutZeroPin(row: ListRow): ListRow {
  const { lat, lng, ...values } = row.values;
  return lat === 0 && lng === 0 ? { ...row, values } : row;
}

function decideRow(
  context: ImportContext,
  places: KnownPlaces,
  records: LocationRecords,
  row: ListRow,
): Decision<LocationPlan> {
  const exported = records.byId.get(row.values.recordId ?? '');
  if (exported) return decideLocationUpdate(context, records, row, exported);

  const isUnreadable = 'accountName' in row.errors || 'row' in row.errors;
  const { found: account, problems } = isUnreadable ? {} : matchAccount(context, places, row);
  const name = row.values.locationName;
  if (account === undefined || name === undefined) {
    return reject(context, row, { ...problems, ...checkRequired(row, 'locationName') });
  }

  const location = records.byName.get(siblingKey(account, name));
  if (location) return decideLocationUpdate(context, records, row, location);
  noteUnknownLocation(context, row, account, name);
  return decideNew(context, row, account, name);
}

function decideNew(
  context: ImportContext,
  row: ListRow,
  account: MatchedAccount | null,
  name: string,
): Decision<LocationPlan> {
  const duplicate = checkDuplicate(context, row, 'locationName', siblingKey(account, name));
  if (duplicate.locationName) return reject(context, row, duplicate);
  if (!context.choices.addNew) {
    return reject(context, row, { locationName: 'There is no location with this name.' });
  }

  const { accountName, locationName, recordId, recordVersion, ...details } = row.values;
  const fields = { name, ...details };
  const problems = checkLocation(account, fields);
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const values = { ...row.values, accountName: account?.name };
  return create({ ...row, values }, { action: 'create', id: randomUUID(), account, fields });
}
