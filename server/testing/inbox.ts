import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../src/services.ts';

export interface Inbox {
  smtpUrl: string;
  mailTo(address: string): Mail[];
  /** While true, the server turns every mail away with a temporary failure. */
  isDown: boolean;
  refusals: number;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(): Promise<Inbox> {
  const received: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, done) {
      if (!inbox.isDown) return done();
      inbox.refusals += 1;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onData(stream, session, done) {
      void simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          received.push({ to: address, subject, text });
        }
        done();
      });
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: Inbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (address) => received.filter((mail) => mail.to === address),
    isDown: false,
    refusals: 0,
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return inbox;
}
