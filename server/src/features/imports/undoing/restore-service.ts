import { anyOf } from '../../../db/conditions.ts';
import type { Write } from '../../../db/write.ts';
import { removeRecords } from '../../service/correct-record.ts';
import type { EditDecision } from './edit-decision.ts';
import type { AssetValues } from './record-values.ts';

/** Removes the records of maintenance that the import's "last serviced" dates added. */
export async function restoreService(
  write: Write,
  decisions: EditDecision<AssetValues>[],
): Promise<void> {
  const addedIds = decisions.flatMap(addedServiceIdsOf);
  if (addedIds.length === 0) return;

  const records = await write.db
    .selectFrom('serviceRecords')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(addedIds))
    .execute();
  await removeRecords(write, records);
}

/** The records that the import added to this asset, if its undo is to take them back. */
export function addedServiceIdsOf({ current, restored }: EditDecision<AssetValues>): string[] {
  if (restored.lastServicedOn === undefined) return [];
  const earlierIds = restored.lastServicedOn.map(({ id }) => id);
  return current.lastServicedOn.map(({ id }) => id).filter((id) => !earlierIds.includes(id));
}
