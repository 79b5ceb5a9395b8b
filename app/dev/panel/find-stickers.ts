import type { Point } from '@tracking/domain/distance';
import { sql, type Sql } from '../../src/phone/device/sql.ts';
import { assetHasWords } from '../../src/phone/store/cache/search-sql.ts';

/** An asset's code, with the pin of its location. */
export interface Sticker extends Point {
  code: string;
  name: string;
  site: string;
}

export async function findStickers(cacheDb: Sql, text: string): Promise<Sticker[]> {
  return cacheDb.read(sql`
    select assets.record ->> 'code' as code, assets.record ->> 'name' as name,
           coalesce(accounts.name, locations.name) as site, lat, lng
    from assets
    join locations on locations.id = assets.location_id
    left join accounts on accounts.id = locations.account_id
    where lat is not null and ${assetHasWords(text)}
    order by code_key limit 8`);
}
