import pg from 'pg';
import { SetupError } from '../startup/setup-error.ts';
import { isDatabaseOutage, isFromPooler } from './outage.ts';

const NO_SUCH_DATABASE = '3D000';

// Node's codes for a certificate that no authority of its list has signed.
const UNKNOWN_AUTHORITY = /SELF_SIGNED_CERT|UNABLE_TO_(GET_ISSUER|VERIFY_LEAF)/;
// As PostgreSQL, PgBouncer and the providers' proxies put it.
const NEEDS_TLS = /no encryption|SSL off|SSL (connection is )?required|connection is insecure/i;

export function explainConnectionFailure(error: unknown): SetupError {
  if (error instanceof SetupError) return error;
  const advice = error instanceof Error ? (adviceOnTls(error) ?? adviceOnRefusal(error)) : null;
  return new SetupError(
    advice ?? "Can't reach PostgreSQL: start it, or set DATABASE_URL in .env to where it runs.",
    { cause: error },
  );
}

function adviceOnTls({ message, code = '', syscall, path }: NodeJS.ErrnoException): string | null {
  if (syscall === 'open') {
    return `Can't read ${path}, which DATABASE_URL names: give its full path, and let this user read it.`;
  }
  if (UNKNOWN_AUTHORITY.test(code)) {
    return (
      `PostgreSQL's certificate is from an unknown authority (${message}): download the provider's ` +
      'CA certificate, and add sslrootcert=FILE to DATABASE_URL.'
    );
  }
  if (code === 'ERR_TLS_CERT_ALTNAME_INVALID') {
    return `PostgreSQL's certificate is for another host (${message}): use that name in DATABASE_URL.`;
  }
  if (/CERT|SSL|TLS/.test(code)) {
    return `TLS to PostgreSQL failed (${message}): check its certificate, and the files that DATABASE_URL names.`;
  }
  if (message.includes('does not support SSL')) {
    return 'PostgreSQL offers no TLS: turn it on there, or put sslmode=disable in DATABASE_URL.';
  }
  if (NEEDS_TLS.test(message)) {
    return (
      `PostgreSQL refused a connection without TLS (${message}): add sslmode=verify-full to ` +
      'DATABASE_URL, or have it let this machine and user in.'
    );
  }
  return null;
}

function adviceOnRefusal(error: Error): string | null {
  if (isFromPooler(error)) {
    return `The pooler refused the connection (${error.message}): check DATABASE_URL against its settings and its log.`;
  }
  if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) {
    return `The ${error.message}: create it, or correct DATABASE_URL in .env.`;
  }
  if (error instanceof pg.DatabaseError && isDatabaseOutage(error)) {
    return `PostgreSQL takes no connection now (${error.message}): try again.`;
  }
  // pg raises a SASL error of its own when the server asks for a password and it has none.
  if (error instanceof pg.DatabaseError || error.message.startsWith('SASL')) {
    return (
      `PostgreSQL refused the login (${error.message}): put ` +
      'DATABASE_URL=postgresql://USER:PASSWORD@localhost/equipment_tracking in .env.'
    );
  }
  if (error.message === 'Query read timeout') {
    return 'PostgreSQL took the connection but answers no query: if a pooler is in front of it, raise its pool size.';
  }
  return null;
}
