import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import type { Identity } from '@tracking/domain/schemas/auth';
import type { Member } from '@tracking/domain/schemas/member';
import { addDays } from '@tracking/domain/time';
import { createScratchDatabase } from '../dev/databases.ts';
import { createFolderStore } from '../src/adapters/folder-store.ts';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { systemClock } from '../src/adapters/system-clock.ts';
import { createServer } from '../src/create-server.ts';
import { openDatabase, type Database } from '../src/db/database.ts';
import { migrate } from '../src/db/migrate.ts';
import { createCompany, type NewCompany } from '../src/features/companies/create-company.ts';
import { digestMail } from '../src/features/digest/digest-mail.ts';
import { readDigest } from '../src/features/digest/read-digest.ts';
import { LIMITS, type Limits } from '../src/http/limits.ts';
import { officePages } from '../src/http/office-pages.ts';
import type { Clock, FileStore } from '../src/services.ts';
import { parseConfig, type Config } from '../src/startup/config.ts';
import { startInbox, type Inbox } from './inbox.ts';
import { noteRestore } from './note-restore.ts';

// A whole run signs its members up from one address, faster than production allows.
const limits: Limits = {
  ...LIMITS,
  publicPostsPerAddress: { ...LIMITS.publicPostsPerAddress, max: 100_000 },
};

export interface TestServer {
  url: string;
  config: Config;
  db: Database;
  files: FileStore;
  inbox: Inbox;
  /** The real time, moved on by `daysAhead`. */
  clock: Clock & { daysAhead: number };
  /** Each route of the API, as `GET /assets/:id`. */
  routes: string[];
  stop(): Promise<void>;
}

interface Options {
  hasMailServer?: boolean;
  /** Fills the database before the server migrates it. */
  prepare?: (db: Database) => Promise<void>;
  daysAhead?: number;
}

/** The real server, on a scratch database and a free port, with a real SMTP server to mail to. */
export async function startServer({
  hasMailServer = true,
  prepare,
  daysAhead = 0,
}: Options = {}): Promise<TestServer> {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.url);
  await prepare?.(db);
  await migrate(db);

  const inbox = await startInbox();
  const config = parseConfig({
    DATABASE_URL: scratch.url,
    SESSION_SECRET: randomBytes(32).toString('hex'),
    FILES_DIR: await fs.mkdtemp(path.join(os.tmpdir(), 'tracking-files-')),
  });
  const files = createFolderStore(config.filesFolder);
  const mailer = hasMailServer ? createSmtpMailer(inbox.smtpUrl, config.mailFrom) : null;
  const clock: TestServer['clock'] = {
    daysAhead,
    now: () => addDays(systemClock.now(), clock.daysAhead),
  };
  // Through the console, so that Vitest shows a test's log only when the test fails.
  const logStream = { write: (line: string) => console.error(line) };
  const server = createServer({
    db,
    mailer,
    files,
    clock,
    config,
    logLevel: 'error',
    logStream,
    limits,
  });
  server.register(officePages);

  // For tests that run in another process.
  server.post<{ Body: NewCompany }>('/test/companies', async (request) => {
    return { link: await createCompany({ db, clock, config }, request.body) };
  });
  server.post<{ Body: Member }>('/test/restores', (request) => noteRestore(db, request.body));
  server.get<{ Querystring: { to: string } }>('/test/mail', (request) => {
    return inbox.mailTo(request.query.to);
  });
  server.post<{ Body: Identity }>('/test/digest', async (request) => {
    const digest = await readDigest(db, request.body, clock.now());
    return digest && digestMail(digest, config.publicUrl).text;
  });

  const routes: string[] = [];
  server.addHook('onRoute', ({ method, routePath, prefix }) => {
    if (prefix === '/api' && method !== 'HEAD') routes.push(`${String(method)} ${routePath}`);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  config.publicUrl = url;

  async function stop(): Promise<void> {
    await server.close();
    await inbox.stop();
    await db.destroy();
    await scratch.drop();
    await fs.rm(config.filesFolder, { recursive: true, force: true });
  }
  return { url, config, db, files, inbox, clock, routes, stop };
}
