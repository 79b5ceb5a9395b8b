import type { Company, CompanyEdit } from '@tracking/domain/schemas/company';
import { logEdit } from '../../db/change-log.ts';
import { changesOf } from '../../db/edits.ts';
import { nextVersion, type Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import { getCompany } from './read-company.ts';

export async function editSettings(write: Write, edit: CompanyEdit): Promise<Company> {
  const before = await getCompany(write.db, write.companyId);
  const changes = changesOf(before, edit);
  if (changes.currency !== undefined && (await hasAssets(write))) {
    throw errors.conflict('currency', 'The currency cannot change once there are assets.');
  }

  await logEdit(write, 'company', before, changes);
  return write.db
    .updateTable('companies')
    .set({ ...changes, version: nextVersion })
    .where('id', '=', write.companyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

async function hasAssets(write: Write): Promise<boolean> {
  const asset = await write.db
    .selectFrom('assets')
    .select('id')
    .where('companyId', '=', write.companyId)
    .limit(1)
    .executeTakeFirst();
  return asset !== undefined;
}
