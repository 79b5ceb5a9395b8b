import { id } from '@tracking/domain/schemas/fields';
import { locationQuerySchema, locationSortSchema } from '@tracking/domain/schemas/location';
import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../ui/search-field.tsx';

const flag = z.enum(['true', 'false']).optional().catch(undefined);

/** The filters of the location list, as its URL holds them and as the API takes them. */
export const locationViewSchema = z.object({
  q: z.string().max(MAX_SEARCH_LENGTH).optional().catch(undefined),
  accountId: id.optional().catch(undefined),
  route: locationQuerySchema.shape.route.catch(undefined),
  lacksRoute: z.literal('true').optional().catch(undefined),
  due: flag,
  visited: flag,
  storage: flag,
  lacksPin: flag,
  active: flag,
  sort: locationSortSchema.optional().catch(undefined),
});
export type LocationView = z.output<typeof locationViewSchema>;
