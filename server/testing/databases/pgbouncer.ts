import fs from 'node:fs/promises';
import path from 'node:path';
import { freePort } from '../start-process.ts';
import { createDaemonFolder, startDaemon } from './daemon.ts';
import { LOGIN, type ManagedPostgres } from './managed-postgres.ts';

/** Gives the port of a real PgBouncer in front of the server. */
export async function startPgBouncer(
  cleanUp: AsyncDisposableStack,
  postgres: Pick<ManagedPostgres, 'port'>,
  settings: string[],
): Promise<number> {
  const folder = await createDaemonFolder(cleanUp);
  const port = await freePort();

  const usersFile = path.join(folder, 'users');
  await fs.writeFile(usersFile, `"${LOGIN.user}" "${LOGIN.password}"\n`);
  const configFile = path.join(folder, 'pgbouncer.ini');
  const config = [
    '[databases]',
    `* = host=127.0.0.1 port=${postgres.port}`,
    '[pgbouncer]',
    'listen_addr = 127.0.0.1',
    `listen_port = ${port}`,
    'unix_socket_dir =',
    'auth_type = scram-sha-256',
    `auth_file = ${usersFile}`,
    'server_tls_sslmode = require',
    ...settings,
  ];
  await fs.writeFile(configFile, `${config.join('\n')}\n`);

  await startDaemon(cleanUp, ['/usr/sbin/pgbouncer', configFile], 'process up');
  return port;
}
