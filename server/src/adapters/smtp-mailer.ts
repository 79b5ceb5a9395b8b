import { isIPv4 } from 'node:net';
import { createTransport } from 'nodemailer';
import { MailRefusal } from '../jobs/mail-refusal.ts';
import type { Mailer } from '../services.ts';

// By default, a mail server that hangs would hold up the mail behind it for ten minutes.
const SILENCE_LIMIT_MS = 120_000;

const LOGIN_OR_TLS_NEEDED = 530;

/** What nodemailer adds to an error that comes from the mail server's reply. */
interface SmtpError extends Error {
  command?: string;
  response?: string;
  responseCode?: number;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    requireTLS: needsTls(smtpUrl),
    socketTimeout: SILENCE_LIMIT_MS,
  });

  return {
    async send(mail) {
      try {
        await transport.sendMail({ ...mail, from });
      } catch (error) {
        throw explain(error as SmtpError);
      }
    },
  };
}

/** Otherwise a server that offers no STARTTLS is sent the password in clear. */
export function needsTls(smtpUrl: string): boolean {
  const { username, password, hostname, searchParams } = new URL(smtpUrl);
  const hasLogin = username !== '' || password !== '';
  return (hasLogin && !isLoopback(hostname)) || searchParams.get('requireTLS') === 'true';
}

function isLoopback(hostname: string): boolean {
  if (isIPv4(hostname)) return hostname.startsWith('127.');
  return ['localhost', '[::1]'].includes(hostname.toLowerCase());
}

/**
 * In SMTP, a reply from 500 up means that trying again will not help. One about our login or TLS
 * says nothing against the mail, though, which goes once SMTP_URL is put right.
 */
function explain(error: SmtpError): Error {
  const { message, command = '', response, responseCode = 0 } = error;
  if (responseCode < 500 || responseCode === LOGIN_OR_TLS_NEEDED) return error;

  switch (command) {
    case 'RCPT TO':
      return new MailRefusal(message, response);
    case 'MAIL FROM':
    case 'DATA':
      return new MailRefusal(message);
    case 'STARTTLS':
      return new Error(
        `The mail server offers no TLS, so nothing was sent to it. Set SMTP_URL to a port that does. ${message}`,
      );
    default:
      return error;
  }
}
