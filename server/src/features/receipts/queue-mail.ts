import type { ListedReceipt, NewReceipt } from '@tracking/domain/schemas/receipt';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { CompanyScope } from '../../db/database.ts';
import { lastRestoredAt } from '../../db/last-restored.ts';
import type { Write } from '../../db/write.ts';
import { errors } from '../../errors.ts';
import type { Services } from '../../services.ts';
import { getListedReceipt } from './read-receipts.ts';
import { findSite } from './sites.ts';

export const RECEIPT_MAIL_QUEUE = 'receipt-mail';

export interface ReceiptMailJob {
  companyId: string;
  receiptId: string;
}

type MailState = Pick<ListedReceipt, 'mailStatus' | 'mailTo' | 'mailProblem'>;

export const MAY_HAVE_BEEN_MAILED =
  'The server was restored from a backup, so it may have been mailed already.';

/** Where it cannot be mailed, the receipt says why. */
export async function mailNewReceipt(
  services: Services,
  write: Write,
  { clientId: id, signedAt }: NewReceipt,
  addresses: string[],
): Promise<void> {
  let mailProblem = obstacleTo(services, addresses);
  if (mailProblem === null && (await isBeforeRestore(write, signedAt))) {
    mailProblem = MAY_HAVE_BEEN_MAILED;
  }

  if (mailProblem === null) await queueMail(write, id, addresses);
  else await noteMail(write, id, { mailStatus: 'notSent', mailTo: null, mailProblem });
}

/** For the office. It goes to the addresses that the site has now. */
export async function mailStoredReceipt(
  services: Services,
  write: Write,
  id: string,
): Promise<void> {
  const { locationId } = await getListedReceipt(write.db, write.companyId, id);
  const site = locationId === null ? null : await findSite(write, locationId);
  const addresses = site?.mailAddresses ?? [];

  const obstacle = obstacleTo(services, addresses);
  if (obstacle !== null) throw errors.conflict('id', obstacle);
  await queueMail(write, id, addresses);
}

function obstacleTo({ mailQueue }: Services, addresses: string[]): string | null {
  if (mailQueue === null) return 'This server is not set up to send mail.';
  return addresses.length === 0 ? 'Neither the site nor its account has an e-mail address.' : null;
}

async function isBeforeRestore({ db, companyId }: Write, time: string): Promise<boolean> {
  const { rows } = await sql`select where ${time} < ${lastRestoredAt(companyId)}`.execute(db);
  return rows.length > 0;
}

/** The mail goes out only if the write commits. */
async function queueMail(write: Write, receiptId: string, addresses: string[]): Promise<void> {
  const mailTo = addresses.join(', ');
  await noteMail(write, receiptId, { mailStatus: 'waiting', mailTo, mailProblem: null });

  const job: ReceiptMailJob = { companyId: write.companyId, receiptId };
  await write.jobs?.send(RECEIPT_MAIL_QUEUE, job, { db: fromKysely(write.db.withoutPlugins()) });
}

export async function noteMail(
  { db, companyId }: CompanyScope,
  receiptId: string,
  state: MailState,
): Promise<void> {
  await db
    .updateTable('receipts')
    .set(state)
    .where('companyId', '=', companyId)
    .where('id', '=', receiptId)
    .execute();
}
