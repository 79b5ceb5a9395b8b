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
  const addedIds = decisions.flatMap(({ current, restored: { lastServicedOn: earlier } }) => {
    if (earlier === undefined) return [];
    return current.lastServicedOn
      .map((record) => record.id)
      .filter((id) => !earlier.some((record) => record.id === id));
  });
  if (addedIds.length === 0) return;

  const records = await write.db
    .selectFrom('serviceRecords')
    .selectAll()
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(addedIds))
    .execute();
  await removeRecords(write, records);
}
