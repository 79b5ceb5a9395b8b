import type { Company } from '@tracking/domain/schemas/company';
import type { ModelColumn, ModelFigures, ModelQuery } from '@tracking/domain/schemas/model-report';
import type { Page } from '@tracking/domain/schemas/page';
import type { Instant } from '@tracking/domain/time';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/database.ts';
import { decodeCursor, toPage } from '../../http/cursor.ts';
import { rankBy, rankCursor } from '../../http/rank.ts';
import { modelTotalsSql } from './model-totals.ts';

const FIGURES: Record<ModelColumn, Expression<number | null>> = {
  faultsPerMachine: sql`faults_per_machine`,
  faults: sql`fault_count`,
  days: sql`days_out_of_order`,
  // Unknown where work was done and none of it names a cost.
  cost: sql`case when record_count = 0 or record_count > lacking_cost_count then cost_cents end`,
  machines: sql`machine_count`,
};

export async function rankModels(
  db: Database,
  company: Company,
  now: Instant,
  { sort, cursor, limit, ...period }: ModelQuery,
): Promise<Page<ModelFigures>> {
  const figure = FIGURES[sort.replace('-', '') as ModelColumn];
  const isAfterCursor = cursor
    ? sql`(rank, id) > (${sql.join(decodeCursor(cursor, rankCursor))})`
    : sql`true`;

  const { rows } = await sql<ModelFigures & { rank: number }>`
    select * from (
      select *, ${rankBy(figure, sort)} as rank from ${modelTotalsSql(company, period, now)} as totals
    ) as ranked
    where ${isAfterCursor}
    order by rank, id limit ${limit + 1}
  `.execute(db);

  const page = toPage(rows, limit, ({ rank, id }) => [rank, id]);
  return { ...page, items: page.items.map(({ rank, ...figures }) => figures) };
}
