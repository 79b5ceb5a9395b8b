import { randomUUID } from 'node:crypto';
import type { ChosenId } from '@tracking/domain/schemas/fields';
import { errors } from '../errors.ts';
import type { Write } from './write.ts';

/**
 * The id that the client chose for a new record, or else a random one. Ids are unique only within
 * a company, so another company's record makes no difference here.
 */
export async function newRecordId(write: Write, { id, version }: ChosenId): Promise<string> {
  const isCopyOfRecord = version !== undefined;
  if (id === undefined || isCopyOfRecord) return randomUUID();

  // The log has the creation of every record, of whatever kind.
  const logged = await write.db
    .selectFrom('changes')
    .select('id')
    .where('companyId', '=', write.companyId)
    .where('recordId', '=', id)
    .limit(1)
    .executeTakeFirst();
  if (logged) throw errors.conflict('id', 'A record with this id has already been created.');
  return id;
}
