import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { fitAnyServer } from './fit-any-server.ts';

const SETTING = '\nSET transaction_timeout = 0;\n';

function fitByteByByte(script: string) {
  const bytes = Array.from(Buffer.from(script), (byte) => Buffer.of(byte));
  return text(fitAnyServer(Readable.from(bytes)));
}

test('the newer setting is made only on a server that knows it', async () => {
  const script = await fitByteByByte(`SET lock_timeout = 0;${SETTING}`);

  expect(script).toMatch(/^SET lock_timeout = 0;\nSELECT set_config.*FROM pg_settings.*\n$/);
});

test('records pass as they are, whatever they hold', async () => {
  const records = `${'☕'.repeat(2000)}${SETTING}`;

  expect(await fitByteByByte(records)).toBe(records);
});
