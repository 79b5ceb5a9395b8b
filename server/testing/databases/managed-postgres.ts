import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { freePort } from '../start-process.ts';
import { createDaemonFolder, ORDINARY_USER, startDaemon } from './daemon.ts';

export const LOGIN = { user: 'tracking', password: 'sesame' };

export interface ManagedPostgres {
  port: number;
  /** The certificate that vouches for it, under the name `localhost`. */
  authorityFile: string;
  /** Gives the name of a new, empty database that `LOGIN` owns. */
  createDatabase(): Promise<string>;
}

/** A server as a provider runs it: TLS alone, an authority of its own, and no superuser for us. */
export async function startManagedPostgres(
  cleanUp: AsyncDisposableStack,
  programs: string,
): Promise<ManagedPostgres> {
  const folder = await createDaemonFolder(cleanUp);
  const port = await freePort();

  async function run(program: string, args: string[]): Promise<void> {
    await promisify(execFile)(program, args, { ...ORDINARY_USER, cwd: folder });
  }
  function runAsSuperuser(statement: string): Promise<void> {
    const connection = `host=${folder} port=${port} user=provider dbname=postgres`;
    return run(path.join(programs, 'psql'), ['--no-psqlrc', '-c', statement, connection]);
  }

  const data = path.join(folder, 'data');
  const initOptions = '--username=provider --encoding=UTF8 --no-locale --no-sync';
  await run(path.join(programs, 'initdb'), [...initOptions.split(' '), data]);
  const certificateOptions = [
    'req -x509 -nodes -newkey rsa:2048 -keyout data/server.key -out data/server.crt',
    '-subj /CN=localhost -addext subjectAltName=DNS:localhost',
  ];
  await run('openssl', certificateOptions.join(' ').split(' '));
  const rules = ['local all provider trust', 'hostssl all all 127.0.0.1/32 scram-sha-256'];
  await fs.writeFile(path.join(data, 'pg_hba.conf'), rules.join('\n'));

  const address = ['-h', '127.0.0.1', '-p', String(port), '-k', folder];
  const command = [path.join(programs, 'postgres'), '-D', data, '--ssl=on', '--fsync=off'];
  await startDaemon(cleanUp, [...command, ...address], 'ready to accept connections');
  await runAsSuperuser(`create role ${LOGIN.user} login password '${LOGIN.password}'`);

  return {
    port,
    authorityFile: path.join(data, 'server.crt'),
    async createDatabase() {
      const name = `tracking_${randomBytes(4).toString('hex')}`;
      await runAsSuperuser(`create database ${name} owner ${LOGIN.user}`);
      return name;
    },
  };
}
