import type { CompanyEdit, Settings } from '@tracking/domain/schemas/company';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { getSettings } from '../../db/read-company.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { queueStrayUpdate } from '../tracking/mark-strays.ts';
import { databaseKnowsTimeZone, UNKNOWN_TIME_ZONE } from './known-time-zone.ts';

export async function editSettings(write: Write, edit: CompanyEdit): Promise<Settings> {
  const before = await getSettings(write.db, write.companyId);
  const changes = changesOf(before, edit);
  if (changes.currency !== undefined && before.currencyIsFixed) {
    throw errors.conflict('currency', 'The currency cannot change once there are assets.');
  }
  if (changes.timeZone && !(await databaseKnowsTimeZone(write.db, changes.timeZone))) {
    throw errors.invalid({ timeZone: UNKNOWN_TIME_ZONE });
  }

  await logEdit(write, 'company', before, changes);
  const company = await write.db
    .updateTable('companies')
    .set({ ...changes, version: nextVersion })
    .where('id', '=', write.companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (changes.radiusMeters !== undefined) await queueStrayUpdateEverywhere(write);
  return { ...before, ...company };
}

async function queueStrayUpdateEverywhere(write: Write): Promise<void> {
  const locations = await write.db
    .selectFrom('locations')
    .select('id')
    .where('companyId', '=', write.companyId)
    .execute();
  const locationIds = locations.map(({ id }) => id);
  await queueStrayUpdate(write, locationIds);
}
