import type { Point } from '@tracking/domain/distance';
import { searchText } from '@tracking/domain/search';
import { sql, type Sql } from '../../src/phone/device/sql.ts';

/** An asset's code, with the pin of its location. */
export interface Sticker extends Point {
  code: string;
  name: string;
  site: string;
}

export async function findStickers(cacheDb: Sql, text: string): Promise<Sticker[]> {
  const wanted = searchText(text);
  return cacheDb.read(sql`
    select assets.record ->> 'code' as code, assets.record ->> 'name' as name,
           coalesce(accounts.name, locations.name) as site, lat, lng
    from assets
    join locations on locations.id = assets.location_id
    left join accounts on accounts.id = locations.account_id
    where lat is not null
      and (instr(assets.search_text, ${wanted}) or instr(accounts.search_text, ${wanted}))
    order by code_key limit 8`);
}
