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
const TRIES_AT_ALL_ADDRESSES = 100;
const TRIES_AT_ONE_ADDRESS = 10;
const TRIES_AT_AN_ATTACKED_ADDRESS = 2;

/** An address is under attack once it has had this many wrong passwords, from anywhere. */
const ATTACK_THRESHOLD = 30;

// A burst waits in line, so that most of it is refused before it costs a hash.
const inLine = pLimit(4);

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

  return inLine(async () => {
    await refuseIfOutOfTries(db, guess, clock.now());
    const isRight = await checkPassword();
    await db.deleteFrom('wrongPasswords').where('expiresAt', '<=', clock.now()).execute();
    await settleGuess(services, guess, isRight);
    return isRight;
  });
}

/**
 * A network's guesses settle one at a time, across all processes. One that finds the tries used up
 * in the meantime is refused even if it was right, so guessing in parallel reveals nothing more.
 */
async function settleGuess(services: Services, guess: Guess, isRight: boolean): Promise<void> {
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
  const atAllAddresses = await newestFirst.where('network', '=', network).execute();
  if (atAllAddresses.length === 0) return;

  const atThisAddress = atAllAddresses.filter((wrong) => wrong.email === email);
  const fromAnywhere = await newestFirst
    .where('email', '=', email)
    .limit(ATTACK_THRESHOLD)
    .execute();
  const tries =
    fromAnywhere.length < ATTACK_THRESHOLD ? TRIES_AT_ONE_ADDRESS : TRIES_AT_AN_ATTACKED_ADDRESS;

  // The next try comes free when the oldest of those that fill the limit stops counting.
  const oldest = atThisAddress[tries - 1] ?? atAllAddresses[TRIES_AT_ALL_ADDRESSES - 1];
  if (oldest === undefined) return;
  throw errors.tooManyGuesses(Math.ceil((Date.parse(oldest.expiresAt) - Date.parse(now)) / 1000));
}
