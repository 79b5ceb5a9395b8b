import { sql, type RawBuilder } from 'kysely';

/**
 * Selected along with a lock that others wait for. If this process then hangs or vanishes,
 * PostgreSQL rolls its transaction back. It is no setting of the whole connection, because a
 * preview rightly leaves its transaction idle while it parses a file.
 */
export const endIfAbandoned: RawBuilder<string> = sql`
  set_config('idle_in_transaction_session_timeout', '20s', true)
`;
