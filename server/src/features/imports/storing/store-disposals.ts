import type { Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import { logChanges } from '../../../db/change-log.ts';
import { nextVersion, type Write } from '../../../db/write.ts';
import { recountTasksNaming } from '../../task-progress/recount-tasks.ts';
import type { Disposal } from '../deciding/asset-dates.ts';

/** Deletes these live assets, each as of its own checked date. */
export async function storeDisposals(
  write: Write,
  disposals: (Disposal & { id: string })[],
): Promise<void> {
  if (disposals.length === 0) return;
  await updateDisposals(
    write,
    disposals.map((disposal) => ({ ...disposal, deletedAt: write.now })),
  );

  await logChanges(
    write,
    disposals.map(({ id, ...disposal }) => ({
      recordType: 'asset',
      recordId: id,
      action: 'deleted',
      after: { deletedAt: write.now, ...disposal },
    })),
  );
  await recountTasksNaming(
    write,
    disposals.map(({ id }) => id),
  );
}

/** Also brings an asset back, if all its fields are null. The caller logs it. */
export async function updateDisposals(
  write: Write,
  disposals: (Disposal & { id: string; deletedAt: Instant | null })[],
): Promise<void> {
  await sql`
    update assets set
      deleted_at = new."deletedAt",
      delete_reason = new."deleteReason",
      disposed_on = new."disposedOn",
      proceeds_cents = new."proceedsCents",
      delete_note = new."deleteNote",
      version = ${nextVersion},
      change_seq = ${write.seq}
    from json_to_recordset(${JSON.stringify(disposals)}) as new (
      id uuid, "deletedAt" timestamptz, "deleteReason" delete_reason, "disposedOn" date,
      "proceedsCents" bigint, "deleteNote" text
    )
    where assets.company_id = ${write.companyId} and assets.id = new.id
  `.execute(write.db);
}
