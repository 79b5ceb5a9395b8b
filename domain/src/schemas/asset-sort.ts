import { z } from 'zod';

const SORT_FIELDS = ['code', 'name', 'category', 'location', 'light', 'lastSeen', 'cost'] as const;
export type AssetSortField = (typeof SORT_FIELDS)[number];

export const assetSortSchema = z.enum(
  SORT_FIELDS.flatMap((field) => [field, `-${field}`] as const),
  `Choose one of ${SORT_FIELDS.join(', ')}, with a leading - for descending.`,
);
export type AssetSort = z.output<typeof assetSortSchema>;
