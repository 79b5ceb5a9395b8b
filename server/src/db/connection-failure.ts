import pg from 'pg';
import { SetupError } from '../startup/setup-error.ts';
import { isDatabaseOutage } from './outage.ts';

const NO_SUCH_DATABASE = '3D000';

export function explainConnectionFailure(error: unknown): SetupError {
  if (error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE) {
    return new SetupError(`The ${error.message}: create it, or correct DATABASE_URL in .env.`);
  }
  if (error instanceof pg.DatabaseError && isDatabaseOutage(error)) {
    return new SetupError(`PostgreSQL takes no connection now (${error.message}): try again.`, {
      cause: error,
    });
  }
  if (isRefusedLogin(error)) {
    return new SetupError(
      `PostgreSQL refused the login (${error.message}): put ` +
        'DATABASE_URL=postgresql://USER:PASSWORD@localhost/equipment_tracking in .env.',
    );
  }
  return new SetupError(
    "Can't reach PostgreSQL: start it, or set DATABASE_URL in .env to where it runs.",
    { cause: error },
  );
}

function isRefusedLogin(error: unknown): error is Error {
  // pg raises a SASL error of its own when the server asks for a password and it has none.
  const lacksPassword = error instanceof Error && error.message.startsWith('SASL');
  return error instanceof pg.DatabaseError || lacksPassword;
}
