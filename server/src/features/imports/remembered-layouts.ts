import type { ImportKind } from '@tracking/domain/import/fields';
import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Layout } from './reading/layout.ts';

/** For each kind of list. */
const LAYOUTS_KEPT = 50;

interface Lists {
  companyId: string;
  kind: ImportKind;
}

export async function loadLayouts(db: Database, { companyId, kind }: Lists): Promise<Layout[]> {
  const rows = await db
    .selectFrom('importLayouts')
    .select(sql<Layout>`layout`.as('layout'))
    .where('companyId', '=', companyId)
    .where('kind', '=', kind)
    .execute();
  return rows.map(({ layout }) => layout);
}

/** Replaces what was remembered for its headers. A layout with no choice in it is only forgotten. */
export async function rememberLayout(
  db: Database,
  { companyId, kind }: Lists,
  layout: Layout,
  now: Instant,
): Promise<void> {
  const others = db
    .selectFrom('importLayouts')
    .select('headersKey')
    .where('companyId', '=', companyId)
    .where('kind', '=', kind)
    .where('headersKey', '!=', layout.key);
  await db
    .deleteFrom('importLayouts')
    .where('companyId', '=', companyId)
    .where('kind', '=', kind)
    .where('headersKey', 'not in', others.orderBy('usedAt', 'desc').limit(LAYOUTS_KEPT - 1))
    .execute();
  if (!hasChoices(layout)) return;

  await db
    .insertInto('importLayouts')
    .values({
      companyId,
      kind,
      headersKey: layout.key,
      usedAt: now,
      layout: JSON.stringify(layout),
    })
    // Another server has just saved one for the same headers.
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function hasChoices({ isHeaderChosen, columns, defaults, answers }: Layout): boolean {
  return isHeaderChosen || columns !== null || Object.keys({ ...defaults, ...answers }).length > 0;
}
