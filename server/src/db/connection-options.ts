import type pg from 'pg';
import { SetupError } from '../startup/setup-error.ts';

/** What every connection of the server needs, pg-boss's too. */
export function connectionOptions(
  databaseUrl: string,
): Pick<pg.ClientConfig, 'connectionString' | 'keepAlive' | 'keepAliveInitialDelayMillis'> {
  return {
    connectionString: withStandardTls(databaseUrl),
    // Without keep-alive, a query would wait for ever on a database machine that lost power.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

/**
 * Rewrites an address so that pg and PostgreSQL's own programs read the same from it. Left alone,
 * pg takes `require` for `verify-full`, and each has spellings that the other refuses.
 */
export function withStandardTls(databaseUrl: string): string {
  // Not `URL`, which refuses a login with no host after it.
  const [base = '', ...query] = databaseUrl.split('?');
  const parameters = new URLSearchParams(query.join('?'));
  const mode = standardModeOf(parameters);
  if (mode === null) return databaseUrl;

  parameters.delete('ssl');
  if (parameters.get('sslrootcert') === 'system') parameters.delete('sslrootcert');
  parameters.set('sslmode', mode);
  parameters.set('uselibpqcompat', 'true');
  return `${base}?${parameters.toString()}`;
}

function standardModeOf(parameters: URLSearchParams): string | null {
  const mode = parameters.get('sslmode');
  const authority = parameters.get('sslrootcert');
  if (mode === 'disable') return mode;
  if (authority === 'system') return 'verify-full';

  switch (mode) {
    case null:
      return authority || ['true', '1'].includes(parameters.get('ssl') ?? '')
        ? 'verify-full'
        : null;
    // pg cannot try one way and then the other, so the first two encrypt too.
    case 'allow':
    case 'prefer':
    case 'no-verify':
      return 'require';
    // Anyone can get a certificate from a public authority, so the name must be checked too.
    case 'verify-ca':
      return authority ? mode : 'verify-full';
    case 'require':
    case 'verify-full':
      return mode;
    default:
      throw new SetupError('Set sslmode in DATABASE_URL to verify-full, require or disable.');
  }
}
