import pg from 'pg';

// PostgreSQL's codes: a broken connection, a server that is stopping or starting, one with no
// connection to spare, and a transaction that it ended as abandoned.
const SERVER_CODES = /^(0800.|57P0[123]|53300|25P03)$/;

const SOCKET_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_CALLS = ['connect', 'getaddrinfo'];

// These errors of pg's have no code.
const DRIVER_MESSAGES = [
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'Query read timeout',
  'timeout exceeded when trying to connect',
];

/** Whether a query failed for want of the database, so that the same one may work later. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '' }: NodeJS.ErrnoException = error;
  if (error instanceof pg.DatabaseError) return SERVER_CODES.test(code) || isFromPooler(error);
  return (
    SOCKET_CODES.includes(code) ||
    CONNECTING_CALLS.includes(syscall) ||
    DRIVER_MESSAGES.includes(error.message) ||
    isDatabaseOutage(error.cause)
  );
}

/** PgBouncer gives this one code to all its errors. PostgreSQL's own also name their routine. */
export function isFromPooler(error: Error): boolean {
  return error instanceof pg.DatabaseError && error.code === '08P01' && !error.routine;
}
