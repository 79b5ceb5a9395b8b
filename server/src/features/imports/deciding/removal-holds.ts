import type { Hold } from '@tracking/domain/schemas/import';
import { anyOf } from '../../../db/conditions.ts';
import type { ImportContext } from './context.ts';
import type { ListRow } from './decision.ts';

/** Gives the hold for a row whose record has been merged away, or erased since its export. */
export async function loadRemovalHolds(
  { db, companyId, isPreview }: ImportContext,
  rows: ListRow[],
): Promise<(row: ListRow) => Hold[]> {
  if (!isPreview) return () => [];

  const ids = rows.flatMap(({ values }) => values.recordId ?? []);
  const removed = await db
    .selectFrom('removedRecords')
    .select(['id', 'name', 'mergedIntoId'])
    .where('companyId', '=', companyId)
    .where('id', '=', anyOf(ids))
    .execute();
  const byId = new Map(removed.map((record) => [record.id, record]));

  return ({ values, mergeHold }) => {
    if (mergeHold) return [mergeHold];
    const record = byId.get(values.recordId ?? '');
    if (!record) return [];
    const fate = record.mergedIntoId === null ? 'deleted' : 'merged into another';
    return [{ reason: 'removed', message: `${record.name} was ${fate} after the export.` }];
  };
}
