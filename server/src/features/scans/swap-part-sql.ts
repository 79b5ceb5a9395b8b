import type { SwapPart } from '@tracking/domain/schemas/scan';
import { sql, type RawBuilder } from 'kysely';

/** For a row of `scans`: its part in a swap, if it has one. */
export function swapPartSql(companyId: string): RawBuilder<SwapPart | null> {
  return sql`case when scans.kind = 'move' then (
    select json_build_object(
      'part', pair.part,
      'otherAssetId', other_asset.id,
      'otherAssetName', other_asset.name,
      'otherAssetCode', coalesce(other_asset.code, other.raw_code)
    )
    from (
      select 'takenOut' as part, put_in_scan_id as other_id from swaps
      where company_id = ${companyId} and taken_out_scan_id = scans.id
      union all
      select 'putIn', taken_out_scan_id from swaps
      where company_id = ${companyId} and put_in_scan_id = scans.id
    ) as pair
    join scans as other on other.company_id = ${companyId} and other.id = pair.other_id
    left join assets as other_asset
      on other_asset.company_id = ${companyId} and other_asset.id = other.asset_id
  ) end`;
}
