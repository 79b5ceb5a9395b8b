import { anyOf } from '../../db/conditions.ts';
import { lastRestoredAt } from '../../db/last-restored.ts';
import { nameOf } from '../../db/names.ts';
import type { Write } from '../../db/write.ts';
import type { Services } from '../../services.ts';
import { faultMail, type Fault } from './fault-mail.ts';
import { listRecipients } from './recipients.ts';

/** Tells those who asked, in one mail each, of the assets that this write made non-working. */
export async function mailFaults(
  { mailQueue, config }: Pick<Services, 'mailQueue' | 'config'>,
  write: Write,
  assetIds: string[],
): Promise<void> {
  if (mailQueue === null || assetIds.length === 0) return;
  const recipients = await listRecipients(write);
  if (recipients.length === 0) return;
  const faults = await readFaults(write, assetIds);
  if (faults.length === 0) return;

  const mail = faultMail(faults, { write, publicUrl: config.publicUrl });
  for (const { email } of recipients) await mailQueue.add(write.db, { to: email, ...mail });
}

function readFaults({ db, companyId, memberId }: Write, assetIds: string[]): Promise<Fault[]> {
  return db
    .selectFrom('assets')
    .innerJoin('locations', 'locations.id', 'assets.locationId')
    .leftJoin('scans', (join) =>
      join.on('scans.companyId', '=', companyId).onRef('scans.id', '=', 'workingSetByScanId'),
    )
    .select(['assets.id', 'assets.name', 'code', 'warrantyEndsOn', 'scans.note'])
    .select('locations.name as locationName')
    .select(nameOf('accounts', companyId, 'locations.accountId').as('accountName'))
    .select((eb) =>
      eb
        .selectFrom('members')
        .select('members.name')
        .where('members.companyId', '=', companyId)
        .where('members.id', '=', memberId)
        .as('reportedBy'),
    )
    .where('assets.companyId', '=', companyId)
    .where('locations.companyId', '=', companyId)
    .where('assets.id', '=', anyOf(assetIds))
    .where('deletedAt', 'is', null)
    .where('workingSetAt', '>', lastRestoredAt(companyId))
    .orderBy('workingSetAt')
    .execute();
}
