import { randomUUID } from 'node:crypto';
import { newLocationSchema, type NewLocation } from '@tracking/domain/schemas/location';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { VEHICLE_REFUSALS } from '../../../db/constraints.ts';
import { fieldErrorsOf } from '../../../errors.ts';
import { stillHoldsAssets } from '../../locations/active.ts';
import { FIRST_STORAGE_NAME } from '../../locations/create-location.ts';
import {
  checkRepeat,
  checkRequired,
  create,
  givenValues,
  isFaulty,
  reject,
  update,
  type Deciding,
  type Decision,
  type Faults,
  type ListRow,
} from './decision.ts';
import { loadHolders } from './load-holders.ts';
import { loadPlaces, type PlaceAccount } from './load-places.ts';
import { matchAccount } from './match-places.ts';

type LocationFields = Omit<NewLocation, 'accountId'> & { active?: boolean };
type StoredLocation = LocationFields & { id: string; version: number };

export interface LocationPlan {
  id: string;
  /** Of the location to update. Null for a new one. */
  version: number | null;
  account: PlaceAccount | null;
  fields: LocationFields;
}

/** A row means the location with its name in its account, or in storage if it names no account. */
export async function decideLocations(
  deciding: Deciding,
  rows: ListRow[],
): Promise<Decision<LocationPlan>[]> {
  const places = await loadPlaces(deciding, rows);
  const matches = rows.map(withoutZeroPin).map((row) => {
    const { accountName, locationName = '' } = row.values;
    const isUnreadable = 'accountName' in row.errors || 'row' in row.errors;
    const match = isUnreadable ? {} : matchAccount(deciding, places, accountName);
    const siblings = match.found === null ? places.storage : match.found?.locations;
    return { row, ...match, locationId: siblings?.get(nameKey(locationName))?.id };
  });
  const stored = await loadLocations(
    deciding,
    matches.flatMap((match) => match.locationId ?? []),
  );
  const deactivations = matches.filter(({ row }) => row.values.active === false);
  const holders = await loadHolders(
    deciding,
    'location',
    deactivations.flatMap((match) => match.locationId ?? []),
  );

  return matches.map(({ row, found: account, faults, locationId = '' }) => {
    const name = row.values.locationName;
    if (account === undefined || name === undefined) {
      return reject(deciding, row, { ...faults, ...checkRequired(row, 'locationName') });
    }

    const key = JSON.stringify([nameKey(account?.name ?? ''), nameKey(name)]);
    const repeat = checkRepeat(deciding, row, 'locationName', key);
    if (repeat.locationName) return reject(deciding, row, repeat);

    const location = stored.get(locationId);
    if (!location) return decideNew(deciding, row, account, name);
    if (!deciding.choices.updateExisting && !isUntouchedFirstStorage(account, location)) {
      return reject(deciding, row, { locationName: 'This location already exists.' });
    }
    if (holders.has(location.id) && row.values.active === false) {
      return reject(deciding, row, { active: stillHoldsAssets('location') });
    }
    return decideUpdate(deciding, row, account, location);
  });
}

/** Spreadsheets hold 0,0 for coordinates that nobody has, so it counts as two empty cells. */
function withoutZeroPin(row: ListRow): ListRow {
  const { lat, lng, ...values } = row.values;
  return lat === 0 && lng === 0 ? { ...row, values } : row;
}

/** The company began with it, so a row that fills it in overwrites nobody's work. */
function isUntouchedFirstStorage(
  account: PlaceAccount | null,
  { id, version, name, active, isVehicle, ...details }: StoredLocation,
): boolean {
  const isBlank = !isVehicle && Object.values(details).every((value) => value === null);
  return account === null && name === FIRST_STORAGE_NAME && version === 1 && isBlank;
}

function decideNew(
  deciding: Deciding,
  row: ListRow,
  account: PlaceAccount | null,
  name: string,
): Decision<LocationPlan> {
  const { accountName, locationName, ...details } = row.values;
  const fields = { name, ...details };
  const faults = checkLocation(account, fields);
  if (isFaulty(row, faults)) return reject(deciding, row, faults);

  const values = { ...row.values, accountName: account?.name };
  return create({ ...row, values }, { id: randomUUID(), version: null, account, fields });
}

function decideUpdate(
  deciding: Deciding,
  row: ListRow,
  account: PlaceAccount | null,
  { id, version, name, ...before }: StoredLocation,
): Decision<LocationPlan> {
  const { accountName, locationName, ...given } = givenValues(deciding, row);
  const after = { ...before, ...given };
  const fields = { name, ...after };
  const faults = checkLocation(account, fields);
  if (isFaulty(row, faults)) return reject(deciding, row, faults);

  const names = { accountName: account?.name ?? null, locationName: name };
  const plan = { id, version, account, fields };
  return update(row, { ...names, ...before }, { ...names, ...after }, plan);
}

function checkLocation(account: PlaceAccount | null, fields: LocationFields): Faults {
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
  { db, companyId }: Deciding,
  ids: string[],
): Promise<Map<string, StoredLocation>> {
  const locations = await db
    .selectFrom('locations')
    .select(['id', 'version', 'name', 'address', 'route', 'notes'])
    .select(['lat', 'lng', 'isVehicle', 'useTaxRate', 'active'])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(locations.map((location) => [location.id, location]));
}
