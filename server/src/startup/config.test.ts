import { expect, test } from 'vitest';
import { parseConfig } from './config.ts';

const REQUIRED = {
  DATABASE_URL: 'postgresql://localhost/tracking',
  SESSION_SECRET: '6f1c0b9e4d7a2385c6e90f1b3a5d7c28',
};

test.each([
  ['DATABASE_URL', 'jdbc:postgresql://localhost/tracking'],
  ['DATABASE_URL', '"postgresql://localhost/tracking"'],
  ['DATABASE_URL', 'postgresql://localhost/tracking '],
  ['DATABASE_URL', 'postgresql://ada:pass/word@localhost/tracking'],
  ['DATABASE_URL', 'postgresql://ada:123/word@localhost/tracking'],
  ['DATABASE_URL', 'postgresql://ada:123?word@localhost/tracking'],
  ['DATABASE_URL', 'postgresql://ada:100%@localhost/tracking'],
  // What is left when `.env` takes a # in the password for a comment.
  ['DATABASE_URL', 'postgresql://ada:pass'],
  ['SESSION_SECRET', '$(openssl rand -hex 32)'],
  ['HOST', 'http://0.0.0.0'],
  ['HOST', '0.0.0.0:3000'],
  ['HOST', '*'],
  ['PORT', ':3000'],
  ['PORT', '70000'],
  ['PUBLIC_URL', 'assets.example.com'],
  ['PUBLIC_URL', 'https://example.com/assets'],
  ['PUBLIC_URL', 'http://0.0.0.0:3000'],
  ['TRUSTED_PROXIES', 'true'],
  ['SMTP_URL', 'mail.example.com:587'],
  ['SMTP_URL', 'smtp:mail.example.com'],
  ['SMTP_URL', 'smtps://ada:password@mail.example.com:587'],
  ['SMTP_URL', 'smtp://ada:123#word@mail.example.com'],
  ['MAIL_FROM', 'Cascade Coffee'],
  ['MAIL_FROM', 'Cascade Coffee <assets@example.com'],
  ['MAIL_FROM', 'ada@example.com, sam@example.com'],
  ['MAPBOX_TOKEN', 'sk.secret'],
])('%s=%s is refused in one sentence that names the setting', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(
    new RegExp(`^Set ${name} to .*$`),
  );
});

test.each([
  ['DATABASE_URL', 'postgres://ada:pass%2Fword@[::1]:5433/tracking?sslmode=verify-full'],
  ['DATABASE_URL', 'postgresql:///tracking?host=/var/run/postgresql'],
  ['DATABASE_URL', 'postgresql://ada:password@/tracking?host=/var/run/postgresql'],
  ['HOST', '::'],
  ['HOST', 'localhost'],
  ['PUBLIC_URL', 'https://assets.example.com:8443/'],
  ['SMTP_URL', 'smtp://ada@example.com:password@mail.example.com:587'],
  ['SMTP_URL', 'smtps://ada:password@mail.example.com:2587'],
  ['MAIL_FROM', 'assets@localhost'],
  ['MAIL_FROM', '"Cascade, Inc." <assets@example.com>'],
])('%s=%s is accepted', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).not.toThrow();
});

test('all wrong settings are named at once', () => {
  expect(() => parseConfig({ PORT: 'http' })).toThrow(/SESSION_SECRET.*\n.*DATABASE_URL.*\n.*PORT/);
});
