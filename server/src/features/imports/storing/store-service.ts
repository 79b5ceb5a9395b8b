import { randomUUID } from 'node:crypto';
import type { CalendarDate, Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { anyOf } from '../../../db/conditions.ts';
import { startOfDate } from '../../../db/date-range.ts';
import type { Write } from '../../../db/write.ts';
import { storeRecords } from '../../service/store-records.ts';
import { selectTrackedAssets } from '../../tracking/tracked-assets.ts';

/** Gives each asset a record of maintenance, at the start of the day that its row names. */
export async function storeLastServices(
  write: Write,
  services: { assetId: string; servicedOn: CalendarDate }[],
): Promise<void> {
  if (services.length === 0) return;
  const { rows } = await sql<{ assetId: string; doneAt: Instant }>`
    select "assetId", ${startOfDate(sql`"servicedOn"`, write.company.timeZone)} as done_at
    from json_to_recordset(${JSON.stringify(services)}) as service ("assetId" uuid, "servicedOn" date)
  `.execute(write.db);
  const assets = await selectTrackedAssets(write)
    .where('id', '=', anyOf(services.map(({ assetId }) => assetId)))
    .execute();

  const records = rows.map((row) => ({
    ...row,
    clientId: randomUUID(),
    kind: 'maintenance' as const,
    note: null,
    costCents: null,
    workingAgain: false,
    imported: true,
  }));
  await storeRecords(write, records, assets);
}
