import { describeCounts, receiptFileName, receiptNumber } from '@tracking/domain/receipts';
import type { Receipt } from '@tracking/domain/schemas/receipt';
import { inlineName } from '../../jobs/mail-text.ts';
import { PDF_TYPE } from '../../pdf/pdf-thread.ts';
import type { Mail } from '../../services.ts';
import { datesIn } from './pdf/dates.ts';

/** It goes to a customer, so it has no link into the product. */
export function receiptMail(receipt: Receipt, pdf: Buffer): Omit<Mail, 'to'> {
  const { id, accountName, locationName, signedAt, voidedAt } = receipt;
  const company = inlineName(receipt.companyName);
  const place = [accountName, locationName].filter(Boolean).map(inlineName).join(' · ');
  const day = datesIn(receipt.timeZone).day(signedAt);
  const kind = voidedAt === null ? 'Equipment receipt' : 'Voided equipment receipt';

  const paragraphs = [
    voidedAt === null
      ? 'Your equipment receipt is attached, for your records.'
      : 'The attached equipment receipt has been voided, and no longer counts.',
    [
      `Site: ${place}`,
      `Machines: ${describeCounts(receipt.counts)}`,
      `Signed by ${inlineName(receipt.signerName)} on ${day}`,
    ].join('\n'),
    `If anything on it is not right, please tell ${company}.`,
  ];
  return {
    subject: `${kind} ${receiptNumber(id)} from ${company}`,
    text: paragraphs.join('\n\n'),
    attachments: [{ filename: receiptFileName(id), contentType: PDF_TYPE, content: pdf }],
  };
}
