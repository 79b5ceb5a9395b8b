import { pageOf } from '@tracking/domain/schemas/page';
import type { z } from 'zod';
import type { Session } from './session.ts';

const PAGE_SIZE = 200;

/** For a short list, such as one record's photos. */
export async function fetchAllPages<Item>(
  { api }: Session,
  path: string,
  filter: object,
  itemSchema: z.ZodType<Item>,
): Promise<Item[]> {
  const pageSchema = pageOf(itemSchema);
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const params: object = { ...filter, cursor, limit: PAGE_SIZE };
    const reply = await api.get<unknown>(path, { params });
    const page = pageSchema.parse(reply.data);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
