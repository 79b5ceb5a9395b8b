import { textOf } from '@tracking/domain/import/cell';
import { meansUnknown } from '@tracking/domain/import/column';
import { isOwnField } from '@tracking/domain/import/column-fields';
import { IMPORT_FIELDS } from '@tracking/domain/import/fields';
import type { FieldKind } from '@tracking/domain/record-fields';
import { plainlyTyped, storableText } from '@tracking/domain/text';
import type { FileRow } from './file-rows.ts';
import type { UsedColumn } from './table.ts';

/** A report may round each row to whole dollars after it has added them up. */
export const ROUNDING_PER_ROW = 0.5;

export const MENTIONS_TOTAL = /\b(?:sub)?totals?\b/i;
const ONLY_TOTAL = /^[\s\p{P}\p{S}]*totals?[\s\p{P}\p{S}]*$/iu;
export const KIND_OF_TOTAL = /^totals?(?: for |:)|\b(?:sub[- ]?|grand )totals?\b/i;
/** As Excel names the subtotal of a group: "North Total". */
const ENDS_IN_TOTAL = /\btotals?:?$/i;
/** "25" or "25 items" */
const COUNT = /^\d+(?: \p{L}+)?$/u;
/** A count, or a customer number or a code. */
const DIGITS = /^\d+$/;
const LONGEST_LABEL = 200;

const NUMERIC_KINDS: FieldKind[] = ['money', 'years', 'percent', 'degrees'];

export interface TotalLabel {
  text: string;
  /** Judged by the words alone. "Total Wine" is unlikely, unless its figures add up. */
  likelihood: 'sure' | 'doubtful' | 'unlikely';
}

/** The cell that calls a row a total, if it has one. */
export function totalLabelOf({ cells }: FileRow, columns: UsedColumn[]): TotalLabel | null {
  const labelIndex = cells.findIndex((cell) => MENTIONS_TOTAL.test(textOf(cell)));
  if (labelIndex === -1) return null;

  const texts = cells.map(textOf);
  const text = storableText(plainlyTyped(texts[labelIndex] ?? '').slice(0, LONGEST_LABEL));
  const field = columns.find(({ index }) => index === labelIndex)?.field;
  const isRemark = field === undefined && texts.slice(0, labelIndex).some(Boolean);
  if (isRemark) return null;

  const others = columns
    .filter((column) => column.index !== labelIndex)
    .filter(({ field }) => isOwnField(field) && !NUMERIC_KINDS.includes(IMPORT_FIELDS[field].kind))
    .map(({ index }) => texts[index] ?? '')
    .filter((other) => !meansUnknown(other));
  const saysTotal = ONLY_TOTAL.test(text) || KIND_OF_TOTAL.test(text);

  if (others.some((other) => !COUNT.test(other))) {
    // "Subtotal, North" names a group, where "Total, C-7" gives a customer's name and number.
    const mayNameGroup = field === undefined || field === 'customerNumber' || field === 'code';
    return saysTotal && mayNameGroup ? { text, likelihood: 'doubtful' } : null;
  }
  const mayHaveNumber = others.some((other) => DIGITS.test(other));
  if (saysTotal && !mayHaveNumber) return { text, likelihood: 'sure' };
  return { text, likelihood: saysTotal || ENDS_IN_TOTAL.test(text) ? 'doubtful' : 'unlikely' };
}
