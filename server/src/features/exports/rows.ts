import { setImmediate } from 'node:timers/promises';
import type { Page, PageQuery } from '@tracking/domain/schemas/page';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { DB } from '../../db/tables.ts';

/** Small, because each of a scan's queries may have to wait while one batch is written. */
export const BATCH_SIZE = 250;

const LARGE_PAGE_SIZE = 20_000;

const ONE_PAGE: PageQuery = { cursor: undefined, limit: 1e9 };

/** All rows of a list. At most one query runs ahead. */
export interface Batches<Row> {
  batches(): AsyncGenerator<Row[]>;
}

export interface Rows<Row> extends Batches<Row> {
  areMoreThan(count: number): Promise<boolean>;
}

/**
 * For a long list that is slow to sort, and so was sorted once, into `ids`. `read` may give a batch
 * in any order.
 */
export function rowsByIds<Row extends { id: string }>(
  ids: string[],
  read: (ids: string[]) => Promise<Row[]>,
  idsPerRead = BATCH_SIZE,
): Rows<Row> {
  async function readInOrder(batchOfIds: string[]): Promise<Row[]> {
    const rows = await read(batchOfIds);
    const byId = new Map(rows.map((row) => [row.id, row]));
    return batchOfIds.flatMap((id) => byId.get(id) ?? []);
  }

  return {
    areMoreThan: (count) => Promise.resolve(ids.length > count),
    // The database reads the next batch while this one is written.
    async *batches() {
      let current: Promise<Row[]> | undefined;
      for (const batchOfIds of inBatches(ids, idsPerRead)) {
        const next = readInOrder(batchOfIds);
        // Without a handler, Node exits on a rejection. The error is still thrown when `next` is
        // awaited.
        next.catch(() => {});
        if (current) yield* rowsOf(await current).batches();
        current = next;
      }
      if (current) yield* rowsOf(await current).batches();
    },
  };
}

/**
 * For a log, which can have millions of rows. Its order never changes, so it is read page by page.
 */
export function rowsByPages<Row, Table extends keyof DB>(
  matching: SelectQueryBuilder<DB, Table, object>,
  list: (page: PageQuery) => Promise<Page<Row>>,
): Rows<Row> {
  return {
    async areMoreThan(count) {
      const beyond = await matching
        .select(sql`1`.as('found'))
        .offset(count)
        .limit(1)
        .execute();
      return beyond.length > 0;
    },
    batches: () => pagesOf(list, BATCH_SIZE),
  };
}

/** For a long list that is sorted anew for each page. */
export function rowsByLargePages<Row>(list: (page: PageQuery) => Promise<Page<Row>>): Batches<Row> {
  return {
    async *batches() {
      for await (const items of pagesOf(list, LARGE_PAGE_SIZE)) yield* rowsOf(items).batches();
    },
  };
}

/** For a list whose rows are few or small enough to hold, and so are read as one page. */
export async function rowsAtOnce<Row>(
  list: (page: PageQuery) => Promise<Page<Row>>,
): Promise<Rows<Row>> {
  const { items } = await list(ONE_PAGE);
  return rowsOf(items);
}

export function rowsOf<Row>(items: Row[]): Rows<Row> {
  return {
    areMoreThan: (count) => Promise.resolve(items.length > count),
    async *batches() {
      for (const batch of inBatches(items, BATCH_SIZE)) {
        yield batch;
        // With no query to wait for, other requests would not get a turn.
        await setImmediate();
      }
    },
  };
}

async function* pagesOf<Row>(
  list: (page: PageQuery) => Promise<Page<Row>>,
  limit: number,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const page = await list({ cursor, limit });
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}

function* inBatches<Item>(items: Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    yield items.slice(start, start + size);
  }
}
