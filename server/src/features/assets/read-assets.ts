import { lightOf, type LightLimits } from '@tracking/domain/light';
import { can } from '@tracking/domain/permissions';
import { fullPlaceName } from '@tracking/domain/place-name';
import { ASSET_FIELDS, fieldsVisibleTo } from '@tracking/domain/record-fields';
import type { Asset, AssetWithStatus } from '@tracking/domain/schemas/asset';
import type { Member } from '@tracking/domain/schemas/member';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { accountNameAt, nameOf } from '../../db/names.ts';
import type { Assets, DB } from '../../db/tables.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { visibleExtra } from '../fields/read-fields.ts';
import { TRACKING_COLUMNS } from '../tracking/tracked-assets.ts';
import { faultSql, serviceDueOnSql } from './service-sql.ts';

type AssetsQuery = SelectQueryBuilder<DB, 'assets', Asset>;

/** The assets of the member's company, deleted ones too, with the fields the member may see. */
export function selectAssets(db: Database, member: Member): AssetsQuery {
  // `working` is in both lists, and must be selected only once.
  const trackingColumns = TRACKING_COLUMNS.filter((column) => !(column in ASSET_FIELDS));
  return db
    .selectFrom('assets')
    .select(['assets.id', 'assets.version', 'assets.createdAt', 'formerCodes', 'pictureId'])
    .select(fieldsVisibleTo(member, ASSET_FIELDS).map((field) => `assets.${field}` as const))
    .select(visibleExtra(member).as('extra'))
    .select(['installedOn', 'arrivedAt', 'deletedAt', 'deleteReason', 'disposedOn'])
    .select(faultSql(member.companyId).as('fault'))
    .select(trackingColumns)
    .$if(can(member, 'seeCost'), (query) => query.select(['proceedsCents', 'deleteNote']))
    .where('assets.companyId', '=', member.companyId);
}

/** Runs a query from `selectAssets`, and adds each asset's light and where it is assigned. */
export async function fetchWithStatus(
  assets: AssetsQuery,
  companyId: string,
  limits: LightLimits,
): Promise<AssetWithStatus[]> {
  const rows = await assets
    .innerJoin('locations', 'locations.id', 'assets.locationId')
    .where('locations.companyId', '=', companyId)
    .select(['locations.name as locationName', 'locations.accountId'])
    .select(nameOf('accounts', companyId, 'locations.accountId').as('accountName'))
    .select(otherVisitedLocation(companyId).as('visited'))
    .select(serviceDueOnSql(companyId).as('serviceDueOn'))
    .execute();
  return rows.map(({ visited, ...asset }) => ({
    ...asset,
    ...lightOf(asset, limits),
    seenOnVisitTo: visited && fullPlaceName(visited.accountName, visited.name),
  }));
}

/** The names of the location visited at an asset's last scan. Null unless that is not its own. */
function otherVisitedLocation(
  companyId: string,
): RawBuilder<{ accountName: string | null; name: string } | null> {
  return sql`case when last_visited_location_id <> assets.location_id then json_build_object(
    'accountName', ${accountNameAt(companyId, 'assets.lastVisitedLocationId')},
    'name', ${nameOf('locations', companyId, 'assets.lastVisitedLocationId')}
  ) end`;
}

export async function getAsset(
  db: Database,
  member: Member,
  limits: LightLimits,
  id: string,
): Promise<AssetWithStatus> {
  const query = selectAssets(db, member).where('assets.id', '=', id);
  const [asset] = await fetchWithStatus(query, member.companyId, limits);
  if (asset === undefined) throw errors.notFound('asset');
  return asset;
}

/** In no particular order. */
export function readAssets(
  db: Database,
  member: Member,
  limits: LightLimits,
  ids: string[],
): Promise<AssetWithStatus[]> {
  const query = selectAssets(db, member).where('assets.id', '=', anyOf(ids));
  return fetchWithStatus(query, member.companyId, limits);
}

/** The whole row, for changing it. It is never sent to a member. */
export async function getStoredAsset(write: Write, id: string): Promise<Selectable<Assets>> {
  return write.db
    .selectFrom('assets')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => errors.notFound('asset'));
}
