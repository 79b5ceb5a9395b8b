// A record as an undo compares it: a list of values, each restored or left as a whole.
import { extraFieldPath } from '@tracking/domain/extra-values';
import {
  ACCOUNT_FIELDS,
  ASSET_FIELDS,
  fieldNames,
  LOCATION_FIELDS,
} from '@tracking/domain/record-fields';
import type { ExtraValues } from '@tracking/domain/schemas/extra-field';
import type { DatedRate } from '@tracking/domain/schemas/location';
import { sql, type Selectable } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { CompanyScope } from '../../../db/database.ts';
import type { Accounts, Assets, Locations, Placements } from '../../../db/tables.ts';
import { ratesOf } from '../../locations/stored-rates.ts';

type Asset = Selectable<Assets>;
type Location = Selectable<Locations>;
type Extras = Record<`extra.${string}`, ExtraValues[string] | null>;

export type PlacementValue = Omit<Selectable<Placements>, 'companyId' | 'assetId' | 'id'>;

const MARK = [
  'working',
  'workingSetAt',
  'workingSetByScanId',
  'deskWorking',
  'deskWorkingAt',
] as const;
const DISPOSAL = [
  'deletedAt',
  'deleteReason',
  'disposedOn',
  'proceedsCents',
  'deleteNote',
] as const;

export type AssetValues = Extras &
  Record<`placement.${string}`, PlacementValue | null> &
  Pick<Asset, Exclude<keyof typeof ASSET_FIELDS, 'category' | 'working'>> & {
    locationId: string;
    installedOn: string | null;
    /** The records of maintenance that imports have added. */
    lastServicedOn: { id: string; version: number }[];
    category: { id?: string; name: string } | null;
    working: Pick<Asset, (typeof MARK)[number]>;
    disposal: Pick<Asset, (typeof DISPOSAL)[number]>;
  };

export type AccountValues = Extras &
  Pick<Selectable<Accounts>, keyof typeof ACCOUNT_FIELDS | 'name' | 'active'>;

export type LocationValues = Pick<
  Location,
  Exclude<keyof typeof LOCATION_FIELDS, 'lat' | 'lng' | 'isVehicle'> | 'name' | 'active'
> & {
  pin: Pick<Location, 'lat' | 'lng' | 'isVehicle'> & { pinChangeId: number | null };
  /** Beside these, `useTaxRate` is the rate that has no date. */
  datedRates: DatedRate[];
};

export type Values = Record<string, unknown>;
export type EditedType = 'asset' | 'account' | 'location';

type Loader = (scope: CompanyScope, ids: string[]) => Promise<Map<string, Values>>;

/** Each gives the values by the record's id. A record that does not exist is left out. */
export const LOAD_VALUES: Record<EditedType, Loader> = {
  asset: loadAssetValues,
  account: loadAccountValues,
  location: loadLocationValues,
};

async function loadAssetValues(
  scope: CompanyScope,
  ids: string[],
): Promise<Map<string, AssetValues>> {
  const assets = await loadAssetRows(scope, ids);
  const placements = await scope.db
    .selectFrom('placements')
    .selectAll()
    .where('companyId', '=', scope.companyId)
    .where('assetId', '=', anyOf(ids))
    .execute();
  const placementsByAsset = Map.groupBy(placements, ({ assetId }) => assetId);
  const records = await scope.db
    .selectFrom('serviceRecords')
    .select(['assetId', 'id', 'version'])
    .where('companyId', '=', scope.companyId)
    .where('assetId', '=', anyOf(ids))
    .where('imported', '=', true)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
  const recordsByAsset = Map.groupBy(records, ({ assetId }) => assetId);

  return new Map(
    assets.map((asset) => [
      asset.id,
      assetValues(asset, placementsByAsset.get(asset.id) ?? [], recordsByAsset.get(asset.id) ?? []),
    ]),
  );
}

export function loadAssetRows({ db, companyId }: CompanyScope, ids: string[]): Promise<Asset[]> {
  return db
    .selectFrom('assets')
    .selectAll()
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .execute();
}

function assetValues(
  asset: Asset,
  placements: Selectable<Placements>[],
  importedRecords: AssetValues['lastServicedOn'],
): AssetValues {
  const { categoryId, category } = asset;
  const values: AssetValues = {
    ...pick(asset, [...fieldNames(ASSET_FIELDS), 'locationId', 'installedOn']),
    ...extrasOf(asset),
    category: categoryId && category ? { id: categoryId, name: category } : null,
    lastServicedOn: importedRecords.map(({ id, version }) => ({ id, version })),
    working: pick(asset, MARK),
    disposal: pick(asset, DISPOSAL),
  };
  for (const { companyId, assetId, id, ...placement } of placements) {
    // Scans shift a backdated move within its day, and that is no change to the move.
    const placedAt = placement.dayStart ?? placement.placedAt;
    values[`placement.${id}`] = { ...placement, placedAt };
  }
  return values;
}

async function loadAccountValues(
  scope: CompanyScope,
  ids: string[],
): Promise<Map<string, AccountValues>> {
  const accounts = await scope.db
    .selectFrom('accounts')
    .select(['id', 'name', 'active', 'extra', ...fieldNames(ACCOUNT_FIELDS)])
    .where('companyId', '=', scope.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    accounts.map(({ id, extra, ...fields }) => [id, { ...fields, ...extrasOf({ extra }) }]),
  );
}

async function loadLocationValues(
  scope: CompanyScope,
  ids: string[],
): Promise<Map<string, LocationValues>> {
  const lastPinChangeId = sql<number | null>`(
    select max(id) from pin_changes
    where (company_id, location_id) = (locations.company_id, locations.id)
  )`;
  const locations = await scope.db
    .selectFrom('locations')
    .select(['id', 'name', 'active', ...fieldNames(LOCATION_FIELDS)])
    .select(['rateDates', 'datedRates'])
    .select(lastPinChangeId.as('pinChangeId'))
    .where('companyId', '=', scope.companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    locations.map(({ id, lat, lng, isVehicle, pinChangeId, rateDates, datedRates, ...fields }) => [
      id,
      {
        ...fields,
        pin: { lat, lng, isVehicle, pinChangeId },
        datedRates: ratesOf({ useTaxRate: null, rateDates, datedRates }),
      },
    ]),
  );
}

function extrasOf({ extra }: { extra: ExtraValues }): Extras {
  const entries = Object.entries(extra).map(([id, value]) => [extraFieldPath(id), value] as const);
  return Object.fromEntries(entries);
}

function pick<Source, Key extends keyof Source>(
  source: Source,
  keys: readonly Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source[key]])) as Pick<Source, Key>;
}
