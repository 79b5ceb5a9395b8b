import type { Page } from '@tracking/domain/schemas/page';
import type { PagedList } from '../../store/use-paged-list.ts';

const LARGEST_PAGE = 200;

/** A list from its start, as one page. It has a `nextCursor` if it stopped at `most`. */
export async function fetchRows<Row>(list: PagedList<Row>, most = Infinity): Promise<Page<Row>> {
  const all: Page<Row> = { items: [], nextCursor: null };
  do {
    const page = await list.fetchPage({ limit: LARGEST_PAGE, cursor: all.nextCursor ?? undefined });
    all.items.push(...page.items);
    all.nextCursor = page.nextCursor;
  } while (all.nextCursor !== null && all.items.length < most);
  return all;
}
