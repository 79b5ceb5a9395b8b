import type { Page } from '@tracking/domain/schemas/page';
import type { AxiosInstance } from 'axios';
import type { PagedList } from '../../store/use-paged-list.ts';

const LARGEST_PAGE = 200;

/** A list from its start, as one page. It has a `nextCursor` if it stopped at `most`. */
export async function fetchRows<Row>(
  api: AxiosInstance,
  { path, filter }: PagedList<Row>,
  most = Infinity,
): Promise<Page<Row>> {
  const all: Page<Row> = { items: [], nextCursor: null };
  do {
    const params = { ...filter, limit: LARGEST_PAGE, cursor: all.nextCursor };
    const { data } = await api.get<Page<Row>>(path, { params });
    all.items.push(...data.items);
    all.nextCursor = data.nextCursor;
  } while (all.nextCursor !== null && all.items.length < most);
  return all;
}
