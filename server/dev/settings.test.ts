import { expect, test } from 'vitest';
import { parseConfig } from '../src/startup/config.ts';
import { parseDevSettings } from './settings.ts';

const DATABASE_URL = 'postgresql:///equipment_tracking';

test('the API stays on loopback whatever HOST says', () => {
  const { config } = parseDevSettings([], { DATABASE_URL, HOST: '0.0.0.0' });

  expect(config.host).toBe('127.0.0.1');
});

test('invite links lead to the back office', () => {
  const { config } = parseDevSettings([], { DATABASE_URL, OFFICE_PORT: '9000' });

  expect(config.publicUrl).toBe('http://localhost:9000');
});

test('the production server refuses the development secret', () => {
  const { config } = parseDevSettings([], { DATABASE_URL });

  expect(() => parseConfig({ DATABASE_URL, SESSION_SECRET: config.sessionSecret })).toThrow(
    /SESSION_SECRET/,
  );
});

test.each([
  ['a port that is no number', [], { PREVIEW_PORT: 'abc' }, /^Set PREVIEW_PORT to a number/],
  ['one port given twice', [], { PORT: '8081' }, /three different ports/],
  ['an unknown argument', ['--wifi'], {}, /npm run dev -- --lan/],
])('%s is refused with advice', (_situation, args, settings, advice) => {
  expect(() => parseDevSettings(args, { DATABASE_URL, ...settings })).toThrow(advice);
});
