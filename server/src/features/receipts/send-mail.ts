import type { FastifyBaseLogger } from 'fastify';
import type { PgBoss } from 'pg-boss';
import type { Database } from '../../db/database.ts';
import { getCompany } from '../../db/read-company.ts';
import { failedDelivery } from '../../jobs/invite-delivery.ts';
import { MAIL_QUEUE_OPTIONS } from '../../jobs/mail-queue.ts';
import type { Mailer } from '../../services.ts';
import { makeDocument } from './pdf/make-document.ts';
import { noteMail, RECEIPT_MAIL_QUEUE, type ReceiptMailJob } from './queue-mail.ts';
import { getReceipt } from './read-receipts.ts';
import { receiptMail } from './receipt-mail.ts';

interface Parts {
  db: Database;
  mailer: Mailer;
  log: FastifyBaseLogger;
}

/** A queue apart from other mail, because the PDF is drawn only when its mail is about to go. */
export async function startReceiptMail(jobs: PgBoss, parts: Parts): Promise<void> {
  await jobs.createQueue(RECEIPT_MAIL_QUEUE, MAIL_QUEUE_OPTIONS);
  const worker = { batchSize: 1, pollingIntervalSeconds: 1, burstWhenBatchFull: true };
  await jobs.work<ReceiptMailJob>(RECEIPT_MAIL_QUEUE, worker, async (batch) => {
    for (const job of batch) await sendMail(parts, job.data, job.signal);
  });
}

async function sendMail(
  { db, mailer, log }: Parts,
  { companyId, receiptId }: ReceiptMailJob,
  signal: AbortSignal,
): Promise<void> {
  const receipt = await getReceipt(db, companyId, receiptId);
  const { mailStatus, mailTo } = receipt;
  // The office may have asked again while this job waited, and that job may have come first.
  if (mailStatus !== 'waiting' || mailTo === null) return;

  const { distanceUnit } = await getCompany(db, companyId);
  const pdf = await makeDocument({ companyId, signal }, { receipt, distanceUnit });
  const scope = { db, companyId };
  try {
    await mailer.send({ to: mailTo, ...receiptMail(receipt, pdf) });
  } catch (error) {
    log.warn({ to: mailTo, reason: String(error) }, 'A receipt could not be mailed.');
    const { mailProblem, ...failure } = failedDelivery(error);
    if (failure.mailStatus === 'refused') {
      return noteMail(scope, receiptId, { mailStatus: 'notSent', mailTo, mailProblem });
    }
    await noteMail(scope, receiptId, { mailStatus: 'waiting', mailTo, mailProblem });
    // pg-boss retries only a job that throws.
    throw error;
  }
  await noteMail(scope, receiptId, { mailStatus: 'sent', mailTo, mailProblem: null });
}
