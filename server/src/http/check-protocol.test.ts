import { PROTOCOL, PROTOCOL_HEADER } from '@tracking/domain/protocol';
import { expect, test } from 'vitest';
import { callApi } from '../../testing/call-api.ts';
import { server } from '../../testing/server-of-this-file.ts';

test('a request with no protocol number is answered, with the number of the server', async () => {
  const { status, headers } = await fetch(`${server.url}/api/health`);

  expect([status, headers.get(PROTOCOL_HEADER)]).toEqual([200, String(PROTOCOL)]);
});

test.each([
  [String(PROTOCOL - 1), 409, 'app_outdated'],
  [String(PROTOCOL + 1), 409, 'server_outdated'],
  ['latest', 400, 'bad_request'],
])('the protocol %s gets %i %s before any sign-in is checked', async (number, status, code) => {
  const reply = await callApi('GET', '/sync', { extraHeaders: { [PROTOCOL_HEADER]: number } });

  expect(reply).toMatchObject({ status, body: { code } });
});
