import { describeError } from '../logs/describe-error.ts';
import { secretHider } from '../logs/hide-secrets.ts';

/** A problem that whoever ran the command can fix. Its message is one sentence on how. */
export class SetupError extends Error {}

/** Runs a command, and ends it with the sentence alone, and no stack, on a `SetupError`. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  // Node would print every field of the error, and those of pg can hold a password.
  process.on('uncaughtException', exitWith);
  await command().catch(exitWith);
}

function exitWith(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : describeCrash(error));
  process.exit(1);
}

function describeCrash(error: unknown): string {
  const hideSecrets = secretHider({
    databaseUrl: process.env.DATABASE_URL,
    smtpUrl: process.env.SMTP_URL,
    sessionSecret: process.env.SESSION_SECRET,
  });
  const { message, stack, code, cause } = describeError(error);
  const lines = [stack || message, code && `Code: ${code}`, cause && `Cause: ${cause}`];
  return hideSecrets(lines.filter(Boolean).join('\n'));
}
