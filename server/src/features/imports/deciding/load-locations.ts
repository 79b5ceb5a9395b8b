import { fieldNames, LOCATION_FIELDS } from '@tracking/domain/record-fields';
import type { LocationFields } from '@tracking/domain/schemas/location';
import { nameKey } from '@tracking/domain/text';
import { anyOf } from '../../../db/conditions.ts';
import { rateOnSql } from '../../locations/stored-rates.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';
import { findIdsWithAssets } from './ids-with-assets.ts';
import type { MatchedAccount } from './load-places.ts';
import { loadSinceExport, type SinceExport } from './since-export.ts';

export type RowFields = Omit<LocationFields, 'accountId'> & { active?: boolean };

/** Null for company storage. */
export type Owner = Pick<MatchedAccount, 'id' | 'name' | 'active'> | null;

export type StoredLocation = RowFields & { id: string; version: number; owner: Owner };

/** All that a batch of a list of locations is decided against. */
export interface LocationRecords {
  byId: Map<string, StoredLocation>;
  /** By `siblingKey`. */
  byName: Map<string, StoredLocation>;
  idsWithAssets: Set<string | null>;
  /** By row number. */
  sinceExport: Map<number, SinceExport>;
}

export function siblingKey(owner: Owner, name: string): string {
  return `${owner?.id ?? 'storage'} ${nameKey(name)}`;
}

/** Loads the locations with the rows' ids, and those with their names in any of these accounts. */
export async function loadLocationRecords(
  context: ImportContext,
  rows: ListRow[],
  accountIds: string[],
): Promise<LocationRecords> {
  const { db, companyId, today } = context;
  const ids = anyOf(rows.flatMap(({ values }) => values.recordId ?? []));
  const nameKeys = anyOf(rows.flatMap(({ values }) => values.locationName ?? []).map(nameKey));
  const ofCompany = db.selectFrom('locations').where('companyId', '=', companyId);

  const exported = await ofCompany.select(['id', 'accountId']).where('id', '=', ids).execute();
  const ownerIds = anyOf([...accountIds, ...exported.flatMap(({ accountId }) => accountId ?? [])]);
  const owners = await db
    .selectFrom('accounts')
    .select(['id', 'name', 'active'])
    .where('companyId', '=', companyId)
    .where('id', '=', ownerIds)
    .execute();
  const found = await ofCompany
    .select(['id', 'version', 'accountId', 'name', 'active'])
    .select(fieldNames(LOCATION_FIELDS).filter((field) => field !== 'useTaxRate'))
    .select(rateOnSql('locations', today).as('useTaxRate'))
    .where((eb) => eb('accountId', 'is', null).or('accountId', '=', ownerIds))
    .where((eb) => eb('nameKey', '=', nameKeys).or('id', '=', ids))
    .execute();

  const ownersById = new Map(owners.map((owner) => [owner.id, owner]));
  const locations = found.map(({ accountId, ...location }) => ({
    ...location,
    owner: ownersById.get(accountId ?? '') ?? null,
  }));
  const byId = new Map(locations.map((location) => [location.id, location]));
  const idsToCheck = rows.some(({ values }) => values.active === false) ? [...byId.keys()] : [];
  return {
    byId,
    byName: new Map(locations.map((site) => [siblingKey(site.owner, site.name), site])),
    idsWithAssets: await findIdsWithAssets(context, 'location', idsToCheck),
    sinceExport: await loadSinceExport(context, rows, byId),
  };
}
