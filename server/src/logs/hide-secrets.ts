import { unescape } from 'node:querystring';

const HIDDEN = '[hidden]';

const LINK_WITH_TOKEN = /https?:\/\/\S{0,300}#token=[\w-]+/g;
const SESSION_TOKEN = /\beyJ[\w-]+(\.[\w-]*){2,4}/g;
const PASSWORD_HASH = /\$argon2[\w$=,+/]+/g;
const TOKEN_HASH = /\b[\da-f]{64}\b/g;
const LINK_TOKEN = /(?<![\w-])[\w-]{43}(?![\w-])/g;
const SECRET_SHAPES = [LINK_WITH_TOKEN, SESSION_TOKEN, PASSWORD_HASH, TOKEN_HASH, LINK_TOKEN];

export interface SecretSettings {
  databaseUrl?: string;
  smtpUrl?: string | null;
  sessionSecret?: string;
}

/** Another program's error may quote what it was sent: a login, a row, or a line of a mail. */
export function secretHider(settings: SecretSettings): (text: string) => string {
  const known = [
    settings.sessionSecret ?? '',
    ...passwordsIn(settings.databaseUrl ?? ''),
    ...passwordsIn(settings.smtpUrl ?? ''),
  ].filter((secret) => secret !== '');

  return (text) => {
    let safe = text;
    for (const secret of [...SECRET_SHAPES, ...known]) safe = safe.replaceAll(secret, HIDDEN);
    return safe;
  };
}

/** The password as it is in the URL, decoded, and in base64 as SMTP's PLAIN and LOGIN send it. */
function passwordsIn(url: string): string[] {
  // `URL` cannot read every address that pg can, such as one with a login and no host.
  const [, user = '', inLogin] = /\/\/([^:/]*):([^/]+)@/.exec(url) ?? [];
  const written = inLogin ?? /[?&]password=([^&]+)/.exec(url)?.[1];
  if (written === undefined) return [];

  const decoded = unescape(written);
  const sent = [`\0${unescape(user)}\0${decoded}`, decoded];
  return [...sent.map((login) => Buffer.from(login).toString('base64')), written, decoded];
}
