import { addMinutes, type Instant } from '@tracking/domain/time';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Database } from '../../db/database.ts';
import { setIdleTimeout } from '../../db/hung-writers.ts';
import { errors } from '../../errors.ts';
import { networkOf } from '../../http/network-of.ts';
import type { Services } from '../../services.ts';

/** How long a wrong password counts against the network that it came from. */
const COUNTED_MINUTES = 15;

// A network is held back only by its own wrong passwords, so nobody elsewhere can lock it out.
const TRIES_AT_ALL_EMAILS = 100;
const TRIES_AT_ONE_EMAIL = 10;
const TRIES_AT_AN_ATTACKED_EMAIL = 2;

/** An e-mail address is under attack once it has had this many wrong passwords, from anywhere. */
const ATTACK_THRESHOLD = 30;

// A burst waits in line, so that most of it is refused before it costs a hash.
const limitConcurrency = pLimit(4);

interface Guess {
  email: string;
  network: string;
}

/** Gives the answer of `checkPassword`, or refuses with 429. A right password never counts. */
export async function throttleGuess(
  services: Services,
  { email, clientAddress }: { email: string; clientAddress: string },
  checkPassword: () => Promise<boolean>,
): Promise<boolean> {
  const { db, clock } = services;
  const guess = { email, network: networkOf(clientAddress) };

  return limitConcurrency(async () => {
    await refuseIfOutOfTries(db, guess, clock.now());
    const isRight = await checkPassword();
    await db.deleteFrom('wrongPasswords').where('expiresAt', '<=', clock.now()).execute();
    await recordGuess(services, guess, isRight);
    return isRight;
  });
}

/**
 * A network's guesses are recorded one at a time, across all processes. If the tries ran out in the
 * meantime, even a right guess is refused, so guessing in parallel reveals nothing more.
 */
async function recordGuess(services: Services, guess: Guess, isRight: boolean): Promise<void> {
  await services.db.transaction().execute(async (db) => {
    const lock = sql`pg_advisory_xact_lock(hashtextextended(${guess.network}, 0))`;
    await sql`select ${lock}, ${setIdleTimeout}`.execute(db);
    const now = services.clock.now();
    await refuseIfOutOfTries(db, guess, now);

    if (isRight) {
      await db
        .deleteFrom('wrongPasswords')
        .where((eb) => eb.and(guess))
        .execute();
    } else {
      const expiresAt = addMinutes(now, COUNTED_MINUTES);
      await db
        .insertInto('wrongPasswords')
        .values({ ...guess, expiresAt })
        .execute();
    }
  });
}

async function refuseIfOutOfTries(
  db: Database,
  { email, network }: Guess,
  now: Instant,
): Promise<void> {
  const newestFirst = db
    .selectFrom('wrongPasswords')
    .select(['email', 'expiresAt'])
    .where('expiresAt', '>', now)
    .orderBy('expiresAt', 'desc');
  const atAllEmails = await newestFirst.where('network', '=', network).execute();
  if (atAllEmails.length === 0) return;

  const atThisEmail = atAllEmails.filter((wrong) => wrong.email === email);
  const fromAnywhere = await newestFirst
    .where('email', '=', email)
    .limit(ATTACK_THRESHOLD)
    .execute();
  const tries =
    fromAnywhere.length < ATTACK_THRESHOLD ? TRIES_AT_ONE_EMAIL : TRIES_AT_AN_ATTACKED_EMAIL;

  // The next try comes free when the oldest of those that fill the limit stops counting.
  const oldest = atThisEmail[tries - 1] ?? atAllEmails[TRIES_AT_ALL_EMAILS - 1];
  if (oldest === undefined) return;
  throw errors.tooManyGuesses(Math.ceil((Date.parse(oldest.expiresAt) - Date.parse(now)) / 1000));
}
