import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import tls from 'node:tls';
import { parse } from 'pg-connection-string';
import { withStandardTls } from '../db/connection-options.ts';

/** Gives the work the variables with which PostgreSQL's programs connect as the server does. */
export async function withPostgresEnvironment(
  databaseUrl: string,
  work: (env: NodeJS.ProcessEnv) => Promise<unknown>,
): Promise<void> {
  const env = postgresEnvironment(databaseUrl);
  if (env.PGSSLMODE !== 'verify-full' || env.PGSSLROOTCERT) {
    await work(env);
    return;
  }

  // The server trusts Node's authorities here. The programs have no list, and take one as a file.
  const folder = await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-authorities-'));
  try {
    const file = path.join(folder, 'authorities.pem');
    await fs.writeFile(file, tls.getCACertificates().join('\n'));
    await work({ ...env, PGSSLROOTCERT: file });
  } finally {
    await fs.rm(folder, { recursive: true });
  }
}

/**
 * A database's address as the variables that PostgreSQL's own programs read. As an argument, its
 * password would show to every user of the machine.
 */
export function postgresEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  const address = parse(withStandardTls(databaseUrl));
  const variables = {
    PGHOST: address.host,
    PGPORT: address.port,
    PGDATABASE: address.database,
    PGUSER: address.user,
    PGPASSWORD: address.password,
    PGOPTIONS: address.options,
    PGSSLMODE: address.sslmode,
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
