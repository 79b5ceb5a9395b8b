import type { AddressParts } from '@tracking/domain/address';
import type { Instant } from '@tracking/domain/time';
import { sql, type Selectable } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import type { Assets } from '../../../db/tables.ts';
import { paymentYear } from '../../assets/recorded-payment.ts';
import type { ImportContext } from './context.ts';

interface CurrentPlace extends AddressParts {
  accountName: string | null;
  customerNumber: string | null;
  locationName: string;
}

export interface StoredAsset {
  asset: Selectable<Assets>;
  place: CurrentPlace;
  paidInYear: number | null;
  firstMovedAt: Instant | null;
}

const firstMovedAt = sql<Instant | null>`case when assigned_at is not null then (
  select min(placed_at) from placements
  where (company_id, asset_id) = (assets.company_id, assets.id)
) end`;

/** The live assets with these codes, and any with these ids. */
export async function loadAssets(
  context: ImportContext,
  codeKeys: string[],
  ids: string[],
): Promise<StoredAsset[]> {
  const assets = context.db
    .selectFrom('assets')
    .selectAll()
    .select([paymentYear.as('paidInYear'), firstMovedAt.as('firstMovedAt')])
    .where('companyId', '=', context.companyId);

  const byId = ids.length > 0 ? await assets.where('id', '=', anyOf(ids)).execute() : [];
  const found = new Set(byId.filter(({ deletedAt }) => !deletedAt).map(({ codeKey }) => codeKey));
  const byCode = await assets
    .where('codeKey', '=', anyOf(codeKeys.filter((key) => !found.has(key))))
    .where('deletedAt', 'is', null)
    .execute();

  const rows = [...byId, ...byCode];
  const places = await loadCurrentPlaces(context, rows);
  return rows.flatMap(({ paidInYear, firstMovedAt, ...asset }) => {
    const place = places.get(asset.locationId);
    return place ? { asset, place, paidInYear, firstMovedAt } : [];
  });
}

async function loadCurrentPlaces(
  { db, companyId }: ImportContext,
  assets: { locationId: string }[],
): Promise<Map<string, CurrentPlace>> {
  if (assets.length === 0) return new Map();
  const places = await db
    .selectFrom('locations')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.id', '=', 'accountId').on('accounts.companyId', '=', companyId),
    )
    .select(['locations.id', 'locations.name as locationName', 'accounts.name as accountName'])
    .select(['customerNumber', 'address', 'city', 'state', 'postalCode'])
    .where('locations.companyId', '=', companyId)
    .where('locations.id', '=', anyOf([...new Set(assets.map(({ locationId }) => locationId))]))
    .execute();
  return new Map(places.map((place) => [place.id, place]));
}
