import { afterAll, expect, test } from 'vitest';
import { server } from '../testing/server-of-this-file.ts';
import { createDevServer } from './dev-server.ts';
import { parseDevSettings } from './settings.ts';

const settings = parseDevSettings([], { DATABASE_URL: server.config.databaseUrl });
const devServer = createDevServer(server.db, settings);
afterAll(() => devServer.close());

test.each(['office', 'preview'] as const)('the %s can read a refusal', async (page) => {
  const { origin } = settings[page];

  const reply = await devServer.inject({ url: '/api/me', headers: { origin } });

  expect(reply.statusCode).toBe(401);
  expect(reply.headers['access-control-allow-origin']).toBe(origin);
});

test.each(['PUT', 'DELETE'])('a browser is told that it may send %s', async (method) => {
  const headers = { origin: settings.office.origin, 'access-control-request-method': method };

  const reply = await devServer.inject({ method: 'OPTIONS', url: '/api/assets/1', headers });

  expect(reply.statusCode).toBe(204);
  expect(reply.headers['access-control-allow-methods']).toContain(method);
});

test('a page of any other origin cannot read a reply', async () => {
  const headers = { origin: 'http://localhost:9000' };

  const reply = await devServer.inject({ url: '/api/health', headers });

  expect(reply.headers).not.toHaveProperty('access-control-allow-origin');
});
