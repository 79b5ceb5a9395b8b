import { expect, test } from 'vitest';
import { hashLinkToken, newLinkToken } from '../features/auth/link-tokens.ts';
import { hashNewPassword } from '../features/auth/passwords.ts';
import { secretHider } from './hide-secrets.ts';

const hideSecrets = secretHider({
  databaseUrl: 'postgresql:///tracking?host=/run/postgresql&password=db-secret',
  smtpUrl: 'smtps://ada%40example.com:p%40ss%2Fword@mail.example.com',
});

test.each([
  ["a password in an address's query", 'db-secret'],
  ['a password as its address writes it', 'p%40ss%2Fword'],
  ['a password as it is meant', 'p@ss/word'],
  ['a password as AUTH LOGIN sends it', btoa('p@ss/word')],
  ['a password as AUTH PLAIN sends it', btoa('\0ada@example.com\0p@ss/word')],
  ["a password's hash", await hashNewPassword('a long enough password')],
  ["a link's token", newLinkToken()],
  ["a token's hash", hashLinkToken(newLinkToken())],
])('%s is hidden', (_kind, secret) => {
  expect(hideSecrets(`535 Refused "${secret}" twice`)).toBe('535 Refused "[hidden]" twice');
});

test('ids and the lines of a stack stay as they are', () => {
  const text = `${crypto.randomUUID()} at logIn (file:///srv/tracking/server/src/log-in.ts:12:3)`;

  expect(hideSecrets(text)).toBe(text);
});
