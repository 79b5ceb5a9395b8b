import { countOf } from '@tracking/domain/text';
import { printableName } from './printable.ts';
import type { Label } from './print-job.ts';

const MOST_CODES_LISTED = 50;

/** Which labels would come out without which name. Null when every name prints. */
export function explainUnprintableNames(owner: string, labels: Label[]): string | null {
  const losses: string[] = [];
  if (printableName(owner) === '') {
    losses.push(`“Property of ${owner}” would be left off every label.`);
  }

  const nameless = labels.filter(({ name }) => name && printableName(name) === '');
  if (nameless.length > 0) {
    const count = countOf(nameless.length, 'label');
    losses.push(`The asset’s name would be left off ${count}: ${listCodes(nameless)}.`);
  }

  if (losses.length === 0) return null;
  return `A label can show only Latin, Greek and Cyrillic letters. ${losses.join(' ')}`;
}

function listCodes(labels: Label[]): string {
  const listed = labels.slice(0, MOST_CODES_LISTED).map(({ code }) => code);
  const unlisted = labels.length - listed.length;
  return unlisted === 0 ? listed.join(', ') : `${listed.join(', ')} and ${unlisted} more`;
}
