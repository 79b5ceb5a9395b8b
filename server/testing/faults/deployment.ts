import { randomBytes } from 'node:crypto';
import { onTestFinished, vi } from 'vitest';
import { createScratchDatabase } from '../../dev/databases.ts';
import { openDatabase, type Database } from '../../src/db/database.ts';
import { parseConfig } from '../../src/startup/config.ts';
import { createAdmin } from '../create-admin.ts';
import { startInbox, type Inbox } from '../inbox.ts';
import type { Person } from '../person.ts';
import { startProcess, type ServerProcess } from '../start-process.ts';
import { startDatabaseRelay, type DatabaseRelay } from './database-relay.ts';

export interface ApiProcess extends ServerProcess {
  relay: DatabaseRelay;
}

export interface Deployment {
  /** The drill's own way to the database, which no relay breaks. */
  db: Database;
  databaseUrl: string;
  inbox: Inbox;
  /** Starts one more production process, which every `Person` calls from then on. */
  start: (command?: string) => Promise<ApiProcess>;
  addCompany: () => Promise<Person>;
}

/** An empty database and a mail server, for as long as the test runs. */
export async function emptyDeployment(): Promise<Deployment> {
  const scratch = await createScratchDatabase();
  onTestFinished(() => scratch.drop());
  const db = await openDatabase(scratch.url);
  onTestFinished(() => db.destroy());
  const inbox = await startInbox();
  onTestFinished(() => inbox.stop());

  const settings = {
    DATABASE_URL: scratch.url,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: inbox.smtpUrl,
    NODE_ENV: 'production',
  };

  async function start(command = 'node server/src/main.ts'): Promise<ApiProcess> {
    const relay = await startDatabaseRelay(scratch.url);
    onTestFinished(() => relay.goAway());
    const server = await startProcess(command, { ...settings, DATABASE_URL: relay.url });
    // npm cannot pass a SIGKILL on.
    onTestFinished(() => server.stop(command.startsWith('npm') ? 'SIGTERM' : 'SIGKILL'));
    sendCallsTo(server);
    return { ...server, relay };
  }
  return {
    db,
    databaseUrl: scratch.url,
    inbox,
    start,
    addCompany: () => createAdmin(db, parseConfig(settings)),
  };
}

/** One process, and the administrator of one company. */
export async function runningDeployment(
  command?: string,
): Promise<Deployment & { server: ApiProcess; admin: Person }> {
  const deployment = await emptyDeployment();
  const server = await deployment.start(command);
  return { ...deployment, server, admin: await deployment.addCompany() };
}

export function sendCallsTo(server: ServerProcess): void {
  vi.stubEnv('TEST_SERVER_URL', server.url);
}
