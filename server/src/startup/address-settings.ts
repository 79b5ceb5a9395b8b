import { z } from 'zod';

const ESCAPED =
  'an address with no space, and with any / ? # or % in its password written as %2F %3F %23 or %25';

export const databaseUrlSchema = z
  .string('an address such as postgresql://USER:PASSWORD@localhost/equipment_tracking')
  .regex(/^postgres(ql)?:\/\//, { abort: true })
  // PostgreSQL allows a login with no host after it, which `URL` does not.
  .refine((address) => isEscaped(address.replace('@/', '@localhost/')), ESCAPED);

export const smtpUrlSchema = z
  .string('an address such as smtps://USER:PASSWORD@example.com')
  .regex(/^smtps?:\/\/[^/]/, { abort: true })
  .refine(isEscaped, ESCAPED)
  .refine(
    (address) => !/^smtps:.*:(25|587)([/?]|$)/.test(address),
    'start with smtp:// for port 25 or 587, as smtps:// is for port 465',
  );

export const hostSchema = z.union(
  [z.ipv4(), z.ipv6(), z.hostname()],
  'an address of this machine with no http:// or port, such as 127.0.0.1',
);

export const publicUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: 'an address such as https://assets.example.com',
    abort: true,
  })
  .regex(
    /^https?:\/\/[^/?#@]+\/?$/,
    'an address with no login before the host and no path after it',
  )
  .refine((address) => !address.includes('//0.0.0.0'), 'the address that people type in a browser');

export const senderSchema = z.string().refine((sender) => {
  const address = /^[^<>]*<(.*)>$/.exec(sender)?.[1] ?? sender;
  return z.regexes.html5Email.test(address);
}, 'one sender, such as assets@example.com or Cascade Coffee <assets@example.com>');

/** A bare `/`, `?` or `#` in a password ends the host early, and leaves the `@` after it. */
function isEscaped(address: string): boolean {
  const url = URL.parse(address);
  if (url === null || /[\s#]|%(?![\da-f]{2})/i.test(address)) return false;
  return ![url.pathname, ...url.searchParams.keys()].some((part) => part.includes('@'));
}
