import { sendDigestIfDue } from '../src/features/digest/send-digest.ts';
import type { MailQueue } from '../src/jobs/mail-queue.ts';
import type { Mail } from '../src/services.ts';
import type { Person } from './person.ts';
import { server } from './server-of-this-file.ts';

/** Does the hourly job's work for this person's company, and gives the mail that it would queue. */
export async function digestsQueuedFor({ company }: Person): Promise<Mail[]> {
  const queued: Mail[] = [];
  const mailQueue: MailQueue = {
    start: async () => {},
    add: (_transaction, mail) => Promise.resolve(void queued.push(mail)),
  };
  await sendDigestIfDue({ ...server, mailQueue }, company);
  return queued;
}
