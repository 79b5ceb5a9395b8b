import type { RateEdit, RatesChanged } from '@tracking/domain/schemas/use-tax-rates';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';

export async function setRates(
  write: Write,
  { locationIds, useTaxRate }: RateEdit,
): Promise<RatesChanged> {
  const locations = await write.db
    .selectFrom('locations')
    .select(['id', 'useTaxRate'])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(locationIds))
    .execute();
  if (locations.length < new Set(locationIds).size) {
    throw errors.unknownReference('locationIds', 'location');
  }

  const changing = locations.filter((location) => location.useTaxRate !== useTaxRate);
  await write.db
    .updateTable('locations')
    .set({ useTaxRate, version: nextVersion, changeSeq: write.seq })
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(changing.map(({ id }) => id)))
    .execute();
  await logChanges(
    write,
    changing.map((before) => ({
      recordType: 'location',
      recordId: before.id,
      action: 'edited',
      before,
      after: { useTaxRate },
    })),
  );
  return { changed: changing.length };
}
