import type { LocationEdit } from '@tracking/domain/schemas/location';
import { nameKey } from '@tracking/domain/text';
import { hashOfPlace } from '../../exports/record-stamp.ts';
import { FIRST_STORAGE_NAME } from '../../locations/create-location.ts';
import { stillHoldsAssets } from '../../tracking/active.ts';
import { asRecordChanges, changesTo } from './changes.ts';
import { checkLocation } from './check-location.ts';
import type { ImportContext } from './context.ts';
import {
  checkDuplicate,
  hasProblems,
  reject,
  unlessHeld,
  update,
  type Decision,
  type ListRow,
  type Problems,
} from './decision.ts';
import { siblingKey, type LocationRecords, type StoredLocation } from './load-locations.ts';
import { startOfNewRates } from './rate-question.ts';
import { holdsOfConflicts, intendedChanges, noteOfKept } from './since-export.ts';

export interface LocationUpdatePlan {
  action: 'update';
  id: string;
  edit: LocationEdit;
}

export function decideLocationUpdate(
  context: ImportContext,
  records: LocationRecords,
  row: ListRow,
  location: StoredLocation,
): Decision<LocationUpdatePlan> {
  const { id, version, owner, name, ...own } = location;
  const duplicate = checkDuplicate(context, row, 'locationName', siblingKey(owner, name));
  if (duplicate.locationName) return reject(context, row, duplicate);
  if (!context.choices.updateExisting && !isUntouchedFirstStorage(location)) {
    return reject(context, row, { locationName: 'This location already exists.' });
  }

  const before = { locationName: name, ...own };
  const since = records.sinceExport.get(row.row);
  const { changes, kept, conflicts } = intendedChanges(changesTo(context, row, before), since);
  // A name that only finds the location does not change it. One that was edited in an export does.
  const { locationName, ...details } = changes;
  const newName = since && typeof locationName === 'string' ? locationName : name;

  const fields = { ...own, ...asRecordChanges<object>(details), name: newName };
  const problems = {
    ...checkLocation(owner, fields),
    ...checkAccountStays(records, row, location),
    ...checkNameIsFree(context, records, row, { ...location, name: newName }),
  };
  if (details.active === false && records.idsWithAssets.has(id)) {
    problems.active = stillHoldsAssets('location');
  }
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const accountName = owner?.name ?? null;
  const after = { accountName, ...before, ...details, locationName: newName };
  const useTaxRateFrom =
    typeof details.useTaxRate === 'number' ? startOfNewRates(context) : undefined;
  const plan: LocationUpdatePlan = {
    action: 'update',
    id,
    edit: { ...fields, useTaxRateFrom, version },
  };
  const shownRow = { ...row, note: noteOfKept(context, kept) };
  const decision = update(shownRow, { accountName, ...before }, after, plan);
  return unlessHeld(context, decision, holdsOfConflicts(context, conflicts));
}

/** Every company starts with a blank storage location. Filling it in overwrites nobody's work. */
function isUntouchedFirstStorage(location: StoredLocation): boolean {
  const { id, version, owner, name, active, isVehicle, ...details } = location;
  const isBlank = !isVehicle && Object.values(details).every((value) => value === null);
  return owner === null && name === FIRST_STORAGE_NAME && version === 1 && isBlank;
}

/** A row that is found by its id may name another account, unless that was only renamed since. */
function checkAccountStays(
  { sinceExport }: LocationRecords,
  { row, values: { recordId, accountName } }: ListRow,
  { id, owner }: StoredLocation,
): Problems {
  if (recordId !== id || accountName === undefined) return {};
  if (nameKey(accountName) === nameKey(owner?.name ?? '')) return {};
  if (sinceExport.get(row)?.placeHash === hashOfPlace([accountName])) return {};
  return { accountName: 'A location stays with its account. To add one, empty its Record ID.' };
}

function checkNameIsFree(
  context: ImportContext,
  { byName }: LocationRecords,
  row: ListRow,
  { id, owner, name }: StoredLocation,
): Problems {
  const key = siblingKey(owner, name);
  const namesake = byName.get(key);
  if (namesake && namesake.id !== id) return { locationName: 'Another location has this name.' };
  return checkDuplicate(context, row, 'locationName', key);
}
