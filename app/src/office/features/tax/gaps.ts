import type { TaxReport } from '@tracking/domain/schemas/tax-report';
import { countOf } from '@tracking/domain/text';
import { gapSchema, PART_NAMES, type Gap } from './tax-view.ts';

const GAP_WORDS: Record<Gap, { noun: string; lack: string }> = {
  lacksCost: { noun: 'asset', lack: 'without a cost' },
  lacksDate: { noun: 'asset', lack: 'without a purchase date' },
  lacksLife: { noun: 'asset', lack: 'without a useful life' },
  lacksProceeds: { noun: 'sale', lack: 'without proceeds' },
  locationsWithoutRate: { noun: 'location', lack: 'without a rate' },
};

export function gapsOf({ missing }: TaxReport): Gap[] {
  return gapSchema.options.filter((gap) => missing[gap] > 0);
}

/** "3 assets without a cost". */
export function describeGap({ missing }: TaxReport, gap: Gap): string {
  const { noun, lack } = GAP_WORDS[gap];
  return `${countOf(missing[gap], noun)} ${lack}`;
}

export function adviceOnGaps({ year, filing }: TaxReport, canChange: boolean): string {
  if (!canChange) return 'An administrator can fill these in.';
  return filing
    ? `${year} is filed, so this list stays as it stood. What you fill in shows under “${PART_NAMES.differences}”.`
    : 'Search for those that share a figure, or select them, and fill them in at once.';
}
