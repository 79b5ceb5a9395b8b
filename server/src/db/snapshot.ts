import type { KyselyPlugin } from 'kysely';
import type { Database } from './database.ts';

/**
 * Every query of `read` sees the records of one moment, and none waits for a write. With a signal,
 * it gives up after the query during which that is aborted.
 */
export function readSnapshot<Result>(
  db: Database,
  read: (db: Database) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute((snapshot) => read(signal ? snapshot.withPlugin(stopOn(signal)) : snapshot));
}

function stopOn(signal: AbortSignal): KyselyPlugin {
  return {
    transformQuery: ({ node }) => node,
    transformResult({ result }) {
      signal.throwIfAborted();
      return Promise.resolve(result);
    },
  };
}
