import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { errors } from '../../errors.ts';

// OWASP's minimum for argon2id, which is the library's default variant.
const ARGON2_COST = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const commonPasswords = new Set(dictionary['passwords-common']);

export async function hashNewPassword(password: string): Promise<string> {
  if (commonPasswords.has(password.toLowerCase())) {
    throw errors.invalid({ password: 'This password is too common. Choose another.' });
  }
  return hash(password, ARGON2_COST);
}

export async function isPasswordOf(
  login: { passwordHash: string } | undefined,
  password: string,
): Promise<boolean> {
  if (login !== undefined) return verify(login.passwordHash, password);

  // Takes as long as a real check, so the delay does not tell which addresses have a login.
  await hash(password, ARGON2_COST);
  return false;
}
