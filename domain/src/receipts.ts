import type { ListedReceipt, ReceiptAction } from './schemas/receipt.ts';
import type { CalendarDate } from './time.ts';

const MOST_ADDRESSES = 5;

// Only plain characters, so that no address can add a header or another recipient to the mail.
const MAIL_ADDRESS = /[\p{L}\p{N}_][\p{L}\p{N}_.+'&=-]*@[\p{L}\p{N}-]+(?:\.[\p{L}\p{N}-]+)+/gu;

/** In the order in which a receipt lists them. */
export const RECEIPT_ACTIONS: { action: ReceiptAction; label: string }[] = [
  { action: 'delivered', label: 'Delivered' },
  { action: 'pickedUp', label: 'Picked up' },
  { action: 'held', label: 'On site' },
];

/** Where a site's receipts are mailed: to its own addresses, or else to its account's. */
export function receiptAddresses(
  location: { email: string | null },
  account: { email: string | null } | null,
): string[] {
  const own = addressesIn(location.email);
  return own.length > 0 ? own : addressesIn(account?.email ?? null);
}

/** Customer lists hold several addresses in a cell, with names between them. */
function addressesIn(text: string | null): string[] {
  const addresses = new Set(text?.match(MAIL_ADDRESS) ?? []);
  return Array.from(addresses).slice(0, MOST_ADDRESSES);
}

/** Short enough to read out. It comes from the id, so a phone knows it with no signal. */
export function receiptNumber(id: string): string {
  return id.slice(-8).toUpperCase();
}

export function countByAction(lines: { action: ReceiptAction }[]): ListedReceipt['counts'] {
  const counts = { delivered: 0, pickedUp: 0, held: 0 };
  for (const { action } of lines) counts[action] += 1;
  return counts;
}

/** As "2 delivered, 1 picked up". */
export function describeCounts(counts: ListedReceipt['counts']): string {
  return RECEIPT_ACTIONS.filter(({ action }) => counts[action] > 0)
    .map(({ action, label }) => `${counts[action].toLocaleString()} ${label.toLowerCase()}`)
    .join(', ');
}

export function receiptFileName(id: string): string {
  return `receipt-${receiptNumber(id)}.pdf`;
}

/** Only plain letters and digits of the name go in, so it is safe in a header and on any disk. */
export function statementFileName(accountName: string, date: CalendarDate): string {
  const unaccented = accountName.normalize('NFD').replace(/[\p{M}'’]/gu, '');
  const words = unaccented.toLowerCase().match(/[a-z0-9]{1,30}/g) ?? [];
  return `${['equipment-on-loan', ...words.slice(0, 5), date].join('-')}.pdf`;
}
