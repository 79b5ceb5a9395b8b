import { MAX_LABELS_PER_PDF } from '@tracking/domain/schemas/label';

interface LabelPart {
  /** Such as "1,001 to 2,000 of 2,500". */
  name: string;
  count: number;
}

/** The PDFs that this many labels fill. */
export function partsOf(total: number): LabelPart[] {
  const parts: LabelPart[] = [];
  for (let first = 1; first <= total; first += MAX_LABELS_PER_PDF) {
    const last = Math.min(first + MAX_LABELS_PER_PDF - 1, total);
    parts.push({
      name: `${first.toLocaleString()} to ${last.toLocaleString()} of ${total.toLocaleString()}`,
      count: last - first + 1,
    });
  }
  return parts;
}
