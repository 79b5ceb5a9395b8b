import { randomUUID } from 'node:crypto';
import { fieldNames, LOCATION_FIELDS } from '@tracking/domain/record-fields';
import { newLocationSchema, type LocationFields } from '@tracking/domain/schemas/location';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { VEHICLE_REFUSALS } from '../../../db/constraints.ts';
import { fieldErrorsOf } from '../../../errors.ts';
import { FIRST_STORAGE_NAME } from '../../locations/create-location.ts';
import { stillHoldsAssets } from '../../tracking/active.ts';
import {
  checkDuplicate,
  checkRequired,
  create,
  givenValues,
  hasProblems,
  reject,
  update,
  type ImportContext,
  type Decision,
  type Problems,
  type ListRow,
} from './decision.ts';
import { findIdsWithAssets, loadPlaces, type MatchedAccount } from './load-places.ts';
import { matchAccount } from './match-places.ts';

type RowFields = Omit<LocationFields, 'accountId'> & { active?: boolean };
type StoredLocation = RowFields & { id: string; version: number };

export interface LocationPlan {
  id: string;
  /** The version of the location to update. Null for a new location. */
  version: number | null;
  account: MatchedAccount | null;
  fields: RowFields;
}

/** A row is matched by name among its account's locations, or in storage if it names no account. */
export async function decideLocations(
  context: ImportContext,
  rows: ListRow[],
): Promise<Decision<LocationPlan>[]> {
  const places = await loadPlaces(context, rows);
  const matches = rows.map(withoutZeroPin).map((row) => {
    const { accountName, locationName = '' } = row.values;
    const isUnreadable = 'accountName' in row.errors || 'row' in row.errors;
    const match = isUnreadable ? {} : matchAccount(context, places, accountName);
    const siblings = match.found === null ? places.storage : match.found?.locations;
    return { row, ...match, locationId: siblings?.get(nameKey(locationName))?.id };
  });
  const stored = await loadLocations(
    context,
    matches.flatMap((match) => match.locationId ?? []),
  );
  const deactivations = matches.filter(({ row }) => row.values.active === false);
  const idsWithAssets = await findIdsWithAssets(
    context,
    'location',
    deactivations.flatMap((match) => match.locationId ?? []),
  );

  return matches.map(({ row, found: account, problems, locationId = '' }) => {
    const name = row.values.locationName;
    if (account === undefined || name === undefined) {
      return reject(context, row, { ...problems, ...checkRequired(row, 'locationName') });
    }

    const key = JSON.stringify([nameKey(account?.name ?? ''), nameKey(name)]);
    const duplicate = checkDuplicate(context, row, 'locationName', key);
    if (duplicate.locationName) return reject(context, row, duplicate);

    const location = stored.get(locationId);
    if (!location) return decideNew(context, row, account, name);
    if (!context.choices.updateExisting && !isUntouchedFirstStorage(account, location)) {
      return reject(context, row, { locationName: 'This location already exists.' });
    }
    if (idsWithAssets.has(location.id) && row.values.active === false) {
      return reject(context, row, { active: stillHoldsAssets('location') });
    }
    return decideUpdate(context, row, account, location);
  });
}

/** Spreadsheets hold 0,0 for coordinates that nobody has, so it counts as two empty cells. */
function withoutZeroPin(row: ListRow): ListRow {
  const { lat, lng, ...values } = row.values;
  return lat === 0 && lng === 0 ? { ...row, values } : row;
}

/** Every company starts with a blank storage location. Filling it in overwrites nobody's work. */
function isUntouchedFirstStorage(
  account: MatchedAccount | null,
  { id, version, name, active, isVehicle, ...details }: StoredLocation,
): boolean {
  const isBlank = !isVehicle && Object.values(details).every((value) => value === null);
  return account === null && name === FIRST_STORAGE_NAME && version === 1 && isBlank;
}

function decideNew(
  context: ImportContext,
  row: ListRow,
  account: MatchedAccount | null,
  name: string,
): Decision<LocationPlan> {
  const { accountName, locationName, ...details } = row.values;
  const fields = { name, ...details };
  const problems = checkLocation(account, fields);
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const values = { ...row.values, accountName: account?.name };
  return create({ ...row, values }, { id: randomUUID(), version: null, account, fields });
}

function decideUpdate(
  context: ImportContext,
  row: ListRow,
  account: MatchedAccount | null,
  { id, version, name, ...before }: StoredLocation,
): Decision<LocationPlan> {
  const { accountName, locationName, ...given } = givenValues(context, row);
  const after = { ...before, ...given };
  const fields = { name, ...after };
  const problems = checkLocation(account, fields);
  if (hasProblems(row, problems)) return reject(context, row, problems);

  const names = { accountName: account?.name ?? null, locationName: name };
  const plan = { id, version, account, fields };
  return update(row, { ...names, ...before }, { ...names, ...after }, plan);
}

function checkLocation(account: MatchedAccount | null, fields: RowFields): Problems {
  const { error } = newLocationSchema.safeParse(fields);
  if (error) return fieldErrorsOf(error, 'locationName');
  // A row can give one zero to a location whose other coordinate is zero already.
  if (fields.lat === 0 && fields.lng === 0) return { lat: '0, 0 is not a pin.' };

  if (account?.active === false && fields.active !== false) {
    return { accountName: 'This account is deactivated.' };
  }
  if (!fields.isVehicle) return {};
  if (account !== null) return { isVehicle: VEHICLE_REFUSALS.hasAccount };
  return typeof fields.lat === 'number' ? { isVehicle: VEHICLE_REFUSALS.hasPin } : {};
}

async function loadLocations(
  { db, companyId }: ImportContext,
  ids: string[],
): Promise<Map<string, StoredLocation>> {
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'version', 'name', 'active', ...fieldNames(LOCATION_FIELDS)])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(locations.map((location) => [location.id, location]));
}
