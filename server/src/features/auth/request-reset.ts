import { setTimeout } from 'node:timers/promises';
import type { ResetRequestReply } from '@tracking/domain/schemas/auth';
import { addDays, addMinutes } from '@tracking/domain/time';
import type { MailQueue } from '../../jobs/mail-queue.ts';
import type { Mail, Services } from '../../services.ts';
import { hashLinkToken, newLinkToken } from './link-tokens.ts';

const RESET_MINUTES = 60;

// After this many, the next is mailed only when the last has expired. A stranger can then cause
// one mail an hour, and the owner always has a link that works. A quiet day starts the count anew.
const LINKS_IN_A_ROW = 3;

// Far longer than queueing a mail takes, so the delay does not tell which addresses have a login.
const ANSWER_AFTER_MS = 300;

export async function requestReset(services: Services, email: string): Promise<ResetRequestReply> {
  if (services.mailQueue === null) {
    return {
      hasMailServer: false,
      message:
        'No mail server is set, so nothing was sent. Ask whoever runs the server for a reset link.',
    };
  }

  await Promise.all([
    mailResetLink(services, services.mailQueue, email),
    setTimeout(ANSWER_AFTER_MS),
  ]);
  return {
    hasMailServer: true,
    message:
      'If that address has a login, we have mailed it a link. The newest link works for 1 hour.',
  };
}

/** A new link cancels the login's earlier one. */
export async function createResetLink(
  { db, clock, config }: Pick<Services, 'db' | 'clock' | 'config'>,
  loginId: string,
): Promise<string> {
  const token = newLinkToken();
  const validity = {
    tokenHash: hashLinkToken(token),
    expiresAt: addMinutes(clock.now(), RESET_MINUTES),
  };

  await db
    .insertInto('passwordResets')
    .values({ loginId, ...validity })
    .onConflict((conflict) =>
      conflict.column('loginId').doUpdateSet((eb) => ({
        ...validity,
        unusedLinks: eb('passwordResets.unusedLinks', '+', 1),
      })),
    )
    .execute();
  return `${config.publicUrl}/reset-password#token=${token}`;
}

async function mailResetLink(
  services: Services,
  mailQueue: MailQueue,
  email: string,
): Promise<void> {
  const now = services.clock.now();

  await services.db.transaction().execute(async (db) => {
    // The lock makes requests for one address take turns, so each sees the count of the last.
    const login = await db
      .selectFrom('logins')
      .select('id')
      .where('email', '=', email)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (login === undefined) return;

    await db
      .deleteFrom('passwordResets')
      .where('loginId', '=', login.id)
      .where('expiresAt', '<', addDays(now, -1))
      .execute();
    const last = await db
      .selectFrom('passwordResets')
      .select(['unusedLinks', 'expiresAt'])
      .where('loginId', '=', login.id)
      .executeTakeFirst();
    if (last && last.unusedLinks >= LINKS_IN_A_ROW && last.expiresAt > now) return;

    const link = await createResetLink({ ...services, db }, login.id);
    await mailQueue.add(db, resetMail(email, link));
  });
}

function resetMail(email: string, link: string): Mail {
  return {
    to: email,
    subject: 'Reset your password for Equipment Asset Tracking',
    text: [
      'Open this link to choose a new password. It works once, and for 1 hour:',
      link,
      'If you did not ask for it, ignore this mail. Your password stays as it is.',
    ].join('\n\n'),
  };
}
