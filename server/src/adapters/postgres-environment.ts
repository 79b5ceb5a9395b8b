import { parse, type ConnectionOptions } from 'pg-connection-string';

/**
 * A database's address as the variables that PostgreSQL's own programs read. As an argument, its
 * password would show to every user of the machine.
 */
export function postgresEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const address = parse(databaseUrl);
  const variables = {
    PGHOST: address.host,
    PGPORT: address.port,
    PGDATABASE: address.database,
    PGUSER: address.user,
    PGPASSWORD: address.password,
    PGSSLMODE: sslModeOf(address),
    PGSSLROOTCERT: address.sslrootcert,
    PGSSLCERT: address.sslcert,
    PGSSLKEY: address.sslkey,
  };

  const environment: NodeJS.ProcessEnv = { PGCONNECT_TIMEOUT: '30' };
  for (const [name, value] of Object.entries(variables)) {
    if (typeof value === 'string' && value !== '') environment[name] = value;
  }
  return environment;
}

/** The server's driver has two spellings of its own: `sslmode=no-verify` and `ssl=true`. */
function sslModeOf({ sslmode, ssl }: ConnectionOptions): unknown {
  return sslmode === 'no-verify' || ssl === true ? 'require' : sslmode;
}
