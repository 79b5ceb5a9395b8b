import type { Company } from '@tracking/domain/schemas/company';
import type { Insertable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { LastDigests } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import { digestMail } from './digest-mail.ts';
import { digestWeekAt, type DigestWeek } from './digest-week.ts';
import { readDigest } from './read-digest.ts';
import { listRecipients } from './recipients.ts';

/** Safe to call at any time, and from several processes at once. */
export async function sendDigestIfDue(
  { db, clock, config, mailQueue }: Services,
  company: Company,
): Promise<void> {
  const now = clock.now();
  const week = digestWeekAt(company.timeZone, now);
  if (mailQueue === null || !(await isDue(db, company, week))) return;

  // Administrators all see the same, so it is read once, as the first of them.
  const recipients = await listRecipients(db, company.id);
  const [member] = recipients;
  const digest = member ? await readDigest(db, { member, company }, now) : null;

  await db.transaction().execute(async (transaction) => {
    const record = { companyId: company.id, week: week.monday, redAssetIds: digest?.redAssetIds };
    const isFirst = await claimWeek(transaction, record);
    if (!isFirst || digest === null) return;

    const mail = digestMail(digest, config.publicUrl);
    for (const { email } of recipients) await mailQueue.add(transaction, { ...mail, to: email });
  });
}

async function isDue(db: Database, company: Company, week: DigestWeek): Promise<boolean> {
  if (company.createdAt > week.startsAt) return false;
  const last = await db
    .selectFrom('lastDigests')
    .select('week')
    .where('companyId', '=', company.id)
    .executeTakeFirst();
  return last === undefined || last.week < week.monday;
}

/** False when another process has recorded this week since `isDue` was asked. */
async function claimWeek(db: Database, record: Insertable<LastDigests>): Promise<boolean> {
  const claimed = await db
    .insertInto('lastDigests')
    .values(record)
    .onConflict((conflict) =>
      conflict.column('companyId').doUpdateSet(record).where('lastDigests.week', '<', record.week),
    )
    .returning('week')
    .executeTakeFirst();
  return claimed !== undefined;
}
