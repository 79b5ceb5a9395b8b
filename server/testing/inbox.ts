import { EventEmitter, once } from 'node:events';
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
  /** Leaves that mail's sender without an answer, and settles once it is waiting. */
  stallNextMailTo(address: string): Promise<unknown>;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback that keeps what it receives. */
export async function startInbox(): Promise<Inbox> {
  const received: Mail[] = [];
  const stalls = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom(_address, _session, done) {
      if (!inbox.isDown) return done();
      inbox.refusals += 1;
      done(Object.assign(new Error('Try again later'), { responseCode: 451 }));
    },
    onRcptTo({ address }, _session, done) {
      const isStalled = stalls.emit(address);
      if (!isStalled) done();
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
  // A sender that is killed in mid-send resets its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const inbox: Inbox = {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo: (address) => received.filter((mail) => mail.to === address),
    isDown: false,
    refusals: 0,
    stallNextMailTo: (address) => once(stalls, address),
    stop: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
  return inbox;
}
