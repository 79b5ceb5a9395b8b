import { assetSortSchema } from '@tracking/domain/schemas/asset-sort';
import { id, instant, requiredText } from '@tracking/domain/schemas/fields';
import { statusSchema } from '@tracking/domain/schemas/tracking';
import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../ui/search-field.tsx';

const chosenName = requiredText(100).optional().catch(undefined);
const isOn = z.literal('true').optional().catch(undefined);

/** The filters and order of the asset list, as its URL holds them and as the API takes them. */
export const assetViewSchema = z.object({
  status: statusSchema.optional().catch(undefined),
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  code: z.string().min(1).optional().catch(undefined),
  accountId: id.optional().catch(undefined),
  locationId: id.optional().catch(undefined),
  category: chosenName,
  make: chosenName,
  model: chosenName,
  route: chosenName,
  lacksCategory: isOn,
  lacksMake: isOn,
  lacksModel: isOn,
  lacksRoute: isOn,
  working: z.enum(['true', 'false']).optional().catch(undefined),
  placed: z.enum(['loaned', 'storage']).optional().catch(undefined),
  lacksCost: isOn,
  unsigned: isOn,
  scanned: z.literal('false').optional().catch(undefined),
  scannedSince: instant.optional().catch(undefined),
  notScannedSince: instant.optional().catch(undefined),
  deleted: isOn,
  deletedSince: instant.optional().catch(undefined),
  sort: assetSortSchema.optional().catch(undefined),
});
export type AssetView = z.output<typeof assetViewSchema>;
