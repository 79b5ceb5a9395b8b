import type { LightLimits } from '@tracking/domain/light';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Company } from '@tracking/domain/schemas/company';
import { id, wholeNumber } from '@tracking/domain/schemas/fields';
import type { Page } from '@tracking/domain/schemas/page';
import type {
  ServiceListFilter,
  ServiceListQuery,
  WaitingAsset,
} from '@tracking/domain/schemas/service';
import { isServiceDue } from '@tracking/domain/service';
import type { CalendarDate } from '@tracking/domain/time';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { readAssets } from '../assets/read-assets.ts';
import { endOfIntervalSql, startOfOpenFaultSql } from '../assets/service-sql.ts';
import { readTasksNaming } from '../task-progress/read-tasks.ts';

export interface ServiceContext extends Identity {
  db: Database;
  limits: LightLimits;
  today: CalendarDate;
}

interface RankedAsset {
  id: string;
  locationId: string;
  siteRank: number;
  rank: number;
  daysWaiting: number;
}

// A rank is the day on which the wait began. This much is added for a machine that still works.
const AFTER_ALL_BROKEN = 1_000_000;

const rank = wholeNumber(-AFTER_ALL_BROKEN, 2 * AFTER_ALL_BROKEN);
const positionSchema = z.tuple([rank, id, rank, id]);

/** Site by site. Broken machines come before due ones, and the longest wait first. */
export async function listWaiting(
  context: ServiceContext,
  { cursor, limit, ...filter }: ServiceListQuery,
): Promise<Page<WaitingAsset>> {
  const isAfterCursor = cursor
    ? sql`(site_rank, location_id, rank, id) > (${sql.join(decodeCursor(cursor, positionSchema))})`
    : sql`true`;
  const { rows } = await sql<RankedAsset>`
    ${rankedSql(context, filter)} where ${isAfterCursor}
    order by site_rank, location_id, rank, id limit ${limit + 1}
  `.execute(context.db);

  const page = toPage(rows, limit, (row) => [row.siteRank, row.locationId, row.rank, row.id]);
  return { ...page, items: await readWaiting(context, page.items) };
}

/** The machines on all pages of the list, in its order. */
export async function rankWaiting(
  context: ServiceContext,
  filter: ServiceListFilter,
): Promise<RankedAsset[]> {
  const { rows } = await sql<RankedAsset>`
    ${rankedSql(context, filter)} order by site_rank, location_id, rank, id
  `.execute(context.db);
  return rows;
}

export async function readWaiting(
  { db, member, limits, today }: ServiceContext,
  ranked: RankedAsset[],
): Promise<WaitingAsset[]> {
  const ids = ranked.map((row) => row.id);
  const assets = await readAssets(db, member, limits, ids);
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const tasks = await readTasksNaming({ db, companyId: member.companyId }, ids);

  return ranked.flatMap(({ id: assetId, daysWaiting }) => {
    const asset = assetsById.get(assetId);
    if (asset === undefined) return [];
    const isDue = isServiceDue(asset.serviceDueOn, today);
    return { ...asset, daysWaiting, isDue, task: tasks.get(assetId) ?? null };
  });
}

function rankedSql(
  { company, today }: ServiceContext,
  filter: ServiceListFilter,
): RawBuilder<unknown> {
  return sql`
    with ranked as (
      select id, location_id, ${today}::date - waiting_since as days_waiting,
        waiting_since - date '1970-01-01' + working::int * ${sql.lit(AFTER_ALL_BROKEN)} as rank
      from ${waitingSql(company, today, filter)} as waiting
    )
    select * from (
      select *, min(rank) over (partition by location_id) as site_rank from ranked
    ) as with_sites
  `;
}

/** A subquery for the machines that are broken or due. */
export function waitingSql(
  { id: companyId, timeZone }: Company,
  today: CalendarDate,
  { only, route }: ServiceListFilter,
): RawBuilder<unknown> {
  const dueOn = endOfIntervalSql(timeZone);
  const isBroken = sql`not assets.working`;
  const isDue = sql`(${dueOn} <= ${today} and assets.location_id not in (
    select id from locations where company_id = ${companyId} and account_id is null
  ))`;
  const isWanted = { broken: isBroken, due: isDue, both: sql`(${isBroken} or ${isDue})` };
  const isOnRoute = sql`assets.location_id in (
    select id from locations where company_id = ${companyId} and route = ${route}
  )`;

  return sql`(
    select assets.id, assets.location_id, assets.working,
      case when assets.working then ${dueOn}
        else (${startOfOpenFaultSql(companyId)} at time zone ${timeZone})::date
      end as waiting_since
    from assets left join categories
      on categories.company_id = ${companyId} and categories.id = assets.category_id
    where assets.company_id = ${companyId} and assets.deleted_at is null
      and ${isWanted[only ?? 'both']} and ${route ? isOnRoute : sql`true`}
  )`;
}
