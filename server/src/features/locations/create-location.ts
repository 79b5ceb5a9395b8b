import { lookAlikeKey } from '@tracking/domain/look-alike';
import type { LocationFields, NewLocation } from '@tracking/domain/schemas/location';
import { contactSearchText, locationSearchText } from '@tracking/domain/search';
import { nameOrder } from '@tracking/domain/sort-order';
import { nameKey } from '@tracking/domain/text';
import type { Selectable } from 'kysely';
import { logCreations } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { newRecordId } from '../../db/new-record-id.ts';
import type { Locations } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { requireActive } from '../tracking/active.ts';
import { presentIdOf } from '../tracking/follow-merges.ts';
import { addPinChanges } from '../tracking/pin-changes.ts';
import { withRouteSpellings } from './route-spellings.ts';

/** Every company starts with one storage location, which has only this name. */
export const FIRST_STORAGE_NAME = 'Storage';

export type LocationToInsert = LocationFields & { id: string; active?: boolean };

type LocationKeys = Pick<
  Selectable<Locations>,
  'nameKey' | 'nameOrder' | 'routeOrder' | 'lookAlikeKey' | 'ownSearchText' | 'contactSearchText'
>;

export async function createLocation(
  write: Write,
  { id: chosenId, version, ...fields }: NewLocation,
): Promise<string> {
  const id = await newRecordId(write, { id: chosenId, version });
  const accountId = fields.accountId && (await presentIdOf(write, fields.accountId));
  if (accountId) await requireActive(write, 'account', accountId);
  await insertLocations(write, [{ id, ...fields, accountId }], 'entered');
  return id;
}

export async function insertLocations(
  write: Write,
  given: LocationToInsert[],
  pinSource: 'entered' | 'imported',
): Promise<void> {
  if (given.length === 0) return;
  const locations = await withRouteSpellings(write, given);
  const accountIds = locations.flatMap((location) => location.accountId ?? []);
  const accountSearchTexts = await loadAccountSearchTexts(write, accountIds);
  const rows = locations.map((location) => ({
    companyId: write.companyId,
    changeSeq: write.seq,
    createdAt: write.now,
    accountSearchText: accountSearchTexts.get(location.accountId ?? ''),
    ...location,
    ...locationKeys(location),
  }));
  await write.db.insertInto('locations').values(rows).execute();
  await logCreations(write, 'location', locations);

  const pinned = locations.filter(({ lat }) => typeof lat === 'number');
  const pinChanges = pinned.map(({ id }) => ({ locationId: id, source: pinSource }));
  await addPinChanges(write, pinChanges);
}

async function loadAccountSearchTexts(write: Write, ids: string[]): Promise<Map<string, string>> {
  const accounts = await write.db
    .selectFrom('accounts')
    .select(['id', 'searchText'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(accounts.map(({ id, searchText }) => [id, searchText]));
}

export function locationKeys(location: LocationFields): LocationKeys {
  return {
    nameKey: nameKey(location.name),
    nameOrder: nameOrder(location.name),
    routeOrder: location.route ? nameOrder(location.route) : null,
    lookAlikeKey: lookAlikeKey(location.name),
    ownSearchText: locationSearchText(location),
    contactSearchText: contactSearchText(location),
  };
}
