import { assetSortSchema } from '@tracking/domain/schemas/asset';
import { id } from '@tracking/domain/schemas/fields';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../ui/search-field.tsx';

/** The filters and order of the asset list, as its URL holds them and as the API takes them. */
export const assetViewSchema = z.object({
  status: statusSchema.optional().catch(undefined),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  code: z.string().min(1).optional().catch(undefined),
  accountId: id.optional().catch(undefined),
  locationId: id.optional().catch(undefined),
  working: z.enum(['true', 'false']).optional().catch(undefined),
  placed: z.enum(['loaned', 'storage']).optional().catch(undefined),
  lacksCost: z.literal('true').optional().catch(undefined),
  scanned: z.literal('false').optional().catch(undefined),
  deleted: z.literal('true').optional().catch(undefined),
  sort: assetSortSchema.optional().catch(undefined),
});
export type AssetView = z.output<typeof assetViewSchema>;
