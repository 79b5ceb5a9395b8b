import { sql } from 'kysely';
import { matchesFilter } from '../assets/filter-assets.ts';
import { fetchWithStatus, selectAssets } from '../assets/read-assets.ts';
import { statusSql } from '../assets/status-sql.ts';
import type { AttentionContext } from '../attention/attention-context.ts';
import { addLastSightings } from '../attention/list-sighted-assets.ts';
import { TALLY_COLUMNS } from '../attention/summarise-attention.ts';
import { MOST_ROWS, type Digest } from './digest.ts';

const COSTLIEST_FIRST = sql`cost_cents desc nulls last, code_order`;

/** A new red is red now and was not at the last digest, whatever the reason or the scan's date. */
export async function readReds(
  context: AttentionContext,
): Promise<Pick<Digest, 'redAssetIds' | 'newReds'>> {
  const { db, member, limits } = context;
  const reds = db
    .selectFrom('assets')
    .where(matchesFilter(member.companyId, {}))
    .where(statusSql(limits), '=', 'red');
  const redLastTime = db
    .selectFrom('lastDigests')
    .select(sql<string>`unnest(red_asset_ids)`.as('id'))
    .where('companyId', '=', member.companyId);
  const newReds = reds.where('id', 'not in', redLastTime);

  const allReds = await reds.select('id').execute();
  const tally = await newReds.select(TALLY_COLUMNS).executeTakeFirstOrThrow();
  const costliest = selectAssets(db, member)
    .where('assets.id', 'in', newReds.select('id').orderBy(COSTLIEST_FIRST).limit(MOST_ROWS))
    .orderBy(COSTLIEST_FIRST);
  const assets = await fetchWithStatus(costliest, member.companyId, limits);

  return {
    redAssetIds: allReds.map(({ id }) => id),
    newReds: { ...tally, rows: await addLastSightings(context, assets) },
  };
}
