import { afterEach, beforeEach, expect, test } from 'vitest';
import { SMTP_PASSWORD, startInbox, UNKNOWN_DOMAIN, type Inbox } from '../../testing/inbox.ts';
import { MailRefusal } from '../jobs/mail-refusal.ts';
import { createSmtpMailer, needsTls } from './smtp-mailer.ts';

const MAIL = { to: 'sam@example.com', subject: 'Hello', text: 'Hello, Sam.' };
const LOGIN = `office:${SMTP_PASSWORD}@`;

let inbox: Inbox;
beforeEach(async () => {
  inbox = await startInbox();
});
afterEach(() => inbox.stop());

function send({ login = '', query = '', to = MAIL.to } = {}) {
  const smtpUrl = `smtp://${login}127.0.0.1:${new URL(inbox.smtpUrl).port}${query}`;
  return createSmtpMailer(smtpUrl, 'assets@example.com').send({ ...MAIL, to });
}

test.each([
  'smtp://office:secret@mail.example.com',
  'smtp://office:secret@mail.example.com?requireTLS=false',
  'smtp://office:secret@127.example.com',
  'smtp://office:secret@192.0.2.1',
  'smtp://mail.example.com?requireTLS=true',
])('%s needs TLS', (smtpUrl) => {
  expect(needsTls(smtpUrl)).toBe(true);
});

test.each([
  'smtp://mail.example.com',
  'smtp://office:secret@LocalHost:25',
  'smtp://office:secret@127.0.0.2',
  'smtp://office:secret@[::1]',
])('%s needs no TLS', (smtpUrl) => {
  expect(needsTls(smtpUrl)).toBe(false);
});

test.each(['?requireTLS=true', '?requireTLS=true&ignoreTLS=true'])(
  'a server without TLS is never given the password, with %s',
  async (query) => {
    await expect(send({ login: LOGIN, query })).rejects.toThrow('offers no TLS');

    expect(inbox.passwords).toEqual([]);
  },
);

test('a server that takes a login only after STARTTLS gets the mail', async () => {
  await inbox.stop();
  inbox = await startInbox({ offersTls: true });

  await send({ login: LOGIN, query: '?requireTLS=true&tls.rejectUnauthorized=false' });

  expect(inbox.mailTo(MAIL.to)).toHaveLength(1);
});

test('a server whose certificate is not trusted is never given the password', async () => {
  await inbox.stop();
  inbox = await startInbox({ offersTls: true });

  await expect(send({ login: LOGIN })).rejects.toThrow('certificate');

  expect(inbox.passwords).toEqual([]);
});

test('on loopback, a login needs no TLS', async () => {
  await send({ login: LOGIN });

  expect(inbox.passwords).toEqual([SMTP_PASSWORD]);
});

test("an unknown recipient is a refusal, in the server's words", async () => {
  const sending = send({ to: `sam@${UNKNOWN_DOMAIN}` });

  await expect(sending).rejects.toMatchObject({ replyToRecipient: '550 No such user' });
});

test('a sender that the server does not allow is a refusal', async () => {
  const mailer = createSmtpMailer(inbox.smtpUrl, `assets@${UNKNOWN_DOMAIN}`);

  await expect(mailer.send(MAIL)).rejects.toBeInstanceOf(MailRefusal);
});

test.each([
  ['a wrong login', { login: 'office:wrong@' }],
  ['a lack of TLS', { query: '?requireTLS=true' }],
])('%s is no refusal, so the mail goes once that is put right', async (_fault, address) => {
  await expect(send(address)).rejects.not.toBeInstanceOf(MailRefusal);
});

test('a temporary failure is no refusal', async () => {
  inbox.isDown = true;

  await expect(send()).rejects.not.toBeInstanceOf(MailRefusal);
});

test('a server that hangs is given up on, which is no refusal', async () => {
  void inbox.stallNextMailTo(MAIL.to);

  const failure = await send({ query: '?socketTimeout=200' }).catch((error: unknown) => error);

  expect(failure).toMatchObject({ code: 'ETIMEDOUT' });
});
