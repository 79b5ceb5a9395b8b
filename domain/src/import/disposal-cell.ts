import { DELETE_REASONS, type DeleteReason } from '../delete-reasons.ts';
import { nameKey } from '../text.ts';
import { textOf, type Cell } from './cell.ts';
import { meansUnknown, type Reading } from './column.ts';

const OTHER_WORDS: Record<DeleteReason, string[]> = {
  sold: ['sale', 'traded in', 'trade-in'],
  scrapped: ['scrap', 'junked', 'recycled', 'destroyed'],
  lost: ['missing'],
  stolen: ['theft'],
  other: ['written off', 'write-off', 'disposed', 'retired', 'donated'],
  mistake: [],
};

export function readDisposalReason(cell: Cell): Reading {
  if (meansUnknown(textOf(cell))) return null;
  const value = disposalReasonIn(textOf(cell));
  return value ? { value } : { problem: 'Give sold, scrapped, lost, stolen or other.' };
}

export function disposalReasonIn(text: string): DeleteReason | undefined {
  const word = nameKey(text);
  return DELETE_REASONS.find(({ value, label }) =>
    [value, nameKey(label), ...OTHER_WORDS[value]].includes(word),
  )?.value;
}
