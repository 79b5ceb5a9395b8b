import { STEPS_AFTER_RESTORE } from '@tracking/domain/restore-words';
import type { Instant } from '@tracking/domain/time';
import { getCompany } from '../../db/read-company.ts';
import type { Services } from '../../services.ts';
import { getMember } from '../members/read-members.ts';
import { getLastRestoredTo } from './restore-notice.ts';

/** Runs at each start. A notice is marked as its mail is queued, so only one process mails it. */
export async function mailRestoreNotices({ db, config, mailQueue }: Services): Promise<void> {
  if (mailQueue === null) return;

  await db.transaction().execute(async (transaction) => {
    const unmailed = await transaction
      .updateTable('restoreNotices')
      .set({ mailed: true })
      .where('mailed', '=', false)
      .returning(['companyId', 'memberId'])
      .execute();

    for (const { companyId, memberId } of unmailed) {
      const { email } = await getMember(transaction, companyId, memberId);
      const { timeZone } = await getCompany(transaction, companyId);
      const restoredTo = await getLastRestoredTo(transaction, companyId);
      await mailQueue.add(transaction, {
        to: email,
        subject: 'Equipment Asset Tracking was restored from a backup',
        text: noticeText(restoredTo, timeZone, config.publicUrl),
      });
    }
  });
}

function noticeText(restoredTo: Instant, timeZone: string, publicUrl: string): string {
  const time = new Date(restoredTo).toLocaleString('en-US', {
    timeZone,
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return [
    `The server was restored from a backup, to how it was on ${time} (${timeZone}).`,
    ...STEPS_AFTER_RESTORE.map((step) => `- ${step}`),
    `Start with the users: ${publicUrl}/users`,
  ].join('\n\n');
}
