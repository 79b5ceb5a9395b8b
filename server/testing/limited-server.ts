import { connect, type Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../src/adapters/smtp-mailer.ts';
import { createServer } from '../src/create-server.ts';
import { LIMITS, type Limits } from '../src/http/limits.ts';
import { server } from './server-of-this-file.ts';

interface Call {
  token?: string;
  /** With a body the call is a POST. */
  body?: unknown;
  /** The client's address, as a reverse proxy passes it on. */
  from?: string;
}

interface LimitedServer {
  /** What it has logged since it started. */
  log: Record<string, unknown>[];
  call: (path: string, call?: Call) => Promise<Response>;
  /** Sends the text as it is, and leaves the connection open. */
  sendRaw: (text: string) => Socket;
}

/** For one test, a second server on this file's database, with its own limits and a log to read. */
export async function startLimitedServer(
  limits: Partial<Limits> = {},
  addRoutes?: (second: FastifyInstance) => void,
): Promise<LimitedServer> {
  const { db, files, clock, config, inbox } = server;
  const log: LimitedServer['log'] = [];
  const second = createServer({
    db,
    files,
    clock,
    config,
    mailer: createSmtpMailer(inbox.smtpUrl, config.mailFrom),
    limits: { ...LIMITS, slowMs: Infinity, ...limits },
    logLevel: 'info',
    logStream: { write: (line) => log.push(JSON.parse(line) as Record<string, unknown>) },
  });
  addRoutes?.(second);
  const url = new URL(await second.listen({ host: '127.0.0.1', port: 0 }));
  onTestFinished(() => second.close());
  log.length = 0;

  function call(
    path: string,
    { token, body, from = '198.51.100.1' }: Call = {},
  ): Promise<Response> {
    const headers = new Headers({ 'Content-Type': 'application/json', 'X-Forwarded-For': from });
    if (token !== undefined) headers.set('Authorization', `Bearer ${token}`);
    const method = body === undefined ? 'GET' : 'POST';
    return fetch(url.origin + path, { method, headers, body: JSON.stringify(body) });
  }

  function sendRaw(text: string): Socket {
    const socket = connect(Number(url.port), url.hostname);
    socket.write(text);
    return socket;
  }
  return { log, call, sendRaw };
}
