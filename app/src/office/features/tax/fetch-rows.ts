import type { Page } from '@tracking/domain/schemas/page';
import type { PagedList } from '../../store/use-paged-list.ts';

const MAX_PAGE_SIZE = 200;

/** Fetches all pages of a list as one. The result has a `nextCursor` if it stopped at `maxRows`. */
export async function fetchRows<Row>(list: PagedList<Row>, maxRows = Infinity): Promise<Page<Row>> {
  const all: Page<Row> = { items: [], nextCursor: null };
  do {
    const page = await list.fetchPage({
      limit: MAX_PAGE_SIZE,
      cursor: all.nextCursor ?? undefined,
    });
    all.items.push(...page.items);
    all.nextCursor = page.nextCursor;
  } while (all.nextCursor !== null && all.items.length < maxRows);
  return all;
}
