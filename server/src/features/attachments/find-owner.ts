import type { AttachmentOwner } from '@tracking/domain/schemas/attachment';
import { sql } from 'kysely';
import type { Database } from '../../db/database.ts';
import { errors } from '../../errors.ts';

const OWNERS = [
  { field: 'assetId', table: 'assets', noun: 'asset' },
  { field: 'scanId', table: 'scans', noun: 'scan' },
  { field: 'serviceRecordId', table: 'serviceRecords', noun: 'service record' },
  { field: 'locationId', table: 'locations', noun: 'location' },
  { field: 'accountId', table: 'accounts', noun: 'account' },
] as const;

/**
 * The record that the sender named or, if that has been merged since, the one that it joined.
 * Null for a service record that has been removed.
 */
export async function findOwner(
  db: Database,
  companyId: string,
  named: AttachmentOwner,
): Promise<AttachmentOwner | null> {
  const { field, table, noun } = OWNERS.find((owner) => named[owner.field]) ?? OWNERS[0];
  const isRemoved = field === 'serviceRecordId' ? sql`removed_at is not null` : sql`false`;
  const { rows } = await sql<{ id: string; isRemoved: boolean }>`
    select id, ${isRemoved} as is_removed from ${sql.table(table)}
    where company_id = ${companyId} and id = coalesce(
      (
        select merged_into_id from removed_records
        where company_id = ${companyId} and id = ${named[field]}
      ),
      ${named[field]}
    )
  `.execute(db);

  const [owner] = rows;
  if (owner === undefined) throw errors.unknownReference(field, noun);
  return owner.isRemoved ? null : { [field]: owner.id };
}
