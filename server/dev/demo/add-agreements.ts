import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Account, AccountEdit } from '@tracking/domain/schemas/account';
import type { Page } from '@tracking/domain/schemas/page';
import { addCalendarDays, type CalendarDate } from '@tracking/domain/time';
import PDFDocument from 'pdfkit';
import { ACCOUNTS, type AccountKey } from './data/accounts.ts';
import { COMPANY } from './data/company.ts';
import type { Client } from './staff.ts';
import { isOneIn, wholeBetween } from './variation.ts';

const FIRST_NUMBER = 301;
const TERM_DAYS = 3 * 365;

/** The agreements that need attention. All others end later. */
const DAYS_LEFT: Partial<Record<AccountKey, number>> = {
  marginalia: -12,
  tidewrack: 6,
  kestrel: 17,
  soren: 27,
};

/** These promised more than they buy. */
const SHORT_OF_MINIMUM: AccountKey[] = ['lanes', 'slough', 'motors'];
const WITHOUT_AGREEMENT: AccountKey[] = ['kubo', 'totem', 'pho', 'bluff', 'sambusa'];
const WITH_DOCUMENT: AccountKey[] = ['gull', 'tidewrack'];

export async function addAgreements(admin: Client, today: CalendarDate): Promise<void> {
  const { items } = await admin.call<Page<Account>>('GET', '/accounts?limit=200');
  const keys = Object.keys(ACCOUNTS) as AccountKey[];

  for (const [index, key] of keys.entries()) {
    const account = items.find(({ name }) => name === ACCOUNTS[key][0]);
    if (account === undefined || WITHOUT_AGREEMENT.includes(key)) continue;

    const daysLeft = DAYS_LEFT[key] ?? wholeBetween(60, 700, `agreement with ${key}`);
    const saved = await admin.call<Account>('PUT', `/accounts/${account.id}`, {
      version: account.version,
      agreementNumber: `EL-${FIRST_NUMBER + index}`,
      agreementStartsOn: addCalendarDays(today, daysLeft - TERM_DAYS + 1),
      agreementEndsOn: addCalendarDays(today, daysLeft),
      monthlyMinimumCents: monthlyMinimumOf(key),
    } satisfies AccountEdit);
    if (WITH_DOCUMENT.includes(key)) await attachDocument(admin, saved);
  }
}

/** A round sum, and for most well under what the account buys in a month. */
function monthlyMinimumOf(key: AccountKey): number | null {
  const [, , revenueDollars] = ACCOUNTS[key];
  const isShort = SHORT_OF_MINIMUM.includes(key);
  if (revenueDollars === null || (!isShort && isOneIn(6, `no minimum for ${key}`))) return null;

  const share = isShort ? 1.4 : 0.6;
  return Math.round(((revenueDollars / 12) * share) / 50) * 50_00;
}

async function attachDocument(admin: Client, account: Account): Promise<void> {
  const pdf = new PDFDocument({ size: 'LETTER' });
  pdf.fontSize(18).text(`Equipment loan agreement ${account.agreementNumber}`).moveDown();
  pdf.fontSize(11).text(`Between ${COMPANY.name} and ${account.name}.`).moveDown();
  pdf.text('This page stands for the signed agreement in the demo company.').end();

  const name = `Agreement ${account.agreementNumber}.pdf`;
  const query = new URLSearchParams({ accountId: account.id, name }).toString();
  await admin.call('PUT', `/attachments/${randomUUID()}?${query}`, await buffer(pdf));
}
