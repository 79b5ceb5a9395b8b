import { afterEach, beforeEach, expect, test } from 'vitest';
import { SMTP_PASSWORD, startInbox, UNKNOWN_DOMAIN, type Inbox } from '../../testing/inbox.ts';
import { MailRefusal } from '../jobs/mail-refusal.ts';
import { createSmtpMailer } from './smtp-mailer.ts';

const MAIL = { to: 'sam@example.com', subject: 'Hello', text: 'Hello, Sam.' };
const LOGIN = `office:${SMTP_PASSWORD}@`;

// Not a loopback address, yet it reaches the inbox's own socket.
const NOT_LOOPBACK = '0.0.0.0';

let inbox: Inbox;
beforeEach(async () => {
  inbox = await startInbox();
});
afterEach(() => inbox.stop());

function send({ login = '', host = '127.0.0.1', query = '', to = MAIL.to } = {}) {
  const smtpUrl = `smtp://${login}${host}:${new URL(inbox.smtpUrl).port}${query}`;
  return createSmtpMailer(smtpUrl, 'assets@example.com').send({ ...MAIL, to });
}

test.each(['', '?requireTLS=false', '?ignoreTLS=true'])(
  'a server without TLS is never given the password, with %j after its address',
  async (query) => {
    await expect(send({ login: LOGIN, host: NOT_LOOPBACK, query })).rejects.toThrow(
      'offers no TLS',
    );

    expect(inbox.passwords).toEqual([]);
  },
);

test('on loopback, a login needs no TLS', async () => {
  await send({ login: LOGIN });

  expect(inbox.passwords).toEqual([SMTP_PASSWORD]);
});

test('mail without a login needs no TLS', async () => {
  await send({ host: NOT_LOOPBACK });

  expect(inbox.mailTo(MAIL.to)).toHaveLength(1);
});

test("an unknown recipient is a refusal, in the server's words", async () => {
  const sending = send({ to: `sam@${UNKNOWN_DOMAIN}` });

  await expect(sending).rejects.toMatchObject({ replyToRecipient: '550 No such user' });
});

test('a wrong login is a refusal', async () => {
  await expect(send({ login: 'office:wrong@' })).rejects.toBeInstanceOf(MailRefusal);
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
