import type { MailStatus } from '@tracking/domain/schemas/member';
import { storableText } from '@tracking/domain/text';
import type { Database } from '../db/database.ts';
import { MailRefusal } from './mail-refusal.ts';

const LONGEST_REPLY = 300;

export interface Delivery {
  mailStatus: MailStatus;
  /** For a company's administrators, so it gives away nothing of how the server is set up. */
  mailProblem: string | null;
}

export function failedDelivery(error: unknown): Delivery {
  if (!(error instanceof MailRefusal)) {
    const mailProblem = 'The mail server has not taken it yet. It will be tried again.';
    return { mailStatus: 'waiting', mailProblem };
  }
  const mailProblem =
    error.replyToRecipient === undefined
      ? 'The mail server does not accept our mail. Tell whoever runs the server.'
      : `The mail server said: ${storableText(error.replyToRecipient.slice(0, LONGEST_REPLY))}`;
  return { mailStatus: 'refused', mailProblem };
}

/** By the link's hash, so that the mail of an earlier link says nothing about a newer one. */
export async function noteDelivery(
  db: Database,
  inviteTokenHash: string,
  delivery: Delivery,
): Promise<void> {
  await db.updateTable('invites').set(delivery).where('tokenHash', '=', inviteTokenHash).execute();
}
