import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/services.ts';

export const SMTP_PASSWORD = 'mail-password';

/** Mail to or from any address here is turned away for good. */
export const UNKNOWN_DOMAIN = 'unknown.example.com';

export interface Inbox {
  smtpUrl: string;
  mailTo(address: string): Mail[];
  /** While true, the server turns every mail away with a temporary failure. */
  isDown: boolean;
  refusals: number;
  /** Each password that a sender has given. */
  passwords: string[];
  /** Leaves that mail's sender without an answer, and settles once it is waiting. */
  stallNextMailTo(address: string): Promise<unknown>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. Its certificate is self-signed. */
export async function startInbox({ offersTls = false } = {}): Promise<Inbox> {
  const received: Mail[] = [];
  const stalls = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: offersTls ? [] : ['STARTTLS'],
    authOptional: true,
    disableReverseLookup: true,
    onAuth({ username, password }, _session, done) {
      inbox.passwords.push(password ?? '');
      if (password === SMTP_PASSWORD) return done(null, { user: username });
      done(smtpError(535, 'Wrong login'));
    },
    onMailFrom({ address }, _session, done) {
      if (address.endsWith(`@${UNKNOWN_DOMAIN}`)) return done(smtpError(553, 'Not your address'));
      if (!inbox.isDown) return done();
      inbox.refusals += 1;
      done(smtpError(451, 'Try again later'));
    },
    onRcptTo({ address }, _session, done) {
      if (address.endsWith(`@${UNKNOWN_DOMAIN}`)) return done(smtpError(550, 'No such user'));
      const isStalled = stalls.emit(address);
      if (!isStalled) done();
    },
    onData(stream, session, done) {
      void simpleParser(stream).then(({ subject = '', text = '', ...parsed }) => {
        const files = parsed.attachments.map(({ filename = '', contentType, content }) => ({
          filename,
          contentType,
          content,
        }));
        const attachments = files.length > 0 ? files : undefined;
        for (const { address } of session.envelope.rcptTo) {
          received.push({ to: address, subject, text, attachments });
        }
        done();
      });
    },
  });
  // A sender that is killed in mid-send resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: Inbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (address) => received.filter((mail) => mail.to === address),
    isDown: false,
    refusals: 0,
    passwords: [],
    stallNextMailTo: (address) => once(stalls, address),
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return inbox;
}

function smtpError(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}
