import { changeRates } from '@tracking/domain/dated-rates';
import type { RateEdit, RatesChanged } from '@tracking/domain/schemas/use-tax-rates';
import { dateIn } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logChanges } from '../../db/change-log.ts';
import { anyOf } from '../../db/conditions.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import {
  describeRateChange,
  RATE_COLUMNS,
  ratesOf,
  toStoredRates,
} from '../locations/stored-rates.ts';

export async function setRates(
  write: Write,
  { locationIds, ...change }: RateEdit,
): Promise<RatesChanged> {
  const locations = await write.db
    .selectFrom('locations')
    .select(['id', ...RATE_COLUMNS])
    .where('companyId', '=', write.companyId)
    .where('id', '=', anyOf(locationIds))
    .execute();
  if (locations.length < new Set(locationIds).size) {
    throw errors.unknownReference('locationIds', 'location');
  }

  const today = dateIn(write.company.timeZone, write.now);
  const changing = locations.flatMap(({ id, ...stored }) => {
    const rates = changeRates(ratesOf(stored), change, today);
    const logged = describeRateChange(ratesOf(stored), rates, today);
    return logged ? { id, rates, logged } : [];
  });

  const rows = changing.map(({ id, rates }) => ({ id, ...toStoredRates(rates) }));
  await sql`
    update locations set
      use_tax_rate = given."useTaxRate",
      rate_dates = given."rateDates",
      dated_rates = given."datedRates",
      version = version + 1,
      change_seq = ${write.seq}
    from json_to_recordset(${JSON.stringify(rows)})
      as given (id uuid, "useTaxRate" numeric, "rateDates" date[], "datedRates" numeric[])
    where locations.company_id = ${write.companyId} and locations.id = given.id
  `.execute(write.db);
  await logChanges(
    write,
    changing.map(({ id, logged }) => ({
      recordType: 'location',
      recordId: id,
      action: 'edited',
      ...logged,
    })),
  );
  return { changed: changing.length };
}
