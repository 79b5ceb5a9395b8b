import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import { MailRefusal } from '../jobs/mail-refusal.ts';
import type { Mailer } from '../services.ts';

// By default, a mail server that hangs would hold up the mail behind it for ten minutes.
const SILENCE_LIMIT_MS = 120_000;

/** What nodemailer adds to an error that comes from the mail server's reply. */
interface SmtpError extends Error {
  command?: string;
  response?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const { username, password, hostname } = new URL(smtpUrl);
  const hasLogin = username !== '' || password !== '';
  const transport = createTransport({
    url: smtpUrl,
    // Without this, a server that offers no STARTTLS is sent the password in clear.
    requireTLS: hasLogin && !isLoopback(hostname),
    socketTimeout: SILENCE_LIMIT_MS,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw refusalOf(error as SmtpError) ?? error;
      }
    },
  };
}

function isLoopback(hostname: string): boolean {
  if (isIPv4(hostname)) return hostname.startsWith('127.');
  return ['localhost', '[::1]'].includes(hostname.toLowerCase());
}

/** In SMTP, a reply from 500 up means that trying again will not help. */
function refusalOf({ message, command, response, responseCode }: SmtpError): MailRefusal | null {
  if (responseCode === undefined || responseCode < 500) return null;
  if (command === 'RCPT TO') return new MailRefusal(message, response);
  if (command !== 'STARTTLS') return new MailRefusal(message);
  return new MailRefusal(
    `The mail server offers no TLS, so nothing was sent to it. Set SMTP_URL to a port that does. ${message}`,
  );
}
